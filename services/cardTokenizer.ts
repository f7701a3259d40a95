import axios from 'axios';

import type { ProcessorSettings } from './releaseSettings';
import type { CardToken, CardTokenizer } from './types';

const TIMEOUT_MS = 20_000;

/** Sends card details to the payment processor, so that they never reach the store's server. */
export function createCardTokenizer({ url, publishableKey }: ProcessorSettings): CardTokenizer {
  const client = axios.create({
    baseURL: url,
    timeout: TIMEOUT_MS,
    headers: { Authorization: `Bearer ${publishableKey}` },
    validateStatus: (status) => status === 201 || status === 422,
  });
  return {
    async tokenizeCard(card) {
      const response = await client.post<CardToken>('/tokens', card).catch((error: Error) => {
        // An AxiosError holds the request body, so it must not reach a log or a query cache.
        throw new Error(`Card tokenization failed: ${error.message}`);
      });
      return response.status === 201 ? response.data : null;
    },
  };
}

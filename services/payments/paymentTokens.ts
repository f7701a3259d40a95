import { PaymentError } from './PaymentError';
import type { CardDetails, Services } from '../types';

export type PaymentSource =
  { method: 'card'; card: CardDetails } | { method: 'google_pay' } | { method: 'wallet' };

export interface Price {
  amountMinor: number;
  currency: string;
}

function throwTokenizationFailure(cause: unknown): never {
  throw new PaymentError('tokenizationFailed', { cause });
}

/** A token pays for one charge, so each Pay tap requests a new one. The wallet needs none. */
export async function requestPaymentToken(
  { cardTokenizer, googlePay }: Services,
  source: PaymentSource,
  { amountMinor, currency }: Price,
): Promise<string | null> {
  switch (source.method) {
    case 'wallet':
      return null;
    case 'card': {
      const result = await cardTokenizer.tokenizeCard(source.card).catch(throwTokenizationFailure);
      if (!result) throw new PaymentError('cardRefused');
      return result.token;
    }
    case 'google_pay': {
      const token = await googlePay
        .requestToken(amountMinor, currency)
        .catch(throwTokenizationFailure);
      if (!token) throw new PaymentError('cancelled');
      return token;
    }
  }
}

import type { CardTokenizer } from '../../services/types';
import { testCards } from '../testCards';

/** Refuses every number that is not a test card. */
export const fakeCardTokenizer: CardTokenizer = {
  async tokenizeCard({ number }) {
    const testCard = Object.values(testCards).find((card) => card.number === number);
    return testCard ? { token: testCard.token, brand: 'visa', last4: number.slice(-4) } : null;
  },
};

import type { Deposit, Order, OrderRequest, Schemas } from './models';

export type PaymentKind = 'order' | 'deposit';

/** What the server stores under a client key. */
export type PaymentRecord = Order | Deposit;

export type OrderFields = Omit<OrderRequest, 'clientOrderKey' | 'paymentToken'>;
export type DepositFields = Omit<Schemas['DepositRequest'], 'clientDepositKey' | 'paymentToken'>;

/** What the user pays for: a request body without its client key and payment token. */
export type Purchase =
  { kind: 'order'; fields: OrderFields } | { kind: 'deposit'; fields: DepositFields };

/** Resolves to a new payment token, or to null for the wallet, which needs none. */
export type TokenProvider = () => Promise<string | null>;

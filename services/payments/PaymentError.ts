/** Only `unconfirmed` leaves it open whether money was taken. */
export type PaymentErrorCode =
  'cancelled' | 'storageFailed' | 'cardRefused' | 'tokenizationFailed' | 'declined' | 'unconfirmed';

/** A failure of a payment that the server did not explain with an error code. */
export class PaymentError extends Error {
  constructor(
    readonly code: PaymentErrorCode,
    options?: ErrorOptions,
  ) {
    super(`The payment stopped with code=${code}`, options);
    this.name = 'PaymentError';
  }
}

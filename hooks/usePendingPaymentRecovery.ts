export function usePendingPaymentRecovery(): void {}

import { buildDestinationSummary, buildPage, buildPlanTerms } from './factories';
import type { Deposit, Order, Receipt, Wallet, WalletTransaction } from '../../types/models';

export function buildOrder(overrides: Partial<Order> = {}): Order {
  return {
    id: 'order-1',
    userId: 'user-1',
    clientOrderKey: 'key-1',
    planId: 'JP-1GB-7D',
    destination: buildDestinationSummary(),
    plan: buildPlanTerms(),
    esimId: 'esim-1',
    isTopUp: false,
    amountMinor: 450,
    currency: 'EUR',
    method: 'card',
    status: 'completed',
    failureCode: null,
    createdAt: new Date().toISOString(),
    refundedAt: null,
    hasReceipt: true,
    paymentRef: null,
    nextActionUrl: null,
    cardBrand: 'visa',
    cardLast4: '4242',
    ...overrides,
  };
}

export function buildDeposit(overrides: Partial<Deposit> = {}): Deposit {
  return {
    id: 'deposit-1',
    clientDepositKey: 'key-1',
    amountMinor: 2000,
    currency: 'EUR',
    method: 'card',
    status: 'completed',
    failureCode: null,
    nextActionUrl: null,
    createdAt: new Date().toISOString(),
    ...overrides,
  };
}

export function buildReceipt(overrides: Partial<Receipt> = {}): Receipt {
  const line = { label: 'Japan eSIM', amountMinor: 450, isTopUp: false };
  return {
    orderId: 'order-1',
    number: '2027-000001',
    lines: [{ ...line, destination: buildDestinationSummary(), plan: buildPlanTerms() }],
    taxMinor: 75,
    taxRateBasisPoints: 2000,
    totalMinor: 450,
    currency: 'EUR',
    method: 'card',
    cardBrand: 'visa',
    cardLast4: '4242',
    buyerEmail: 'traveller@example.com',
    seller: {
      name: 'Example Ltd',
      address: '1 Example Street',
      taxId: 'XX123',
      email: 'shop@example.com',
    },
    issuedAt: '2027-01-08T23:30:00Z',
    refundedAt: null,
    ...overrides,
  };
}

export function buildTransaction(overrides: Partial<WalletTransaction> = {}): WalletTransaction {
  return {
    id: 'transaction-1',
    userId: 'user-1',
    kind: 'deposit',
    amountMinor: 2500,
    orderId: null,
    destination: null,
    plan: null,
    createdAt: new Date().toISOString(),
    ...overrides,
  };
}

export function buildWallet(
  balanceMinor: number,
  transactions: WalletTransaction[] = [],
  nextCursor: string | null = null,
): Wallet {
  return { balanceMinor, currency: 'EUR', transactions: buildPage(transactions, nextCursor) };
}

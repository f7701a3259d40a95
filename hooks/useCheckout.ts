import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';

import { useCheckoutTarget, type CheckoutTargetState } from './useCheckoutTarget';
import { usePayment, type Payment } from './usePayment';
import { usePaymentMethod, type PaymentMethodState } from './usePaymentMethod';
import { useIsSignedIn } from './useSession';
import { useAppSelector } from './useStore';
import { useWallet } from './useWallet';
import type { Price } from '../services/payments/paymentTokens';
import { selectCompatibilityResult } from '../store/compatibility';
import type { Plan } from '../types/models';

export type CompatibilityWarningKind = 'not_compatible' | 'unknown';

export interface Checkout {
  price: Price;
  /** Undefined for a guest and until the wallet has loaded. */
  balanceMinor: number | undefined;
  targetState: CheckoutTargetState;
  methodState: PaymentMethodState;
  payment: Payment;
  /** The Pay button: signs in, validates and warns as needed before it pays. */
  submit(): void;
  warning: {
    /** Null if there is nothing, or nothing more, to acknowledge. */
    kind: CompatibilityWarningKind | null;
    isOpen: boolean;
    close(): void;
    acknowledge(): void;
  };
}

export function useCheckout(plan: Plan, initialEsimId?: string): Checkout {
  const navigation = useNavigation();
  const isSignedIn = useIsSignedIn();
  const compatibility = useAppSelector(selectCompatibilityResult);
  const [isWarningOpen, setIsWarningOpen] = useState(false);
  const [isAcknowledged, setIsAcknowledged] = useState(false);
  const wallet = useWallet().data;
  const targetState = useCheckoutTarget(plan, initialEsimId);
  const payment = usePayment();

  const price = { amountMinor: plan.priceMinor, currency: plan.currency };
  const balanceMinor = isSignedIn ? wallet?.balanceMinor : undefined;
  const isForSomeoneElse = targetState.target.kind === 'someoneElse';
  const warningKind =
    compatibility === 'compatible' || isForSomeoneElse || isAcknowledged ? null : compatibility;

  const methodState = usePaymentMethod({
    isWalletUsable: balanceMinor !== undefined && balanceMinor >= plan.priceMinor,
    onPay(source) {
      const fields = {
        ...targetState.orderFields,
        planId: plan.id,
        expectedAmountMinor: plan.priceMinor,
        method: source.method,
      };
      payment.pay({ purchase: { kind: 'order', fields }, source, price, isForSomeoneElse });
    },
  });

  return {
    price,
    balanceMinor,
    targetState,
    methodState,
    payment,
    submit() {
      if (!isSignedIn) return navigation.navigate('SignIn');
      if (!targetState.validateLabel()) return;
      if (warningKind) setIsWarningOpen(true);
      else methodState.startPayment();
    },
    warning: {
      kind: warningKind,
      isOpen: isWarningOpen,
      close: () => setIsWarningOpen(false),
      acknowledge() {
        // The button stays on screen while the sheet slides out.
        if (!isWarningOpen) return;
        setIsAcknowledged(true);
        setIsWarningOpen(false);
        methodState.startPayment();
      },
    },
  };
}

import { useQuery } from '@tanstack/react-query';
import { useState } from 'react';

import { useServices } from '../contexts/RuntimeContext';
import type { PaymentSource } from '../services/payments/paymentTokens';
import type { CardDetails } from '../services/types';
import type { PaymentMethod } from '../types/models';
import { EMPTY_CARD_FORM, parseCard, type CardFormValues } from '../utils/card';

interface PaymentMethodOptions {
  isWalletUsable: boolean;
  onPay(source: PaymentSource): void;
}

export interface PaymentMethodState {
  method: PaymentMethod;
  isGooglePayAvailable: boolean;
  isWalletUsable: boolean;
  selectMethod(method: PaymentMethod): void;
  /** Calls `onPay`, after the card sheet if the card has not been entered yet. */
  startPayment(): void;
  /** Null until every field of the card is valid. */
  card: CardDetails | null;
  cardSheet: {
    isOpen: boolean;
    paysOnSubmit: boolean;
    values: CardFormValues;
    setValues(values: CardFormValues): void;
    open(): void;
    close(): void;
    submit(card: CardDetails): void;
  };
}

function useIsGooglePayAvailable(): boolean {
  const { googlePay } = useServices();
  const query = useQuery({ queryKey: ['googlePay'], queryFn: () => googlePay.isAvailable() });
  return query.data ?? false;
}

/** The method and the card of a payment form. The card is only ever held in this state. */
export function usePaymentMethod({
  isWalletUsable,
  onPay,
}: PaymentMethodOptions): PaymentMethodState {
  const [selectedMethod, setSelectedMethod] = useState<PaymentMethod>('card');
  const [cardValues, setCardValues] = useState(EMPTY_CARD_FORM);
  const [sheet, setSheet] = useState({ isOpen: false, paysOnSubmit: false });
  const method = selectedMethod === 'wallet' && !isWalletUsable ? 'card' : selectedMethod;
  const card = parseCard(cardValues);

  const openSheet = () => setSheet({ isOpen: true, paysOnSubmit: false });
  const closeSheet = () => setSheet((current) => ({ ...current, isOpen: false }));

  return {
    method,
    card,
    isWalletUsable,
    isGooglePayAvailable: useIsGooglePayAvailable(),
    selectMethod(nextMethod) {
      setSelectedMethod(nextMethod);
      if (nextMethod === 'card' && (method === 'card' || !card)) openSheet();
    },
    startPayment() {
      if (method !== 'card') onPay({ method });
      else if (card) onPay({ method, card });
      else setSheet({ isOpen: true, paysOnSubmit: true });
    },
    cardSheet: {
      ...sheet,
      values: cardValues,
      setValues: setCardValues,
      open: openSheet,
      close: closeSheet,
      submit(submittedCard) {
        // The button stays on screen while the sheet slides out.
        if (!sheet.isOpen) return;
        closeSheet();
        if (sheet.paysOnSubmit) onPay({ method: 'card', card: submittedCard });
      },
    },
  };
}

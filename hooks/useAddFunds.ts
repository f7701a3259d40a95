import { useFormik } from 'formik';
import { useTranslation } from 'react-i18next';

import { useFormat } from './useFormat';
import { usePayment, type Payment } from './usePayment';
import { usePaymentMethod, type PaymentMethodState } from './usePaymentMethod';
import type { StoreInfo } from '../types/models';
import { parseAmount } from '../utils/amount';

export interface AddFunds {
  amountText: string;
  setAmountText(text: string): void;
  /** Null unless the text is an amount within the limits. */
  amountMinor: number | null;
  amountError: string | undefined;
  limits: { min: string; max: string };
  methodState: PaymentMethodState;
  payment: Payment;
  submit(): void;
}

export function useAddFunds({ currency, minDepositMinor, maxDepositMinor }: StoreInfo): AddFunds {
  const { t } = useTranslation();
  const { formatMoney } = useFormat();
  const payment = usePayment();
  const limits = {
    min: formatMoney(minDepositMinor, currency),
    max: formatMoney(maxDepositMinor, currency),
  };

  function readAmount(text: string): { amountMinor: number | null; error?: string } {
    const parsed = parseAmount(text, currency);
    if ('error' in parsed) {
      return { amountMinor: null, error: t(`wallet.amountErrors.${parsed.error}`, { currency }) };
    }
    const isInRange =
      parsed.amountMinor >= minDepositMinor && parsed.amountMinor <= maxDepositMinor;
    return isInRange
      ? parsed
      : { amountMinor: null, error: t('wallet.amountErrors.range', limits) };
  }

  const form = useFormik({
    initialValues: { amount: '' },
    validate({ amount }) {
      const { error } = readAmount(amount);
      return error ? { amount: error } : {};
    },
    onSubmit: async (): Promise<void> => methodState.startPayment(),
  });
  const { amountMinor } = readAmount(form.values.amount);

  const methodState = usePaymentMethod({
    isWalletUsable: false,
    onPay(source) {
      if (amountMinor === null || source.method === 'wallet') return;
      payment.pay({
        purchase: { kind: 'deposit', fields: { amountMinor, method: source.method } },
        source,
        price: { amountMinor, currency },
      });
    },
  });

  return {
    amountText: form.values.amount,
    setAmountText: (text) => void form.setFieldValue('amount', text),
    amountMinor,
    amountError: form.touched.amount ? form.errors.amount : undefined,
    limits,
    methodState,
    payment,
    submit: form.submitForm,
  };
}

import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { FooterHint } from './FooterHint';
import { PaymentErrorNotice } from './PaymentErrorNotice';
import { useServices } from '../../contexts/RuntimeContext';
import { useIsOffline } from '../../hooks/useConnectivity';
import type { Payment } from '../../hooks/usePayment';
import type { PaymentMethodState } from '../../hooks/usePaymentMethod';
import { Button } from '../ui';

interface PayFooterProps {
  payment: Payment;
  methodState: PaymentMethodState;
  label: string;
  onPress(): void;
  /** Shown above the button unless there is an error or no connection. */
  warning?: string | undefined;
  disabled?: boolean;
}

/** The Pay button of the selected method, below the reason why it failed or is disabled. */
export function PayFooter({
  payment,
  methodState: { method, cardSheet },
  label,
  onPress,
  warning,
  disabled = false,
}: PayFooterProps): ReactElement {
  const { t } = useTranslation();
  const { googlePay } = useServices();
  const isOffline = useIsOffline();
  const { isPaying, error } = payment;
  const isDisabled = disabled || isOffline;

  return (
    <>
      <PaymentErrorNotice
        error={error}
        onChangeCard={method === 'card' ? cardSheet.open : undefined}
      />
      {isOffline && <FooterHint icon="cloud-offline-outline" text={t('checkout.offline')} />}
      {warning !== undefined && !isOffline && !error && (
        <FooterHint icon="warning-outline" text={warning} />
      )}
      {method === 'google_pay' && !isPaying ? (
        <googlePay.Button disabled={isDisabled} onPress={onPress} />
      ) : (
        <Button
          icon="lock-closed"
          label={isPaying ? t('checkout.paying') : label}
          isLoading={isPaying}
          disabled={isDisabled && !isPaying}
          onPress={onPress}
        />
      )}
    </>
  );
}

import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { PaymentError } from '../../services/payments/PaymentError';
import { getPaymentErrorMessage } from '../../utils/errorMessage';
import { Button, Notice } from '../ui';

interface PaymentErrorNoticeProps {
  error: Error | null;
  /** Offered when the error is about the card. */
  onChangeCard: (() => void) | undefined;
}

/** Explains a failed Pay tap, including whether money was taken. */
export function PaymentErrorNotice({
  error,
  onChangeCard,
}: PaymentErrorNoticeProps): ReactElement | null {
  const { t } = useTranslation();
  const message = error && getPaymentErrorMessage(error, t);
  if (message === null) return null;
  const isAboutCard =
    error instanceof PaymentError && (error.code === 'declined' || error.code === 'cardRefused');
  return (
    <Notice tone="danger" icon="alert-circle-outline" text={message}>
      {isAboutCard && onChangeCard && (
        <Button
          variant="link"
          label={t('checkout.card.change')}
          className="-my-2.5 -ml-4 self-start"
          onPress={onChangeCard}
        />
      )}
    </Notice>
  );
}

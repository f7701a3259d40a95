import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { PaymentError } from '../../services/payments/PaymentError';
import { Button, ErrorNotice, Notice } from '../ui';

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
  if (!(error instanceof PaymentError)) return <ErrorNotice error={error} />;
  if (error.code === 'cancelled') return null;
  const isAboutCard = error.code === 'declined' || error.code === 'cardRefused';
  return (
    <Notice tone="danger" icon="alert-circle-outline" text={t(`checkout.errors.${error.code}`)}>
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

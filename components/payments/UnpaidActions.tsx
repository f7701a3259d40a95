import { StackActions, useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useBankConfirmation } from '../../hooks/useBankConfirmation';
import type { PaymentRecord } from '../../types/payments';
import { getFormRoute } from '../../utils/paymentRoutes';
import { Button } from '../ui';

/** The next step of a payment that is pending or was not charged. */
export function UnpaidActions({ record }: { record: PaymentRecord }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const confirmWithBank = useBankConfirmation();
  const { nextActionUrl } = record;

  if (nextActionUrl) {
    return (
      <Button
        icon="shield-checkmark-outline"
        label={t('checkout.confirmWithBank')}
        onPress={() => confirmWithBank(nextActionUrl)}
      />
    );
  }
  return (
    <Button
      variant={record.status === 'pending' ? 'secondary' : 'primary'}
      label={t('checkout.retryPayment')}
      onPress={() => navigation.dispatch(StackActions.popTo(...getFormRoute(record)))}
    />
  );
}

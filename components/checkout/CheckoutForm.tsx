import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { CompatibilityWarning } from './CompatibilityWarning';
import { PlanSummary } from './PlanSummary';
import { StartNotices } from './StartNotices';
import { TargetOptions } from './TargetOptions';
import { WalletOption } from './WalletOption';
import { useCheckout } from '../../hooks/useCheckout';
import { useFormat } from '../../hooks/useFormat';
import type { Destination, Plan } from '../../types/models';
import { PayFooter } from '../payments/PayFooter';
import { PaymentMethods } from '../payments/PaymentMethods';
import { Screen } from '../ui';

interface CheckoutFormProps {
  destination: Destination;
  plan: Plan;
  initialEsimId: string | undefined;
  banner: ReactNode;
}

export function CheckoutForm({
  destination,
  plan,
  initialEsimId,
  banner,
}: CheckoutFormProps): ReactElement {
  const { t } = useTranslation();
  const { formatMoney } = useFormat();
  const checkout = useCheckout(plan, initialEsimId);
  const { price, targetState, methodState, warning } = checkout;
  const payLabel = t('checkout.pay', { price: formatMoney(price.amountMinor, price.currency) });

  const footer = (
    <PayFooter
      payment={checkout.payment}
      methodState={methodState}
      label={payLabel}
      warning={warning.kind ? t(`checkout.warning.${warning.kind}.title`) : undefined}
      disabled={targetState.isTopUpUnavailable}
      onPress={checkout.submit}
    />
  );
  return (
    <Screen title={t('checkout.title')} footer={footer}>
      {banner}
      <PlanSummary
        destination={destination}
        plan={plan}
        price={price}
        priceLabel={t('checkout.finalPrice')}
      />
      <StartNotices destination={destination} targetState={targetState} />
      <TargetOptions targetState={targetState} />
      <PaymentMethods methodState={methodState} payLabel={payLabel}>
        <WalletOption checkout={checkout} />
      </PaymentMethods>
      <CompatibilityWarning warning={warning} payLabel={payLabel} />
    </Screen>
  );
}

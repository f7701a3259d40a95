import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { DeliveredEsim } from './DeliveredEsim';
import { OrderActions } from './OrderActions';
import { OrderLinks } from './OrderLinks';
import { OrderSteps } from './OrderSteps';
import { useEsims } from '../../hooks/useEsims';
import { useFormat } from '../../hooks/useFormat';
import { useShownPaymentRecord } from '../../hooks/usePaymentRecord';
import type { Order } from '../../types/models';
import { getStepStates } from '../../utils/orderSteps';
import { getPaymentPhase } from '../../utils/paymentRecords';
import { describeStatus } from '../../utils/statusText';
import { PlanSummary } from '../checkout/PlanSummary';
import { PhaseIllustration } from '../payments/PhaseIllustration';
import { StatusHeading } from '../payments/StatusHeading';
import { Notice, Screen } from '../ui';

interface OrderProgressProps {
  order: Order;
  isForSomeoneElse: boolean;
  banner: ReactNode;
}

export function OrderProgress({
  order,
  isForSomeoneElse,
  banner,
}: OrderProgressProps): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  // The list is refetched when the order settles; a fetch before that would delay the polls.
  const esimsQuery = useEsims({ staleTime: Infinity });
  useShownPaymentRecord(order);

  const phase = getPaymentPhase(order);
  const stepStates = getStepStates(order);
  const esim = esimsQuery.data?.find(
    ({ id, state }) => id === order.esimId && state !== 'provisioning',
  );
  const showsQrCode = phase === 'completed' && !order.isTopUp;
  const topUpPlan = order.isTopUp
    ? esim?.plans.find((plan) => plan.orderId === order.id)
    : undefined;

  return (
    <Screen
      title={t('orders.statusTitle')}
      footer={<OrderActions order={order} esim={esim} isForSomeoneElse={isForSomeoneElse} />}
    >
      {banner}
      {stepStates && <OrderSteps states={stepStates} />}
      {!showsQrCode && <PhaseIllustration phase={phase} />}
      <StatusHeading {...describeStatus(order, t, format)} />
      {showsQrCode ? (
        <DeliveredEsim esim={esim} esimsQuery={esimsQuery} showsShareButton={!isForSomeoneElse} />
      ) : (
        <PlanSummary
          destination={order.destination}
          plan={order.plan}
          price={order}
          priceLabel={t(`checkout.methods.${order.method}`)}
        />
      )}
      {phase === 'completed' && topUpPlan?.state === 'queued' && (
        <Notice icon="time-outline" text={t('checkout.start.queued')} />
      )}
      <OrderLinks orderId={order.id} otherScreen={order.hasReceipt ? 'Receipt' : null} />
    </Screen>
  );
}

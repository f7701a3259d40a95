import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useFormat } from '../../../hooks/useFormat';
import type { EsimPlan } from '../../../types/models';
import { describePlan } from '../../../utils/esimSummary';
import { Badge, ListRow, Section } from '../../ui';

function PlanRow({ plan }: { plan: EsimPlan }): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const state = plan.state === 'active' && plan.startsAt === null ? 'notStarted' : plan.state;
  const subtitles = {
    notStarted: undefined,
    active: undefined,
    queued: t('esims.plans.queued'),
    finished: t('esims.plans.finished', { amount: format.formatData(plan.usedMB) }),
  };
  return (
    <ListRow
      testID="esim-plan"
      title={describePlan(plan.terms, t, format)}
      subtitle={subtitles[state]}
      trailing={
        <Badge
          label={t(`esims.planStates.${state}`)}
          tone={state === 'active' ? 'success' : 'neutral'}
        />
      }
    />
  );
}

export function PlanList({ plans }: { plans: EsimPlan[] }): ReactElement {
  const { t } = useTranslation();
  return (
    <Section title={t('esims.plans.title')}>
      <View className="-mt-1">
        {plans.map((plan) => (
          <PlanRow key={plan.id} plan={plan} />
        ))}
      </View>
    </Section>
  );
}

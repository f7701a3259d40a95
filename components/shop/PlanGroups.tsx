import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { PlanCard } from './PlanCard';
import type { Plan } from '../../types/models';
import { ChipTabs } from '../ui';

const PLAN_TYPES = ['package', 'unlimited'] as const;

interface PlanGroupsProps {
  plans: Plan[];
  onSelect(plan: Plan): void;
}

/** A tab for each type that has plans, and the cards of the selected type. */
export function PlanGroups({ plans, onSelect }: PlanGroupsProps): ReactElement {
  const { t } = useTranslation();
  const [selectedType, setSelectedType] = useState<Plan['type'] | null>(null);
  const types = PLAN_TYPES.filter((type) => plans.some((plan) => plan.type === type));
  const visibleType = types.find((type) => type === selectedType) ?? types[0] ?? null;
  return (
    <>
      <ChipTabs
        options={types.map((value) => ({ value, label: t(`shop.destination.types.${value}`) }))}
        value={visibleType}
        onChange={(type) => setSelectedType(type)}
      />
      {plans
        .filter((plan) => plan.type === visibleType)
        .map((plan) => (
          <PlanCard key={plan.id} plan={plan} onPress={() => onSelect(plan)} />
        ))}
    </>
  );
}

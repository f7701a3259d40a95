import { useRef, useState, type RefObject } from 'react';
import type { TextInput } from 'react-native';

import { useEsims } from './useEsims';
import type { Esim, Plan } from '../types/models';
import type { OrderFields } from '../types/payments';

/** What the plan is added to. */
export type CheckoutTarget =
  { kind: 'newEsim' } | { kind: 'someoneElse' } | { kind: 'topUp'; esimId: string };

export interface CheckoutTargetState {
  target: CheckoutTarget;
  selectTarget(target: CheckoutTarget): void;
  /** The eSIMs that can take the plan. */
  topUpCandidates: Esim[];
  topUpEsim: Esim | undefined;
  /** True while the selected eSIM is loading, or if it cannot take the plan. */
  isTopUpUnavailable: boolean;
  isLoadingEsims: boolean;
  label: string;
  setLabel(label: string): void;
  labelInputRef: RefObject<TextInput | null>;
  hasLabelError: boolean;
  /** Shows the error and returns false if a required label is missing. */
  validateLabel(): boolean;
  orderFields: Pick<OrderFields, 'esimId' | 'label'>;
}

export function useCheckoutTarget(plan: Plan, initialEsimId?: string): CheckoutTargetState {
  const esimsQuery = useEsims();
  const [target, selectTarget] = useState<CheckoutTarget>(
    initialEsimId ? { kind: 'topUp', esimId: initialEsimId } : { kind: 'newEsim' },
  );
  const [label, setLabel] = useState('');
  const [isLabelChecked, setIsLabelChecked] = useState(false);
  const labelInputRef = useRef<TextInput>(null);

  const topUpCandidates = (esimsQuery.data ?? []).filter(
    (esim) => plan.topUpCompatible && esim.canTopUp && esim.destination.id === plan.destinationId,
  );
  const esimId = target.kind === 'topUp' ? target.esimId : null;
  const topUpEsim = topUpCandidates.find((esim) => esim.id === esimId);
  const orderLabel = target.kind === 'someoneElse' ? label.trim() : null;
  const isLabelMissing = orderLabel === '';

  return {
    target,
    selectTarget,
    topUpCandidates,
    topUpEsim,
    isTopUpUnavailable: esimId !== null && !topUpEsim,
    isLoadingEsims: esimsQuery.isLoading,
    label,
    setLabel,
    labelInputRef,
    hasLabelError: isLabelChecked && isLabelMissing,
    validateLabel() {
      setIsLabelChecked(isLabelMissing);
      if (isLabelMissing) labelInputRef.current?.focus();
      return !isLabelMissing;
    },
    orderFields: { esimId, label: orderLabel },
  };
}

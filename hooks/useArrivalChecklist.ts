import { useAppDispatch, useAppSelector } from './useStore';
import type { ArrivalStep } from '../constants/installSteps';
import { arrivalStepToggled } from '../store/arrivalChecklist';

interface ArrivalChecklist {
  checkedSteps: ArrivalStep[];
  toggleStep(step: ArrivalStep): void;
}

/** Without `esimId`, the checklist is one that belongs to no eSIM. */
export function useArrivalChecklist(esimId: string | undefined): ArrivalChecklist {
  const checklistId = esimId ?? 'general';
  const dispatch = useAppDispatch();
  const checkedSteps = useAppSelector(
    (state) => state.arrivalChecklist.checkedStepsById[checklistId],
  );
  return {
    checkedSteps: checkedSteps ?? [],
    toggleStep: (step) => dispatch(arrivalStepToggled({ checklistId, step })),
  };
}

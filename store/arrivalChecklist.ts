import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import { signedOut } from './session';
import type { ArrivalStep } from '../constants/installSteps';

interface ArrivalChecklistState {
  /** A checklist's id is that of its eSIM. */
  checkedStepsById: Record<string, ArrivalStep[]>;
}

const initialState: ArrivalChecklistState = { checkedStepsById: {} };

export const arrivalChecklistSlice = createSlice({
  name: 'arrivalChecklist',
  initialState,
  reducers: {
    arrivalStepToggled(state, action: PayloadAction<{ checklistId: string; step: ArrivalStep }>) {
      const { checklistId, step } = action.payload;
      const steps = state.checkedStepsById[checklistId] ?? [];
      state.checkedStepsById[checklistId] = steps.includes(step)
        ? steps.filter((checkedStep) => checkedStep !== step)
        : [...steps, step];
    },
  },
  extraReducers: (builder) => builder.addCase(signedOut, () => initialState),
});

export const { arrivalStepToggled } = arrivalChecklistSlice.actions;

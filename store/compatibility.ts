import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import type { DeviceInfo } from '../services/types';

export interface CompatibilityResult {
  model: string;
  esimCapable: DeviceInfo['esimCapable'];
  unlocked: 'yes' | 'no' | 'unsure';
  result: 'compatible' | 'not_compatible' | 'unknown';
  checkedAt: string;
}

const initialState: { latestCheck: CompatibilityResult | null } = { latestCheck: null };

export const compatibilitySlice = createSlice({
  name: 'compatibility',
  initialState,
  reducers: {
    compatibilityChecked(state, action: PayloadAction<CompatibilityResult>) {
      state.latestCheck = action.payload;
    },
  },
  selectors: {
    selectCompatibilityResult: (state) => state.latestCheck?.result ?? 'unknown',
  },
});

export const { compatibilityChecked } = compatibilitySlice.actions;
export const { selectCompatibilityResult } = compatibilitySlice.selectors;

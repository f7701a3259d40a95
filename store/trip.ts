import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import { accountDeleted } from './session';
import type { TripQuotes, TripSegment } from '../types/models';
import { clampDays, DEFAULT_SEGMENT_DAYS, MAX_SEGMENT_COUNT, type UsageLevel } from '../utils/trip';

interface SavedQuotes {
  /** Identifies the request that `quotes` answer. */
  requestHash: string;
  quotes: TripQuotes;
  updatedAt: number;
}

interface TripState {
  segments: TripSegment[];
  usageLevel: UsageLevel;
  /** When the first country was added, in epoch milliseconds. */
  plannedAt: number;
  /** Kept here and not in the offline cache, where every edit of the trip would add an entry. */
  savedQuotes: SavedQuotes | null;
}

const initialState: TripState = {
  segments: [],
  usageLevel: 'regular',
  plannedAt: 0,
  savedQuotes: null,
};

export const tripSlice = createSlice({
  name: 'trip',
  initialState,
  reducers: {
    countryAdded(state, action: PayloadAction<{ countryCode: string; addedAt: number }>) {
      const { countryCode, addedAt } = action.payload;
      const isRepeated = state.segments.at(-1)?.countryCode === countryCode;
      if (isRepeated || state.segments.length >= MAX_SEGMENT_COUNT) return;
      if (state.segments.length === 0) state.plannedAt = addedAt;
      state.segments.push({ countryCode, durationDays: DEFAULT_SEGMENT_DAYS });
    },
    segmentRemoved(state, action: PayloadAction<{ index: number }>) {
      state.segments.splice(action.payload.index, 1);
    },
    durationChanged(state, action: PayloadAction<{ index: number; durationDays: number }>) {
      const segment = state.segments[action.payload.index];
      if (segment) segment.durationDays = clampDays(action.payload.durationDays);
    },
    usageLevelSelected(state, action: PayloadAction<UsageLevel>) {
      state.usageLevel = action.payload;
    },
    quotesReceived(state, action: PayloadAction<SavedQuotes>) {
      if (state.segments.length > 0) state.savedQuotes = action.payload;
    },
    tripCleared: () => initialState,
  },
  extraReducers: (builder) => builder.addCase(accountDeleted, () => initialState),
});

export const {
  countryAdded,
  segmentRemoved,
  durationChanged,
  usageLevelSelected,
  quotesReceived,
  tripCleared,
} = tripSlice.actions;

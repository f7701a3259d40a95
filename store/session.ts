import { createAction, createSlice, type PayloadAction } from '@reduxjs/toolkit';

interface SessionState {
  userId: string | null;
  /** Server time minus device time. */
  clockOffsetMs: number;
}

const initialState: SessionState = { userId: null, clockOffsetMs: 0 };

export const sessionSlice = createSlice({
  name: 'session',
  initialState,
  reducers: {
    signedIn(state, action: PayloadAction<{ userId: string }>) {
      state.userId = action.payload.userId;
    },
    signedOut(state) {
      state.userId = null;
    },
    clockOffsetMeasured(state, action: PayloadAction<number>) {
      state.clockOffsetMs = action.payload;
    },
  },
});

export const { signedIn, signedOut, clockOffsetMeasured } = sessionSlice.actions;

/** Slices that outlive a sign-out remove the data of `userId` on this action. */
export const accountDeleted = createAction<{ userId: string }>('session/accountDeleted');

import { createAction, createSlice, type PayloadAction } from '@reduxjs/toolkit';

interface SessionState {
  userId: string | null;
  /** Server time minus device time. */
  clockOffsetMs: number;
  /** A request to delete the account got no answer, so the next 401 means that it succeeded. */
  isDeletionUnconfirmed: boolean;
}

const initialState: SessionState = { userId: null, clockOffsetMs: 0, isDeletionUnconfirmed: false };

export const sessionSlice = createSlice({
  name: 'session',
  initialState,
  reducers: {
    signedIn(state, action: PayloadAction<{ userId: string }>) {
      state.userId = action.payload.userId;
    },
    signedOut(state) {
      state.userId = null;
      state.isDeletionUnconfirmed = false;
    },
    deletionResponseLost(state) {
      state.isDeletionUnconfirmed = true;
    },
    accountLoaded(state) {
      state.isDeletionUnconfirmed = false;
    },
    clockOffsetMeasured(state, action: PayloadAction<number>) {
      state.clockOffsetMs = action.payload;
    },
  },
});

export const { signedIn, signedOut, deletionResponseLost, accountLoaded, clockOffsetMeasured } =
  sessionSlice.actions;

/** Slices that outlive a sign-out remove the user's data on this action. */
export const accountDeleted = createAction('session/accountDeleted');

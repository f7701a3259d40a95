import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import { signedIn } from './session';

const initialState = { referralCode: '' };

/** Keeps the code of a referral link until the next sign-in. */
export const referralLinkSlice = createSlice({
  name: 'referralLink',
  initialState,
  reducers: {
    referralLinkOpened(state, action: PayloadAction<string>) {
      state.referralCode = action.payload;
    },
  },
  extraReducers: (builder) => builder.addCase(signedIn, () => initialState),
});

export const { referralLinkOpened } = referralLinkSlice.actions;

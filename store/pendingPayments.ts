import { createSlice } from '@reduxjs/toolkit';

export const pendingPaymentsSlice = createSlice({
  name: 'pendingPayments',
  initialState: {},
  reducers: {},
});

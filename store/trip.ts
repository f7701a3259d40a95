import { createSlice } from '@reduxjs/toolkit';

export const tripSlice = createSlice({ name: 'trip', initialState: {}, reducers: {} });

import { createSlice } from '@reduxjs/toolkit';

export const arrivalChecklistSlice = createSlice({
  name: 'arrivalChecklist',
  initialState: {},
  reducers: {},
});

import { createSlice } from '@reduxjs/toolkit';

const preferencesSlice = createSlice({
  name: 'preferences',
  // theme: system, light or dark. language: system, en or es.
  initialState: { theme: 'system', language: 'system' },
  reducers: {
    preferencesChanged: (state, { payload }) => ({ ...state, ...payload }),
  },
});

export const preferencesReducer = preferencesSlice.reducer;
export const { preferencesChanged } = preferencesSlice.actions;

export const selectPreferences = (state) => state.preferences;

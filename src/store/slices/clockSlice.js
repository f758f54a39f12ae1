import { createSlice } from '@reduxjs/toolkit';

const clockSlice = createSlice({
  name: 'clock',
  initialState: () => ({ now: new Date().toISOString() }),
  reducers: {
    clockTicked(state, { payload: now }) {
      state.now = now;
    },
  },
});

export const clockReducer = clockSlice.reducer;
export const { clockTicked } = clockSlice.actions;

/** The current instant. It advances every minute, on foreground and on pull-to-refresh. */
export const selectNow = (state) => state.clock.now;

import { createSlice } from '@reduxjs/toolkit';

export const status = createSlice({
  name: 'status',
  initialState: { ready: false, online: true },
  reducers: {
    readinessChanged: (state, { payload }) => void (state.ready = payload),
    contactMade: (state, { payload }) => void (state.online = payload),
  },
});

export const { readinessChanged, contactMade } = status.actions;

import { createSlice } from '@reduxjs/toolkit';

export const status = createSlice({
  name: 'status',
  initialState: { ready: false, online: true },
  reducers: {
    becameReady: (state) => void (state.ready = true),
    contactMade: (state, { payload }) => void (state.online = payload),
  },
});

export const { becameReady, contactMade } = status.actions;

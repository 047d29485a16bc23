import { createSlice } from '@reduxjs/toolkit';
import { signedOut } from './session.js';

export const drafts = createSlice({
  name: 'drafts',
  initialState: {},
  reducers: {
    draftsRestored: (state, { payload }) => Object.fromEntries(payload.map(({ key, draft }) => [key, draft])),
    draftKept: (state, { payload }) => void (state[payload.key] = payload.draft),
    draftDropped: (state, { payload }) => void delete state[payload],
  },
  extraReducers: (builder) => builder.addCase(signedOut, () => ({})),
});

export const { draftsRestored, draftKept, draftDropped } = drafts.actions;

// What screens see of the outbox, and how they add to it. services/outbox.js does the work.
import { createSlice } from '@reduxjs/toolkit';
import { commandsOf } from './commands.js';
import { signedOut } from './session.js';

export const outbox = createSlice({
  name: 'outbox',
  initialState: [],
  reducers: { outboxChanged: (state, { payload }) => payload },
  extraReducers: (builder) => builder.addCase(signedOut, () => []),
});

export const { outboxChanged } = outbox.actions;

const command = commandsOf('outbox');

export const queue = command('add');
export const release = command('release');
export const retry = command('retry');
export const withdraw = command('withdraw');
export const discard = command('remove');

export const countWaiting = (state) =>
  [...state.outbox, ...state.uploads].filter((item) => item.state === 'pending').length;
export const countUnsent = (state) =>
  [...state.outbox, ...state.uploads].filter((item) => item.state !== 'sent').length;

/** The items that `data`, a reply from the server, may not know of yet. */
export const aheadOf = (items, data) =>
  items.filter((item) => item.state === 'pending' || (item.state === 'sent' && item.settled > data.asOf));

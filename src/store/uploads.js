// What screens see of the uploads, and how they add to them. services/uploads/ does the work.
import { createSlice } from '@reduxjs/toolkit';
import { commandsOf } from './commands.js';
import { draftDropped } from './drafts.js';
import { signedOut } from './session.js';

export const uploads = createSlice({
  name: 'uploads',
  initialState: [],
  reducers: { uploadsChanged: (state, { payload }) => payload },
  extraReducers: (builder) => builder.addCase(signedOut, () => []),
});

export const { uploadsChanged } = uploads.actions;

const command = commandsOf('uploader');

export const addUpload = command('add');
export const cancelUpload = command('cancel');
export const retryUpload = command('retry');

/** A draft that is thrown away takes its uploads with it, unless it has gone to the outbox. */
export const dropUploadsOfDraft = {
  actionCreator: draftDropped,
  effect({ payload: key }, { dispatch, getOriginalState }) {
    const before = getOriginalState();
    const named = Object.values(before.drafts[key]?.values ?? {}).flat();
    const queued = before.outbox.flatMap(({ data }) => data.attachmentIds ?? []);
    for (const { id } of before.uploads)
      if (named.includes(id) && !queued.includes(id)) dispatch(cancelUpload(id));
  },
};

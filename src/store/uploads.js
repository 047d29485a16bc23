// What screens see of the uploads, and how they add to them. services/uploads/ does the work.
import { createSlice } from '@reduxjs/toolkit';
import { draftDropped } from './drafts.js';
import { signedOut } from './session.js';

export const uploads = createSlice({
  name: 'uploads',
  initialState: [],
  reducers: { uploadsChanged: (state, { payload }) => payload },
  extraReducers: (builder) => builder.addCase(signedOut, () => []),
});

export const { uploadsChanged } = uploads.actions;

const command =
  (name) =>
  (...args) =>
  (dispatch, getState, { account }) =>
    account.current?.uploader[name](...args);

export const addUpload = command('add');
export const cancelUpload = command('cancel');
export const retryUpload = command('retry');
const forgetUpload = command('forget');

/**
 * Waits until the server has these uploads, then runs `save(ids)` with those that weren't cancelled, and lets
 * them go. It throws what stopped one of them: `refused`, or the error of a server that can't be reached.
 */
export async function afterUploads({ dispatch, getState, subscribe }, ids, save, refused) {
  const chosen = () => getState().uploads.filter(({ id }) => ids.includes(id));
  const sentIds = chosen().map(({ id }) => id);
  for (const id of sentIds) await dispatch(retryUpload(id));

  let unsubscribe;
  await new Promise((resolve, reject) => {
    function look() {
      const stuck = chosen().find(({ state, error }) => state === 'failed' || error);
      // One that is cancelled during the wait may have taken the member's whole intent with it.
      if (stuck?.state === 'failed' || chosen().length < sentIds.length) reject(refused);
      else if (stuck) reject(stuck.error);
      else if (chosen().every(({ state }) => state === 'sent')) resolve();
    }
    unsubscribe = subscribe(look);
    look();
  }).finally(() => unsubscribe());

  const saved = await save(sentIds);
  for (const id of sentIds) await dispatch(forgetUpload(id));
  return saved;
}

/** A draft that is thrown away takes its uploads with it. */
export const dropUploadsOfDraft = {
  actionCreator: draftDropped,
  effect({ payload: key }, { dispatch, getOriginalState }) {
    const before = getOriginalState();
    const named = Object.values(before.drafts[key]?.values ?? {}).flat();
    for (const { id } of before.uploads) if (named.includes(id)) dispatch(cancelUpload(id));
  },
};

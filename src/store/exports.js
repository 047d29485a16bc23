import { MINUTE } from '@cadran/common/time.js';

const saveText =
  (text, file) =>
  (dispatch, getState, { platform }) =>
    platform.viewer.saveText(text, file).catch(() => Promise.reject({ status: 0, code: 'device' }));

/** Asks the server for a text, and hands it to the device as the `file`, `{ name, mime }`. */
export const saveReply =
  (request, file, rewrite = (text) => text) =>
  async (dispatch, getState, { account }) => {
    const text = await account.current.client.request({ ...request, timeout: 2 * MINUTE });
    await dispatch(saveText(rewrite(text), file));
  };

export const saveCsv = (csv, name) => saveText(csv, { name, mime: 'text/csv' });

// Decoding may have dropped the byte order mark, by which Excel knows UTF-8.
export const saveExport = (request, name) =>
  saveReply(request, { name, mime: 'text/csv' }, (csv) => csv.replace(/^\ufeff?/, '\ufeff'));

import { MINUTE } from '@cadran/common/time.js';

/** Asks the server for a CSV file, and hands it to the device under `name`. */
export const saveExport =
  (request, name) =>
  async (dispatch, getState, { account, platform }) => {
    const csv = await account.current.client.request({ ...request, timeout: 2 * MINUTE });
    // Decoding may have dropped the byte order mark, by which Excel knows UTF-8.
    await platform.viewer
      .saveText(csv.replace(/^\ufeff?/, '\ufeff'), { name, mime: 'text/csv' })
      .catch(() => Promise.reject({ status: 0, code: 'device' }));
  };

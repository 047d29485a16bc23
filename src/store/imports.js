import { MINUTE } from '@cadran/common/time.js';
import { api } from './api.js';

const CHANGED = { holidays: ['leave', 'attendance'] };

/** Sends a file's bytes to the importer. Neither they nor the reply are stored: both may hold people's pay. */
export const sendImport =
  (kind, bytes, params) =>
  async (dispatch, getState, { account }) => {
    const { client, files } = account.current;
    const outcome = await client.request({
      method: 'post',
      url: `/${kind}/import`,
      params,
      data: bytes,
      headers: { 'Content-Type': 'application/octet-stream' },
      transformRequest: [],
      adapter: files.adapter,
      timeout: 5 * MINUTE,
    });
    if (!params.dryRun) dispatch(api.util.invalidateTags(CHANGED[kind] ?? [kind]));
    return outcome;
  };

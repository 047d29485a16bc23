import { SECOND } from '@cadran/common/time.js';
import axios from 'axios';

const TIMEOUT = 15 * SECOND;

/** Requests fail with a plain `{ status, code, message?, fields? }`. This one is for no answer from Cadran. */
export const UNREACHABLE = Object.freeze({ status: 0, code: 'unreachable' });

/** The code that refuses a create whose id is that of a deleted record. */
export const ALREADY_DELETED = 'already_deleted';

/** Gives `request({ method, url, params, data, token })`. `onContact` hears whether each one got through. */
export function createHttp({ server, adapter, getLanguage, onContact }) {
  const instance = axios.create({
    baseURL: server,
    adapter,
    timeout: TIMEOUT,
    withCredentials: true,
    validateStatus: null,
  });

  return async function request({ token, ...config }) {
    const headers = {
      ...config.headers,
      'Accept-Language': getLanguage(),
      Authorization: token && `Bearer ${token}`,
    };
    const answer = await instance.request({ ...config, headers }).catch(() => ({}));
    const { status, data } = answer;
    const isExport = /^text\/(csv|calendar)/.test(answer.headers?.['content-type']);

    // A hotel's Wi-Fi page or a proxy's own 404 is neither a success nor a refusal.
    const succeeded = status === 204 || (status < 300 && (typeof data === 'object' || isExport));
    const refused = status >= 400 && typeof data?.error?.code === 'string';
    if (!config.signal?.aborted) onContact(succeeded || refused);
    if (!succeeded) throw refused ? { status, ...data.error } : UNREACHABLE;
    return data || null;
  };
}

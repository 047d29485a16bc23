import { MINUTE } from '@cadran/common/time.js';
import { UNREACHABLE } from './http.js';

// An access token lasts 15 minutes.
const RENEW_AFTER = 14 * MINUTE;

export const credentialIn = ({ refreshToken, sessionId }) => ({ refreshToken, sessionId });

/** Makes requests as one member, renewing their access token as needed. */
export function createClient({ http, credentials, memberId, accessToken = null, onExpired }) {
  let current = { token: accessToken, since: Date.now() };
  let renewing = null;
  let closed = false;

  async function refresh() {
    try {
      const data = (await credentials.read(memberId)) ?? {};
      const reply = await http({ method: 'post', url: '/auth/refresh', data });
      if (!closed) await credentials.write(memberId, credentialIn(reply));
      current = { token: reply.accessToken, since: Date.now() };
      return current.token;
    } catch (error) {
      if (error.status !== 401) throw UNREACHABLE;
      if (!closed) onExpired();
      throw error;
    } finally {
      renewing = null;
    }
  }

  /** A token to use now, other than the `refused` one. Callers that need a new one share one refresh. */
  async function token(refused) {
    const usable = current.token && current.token !== refused && Date.now() - current.since < RENEW_AFTER;
    return usable ? current.token : (renewing ??= refresh());
  }

  /** `stamp()` adds to the body at the moment that it leaves, which may be long after this call. */
  async function request({ stamp, ...config }) {
    const attempt = (withToken) =>
      http({ ...config, ...(stamp && { data: { ...config.data, ...stamp() } }), token: withToken });
    const first = await token();
    try {
      return await attempt(first);
    } catch (error) {
      if (error.status !== 401) throw error;
      return attempt(await token(first));
    }
  }

  return { request, token, close: () => (closed = true) };
}

// In a browser the refresh token is split. Its secret part is an HttpOnly cookie, which no script can read.
// The app keeps the session's id, so the cookie is useless once the app has signed out, even offline, and a
// tab can't pick up the sign-in that another member has since made in the same browser.
import { hash } from 'node:crypto';
import { DAY } from '@cadran/common/time.js';
import { parse } from 'cookie';

// One for each sign-in, so that a late reply to one member can't overwrite or clear the next member's.
const nameFor = (sessionId) => `cadran_${hash('sha256', sessionId).slice(0, 12)}`;

// Behind a proxy that isn't trusted, only the page's origin tells that the connection is https.
const optionsFor = (req) => ({
  httpOnly: true,
  sameSite: 'strict',
  path: '/auth',
  secure: req.secure || Boolean(req.headers.origin?.startsWith('https:')),
});

export function moveTokenToCookie({ req, res }, { refreshToken, ...reply }) {
  const [sessionId, ...secret] = refreshToken.split('.');
  res.cookie(nameFor(sessionId), secret.join('.'), { ...optionsFor(req), maxAge: 60 * DAY });
  return { ...reply, sessionId };
}

export const tokenFromCookie = (req, sessionId) =>
  `${sessionId}.${parse(req.headers.cookie ?? '')[nameFor(sessionId)]}`;

export const clearTokenCookie = ({ req, res, viewer }) =>
  res.clearCookie(nameFor(viewer.sessionId), optionsFor(req));

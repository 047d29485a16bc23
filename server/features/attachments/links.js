// A player or an image can't send a header, so a link carries its own proof. It names one sign-in and one
// attachment, and grants nothing that this sign-in doesn't have when the link is used.
import { HOUR } from '@cadran/common/time.js';
import { sameSecret, signature } from '../../core/access/tokens.js';

// A link stays the same through one period, and works until the end of the next.
const PERIOD = 12 * HOUR;

const periodNow = () => Math.floor(Date.now() / PERIOD);
const signed = (claims) => `${claims}_${signature('attachment link', claims).toString('hex', 0, 16)}`;

export const tokenFor = (viewer, attachmentId) =>
  signed([attachmentId, viewer.workspaceId, viewer.id, viewer.sessionId, periodNow()].join('_'));

export const thumbnailOf = (viewer, id) => id && `/downloads/${tokenFor(viewer, id)}/thumbnail`;

/** A token's `{ id, claims }`, or null if it is forged or has expired. */
export function readToken(token) {
  const parts = token.split('_').slice(0, -1);
  const [id, workspaceId, memberId, sessionId, period] = parts;
  const holds = sameSecret(token, signed(parts.join('_'))) && periodNow() <= Number(period) + 1;
  return holds ? { id, claims: { workspaceId, memberId, sessionId } } : null;
}

import { createHmac, timingSafeEqual } from 'node:crypto';
import { MINUTE } from '@cadran/common/time.js';
import { createSigner, createVerifier } from 'fast-jwt';
import { runtime } from '../runtime.js';

const ACCESS_TOKEN_LIFE = 15 * MINUTE;

/** A value that only this server can compute. The first part names its purpose, so none serves for another. */
export const signature = (...parts) =>
  createHmac('sha256', runtime.config.secretKey).update(JSON.stringify(parts)).digest();

export const sameSecret = (given, expected) =>
  timingSafeEqual(signature('compare', given), signature('compare', expected));

let sign;
let verify;

export function prepareTokens() {
  const key = signature('access token');
  sign = createSigner({ key, algorithm: 'HS256', expiresIn: ACCESS_TOKEN_LIFE });
  verify = createVerifier({ key, algorithms: ['HS256'], cache: 10_000 });
}

export const accessTokenFor = ({ workspaceId, memberId, sessionId }) =>
  sign({ workspaceId, memberId, sessionId });

/** A token's `{ workspaceId, memberId, sessionId }`, or null if it is forged or has expired. */
export function claimsOf(token) {
  try {
    return verify(token);
  } catch {
    return null;
  }
}

import { randomUUID } from 'node:crypto';
import { DAY } from '@cadran/common/time.js';
import { Op } from 'sequelize';
import { accessTokenFor, sameSecret, signature } from '../../core/access/tokens.js';
import { accessChanged, viewerFor } from '../../core/access/viewers.js';
import { transact } from '../../core/database/connection.js';
import { insert, updateAll } from '../../core/database/records.js';
import { unauthenticated } from '../../core/errors.js';
import { Session } from './models.js';
import { presentMe } from './viewer.js';

const IDLE_LIFE = 60 * DAY;

const idleLimit = () => new Date(Date.now() - IDLE_LIFE);

const refreshTokenFor = ({ id, generation }) =>
  [id, generation, signature('refresh token', id, generation).toString('base64url')].join('.');

function readRefreshToken(token = '') {
  const [id, generation] = token.split('.');
  const named = { id, generation: Number(generation) };
  return sameSecret(token, refreshTokenFor(named)) ? named : null;
}

async function tokensFor(session) {
  const claims = { workspaceId: session.workspaceId, memberId: session.memberId, sessionId: session.id };
  const viewer = await viewerFor(claims);
  if (!viewer) throw unauthenticated();
  return {
    accessToken: accessTokenFor(claims),
    refreshToken: refreshTokenFor(session),
    member: presentMe(viewer),
  };
}

export async function openSession(member, { byCode = false } = {}) {
  const session = await insert(Session, {
    id: randomUUID(),
    workspaceId: member.workspaceId,
    memberId: member.id,
    epoch: member.signInEpoch,
    generation: 0,
    ...(byCode && { codeUsedAt: new Date(), codeEmail: member.email }),
    usedAt: new Date(),
  });
  return tokensFor(session);
}

/** A token always gives the same successor, and works until that successor has been used. */
export async function refreshSession(token) {
  const named = readRefreshToken(token);
  if (!named) throw unauthenticated();
  const successor = named.generation + 1;
  const [session] = await updateAll(
    Session,
    { id: named.id, generation: [named.generation, successor], usedAt: { [Op.gt]: idleLimit() } },
    { generation: successor, usedAt: new Date() },
  );
  if (!session) throw unauthenticated();
  return tokensFor(session);
}

export const endSession = (viewer) =>
  transact(async (transaction) => {
    await Session.destroy({ where: { id: viewer.sessionId }, transaction });
    await accessChanged({ workspaceId: viewer.workspaceId, memberIds: [viewer.id] }, transaction);
  });

/** Each ends as if its member had signed out, so that no socket outlives it. */
export async function forgetIdleSessions() {
  const idle = await Session.findAll({ where: { usedAt: { [Op.lte]: idleLimit() } } });
  for (const { id, memberId, workspaceId } of idle)
    await endSession({ id: memberId, workspaceId, sessionId: id });
}

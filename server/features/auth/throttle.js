import { hash } from 'node:crypto';
import { MINUTE, SECOND } from '@cadran/common/time.js';
import { RateLimiterPostgres } from 'rate-limiter-flexible';
import { sequelize } from '../../core/database/connection.js';
import { ApiError } from '../../core/errors.js';

const WINDOW = 15 * MINUTE;
const MOST = { failuresFromOnePlace: 10, failuresOnAccount: 50, failuresFromAddress: 300, codesMailed: 5 };

const counters = () =>
  new RateLimiterPostgres({
    storeClient: sequelize,
    storeType: 'sequelize',
    tableName: 'rate_limits',
    tableCreated: true,
    clearExpiredByTimeout: false,
    duration: WINDOW / SECOND,
    points: Math.max(...Object.values(MOST)),
  });

const limit = (name, ...about) => ({
  most: MOST[name],
  key: hash('sha256', JSON.stringify([name, ...about])),
});

function tooMany({ msBeforeNext }) {
  const params = { count: Math.max(1, Math.ceil(msBeforeNext / MINUTE)) };
  return new ApiError(429, 'too_many_attempts', { params, retryAfter: Math.ceil(msBeforeNext / SECOND) });
}

async function demandRoom(limits) {
  for (const { key, most } of limits) {
    const counted = await counters().get(key);
    if (counted?.consumedPoints >= most) throw tooMany(counted);
  }
}

async function count({ key, most }) {
  const counted = await counters().penalty(key);
  if (counted.consumedPoints > most) throw tooMany(counted);
}

/** Runs `attempt`, which gives a member or nothing. Only failures count: a whole office shares one address. */
export async function throttled({ workspaceId, email, ip }, attempt) {
  const limits = [
    limit('failuresFromOnePlace', workspaceId, email, ip),
    limit('failuresOnAccount', workspaceId, email),
    limit('failuresFromAddress', ip),
  ];
  await demandRoom(limits);
  const member = await attempt();
  // Guesses sent all at once have all passed the first check, so a right one is checked again.
  if (member) await demandRoom(limits);
  else for (const each of limits) await count(each);
  return member;
}

export const countMailedCode = ({ workspaceId, email }) => count(limit('codesMailed', workspaceId, email));

export const forgetOldCounts = () => counters().clearExpired(Date.now());

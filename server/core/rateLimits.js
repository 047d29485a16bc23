// Counts over a quarter of an hour, which all servers share. A limit is `{ key, most }`.
import { hash } from 'node:crypto';
import { MINUTE, SECOND } from '@cadran/common/time.js';
import RateLimiterPostgres from 'rate-limiter-flexible/lib/RateLimiterPostgres.js';
import { sequelize } from './database/connection.js';
import { ApiError } from './errors.js';

const WINDOW = 15 * MINUTE;

const counters = (points = 1) =>
  new RateLimiterPostgres({
    storeClient: sequelize,
    storeType: 'sequelize',
    tableName: 'rate_limits',
    tableCreated: true,
    clearExpiredByTimeout: false,
    duration: WINDOW / SECOND,
    points,
  });

/** `code` is that of the refusal. */
export const limitOn = (about, most, code) => ({ key: hash('sha256', JSON.stringify(about)), most, code });

function tooMany(code, { msBeforeNext }) {
  const params = { count: Math.max(1, Math.ceil(msBeforeNext / MINUTE)) };
  return new ApiError(429, code, { params, retryAfter: Math.ceil(msBeforeNext / SECOND) });
}

export async function demandRoom(limits) {
  for (const { key, most, code } of limits) {
    const counted = await counters(most).get(key);
    if (counted?.consumedPoints >= most) throw tooMany(code, counted);
  }
}

export async function count({ key, most, code }) {
  const counted = await counters(most).penalty(key);
  if (counted.consumedPoints > most) throw tooMany(code, counted);
}

export const forgetOldCounts = () => counters().clearExpired(Date.now());

// Left to itself, the worker keeps an interrupted job locked for four hours, and a failed one waiting for up to six.
import { SECOND } from '@cadran/common/time.js';
import { BIGINT, DATE, key, required } from './database/columns.js';
import { defineModel, runPrepared } from './database/connection.js';
import { runtime } from './runtime.js';

const EVERY = 4 * SECOND;
const LAPSED = "now() - interval '15s'";

defineModel('job_leases', { id: key(BIGINT), renewedAt: required(DATE) });

const RENEW = `INSERT INTO job_leases SELECT unnest($1::bigint[]), now()
  ON CONFLICT (id) DO UPDATE SET "renewedAt" = now()`;

// Only all of a worker's jobs can be unlocked, so one that has lapsed waits until its worker has no live one.
const UNLOCK = `SELECT graphile_worker.force_unlock_workers(ARRAY[locked_by])
  FROM graphile_worker.jobs LEFT JOIN job_leases USING (id) WHERE locked_by IS NOT NULL
  GROUP BY locked_by HAVING max(greatest(locked_at, "renewedAt")) < ${LAPSED}`;

const FORGET = `WITH leases AS (DELETE FROM job_leases WHERE "renewedAt" < ${LAPSED})
  SELECT id, last_error AS reason FROM graphile_worker.complete_jobs(ARRAY(
    SELECT id FROM graphile_worker.jobs WHERE attempts >= max_attempts))`;

const WAITING = 'SELECT id FROM graphile_worker.jobs WHERE attempts > 0 AND run_at > now()';
const HURRY = `SELECT FROM graphile_worker.reschedule_jobs(ARRAY(${WAITING}), run_at := now())`;

const startedAt = new Map();

/** Keeps the job from being taken for interrupted for as long as `work` lasts. */
export async function whileRunning(id, work) {
  startedAt.set(id, performance.now());
  try {
    await work();
  } finally {
    startedAt.delete(id);
  }
}

async function renewLeases() {
  const ids = [...startedAt.keys()].filter((id) => performance.now() - startedAt.get(id) > EVERY / 2);
  if (ids.length > 0) await runPrepared(RENEW, [ids]);
}

async function freeInterrupted() {
  if ((await runPrepared(UNLOCK)).length > 0) runtime.log.warn('interrupted jobs will run again');
  for (const job of await runPrepared(FORGET)) runtime.log.error(job, 'gave up on a job');
}

async function hurryMail() {
  const [isWaiting] = await runPrepared(`${WAITING} LIMIT 1`);
  if (isWaiting && (await runtime.mailer?.hasReturned?.())) await runPrepared(HURRY);
}

function repeat(chore) {
  let doing = null;
  const run = () =>
    (doing ??= chore()
      .catch((error) => runtime.log.warn({ err: error }, 'could not look after the jobs'))
      .then(() => (doing = null)));
  return setInterval(run, EVERY);
}

/** Gives the function that stops it. */
export function keepJobsMoving() {
  const timers = [renewLeases, freeInterrupted, hurryMail].map(repeat);
  return () => timers.forEach(clearInterval);
}

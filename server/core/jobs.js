import { Logger, parseCronItems, run, runMigrations } from 'graphile-worker';
import pg from 'pg';
import { runPrepared, takeTurn, transact } from './database/connection.js';
import { Link } from './database/link.js';
import { keepJobsMoving, whileRunning } from './jobRecovery.js';
import { runtime } from './runtime.js';

const LEVELS = { error: 'error', warning: 'warn', info: 'debug', debug: 'debug' };

function workerOptions() {
  const pgPool = new pg.Pool({
    Client: Link,
    connectionString: runtime.config.databaseUrl,
    application_name: 'cadran jobs',
    max: 4,
  });
  // The pool repeats the errors of its idle connections.
  pgPool.on('error', () => null);
  pgPool.on('connect', (link) => link.on('error', ({ message }) => runtime.log.warn(message)));
  // The worker's own metadata holds payloads, which stay out of the log.
  return { pgPool, logger: new Logger(() => (level, message) => runtime.log[LEVELS[level]](message)) };
}

export const migrateJobs = () =>
  transact(async (transaction) => {
    await takeTurn('migrations', transaction);
    // The worker migrates on connections of its own, while this one only holds the turn.
    await runPrepared('SET LOCAL idle_in_transaction_session_timeout = 0', [], transaction);
    const options = workerOptions();
    await runMigrations(options).finally(() => options.pgPool.end());
  });

/** Queues a job, which is rolled back with the transaction. A job may run twice. */
export const enqueue = (name, payload, transaction) =>
  runPrepared(
    'SELECT FROM graphile_worker.add_job($1, $2::json)',
    [name, JSON.stringify(payload)],
    transaction,
  );

/** The same for one job with each of these payloads, in one statement. They wait behind jobs queued one by one. */
export const enqueueAll = (name, payloads, transaction) =>
  runPrepared(
    `SELECT count(*) FROM graphile_worker.add_jobs(ARRAY(
      SELECT json_populate_record(NULL::graphile_worker.job_spec,
        json_build_object('identifier', $1::text, 'payload', payload, 'priority', 1))
      FROM json_array_elements($2::json) AS payload))`,
    [name, JSON.stringify(payloads)],
    transaction,
  );

/** Runs jobs, each `{ name, run, schedule? }` with a cron schedule. Gives the function that stops them. */
export async function startJobs(jobs) {
  const options = workerOptions();
  const runner = await run({
    ...options,
    concurrency: 3,
    noHandleSignals: true,
    taskList: Object.fromEntries(
      jobs.map((job) => [job.name, (payload, { job: { id } }) => whileRunning(id, () => job.run(payload))]),
    ),
    parsedCronItems: parseCronItems(
      jobs
        .filter((job) => job.schedule)
        .map((job) => ({
          task: job.name,
          match: job.schedule,
          options: { maxAttempts: 5, jobKey: job.name },
        })),
    ),
  });
  // The worker doesn't await the query that ends a job, so a connection lost just then would end the process.
  const logRejection = (error) => runtime.log.error({ err: error }, 'unhandled rejection');
  process.on('unhandledRejection', logRejection);
  const stopRecovery = keepJobsMoving();
  return async () => {
    await runner.stop().finally(stopRecovery);
    await options.pgPool.end();
    process.off('unhandledRejection', logRejection);
  };
}

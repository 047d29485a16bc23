import { jobs } from '../../server/features/index.js';
import { until } from './until.js';

/** Runs a job of this process's server now, whatever its schedule. */
export const runJob = (name, payload) => jobs.find((job) => job.name === name).run(payload);

/** Waits for the jobs that requests have queued. Scheduled ones have a key, and are left out. */
export const jobsDone = ({ sql }) =>
  until(
    async () => (await sql('SELECT FROM graphile_worker.jobs WHERE key IS NULL')).length === 0,
    'the jobs',
  );

import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { openServices } from '../../server/app.js';
import { readConfig } from '../../server/core/config.js';
import { startJobs } from '../../server/core/jobs.js';
import { setClock } from '../support/clock.js';
import { scratchDatabase } from '../support/database.js';
import { randomSecret } from '../support/server.js';
import { until } from '../support/until.js';

// On the minute, so that a worker finds its schedules due as it starts.
setClock('2024-03-01T08:00:00Z');
const { url, sql, drop } = await scratchDatabase();
const config = readConfig({ DATABASE_URL: url, SECRET_KEY: randomSecret(), LOG_LEVEL: 'silent' });
const close = await openServices({ config });
after(() => close().finally(drop));

const schedule = '* * * * *';

test('a scheduled job runs once, however many workers find it due', async (t) => {
  const runs = [];
  const noting = (name) => ({ name, schedule, run: () => runs.push(name) });
  for (const own of ['first', 'second', 'third']) {
    t.after(await startJobs([noting('shared'), noting(own)]));
    await until(
      async () => runs.includes(own) && (await sql('SELECT FROM graphile_worker.jobs')).length === 0,
    );
  }
  assert.deepEqual(runs.sort(), ['first', 'second', 'shared', 'third']);
});

test('a scheduled job that fails is tried again before its next time', async (t) => {
  const run = t.mock.fn(
    () => null,
    () => Promise.reject(new Error('No database')),
    { times: 1 },
  );
  t.after(await startJobs([{ name: 'unlucky', schedule, run }]));
  await until(() => run.mock.callCount() === 2);
});

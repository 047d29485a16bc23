// These wait for the server's own timers, so they wait together.
import assert from 'node:assert/strict';
import { after, describe, test } from 'node:test';
import { setTimeout as sleep } from 'node:timers/promises';
import { SECOND } from '@cadran/common/time.js';
import { runPrepared } from '../../server/core/database/connection.js';
import { Link } from '../../server/core/database/link.js';
import { enqueue, startJobs } from '../../server/core/jobs.js';
import { apiClient, refused } from '../support/api.js';
import { askForShift } from '../support/attendance.js';
import { blockedQuery, scratchDatabase, whileLocked } from '../support/database.js';
import { lineTo } from '../support/line.js';
import { spawnServer } from '../support/process.js';
import { startTestServer } from '../support/server.js';
import { foundIn } from '../support/shipped.js';
import { openSocket } from '../support/socket.js';
import { until } from '../support/until.js';

const here = await startTestServer();
after(here.stop);

/** A database of the test's own, with `count` servers on lines of their own and the administrator's `api` on each. */
async function installation(t, count, settings) {
  const { url, sql, drop } = await scratchDatabase();
  const env = { ...here.env, DATABASE_URL: url, ...settings };
  const servers = [];
  t.after(() => Promise.all(servers.map(({ stop, line }) => stop('SIGKILL').then(line.close))).then(drop));
  const founder = await foundIn(env);
  async function add() {
    const line = await lineTo(url);
    const server = await spawnServer({ ...env, DATABASE_URL: line.address });
    const api = apiClient(server);
    servers.push({ ...server, line, api });
    await api.signIn(founder);
    return servers.at(-1);
  }
  while (servers.length < count) await add();
  return { env, sql, servers, add };
}

/** Runs `strike` while `start` is held up at a table. */
const midway = (site, table, start, strike) =>
  whileLocked(site, table, async () => {
    await start();
    await blockedQuery(site);
    await strike();
  });

describe('with nobody stepping in', { concurrency: true }, () => {
  test('another server takes over the job of one that was killed, and tells its apps to catch up', async (t) => {
    const site = await installation(t, 1);
    await midway(
      site,
      'file_items',
      () => site.sql("SELECT graphile_worker.add_job('emptyOldBins')"),
      async () => {
        const { api } = await site.add();
        site.socket = await openSocket(api);
        await site.socket.hears('attendance', (await askForShift(site.servers[0])).id);
        await site.servers[0].stop('SIGKILL');
      },
    );
    await site.socket.gets('gap');
    const left = "SELECT FROM graphile_worker.jobs WHERE task_identifier = 'emptyOldBins'";
    await until(async () => (await site.sql(left)).length === 0, 'the job to be run again');
    assert.doesNotMatch(site.servers[1].output.stdout, /gave up/);
  });

  test('a server whose connections go silent answers again, and its locks are let go', async (t) => {
    const site = await installation(t, 2);
    const [cutOff, sound] = site.servers;
    const socket = await openSocket(sound.api);
    const { id } = await askForShift(cutOff);
    const approveOn = ({ api }) => api.post(`/shift-changes/${id}/approve`);
    let failing;
    await midway(
      site,
      'audit_events',
      () => void (failing = refused(approveOn(cutOff), 503)),
      cutOff.line.silence,
    );

    const [approved] = await Promise.all([approveOn(sound), failing, socket.gets('gap')]);
    assert.equal(approved.status, 'approved');
    await until(async () => (await fetch(`${cutOff.url}/health`)).ok);
    assert.equal((await site.sql('SELECT FROM audit_events WHERE "recordId" = $1', [id])).length, 1);
  });

  test('mail that has been failing for hours goes when the mail server is back', async (t) => {
    const mailLine = await lineTo(here.mailbox.url);
    t.after(mailLine.close);
    const { sql, servers } = await installation(t, 1, { SMTP_URL: mailLine.address });
    const postpone = `SELECT FROM graphile_worker.reschedule_jobs(ARRAY(SELECT id FROM graphile_worker.jobs
      WHERE attempts > 0 AND task_identifier = 'sendInvitation'), run_at := now() + interval '6 hours')`;
    for (const email of ['first.outage@example.com', 'second.outage@example.com']) {
      mailLine.cut();
      await servers[0].api.post('/members', { email, name: 'Nina Noël', role: 'employee' });
      await until(async () => (await sql(postpone)).length > 0, 'the mail to fail');
      mailLine.mend();
      await here.mailbox.next(email);
    }
  });

  test('a slow job is not run again, and its slow statement is not taken for a lost one', async (t) => {
    const steps = [];
    async function run() {
      steps.push('started');
      await runPrepared('SELECT pg_sleep(22)');
      steps.push('ended');
    }
    t.after(await startJobs([{ name: 'takeLong', run }]));
    await enqueue('takeLong', {});
    await sleep(20 * SECOND);
    await until(() => steps.length > 1);
    assert.deepEqual(steps, ['started', 'ended']);
  });
});

const LOSSES = {
  during: [(link) => link.drop(), /gone silent/],
  'just before': [(link) => link.connection.emit('error', new Error('Reset')), /not queryable/],
};

for (const [when, [lose, message]] of Object.entries(LOSSES)) {
  test(`a connection that is lost ${when} its set-up gives 503`, async (t) => {
    const { query } = Link.prototype;
    t.mock.method(Link.prototype, 'query', function interrupted(text, ...rest) {
      if (String(text).includes('SET TIME ZONE')) lose(this);
      return query.call(this, text, ...rest);
    });
    await until(async () => {
      await here.sql(`SELECT pg_terminate_backend(pid) FROM pg_stat_activity
        WHERE datname = current_database() AND application_name = 'cadran'`);
      assert.notEqual((await fetch(`${here.url}/health`)).status, 500);
      return here.logs.some(({ msg, err }) => msg === 'request failed' && message.test(err.message));
    });
  });
}

test('a connection that is lost while a rate limit is read gives 503', async (t) => {
  const { query } = Link.prototype;
  const founder = await foundIn(here.env);
  t.mock.method(Link.prototype, 'query', function interrupted(statement, ...rest) {
    if (statement.text?.includes('rate_limits')) this.drop();
    return query.call(this, statement, ...rest);
  });
  await refused(apiClient(here).signIn(founder), 503, 'unavailable');
});

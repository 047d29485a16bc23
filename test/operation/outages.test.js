import assert from 'node:assert/strict';
import { once } from 'node:events';
import { get } from 'node:http';
import { test } from 'node:test';
import { blockedQuery, scratchDatabase, whileLocked } from '../support/database.js';
import { lineTo } from '../support/line.js';
import { spawnServer } from '../support/process.js';
import { randomSecret } from '../support/server.js';
import { until } from '../support/until.js';

async function serverBehindLine(t) {
  const database = await scratchDatabase();
  const line = await lineTo(database.url);
  const server = await spawnServer({ DATABASE_URL: line.address, SECRET_KEY: randomSecret() });
  t.after(() => server.stop('SIGKILL').then(line.close).then(database.drop));
  return { database, line, server, health: async () => (await fetch(`${server.url}/health`)).status };
}

test('the server outlives a database that goes away in the middle of a job', async (t) => {
  const { database, line, server, health } = await serverBehindLine(t);
  await whileLocked({ env: { DATABASE_URL: database.url } }, 'sessions', async () => {
    await database.sql("SELECT graphile_worker.add_job('forgetIdleSessions')");
    await blockedQuery(database);
    line.cut();
  });
  assert.equal(await health(), 503);
  await until(() => server.output.stdout.includes('unhandled rejection'));
  line.mend();
  await until(async () => (await health()) === 200);
});

test('a request that offers an upgrade to HTTP/2 is answered as usual', async (t) => {
  const { server } = await serverBehindLine(t);
  const [response] = await once(
    get(`${server.url}/health`, { headers: { connection: 'Upgrade', upgrade: 'h2c' } }),
    'response',
  );
  assert.equal(response.resume().statusCode, 200);
});

test('a notification that the server cannot read is logged, and stops nothing', async (t) => {
  const { database, server, health } = await serverBehindLine(t);
  await database.sql('NOTIFY cadran');
  await until(() => server.output.stdout.includes('could not handle an event'));
  assert.equal(await health(), 200);
});

test('a change that cannot be announced stops nothing either, though it has waited for its turn', async (t) => {
  const { database, server, health } = await serverBehindLine(t);
  const notifying = (change) => `NOTIFY cadran, '${JSON.stringify({ topic: 'changes', data: [change] })}';`;
  await database.sql(notifying({ module: 'tasks', ownerIds: [] }) + notifying({ module: 'tasks' }));
  await until(() => `${server.output.stdout}${server.output.stderr}`.includes('ownerIds'));
  assert.equal(await health(), 200);
});

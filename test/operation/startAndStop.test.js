import assert from 'node:assert/strict';
import { once } from 'node:events';
import { readdir } from 'node:fs/promises';
import { createServer } from 'node:net';
import { test } from 'node:test';
import { apiClient } from '../support/api.js';
import { assertHas, times } from '../support/assertions.js';
import { createCompany } from '../support/company.js';
import { blockedQuery, scratchDatabase, whileLocked } from '../support/database.js';
import { runScript, spawnServer } from '../support/process.js';
import { randomSecret, serverForFile } from '../support/server.js';
import { openSocket } from '../support/socket.js';

const server = await serverForFile({ mail: false });

const addressWith = (parts, url = server.env.DATABASE_URL) => Object.assign(new URL(url), parts).href;

/** What the server says when it won't start with these settings. */
async function complaintAbout(settings) {
  const { code, stderr } = await runScript('server/index.js', { env: { ...server.env, ...settings } });
  assert.equal(code, 1);
  assert.doesNotMatch(stderr, /^\s+at /m);
  return stderr;
}

async function assertServes(DATABASE_URL) {
  const running = await spawnServer({ DATABASE_URL, SECRET_KEY: randomSecret() });
  const health = await apiClient(running).get('/health').finally(running.stop);
  assert.deepEqual([health, running.output.stderr], [{ status: 'ok' }, '']);
}

test('every missing or wrong setting is named at once', async () => {
  const wrong = {
    DATABASE_URL: '',
    SECRET_KEY: 'short',
    PORT: 'http',
    PUBLIC_URL: 'cadran',
    SMTP_URL: 'mail',
    MAIL_FROM: 'me',
  };
  assert.deepEqual((await complaintAbout(wrong)).match(/(?<=^ {2})\w+(?=:)/gm), Object.keys(wrong));
});

test('a database that cannot be opened is explained, without its password', async (t) => {
  const hangsUp = createServer((link) => link.resume().end()).listen(0, '127.0.0.1');
  t.after(() => hangsUp.close());
  await once(hangsUp, 'listening');
  const secret = randomSecret();
  const withPassword = (password) =>
    `postgres://cadran:${password}@127.0.0.1:${hangsUp.address().port}/cadran`;
  const addresses = [
    ...[secret, `${secret}%zz`, `${secret}#1`].map(withPassword),
    `${server.env.DATABASE_URL}_missing`,
  ];
  for (const complaint of await Promise.all(
    addresses.map((DATABASE_URL) => complaintAbout({ DATABASE_URL })),
  )) {
    assert.match(complaint, /DATABASE_URL/);
    assert.ok(!complaint.toLowerCase().includes(secret.toLowerCase()), complaint);
  }
});

test('a port that is taken and a proxy that makes no sense are explained', async () => {
  assert.match(await complaintAbout({ PORT: String(server.port) }), /EADDRINUSE.+PORT/);
  assert.match(await complaintAbout({ TRUST_PROXY: 'the usual' }), /TRUST_PROXY/);
});

test('a database that a later version has migrated is left alone', async (t) => {
  await server.sql("INSERT INTO migrations VALUES ('999-later.sql')");
  t.after(() => server.sql("DELETE FROM migrations WHERE name = '999-later.sql'"));
  assert.match(await complaintAbout({}), /later version/);
});

test('a database is not migrated under a server that is running', async (t) => {
  const [{ name }] = await server.sql(
    'DELETE FROM migrations WHERE name = (SELECT max(name) FROM migrations) RETURNING name',
  );
  t.after(() => server.sql('INSERT INTO migrations VALUES ($1)', [name]));
  assert.match(await complaintAbout({}), /Stop every server first/);
});

test('two servers that start together on an empty database migrate it once', async (t) => {
  const database = await scratchDatabase();
  t.after(database.drop);
  await Promise.all(times(2, () => assertServes(database.url)));
  const applied = await database.sql('SELECT name FROM migrations ORDER BY name');
  assert.deepEqual(
    applied.map(({ name }) => name),
    await readdir(new URL('../../server/migrations', import.meta.url)),
  );
});

test("the database's owner needs no superuser, and any other role is told what it lacks", async (t) => {
  const [{ is_superuser: isSuperuser }] = await server.sql('SHOW is_superuser');
  if (isSuperuser === 'off') return t.skip('every other test already runs without a superuser');

  const database = await scratchDatabase();
  const [name, password] = [new URL(database.url).pathname.slice(1), randomSecret()];
  t.after(() => database.drop().then(() => server.sql(`DROP ROLE ${name}`)));
  await server.sql(`CREATE ROLE ${name} LOGIN PASSWORD '${password}'`);
  const DATABASE_URL = addressWith({ username: name, password }, database.url);

  assert.match(await complaintAbout({ DATABASE_URL }), /must own/);
  await server.sql(`ALTER DATABASE ${name} OWNER TO ${name}`);
  await assertServes(DATABASE_URL);
});

test('on SIGTERM a server closes its sockets, finishes the punch under way, tells of it and exits', async (t) => {
  const { manager, report } = await createCompany(server);
  const leaving = await spawnServer(server.env);
  t.after(() => leaving.stop());
  const api = apiClient(leaving, { tokens: report.api.tokens });
  const [socket, elsewhere] = [await openSocket(api), await openSocket(manager.api)];

  const [punch, stopped] = await whileLocked(server, 'shifts', async () => {
    const underWay = api.post('/attendance/clock-in');
    await blockedQuery(server);
    const stopping = leaving.stop();
    assert.equal(await socket.closed(), 1001);
    return [underWay, stopping];
  });
  await elsewhere.hears('attendance', (await punch).id);
  assertHas(await stopped, { code: 0, stderr: '' });
  assert.match(leaving.output.stdout, /"msg":"stopped"}\n$/);
});

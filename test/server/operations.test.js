import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import { transact } from '../../server/core/database/connection.js';
import { enqueue } from '../../server/core/jobs.js';
import { apiClient, refused } from '../support/api.js';
import { assertHas } from '../support/assertions.js';
import { askForShift } from '../support/attendance.js';
import { createCompany } from '../support/company.js';
import { blockedQuery, everyRow, whileLocked } from '../support/database.js';
import { jobsDone, runJob } from '../support/jobs.js';
import { randomSecret, serverForFile } from '../support/server.js';
import { openSocket } from '../support/socket.js';
import { until } from '../support/until.js';

const server = await serverForFile();
const { admin, manager, report, hire, workspace } = await createCompany(server);
const { mailbox, logs } = server;

test('a job runs if its transaction commits, and is rolled back with it otherwise', async () => {
  const invite = ({ id }, transaction) =>
    enqueue('sendInvitation', { memberId: id, inviter: admin.name, workspace: workspace.name }, transaction);
  const abandoned = transact((transaction) =>
    invite(manager, transaction).then(() => assert.fail('abandoned')),
  );
  await assert.rejects(abandoned, /abandoned/);
  await transact((transaction) => invite(report, transaction));
  await jobsDone(server);
  assert.deepEqual(
    mailbox.unread.splice(0).flatMap(({ to }) => to),
    [report.email],
  );
});

test('a code job that runs twice mails the same code, and does not revive a used one', async () => {
  const { email, api } = await hire();
  const job = {
    account: { workspaceId: workspace.id, email },
    workspace: workspace.name,
    seed: randomUUID(),
    requestedAt: new Date(),
  };
  await Promise.all([runJob('sendSignInCode', job), runJob('sendSignInCode', job)]);
  const code = await mailbox.nextCode(email);
  assert.equal(await mailbox.nextCode(email), code);
  await api.signIn({ workspace: workspace.name, email, code });
  await runJob('sendSignInCode', job);
  await refused(api.signIn({ workspace: workspace.name, email, code }), 401);
  assert.deepEqual(mailbox.unread, []);
});

test('the clean-up forgets the counts of failures that have run out, and keeps the others', async () => {
  await server.sql("INSERT INTO rate_limits VALUES ('old', 1, $1), ('live', 1, $2)", [
    Date.now() - 1,
    Date.now() + 600_000,
  ]);
  await runJob('forgetOldCounts');
  assert.deepEqual(await server.sql("SELECT key FROM rate_limits WHERE key IN ('old', 'live')"), [
    { key: 'live' },
  ]);
});

test('requests are logged, and neither the log nor the database holds a password, code or token', async () => {
  const { id, api, credentials, email } = await hire();
  const [password, search, first] = [randomSecret(), randomSecret(), { ...api.tokens }];
  await openSocket(api);
  await api.post('/auth/refresh', first);
  await api.request('POST', '/auth/login', { raw: JSON.stringify(credentials).slice(0, -1) });
  await api.post('/auth/otp', credentials);
  const code = await mailbox.nextCode(email);
  await api.signIn({ ...credentials, code });
  await api.put('/me/password', { password });
  await api.get('/requests', { q: search });

  assertHas(await until(() => logs.find(({ path }) => path === '/requests')), {
    method: 'GET',
    status: 200,
    memberId: id,
  });
  const kept = JSON.stringify([logs, await everyRow(server)]);
  const secrets = [credentials.password, password, search, server.env.SECRET_KEY, server.env.DATABASE_URL];
  const tokens = [first, api.tokens].flatMap(Object.values);
  assert.deepEqual(
    [...secrets, ...tokens].filter((secret) => kept.includes(secret)),
    [],
  );
  assert.doesNotMatch(kept, new RegExp(`\\b${code}\\b`));
});

test('an unforeseen failure is logged without its values, and the answer tells nothing of it', async (t) => {
  await server.sql("ALTER TABLE shift_changes ADD CONSTRAINT unforeseen CHECK (reason = '')");
  t.after(() => server.sql('ALTER TABLE shift_changes DROP CONSTRAINT unforeseen'));
  const reason = randomSecret();
  assert.doesNotMatch(
    (await refused(askForShift(report, { reason }), 500, 'internal')).message,
    /unforeseen/,
  );
  assert.match(logs.find(({ msg }) => msg === 'request failed').err.message, /unforeseen/);
  assert.ok(!JSON.stringify(logs).includes(reason));
});

test('a refresh that loses the database gets 503, not the 401 that would sign the app out', async () => {
  const refresh = () => apiClient(server).post('/auth/refresh', report.api.tokens);
  await whileLocked(server, 'sessions', async () => {
    const cut = async () => server.sql('SELECT pg_terminate_backend($1)', [(await blockedQuery(server)).pid]);
    await Promise.all([refused(refresh(), 503, 'unavailable'), cut()]);
  });
  assertHas((await refresh()).member, { id: report.id });
});

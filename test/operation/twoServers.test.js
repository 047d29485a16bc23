import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { after, test } from 'node:test';
import { apiClient, refused } from '../support/api.js';
import { outcomesOf, times } from '../support/assertions.js';
import { askForShift } from '../support/attendance.js';
import { createCompany } from '../support/company.js';
import { spawnServer } from '../support/process.js';
import { startTestServer } from '../support/server.js';
import { openSocket } from '../support/socket.js';
import { until } from '../support/until.js';

const server = await startTestServer();
const second = await spawnServer(server.env);
after(() => second.stop().finally(server.stop));

const onSecond = ({ api }) => apiClient(second, { tokens: api.tokens });
const reopen = (api) => until(() => openSocket(api).catch(() => null), 'the socket to be let in again');

const cutConnections = (name) =>
  server.sql(
    `SELECT pg_terminate_backend(pid) FROM pg_stat_activity
     WHERE datname = current_database() AND usename = current_user AND pid <> pg_backend_pid() AND application_name LIKE $1`,
    [name],
  );

test('a change on one server reaches a socket on the other', async () => {
  const { manager, report } = await createCompany(server);
  const [here, there] = [await openSocket(manager.api), await openSocket(onSecond(manager))];
  await there.hears('attendance', (await askForShift(report)).id);
  await here.hears('attendance', (await askForShift({ api: onSecond(report) })).id);
  assert.equal(here.frames.filter(({ type }) => type === 'record.changed').length, 2);
});

test('clock-ins that reach both servers together make one entry', async () => {
  const { report } = await createCompany(server);
  const apis = [report.api, onSecond(report)];
  const punches = times(8, (n) => apis[n % 2].post('/attendance/clock-in', { id: randomUUID() }));
  assert.deepEqual(await outcomesOf(punches), { ok: 1, already_clocked_in: 7 });
});

test('changed access and deactivation on one server apply to requests and sockets on the other', async () => {
  const { admin, manager, report } = await createCompany(server);
  const api = onSecond(manager);
  const socket = await openSocket(api);
  await api.get('/attendance/team');

  await admin.api.patch(`/members/${manager.id}`, { role: 'employee' });
  const hidden = await askForShift(report);
  await socket.hears('attendance', (await askForShift(manager)).id);
  assert.equal(socket.heard('attendance', hidden.id), false);
  await refused(api.get('/attendance/team'), 403);

  await admin.api.post(`/members/${manager.id}/deactivate`);
  assert.equal(await socket.closed(), 4401);
  await refused(api.get('/me'), 401);
});

test('a server that loses its listener closes its sockets, trusts no cache, and recovers', async () => {
  const { admin, manager, report, outsider } = await createCompany(server);
  const socket = await openSocket(onSecond(outsider));
  await cutConnections('cadran listener');
  assert.equal(await socket.closed(), 1013);

  await onSecond(outsider).get('/me');
  await admin.api.post(`/members/${outsider.id}/deactivate`);
  await refused(onSecond(outsider).get('/me'), 401);

  const reopened = await reopen(onSecond(manager));
  await refused(onSecond(outsider).get('/me'), 401);
  await reopened.hears('attendance', (await askForShift(report)).id);
});

test('both servers outlive the loss of every connection, and go on answering and mailing', async () => {
  const { report } = await createCompany(server);
  const apis = [report.api, onSecond(report)];
  const sockets = await Promise.all(apis.map(reopen));
  await cutConnections('%');
  await Promise.all(sockets.map((socket) => socket.closed()));
  await Promise.all(apis.map(reopen));

  const { workspace, email } = report.credentials;
  await apis[0].post('/auth/otp', { workspace, email });
  const member = await apis[1].signIn({ workspace, email, code: await server.mailbox.nextCode(email) });
  assert.equal(member.id, report.id);
});

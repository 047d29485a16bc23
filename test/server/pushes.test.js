import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { after, test } from 'node:test';
import { defineFrame } from '../../server/core/events/frames.js';
import { apiClient } from '../support/api.js';
import { times } from '../support/assertions.js';
import { askForShift } from '../support/attendance.js';
import { createCompany } from '../support/company.js';
import { inboxOf, pushedTo } from '../support/notifications.js';
import { spawnServer } from '../support/process.js';
import { randomSecret, startTestServer } from '../support/server.js';
import { openSocket } from '../support/socket.js';
import { until } from '../support/until.js';

const server = await startTestServer();
const second = await spawnServer(server.env);
after(() => second.stop().finally(server.stop));

const register = (api, pushId) => api.post('/devices', { pushId, platform: 'android' });
const pushIdsOf = async ({ id }) =>
  (await server.sql('SELECT "pushId" FROM devices WHERE "memberId" = $1 ORDER BY 1', [id])).map(
    (row) => row.pushId,
  );

test("a notification reaches its member's sockets on every server, in their language, and no other", async () => {
  const { admin, manager, report } = await createCompany(server);
  await manager.api.patch('/me', { locale: 'fr' });
  const elsewhere = apiClient(second, { tokens: manager.api.tokens });
  const [here, there, above] = await Promise.all([manager.api, elsewhere, admin.api].map(openSocket));

  await askForShift(report);
  const { id } = await askForShift(manager);
  await until(() => [here, there, above].every((socket) => pushedTo(socket).length > 0));
  const { items } = await inboxOf(manager);
  assert.equal(items[0].title, 'Hélène Roux demande un changement d’horaire');
  assert.deepEqual([pushedTo(here), pushedTo(there)], [items, items]);
  assert.deepEqual(
    pushedTo(above).map(({ recordId }) => recordId),
    [id],
  );

  await manager.api.post('/notifications/read');
  await there.hears('notifications', manager.id);
});

test('a frame and its audience may each be larger than a NOTIFY holds', async () => {
  const { manager, report } = await createCompany(server);
  const sockets = await Promise.all([manager.api, report.api].map(openSocket));
  const send = defineFrame('long', (viewers) => viewers.map(({ name }) => name.repeat(2000)));
  send([manager.id, ...times(500, () => randomUUID()), report.id], randomUUID());
  await until(() => sockets.every(({ frames }) => frames.length > 0));
  assert.deepEqual(
    sockets.map(({ frames }) => frames),
    [manager, report].map(({ name }) => [{ type: 'long', data: name.repeat(2000) }]),
  );
});

test('a sign-in has one push id, which the next member on that device takes over', async () => {
  const { manager, report } = await createCompany(server);
  for (const pushId of ['old', 'shared', 'shared']) await register(report.api, pushId);
  assert.deepEqual(await pushIdsOf(report), ['shared']);
  await register(manager.api, 'shared');
  assert.deepEqual([await pushIdsOf(report), await pushIdsOf(manager)], [[], ['shared']]);
});

test('a push id goes with its sign-in, however that ends', async () => {
  const { admin, manager, report } = await createCompany(server);
  await register(manager.api, 'desk');
  await manager.api.post('/auth/logout');
  assert.deepEqual(await pushIdsOf(manager), []);

  const lostPhone = apiClient(server);
  await lostPhone.signIn(report.credentials);
  await Promise.all([register(lostPhone, 'lost'), register(report.api, 'kept')]);
  await report.api.put('/me/password', {
    password: randomSecret(),
    currentPassword: report.credentials.password,
  });
  assert.deepEqual(await pushIdsOf(report), ['kept']);
  await admin.api.post(`/members/${report.id}/deactivate`);
  assert.deepEqual(await pushIdsOf(report), []);
});

import assert from 'node:assert/strict';
import { test } from 'node:test';
import { refused } from '../support/api.js';
import { assertHas } from '../support/assertions.js';
import { createCompany } from '../support/company.js';
import { toldTo } from '../support/notifications.js';
import { serverForFile } from '../support/server.js';

const server = await serverForFile({ mail: false });

const namesFor = async ({ api }, query) => (await api.get('/assets', query)).items.map(({ name }) => name);
const change = ({ api }, { id }, changes) => api.patch(`/assets/${id}`, changes);
const holdersFor = async ({ api }, { id }) =>
  (await api.get(`/assets/${id}`)).history.map(({ memberName }) => memberName);

test('each role lists, searches and filters the assets of its scope', async () => {
  const { admin, manager, report, outsider } = await createCompany(server);
  await admin.api.post('/assets', { name: 'Écran', serial: 'CN-0042', assignedTo: report.id });
  const phone = await admin.api.post('/assets', { name: 'Phone', assignedTo: outsider.id });
  await admin.api.post('/assets', { name: 'drill' });

  assert.deepEqual(await namesFor(admin), ['drill', 'Écran', 'Phone']);
  for (const member of [manager, report]) assert.deepEqual(await namesFor(member), ['Écran']);
  for (const q of ['ecr', 'cn-0042', '0042']) assert.deepEqual(await namesFor(admin, { q }), ['Écran']);
  assert.deepEqual(await namesFor(admin, { status: 'available' }), ['drill']);
  assert.deepEqual(await namesFor(admin, { assignedTo: outsider.id }), ['Phone']);
  await refused(manager.api.get(`/assets/${phone.id}`), 404);
  await refused(change(outsider, phone, { name: 'Mine' }), 403);
});

test("the history names only holders in the reader's scope, and only the present one stays notified", async () => {
  const { admin, manager, report, outsider } = await createCompany(server);
  const laptop = await admin.api.post('/assets', { name: 'Laptop', assignedTo: outsider.id });
  for (const { id } of [manager, report, report]) await change(admin, laptop, { assignedTo: id });

  assert.deepEqual(await holdersFor(admin, laptop), [report.name, manager.name, outsider.name]);
  assert.deepEqual(await holdersFor(manager, laptop), [report.name, manager.name]);
  assert.deepEqual(await holdersFor(report, laptop), [report.name]);
  assert.deepEqual(await toldTo(report), ['Alice Aubert assigned you equipment']);
  assert.deepEqual(await toldTo(manager), []);
});

test('simultaneous assignments leave one holder', async () => {
  const { admin, manager, report, outsider } = await createCompany(server);
  const van = await admin.api.post('/assets', { name: 'Van' });
  await Promise.all([manager, report, outsider].map(({ id }) => change(admin, van, { assignedTo: id })));
  const { assignedTo, history } = await admin.api.get(`/assets/${van.id}`);
  assert.deepEqual(
    history.map(({ returnedAt }) => Boolean(returnedAt)),
    [false, true, true],
  );
  assert.equal(history[0].memberId, assignedTo);
});

test('retiring takes an asset back, and it is not assigned until restored', async () => {
  const { admin, report } = await createCompany(server);
  const saw = await admin.api.post('/assets', { name: 'Saw', assignedTo: report.id });
  assertHas(await change(admin, saw, { retired: true }), {
    status: 'retired',
    assignedTo: null,
    assignedAt: null,
  });
  await refused(change(admin, saw, { assignedTo: report.id }), 409, 'asset_retired');
  assertHas(await change(admin, saw, { retired: false, assignedTo: report.id }), { status: 'assigned' });
  assertHas(await change(admin, saw, { assignedTo: null }), { status: 'available' });
  await admin.api.delete(`/assets/${saw.id}`);
  const { items } = await admin.api.get('/audit', { recordId: saw.id });
  assert.deepEqual([...new Set(items.map(({ action }) => action))].sort(), [
    'asset.added',
    'asset.assigned',
    'asset.changed',
    'asset.deleted',
    'asset.returned',
  ]);
});

test('a serial number is used once, and may be left out', async () => {
  const { admin } = await createCompany(server);
  for (const serial of ['ab-1', '', '']) await admin.api.post('/assets', { name: 'Key', serial });
  await refused(admin.api.post('/assets', { name: 'Key', serial: ' AB-1' }), 409, 'serial');
});

test("whoever manages a team's assets assigns them within it", async () => {
  const { admin, manager, report, outsider } = await createCompany(server);
  await admin.api.put('/permissions/manager/assets', { canEdit: true });
  const tool = await manager.api.post('/assets', { name: 'Tool', assignedTo: report.id });
  await refused(change(manager, tool, { assignedTo: outsider.id }), 422, 'assignedTo');
  await refused(manager.api.post('/assets', { name: 'For the stock' }), 422, 'assignedTo');
});

test("a leaver's assets go to the colleague who takes over", async () => {
  const { admin, report, outsider } = await createCompany(server);
  for (const name of ['Badge', 'Van']) await admin.api.post('/assets', { name, assignedTo: outsider.id });
  await admin.api.post(`/members/${outsider.id}/deactivate`, { heirId: report.id });
  assert.deepEqual(await namesFor(report), ['Badge', 'Van']);
  const [badge] = (await report.api.get('/assets')).items;
  assert.deepEqual(await holdersFor(admin, badge), [report.name, outsider.name]);
});

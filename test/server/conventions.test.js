import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import { gzipSync } from 'node:zlib';
import { apiClient, everyItem, idsOf, refused } from '../support/api.js';
import { assertHas, times } from '../support/assertions.js';
import { askForShift, queued } from '../support/attendance.js';
import { createCompany, giveShift } from '../support/company.js';
import { serverForFile } from '../support/server.js';

const server = await serverForFile({ mail: false });
const company = await createCompany(server);
const { admin, manager, report, hire } = company;

const MEGABYTE = 1024 * 1024;
const addMember = ({ api }, name, profile) =>
  api.post('/members', { name, email: `${randomUUID()}@example.com`, role: 'employee', ...profile });

test('a list gives 50 items unless asked, and at most 200', async () => {
  await Promise.all(times(55, () => addMember(admin, 'Same Name', { department: 'Stores' })));
  const list = (query) => admin.api.get('/members', { department: 'Stores', ...query });
  assert.equal((await list({ q: '', cursor: '' })).items.length, 50);
  const whole = await list({ limit: 55 });
  assert.deepEqual([whole.items.length, whole.nextCursor], [55, null]);
  assert.deepEqual(
    idsOf(await everyItem(admin.api, '/members', { department: 'Stores', limit: 7 })),
    idsOf(whole),
  );
  for (const limit of [0, 201, 1.5, 'many']) await refused(list({ limit }), 422, 'limit');
  await refused(list({ cursor: 'page-2' }), 422, 'cursor');
});

test('what is added while paging neither repeats nor hides an item', async () => {
  for (const name of ['Zoé', 'émile', 'Bob', 'Éva']) await addMember(admin, name, { department: 'Yard' });
  const page = (cursor) => admin.api.get('/members', { department: 'Yard', limit: 2, cursor });
  const first = await page();
  await addMember(admin, 'Anna', { department: 'Yard' });
  const names = [...first.items, ...(await page(first.nextCursor)).items].map(({ name }) => name);
  assert.deepEqual(names, ['Bob', 'émile', 'Éva', 'Zoé']);
});

test('a list pages past the oddest values that it can hold', async () => {
  const odd = await createCompany(server);
  for (const name of ['\u0301 b', '\u0301 a', 'a \u0301', '\u0001'.repeat(255)]) {
    await addMember(odd.admin, name);
    await odd.admin.api.post('/projects', { name });
  }
  for (const dueDate of ['2000-01-01', '2099-12-31', null, null])
    await odd.admin.api.post('/tasks', { title: 'Dated', dueDate });
  await giveShift(odd, odd.report, '09:00', '17:00');
  await giveShift(odd, odd.report, '10:00', '18:00', { validTo: '2099-12-31' });
  for (const path of ['/members', '/shifts', '/directory', '/projects', '/tasks']) {
    assert.deepEqual(
      idsOf(await everyItem(odd.admin.api, path, { limit: 1 })),
      idsOf(await odd.admin.api.get(path)),
    );
  }
});

test('an instant may be written with any offset and any precision', async () => {
  for (const written of ['2024-03-02T07:59:59.999+23:59', `2024-03-01T08:00:59.${'9'.repeat(30)}Z`]) {
    const entry = await company.finance.api.post('/attendance/clock-in', queued(written));
    assert.equal(entry.clockInDeviceTime, '2024-03-01T08:00:59.999Z');
  }
});

test("entries and shifts are searched by their member's name", async () => {
  for (const member of [report, company.outsider]) {
    await giveShift(company, member, '09:00', '17:00');
    await member.api.post('/attendance/clock-in', queued('2024-03-01T08:00:00Z'));
  }
  for (const path of ['/attendance/entries', '/attendance/missed', '/shifts']) {
    const { items } = await admin.api.get(path, { q: 'helene' });
    assert.deepEqual(
      items.map(({ memberId }) => memberId),
      [report.id],
    );
  }
});

test("an error is in the member's language, or before sign-in in the device's", async () => {
  const member = await hire();
  const inFrench = (tokens) => apiClient(server, { tokens, headers: { 'accept-language': 'fr-FR' } });
  const unknown = await refused(inFrench().get('/workspaces/check', { name: 'Nowhere' }), 404);
  assert.equal(unknown.message, 'Espace de travail introuvable');
  assertHas(await refused(inFrench(member.api.tokens).get('/members'), 403), {
    message: 'Your role does not allow this.',
  });

  assertHas(await member.api.patch('/me', { locale: 'fr', role: 'admin' }), {
    locale: 'fr',
    role: 'employee',
  });
  assertHas(await refused(askForShift(member, { reason: '' }), 422), {
    message: 'Certaines informations sont à corriger.',
    fields: { reason: 'Ce champ est obligatoire.' },
  });
});

test('an unknown address, an unknown id and a malformed id are all 404', async () => {
  for (const path of ['/nothing', `/members/${randomUUID()}`, '/members/42'])
    await refused(admin.api.get(path), 404, 'not_found');
});

test('no answer may be cached, not even a refusal', async () => {
  for (const path of ['/me', '/workspaces/check?name=Nowhere']) {
    assert.equal((await admin.api.request('GET', path)).headers.get('cache-control'), 'no-store');
  }
});

test('a body holds 1 MB, packed or not, and the refusal names the limit', async () => {
  const send = (raw, headers) => report.api.request('PATCH', '/me', { raw, headers });
  assert.equal((await send('{}'.padEnd(MEGABYTE))).status, 200);
  const tooLarge = '{}'.padEnd(MEGABYTE + 1);
  for (const { status, body } of [
    await send(tooLarge),
    await send(gzipSync(tooLarge), { 'content-encoding': 'gzip' }),
  ]) {
    assert.equal(status, 413);
    assert.match(body.error.message, /1 MB/);
  }
});

test('a body that is not JSON is refused, not taken for an empty one', async () => {
  for (const [raw, type] of [
    ['{"lat":', 'application/json'],
    ['lat=1&lng=2', 'application/x-www-form-urlencoded'],
  ]) {
    const { status, body } = await manager.api.request('POST', '/attendance/clock-in', {
      raw,
      headers: { 'content-type': type },
    });
    assert.deepEqual([status, body.error.code], [422, 'malformed']);
  }
});

test('a name holds 255 characters and a text 20,000, and the refusal names the limit', async () => {
  await addMember(admin, 'é'.repeat(255));
  assert.match((await refused(addMember(admin, 'é'.repeat(256)), 422)).fields.name, /255/);
  await askForShift(report, { reason: 'é'.repeat(20_000) });
  assert.match(
    (await refused(askForShift(report, { reason: 'é'.repeat(20_001) }), 422)).fields.reason,
    /20000/,
  );
});

test("a member's text is stored, found and logged as it was typed", async () => {
  const text = `O'Neil said "so"; -- \\ $1 $$ $name :name ? %{x} <b>🕘</b>\nمرحبا`;
  const { id } = await askForShift(report, { reason: text });
  assertHas(await manager.api.post(`/shift-changes/${id}/reject`, { note: text }), {
    reason: text,
    note: text,
  });
  assert.deepEqual(idsOf(await report.api.get('/requests', { q: text })), [id]);
  assert.deepEqual((await admin.api.get('/audit', { recordId: id })).items[0].details, {
    ...{ date: null, start: '10:00', end: '18:00' },
    reason: text,
    note: text,
  });
});

test('tasks, projects and comments keep to the same limits, and are stored and found as typed', async () => {
  const typed = `O'Neil said "so"; -- \\ $1 $$ $name :name ? %{x} <b>🕘</b> مرحبا`;
  const task = await admin.api.post('/tasks', { title: 'Talked about' });
  for (const [path, field, limit] of [
    ['/tasks', 'title', 255],
    ['/tasks', 'description', 20_000],
    ['/projects', 'name', 255],
    [`/tasks/${task.id}/comments`, 'body', 20_000],
  ]) {
    const add = (text) => admin.api.post(path, { title: 'Plain', [field]: text });
    await add('é'.repeat(limit));
    assert.ok((await refused(add('é'.repeat(limit + 1)), 422)).fields[field].includes(limit));
    const q = `${field} ${typed}`;
    await add(q);
    assert.deepEqual(
      (await admin.api.get(path, { q })).items.map((item) => item[field]),
      [q],
    );
  }
});

test('a line break in a text of one line becomes a space, and stays in a longer one', async () => {
  const [typed, kept] = ['Forge \r\n\tdu\u2028Nord', 'Forge du Nord'];
  const { admin } = await createCompany(server);
  const settings = {
    name: typed,
    sellerName: typed,
    sellerTaxId: typed,
    sellerAddress: '1 rue Haute\nLille',
  };
  assertHas(await admin.api.patch('/workspace', settings), {
    ...settings,
    name: kept,
    sellerName: kept,
    sellerTaxId: kept,
  });
  assertHas(await addMember(admin, typed, { department: typed }), { name: kept, department: kept });
  assertHas(await admin.api.post('/tasks', { title: typed }), { title: kept });
  await refused(admin.api.post('/tasks', { title: '\u0085' }), 422, 'title');
});

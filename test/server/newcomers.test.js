import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import { LIMITS } from '@cadran/common/limits.js';
import { apiClient, idsOf, refused } from '../support/api.js';
import { assertHas, times } from '../support/assertions.js';
import { createCompany } from '../support/company.js';
import { everyRow } from '../support/database.js';
import { rowsIn } from '../support/expenses.js';
import { serverForFile } from '../support/server.js';

const PUBLIC_URL = 'https://cadran.example.com';
const server = await serverForFile({ settings: { PUBLIC_URL } });
const { admin, report, workspace } = await createCompany(server, { name: 'Dupré & Fils (Lyon)' });

const add = (name) =>
  admin.api.post('/members', { name, email: `new+${randomUUID()}@example.com`, role: 'employee' });
const givePasswords = (...people) =>
  admin.api.post('/members/first-passwords', { memberIds: idsOf({ items: people }) });
const signIn = ({ email, password }) =>
  apiClient(server).signIn({ workspace: workspace.name, email, password });

test('an invitation links to the browser and the phone app, and is resent only to those not yet in', async () => {
  const { id, email } = await add('Inès Petit');
  const { text } = await server.mailbox.next(email);
  const [browser, phone] = text.match(/^\S+join\?\S+$/gm).map((link) => new URL(link));
  const account = { workspace: workspace.name, email };
  assert.equal(browser.origin + browser.pathname, `${PUBLIC_URL}/app/join`);
  assert.deepEqual(Object.fromEntries(browser.searchParams), account);
  assert.deepEqual(Object.fromEntries(phone.searchParams), { server: PUBLIC_URL, ...account });

  assert.deepEqual(idsOf(await admin.api.get('/members', { hasSignedIn: false })), [id]);
  assertHas(await admin.api.post('/members/invitations', { memberIds: [id, report.id] }), { count: 1 });
  assert.equal((await server.mailbox.next(email)).text, text);
});

test('correcting the address of someone who was invited invites them there', async () => {
  await admin.api.patch(`/members/${(await add('Léa Blanc')).id}`, { email: 'lea@example.com' });
  assert.match((await server.mailbox.next('lea@example.com')).text, /join\?/);
});

test('first passwords are given once, stored nowhere, and never to someone who has signed in', async () => {
  const [one, other] = [await add('=Ana'), await add('Zoé')];
  const lost = await givePasswords(one);
  const { items, csv } = await givePasswords(other, report, one);
  assert.deepEqual(idsOf({ items }), [one.id, other.id]);
  assert.deepEqual(rowsIn(csv)[0], {
    Name: "'=Ana",
    'E-mail address': one.email,
    'First password': items[0].password,
  });
  assert.ok(!(await everyRow(server)).some((row) => row.includes(items[0].password)));
  assert.ok(!idsOf(await admin.api.get('/members', { hasPassword: false })).includes(one.id));

  await refused(signIn(lost.items[0]), 401);
  assertHas(await signIn(items[0]), { id: one.id, mustChangePassword: true });
  assertHas(await signIn(report.credentials), { id: report.id });
  assert.deepEqual((await givePasswords(one)).items, []);
  await refused(givePasswords(...times(LIMITS.passwordsAtOnce + 1, () => other)), 422, 'memberIds');
});

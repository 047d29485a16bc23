import assert from 'node:assert/strict';
import { test } from 'node:test';
import { apiClient, refused } from '../support/api.js';
import { assertHas, outcomesOf, times } from '../support/assertions.js';
import { march } from '../support/attendance.js';
import { setClock } from '../support/clock.js';
import { createCompany } from '../support/company.js';
import { randomSecret, serverForFile } from '../support/server.js';

setClock(march(1, '09:00'));
const server = await serverForFile({ mail: false, settings: { TRUST_PROXY: '1' } });
const { admin, report, hire } = await createCompany(server, { name: 'Café Müller' });

const guest = (headers) => apiClient(server, { headers });
const behindProxy = (place) => guest({ 'x-forwarded-for': `192.0.2.${place}` });
const wrong = ({ credentials }) => ({ ...credentials, password: randomSecret() });

test('workspace names and addresses match whatever their case and spaces, and the slug works too', async () => {
  for (const name of ['Café Müller', '  CAFÉ MÜLLER ', 'cafe-muller']) {
    assertHas(await guest().get('/workspaces/check', { name }), { name: 'Café Müller', slug: 'cafe-muller' });
    const typed = { ...report.credentials, workspace: name, email: ` ${report.email.toUpperCase()} ` };
    assertHas(await guest().signIn(typed), { id: report.id });
  }
  const { message } = await refused(guest().get('/workspaces/check', { name: 'Café' }), 404);
  assert.equal(message, 'Workspace not found');
});

test('a wrong password, an unknown address and a member with no password get the same answer', async () => {
  await admin.api.post('/members', { name: 'Invited', email: 'invited@example.com', role: 'employee' });
  for (const email of [report.email, 'nobody@example.com', 'invited@example.com']) {
    const { status, body } = await guest().request('POST', '/auth/login', {
      body: { ...wrong(report), email },
    });
    assert.equal(status, 401);
    assert.deepEqual(body.error, {
      code: 'wrong_password',
      message: 'The e-mail address or the password is wrong.',
    });
  }
});

test('a password opens no other workspace that has the same address', async () => {
  const twin = await (await createCompany(server)).hire({ email: report.email });
  await refused(guest().signIn({ ...twin.credentials, password: report.credentials.password }), 401);
});

test('with no mail server no code is offered', async () => {
  assertHas(await guest().get('/workspaces/check', { name: 'cafe-muller' }), { sendsMail: false });
  await refused(guest().post('/auth/otp', report.credentials), 503, 'no_mail');
});

test("an administrator's first password ends the member's sign-ins, is to be replaced, and is told of on Home", async () => {
  const { id, api, credentials } = await hire();
  const [first, own] = times(2, randomSecret);
  await admin.api.patch(`/members/${id}`, { password: first });
  await refused(api.get('/me'), 401);
  assertHas(await api.signIn({ ...credentials, password: first }), { mustChangePassword: true });
  await api.put('/me/password', { password: own });
  assertHas(await api.get('/me'), { mustChangePassword: false, needsCurrentPassword: true });
  const [told] = (await api.get('/home')).signInChanges;
  assertHas(told, { changed: 'password', byName: 'Alice Aubert' });
  assertHas(await admin.api.get('/home'), { signInChanges: [] });
  await refused(admin.api.patch(`/members/${admin.id}`, { password: own }), 422, 'password');
});

test('a new password takes the current one, and ends the other sign-ins', async () => {
  const { api, credentials } = await hire();
  const [tablet, password] = [guest(), `é${randomSecret()}`];
  await tablet.signIn(credentials);
  await refused(api.put('/me/password', { password }), 422, 'currentPassword');
  await refused(api.put('/me/password', { password, currentPassword: password }), 422, 'currentPassword');
  await tablet.get('/me');

  await api.put('/me/password', { password, currentPassword: credentials.password });
  await api.get('/me');
  await refused(tablet.get('/me'), 401);
  await refused(tablet.signIn(credentials), 401);
  await tablet.signIn({ ...credentials, password: password.normalize('NFD') });
});

test("the first sign-in takes the device's language, and later ones leave it", async () => {
  const credentials = { ...wrong(report), email: 'new@example.com' };
  await admin.api.post('/members', { ...credentials, name: 'New', role: 'employee' });
  assertHas(await guest({ 'accept-language': 'fr-CA,en;q=0.5' }).signIn(credentials), { locale: 'fr' });
  assertHas(await guest({ 'accept-language': 'en' }).signIn(credentials), { locale: 'fr' });
});

test('successes are not throttled', async () => {
  assert.deepEqual(await outcomesOf(times(55, () => behindProxy(1).signIn(report.credentials))), { ok: 55 });
});

test('failures hold back that account from that place for a quarter of an hour, and nobody else', async () => {
  const member = await hire();
  const guesses = times(14, () => behindProxy(2).signIn(wrong(member)));
  assert.deepEqual(await outcomesOf(guesses), { wrong_password: 10, too_many_attempts: 4 });
  const { status, headers, body } = await behindProxy(2).request('POST', '/auth/login', {
    body: member.credentials,
  });
  assert.deepEqual([status, headers.get('retry-after')], [429, '900']);
  assert.match(body.error.message, /15 minutes/);

  await behindProxy(2).signIn(report.credentials);
  await behindProxy(3).signIn(member.credentials);
  setClock(march(1, '09:15:01'));
  await behindProxy(2).signIn(member.credentials);
});

test('guesses from many places are throttled too, whether or not the address exists', async () => {
  const guess = { ...wrong(report), email: 'unknown@example.com' };
  const guesses = times(52, (n) => behindProxy(100 + n).signIn(guess));
  assert.deepEqual(await outcomesOf(guesses), { wrong_password: 50, too_many_attempts: 2 });
});

test('guesses at the current password are throttled', async () => {
  const { api } = await hire();
  const guesses = times(11, () =>
    api.put('/me/password', { password: randomSecret(), currentPassword: randomSecret() }),
  );
  assert.deepEqual(await outcomesOf(guesses), { invalid: 10, too_many_attempts: 1 });
});

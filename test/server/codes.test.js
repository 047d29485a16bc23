import assert from 'node:assert/strict';
import { beforeEach, test } from 'node:test';
import { apiClient, refused } from '../support/api.js';
import { assertHas, outcomesOf, times } from '../support/assertions.js';
import { march } from '../support/attendance.js';
import { setClock } from '../support/clock.js';
import { createCompany } from '../support/company.js';
import { jobsDone } from '../support/jobs.js';
import { randomSecret, serverForFile } from '../support/server.js';

setClock(march(1, '09:00'));
const server = await serverForFile({ settings: { MAIL_FROM: 'Cadran <hello@example.com>' } });
const { admin, hire, workspace } = await createCompany(server);
const api = apiClient(server);

let member, account;
beforeEach(async () => {
  setClock(march(1, '09:00'));
  member = await hire();
  account = { workspace: workspace.slug, email: member.email };
});

async function mailedCode() {
  await api.post('/auth/otp', account);
  return server.mailbox.nextCode(member.email);
}

const enter = (code) => api.signIn({ ...account, code });
const other = (code) => (code === '000000' ? '000001' : '000000');

test("a code of 6 digits is mailed through SMTP in the member's language, and signs in", async () => {
  await member.api.patch('/me', { locale: 'fr' });
  assert.deepEqual(await api.post('/auth/otp', account), { sent: true });
  const mail = await server.mailbox.next(member.email);
  assertHas(mail, {
    to: [member.email],
    from: 'hello@example.com',
    subject: `Votre code de connexion à ${workspace.name}`,
  });
  const [, start, end] = mail.text.match(/^Votre code Cadran est (\d{3})(\d{3})\n/);
  await enter(`${start} ${end}`);
  assertHas(await api.get('/me'), { id: member.id });
});

test('a code works once, also when it is entered several times together', async () => {
  const code = await mailedCode();
  assert.deepEqual(await outcomesOf(times(4, () => enter(code))), { ok: 1, wrong_code: 3 });
});

test('a code lasts 10 minutes', async () => {
  const code = await mailedCode();
  setClock(march(1, '09:10'));
  await refused(enter(code), 401, 'wrong_code');
  setClock(march(1, '09:09:59'));
  await enter(code);
});

test('a code outlives 4 wrong tries, and dies after 5', async () => {
  async function afterWrongTries(count) {
    const code = await mailedCode();
    assert.deepEqual(await outcomesOf(times(count, () => enter(other(code)))), { wrong_code: count });
    return enter(code);
  }
  await afterWrongTries(4);
  await refused(afterWrongTries(5), 401, 'wrong_code');
});

test("only the latest code works, and only for its member's present address", async () => {
  const [first, second] = [await mailedCode(), await mailedCode()];
  await refused(enter(first === second ? other(first) : first), 401);
  await refused(api.signIn({ ...account, email: admin.email, code: second }), 401);
  const email = 'moved@example.com';
  await admin.api.patch(`/members/${member.id}`, { email });
  await member.api.put('/me/email', { email });
  await refused(api.signIn({ ...account, email, code: second }), 401);
});

test('an unknown or deactivated address gets the same answers as any other, and no mail', async () => {
  await admin.api.post(`/members/${member.id}/deactivate`);
  const colleague = await hire();
  for (const email of [colleague.email, member.email, 'nobody@example.com']) {
    await refused(api.signIn({ ...account, email, code: '123456' }), 401, 'wrong_code');
    const requests = times(6, () => api.post('/auth/otp', { ...account, email }));
    assert.deepEqual(await outcomesOf(requests), { ok: 5, too_many_attempts: 1 });
  }
  await jobsDone(server);
  assert.deepEqual(new Set(server.mailbox.unread.flatMap(({ to }) => to)), new Set([colleague.email]));
});

test('a code replaces a forgotten password, once', async () => {
  const password = randomSecret();
  assertHas(await enter(await mailedCode()), { needsCurrentPassword: false });
  await api.put('/me/password', { password });
  await refused(api.put('/me/password', { password: randomSecret() }), 422, 'currentPassword');
  await refused(member.api.get('/me'), 401);
  await api.signIn({ ...account, password });
});

test('a while after signing in by code, a new password takes the current one again', async () => {
  await enter(await mailedCode());
  setClock(march(1, '09:15'));
  await refused(api.put('/me/password', { password: randomSecret() }), 422, 'currentPassword');
});

test('with no proxy trusted, a forwarded address does not get round the throttle', async () => {
  const from = (place) => apiClient(server, { headers: { 'x-forwarded-for': `192.0.2.${place}` } });
  const guesses = times(11, (n) => from(n).signIn({ ...account, code: '123456' }));
  assert.deepEqual(await outcomesOf(guesses), { wrong_code: 10, too_many_attempts: 1 });
});

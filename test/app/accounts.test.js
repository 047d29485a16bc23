import assert from 'node:assert/strict';
import { test } from 'node:test';
import { attendanceApi } from '../../src/store/attendanceApi.js';
import { draftKept } from '../../src/store/drafts.js';
import { languageChosen } from '../../src/store/preferences.js';
import { selectSavedBoard } from '../../src/store/savedTasks.js';
import { codeRequestChanged } from '../../src/store/session.js';
import { signOut } from '../../src/store/signIn.js';
import { times } from '../support/assertions.js';
import { march } from '../support/attendance.js';
import { setClock } from '../support/clock.js';
import { createCompany } from '../support/company.js';
import { openDevice } from '../support/device.js';
import { randomSecret, serverForFile } from '../support/server.js';
import { until } from '../support/until.js';

setClock(march(1, '08:00'));
const server = await serverForFile();
const company = await createCompany(server);

const DRAFT = { key: 'shift change', draft: { id: 'any', values: { reason: 'Dentist' } } };

async function signedInPhone(t, profile, options) {
  setClock(march(1, '09:00'));
  const member = await company.hire(profile);
  const phone = await openDevice(t, server, options);
  await phone.signIn(member);
  return { member, phone };
}

const readDay = (phone, day, memberId) => {
  const date = `2027-03-0${day}`;
  return phone.dispatch(attendanceApi.timesheet.initiate({ from: date, to: date, memberId }));
};
const isRefresh = (config) => config.url === '/auth/refresh';
const signedOut = (phone) => until(() => !phone.state().session.me, 'Sign-in to show');
const entriesOf = async (member) => (await member.api.get('/attendance/entries')).items;

test('Home takes one request, and one each saves the tasks, the payslips and the articles', async (t) => {
  const { phone } = await signedInPhone(t);
  await until(() => selectSavedBoard(phone.state()) && phone.state().chat.listed);
  // Conversations are listed again once the socket is open, in case one changed in between.
  assert.deepEqual(
    phone.requests.filter((request) => request !== 'GET /conversations'),
    [
      'GET /workspaces/check',
      'POST /auth/login',
      'GET /home',
      'GET /tasks/board',
      'GET /payslips',
      'GET /articles/offline',
    ],
  );
});

test('five requests that meet a dead access token share one refresh', async (t) => {
  const { phone } = await signedInPhone(t);
  let dead;
  phone.intercept = (config, pass) => {
    dead ??= config.headers.Authorization;
    if (config.headers.Authorization === dead) config.headers.Authorization = 'Bearer expired';
    return pass();
  };
  setClock(march(1, '09:01'));
  const replies = await Promise.all(times(5, (index) => readDay(phone, index + 1)));
  assert.deepEqual(
    replies.map(({ status }) => status),
    times(5, () => 'fulfilled'),
  );
  assert.equal(phone.requests.filter((request) => request === 'POST /auth/refresh').length, 1);
});

test('a refresh that fails, or whose reply is lost, signs nobody out', async (t) => {
  const { phone } = await signedInPhone(t);
  const faults = [
    async () => ({ status: 503, headers: {}, data: { error: { code: 'unavailable' } } }),
    (pass) => pass().then(() => Promise.reject(new Error('The reply was lost'))),
  ];
  phone.intercept = (config, pass) =>
    isRefresh(config) && faults.length > 0 ? faults.shift()(pass) : pass();
  setClock(march(1, '10:00'));
  const outcomes = [];
  for (const day of [1, 2, 3]) outcomes.push((await readDay(phone, day)).status);
  assert.deepEqual(outcomes, ['rejected', 'rejected', 'fulfilled']);
});

test('an expired sign-in keeps the draft and the queued punch, which then goes once', async (t) => {
  const { member, phone } = await signedInPhone(t);
  phone.line.cut();
  phone.dispatch(draftKept(DRAFT));
  await phone.tap();

  setClock('2027-05-03T09:00:00+02:00');
  phone.reconnect();
  await signedOut(phone);
  await phone.restart();
  assert.equal(phone.state().session.expiredEmail, member.email);

  await phone.signIn(member);
  await phone.drained();
  assert.deepEqual(phone.state().drafts[DRAFT.key], DRAFT.draft);
  await member.api.signIn(member.credentials);
  assert.deepEqual(
    (await entriesOf(member)).map(({ clockIn }) => clockIn),
    [march(1, '09:00')],
  );
});

test("a second member on the same phone never sees or sends the first one's things", async (t) => {
  const { member: first, phone } = await signedInPhone(t, { name: 'Prudence Premier' });
  const second = await company.hire();
  let deliver;
  phone.intercept = async (config, pass) => {
    const reply = await pass();
    return config.url.includes('timesheet')
      ? new Promise((resolve) => (deliver = () => resolve(reply)))
      : reply;
  };
  const slowRead = readDay(phone, 1);
  await until(() => deliver);
  phone.line.cut();
  phone.dispatch(draftKept(DRAFT));
  await phone.tap();
  await first.api.put('/me/password', {
    password: randomSecret(),
    currentPassword: first.credentials.password,
  });
  phone.reconnect();
  await signedOut(phone);

  const seen = [];
  phone.watch((state) => state.session.me && seen.push(JSON.stringify(state)));
  await phone.signIn(second);
  deliver();
  await slowRead;
  assert.ok(seen.length > 0);
  assert.doesNotMatch(seen.join(), new RegExp(`Prudence|Dentist|clock-in|${first.id}`));
  assert.deepEqual([await entriesOf(first), await entriesOf(second)], [[], []]);
});

for (const online of [true, false]) {
  test(`signing out ${online ? 'online' : 'offline'} leaves nothing of the member on the device`, async (t) => {
    const { member, phone } = await signedInPhone(t);
    const credential = phone.secrets.get(member.id);
    if (!online) phone.line.cut();
    phone.dispatch(draftKept(DRAFT));
    await phone.tap();
    await phone.dispatch(signOut());

    assert.doesNotMatch(
      JSON.stringify([...phone.stored, ...phone.secrets, phone.state()]),
      new RegExp(`${member.id}|${member.email}`),
    );
    const refresh = () => member.api.request('POST', '/auth/refresh', { body: credential });
    if (online) await until(async () => (await refresh()).status === 401);
  });
}

test('a member who is deactivated with the app open is signed out without touching it', async (t) => {
  const { member, phone } = await signedInPhone(t);
  await company.admin.api.post(`/members/${member.id}/deactivate`);
  await signedOut(phone);
  assert.deepEqual(phone.state().saved, []);
});

test('what a manager may no longer see leaves the device', async (t) => {
  const { member: manager, phone } = await signedInPhone(t, { role: 'manager' });
  const report = await company.hire({ name: 'Rita Rapport', managerId: manager.id });
  const holdsRita = () => JSON.stringify([...phone.stored]).includes('Rita');
  await until(() => phone.state().session.me.accessVersion !== manager.accessVersion);
  const reading = readDay(phone, 1, report.id);
  await until(holdsRita);
  reading.unsubscribe();

  await company.admin.api.patch(`/members/${report.id}`, { managerId: null });
  await until(() => !holdsRita());
  assert.ok(phone.home());
});

test("the app starts in the device's language, and a choice made offline reaches the server", async (t) => {
  const phone = await openDevice(t, server, { languages: ['de', 'fr', 'en'] });
  assert.equal(phone.state().preferences.language, 'fr');
  const member = await company.hire({ locale: 'en' });
  await phone.signIn(member);
  assert.equal(phone.state().preferences.language, 'en');

  phone.line.cut();
  phone.dispatch(languageChosen('fr'));
  await phone.restart();
  phone.reconnect();
  await until(async () => (await member.api.get('/me')).locale === 'fr');
  assert.equal(phone.state().preferences.language, 'fr');
});

test('the step that asks for a mailed code survives a restart, for as long as the code does', async (t) => {
  setClock(march(1, '09:00'));
  const phone = await openDevice(t, server);
  phone.dispatch(codeRequestChanged({ email: 'ines@example.com', sentAt: Date.now() }));
  const askedOf = [];
  for (const time of ['09:09', '09:11']) {
    setClock(march(1, time));
    await phone.restart();
    askedOf.push(phone.state().session.codeRequest?.email);
  }
  assert.deepEqual(askedOf, ['ines@example.com', undefined]);
});

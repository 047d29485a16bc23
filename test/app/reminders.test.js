import assert from 'node:assert/strict';
import { test } from 'node:test';
import { iso } from '@cadran/common/time.js';
import { homeApi } from '../../src/store/homeApi.js';
import { languageChosen, remindersChosen } from '../../src/store/preferences.js';
import { phoneSettingsVisited } from '../../src/store/reminders.js';
import { signOut } from '../../src/store/signIn.js';
import { march } from '../support/attendance.js';
import { setClock } from '../support/clock.js';
import { createCompany, giveShift } from '../support/company.js';
import { openDevice } from '../support/device.js';
import { serverForFile } from '../support/server.js';
import { until } from '../support/until.js';

setClock(march(1, '08:00'));
const server = await serverForFile();
const company = await createCompany(server);

const FOUR_WEEKS = 29;
const MONDAY_IN = `${march(1, '08:55')} Your shift starts at 09:00.`;
const MONDAY_OUT = `${march(1, '17:00')} Your shift ends at 17:00.`;
const TUESDAY_IN = `${march(2, '08:55')} Your shift starts at 09:00.`;

/** A phone's reminders. Those `held` count as delivered once their time has passed. */
function recordingReminders() {
  const system = {
    held: new Map(),
    added: 0,
    allowed: 'granted',
    beforeAdding: () => null,
    permission: async () => system.allowed,
    name: async (name) => void (system.named = name),
    list: async () => [...system.held.keys()],
    remove: async (id) => void system.held.delete(id),
    async add(reminder) {
      system.added += 1;
      await system.beforeAdding(reminder);
      system.held.set(reminder.id, reminder);
    },
  };
  return system;
}

async function remindedPhone(t, profile) {
  setClock(march(1, '08:00'));
  const member = await company.hire(profile);
  await giveShift(company, member, '09:00', '17:00');
  const system = recordingReminders();
  const phone = await openDevice(t, server, { reminders: system });
  const first = () => [...system.held.values()].map(({ at, body }) => `${iso(at)} ${body}`).sort()[0];
  const firstIs = (reminder) => until(() => first() === reminder, reminder);
  const holds = (count) => until(() => system.held.size === count, `${count} reminders`);
  await phone.signIn(member);
  await holds(FOUR_WEEKS);
  return { member, phone, system, firstIs, holds };
}

test('punches with no network clear their reminders, delivered or not', async (t) => {
  const { phone, firstIs } = await remindedPhone(t);
  await firstIs(MONDAY_IN);
  phone.line.cut();
  setClock(march(1, '09:02'));
  await phone.tap();
  await firstIs(MONDAY_OUT);
  setClock(march(1, '16:50'));
  await phone.tap();
  await firstIs(TUESDAY_IN);
});

test('a punch on another device and a new shift are followed', async (t) => {
  const { member, firstIs } = await remindedPhone(t);
  await member.api.post('/attendance/clock-in', {});
  await firstIs(MONDAY_OUT);
  await giveShift(company, member, '09:00', '15:30', { validFrom: '2027-03-01' });
  await firstIs(`${march(1, '15:30')} Your shift ends at 15:30.`);
});

test('a refetch sets nothing again, and a punch sets only its own reminder', async (t) => {
  const { phone, system, firstIs } = await remindedPhone(t);
  await phone.dispatch(homeApi.home.initiate(undefined, { forceRefetch: true }));
  await phone.tap();
  await firstIs(MONDAY_OUT);
  assert.equal(system.added, FOUR_WEEKS + 1);
});

test('a start with no network sets the coming ones again, and leaves the delivered one', async (t) => {
  const { phone, system, firstIs } = await remindedPhone(t);
  phone.line.cut();
  setClock(march(1, '08:58'));
  await phone.restart();
  await until(() => system.added === 2 * FOUR_WEEKS - 1);
  await firstIs(MONDAY_IN);
});

test('with no network they stay four weeks ahead', async (t) => {
  const { phone, firstIs, holds } = await remindedPhone(t);
  phone.line.cut();
  setClock(march(20, '08:00'));
  phone.wake();
  await firstIs(`${march(20, '08:55')} Your shift starts at 09:00.`);
  await holds(FOUR_WEEKS);
});

test('they follow the language, the toggle and the permission', async (t) => {
  const { phone, system, firstIs, holds } = await remindedPhone(t);
  phone.dispatch(languageChosen('fr'));
  await firstIs(`${march(1, '08:55')} Vous commencez à 09:00.`);
  assert.equal(system.named, 'Rappels de pointage');

  for (const on of [false, true]) {
    phone.dispatch(remindersChosen(on));
    await holds(on ? FOUR_WEEKS : 0);
  }
  for (system.allowed of ['denied', 'granted']) {
    phone.dispatch(phoneSettingsVisited());
    await holds(system.allowed === 'granted' ? FOUR_WEEKS : 0);
  }
});

test('a reminder that the phone refuses spares the others, and is tried again', async (t) => {
  const { phone, system, holds } = await remindedPhone(t);
  phone.dispatch(remindersChosen(false));
  await holds(0);
  system.beforeAdding = ({ at }) => assert.notEqual(iso(at), march(1, '08:55'));
  phone.dispatch(remindersChosen(true));
  await holds(FOUR_WEEKS - 1);
  system.beforeAdding = () => null;
  phone.wake();
  await holds(FOUR_WEEKS);
});

test('signing out leaves none, not even one that was still being set', async (t) => {
  const { phone, system, holds } = await remindedPhone(t);
  let finishAdding;
  system.beforeAdding = () => new Promise((resolve) => (finishAdding = resolve));
  await phone.tap();
  await until(() => finishAdding);
  await phone.dispatch(signOut());
  finishAdding();
  await null;
  await holds(0);
});

test('an expired sign-in leaves none', async (t) => {
  const { phone, holds } = await remindedPhone(t);
  setClock('2027-06-01T08:00:00+02:00');
  phone.wake();
  await until(() => phone.state().session.expiredEmail);
  await holds(0);
});

test('the next member has reminders of their own, whatever the last one chose', async (t) => {
  const { phone, system, firstIs } = await remindedPhone(t);
  const next = await company.hire();
  await giveShift(company, next, '14:00', '22:00');
  phone.dispatch(remindersChosen(false));
  await phone.dispatch(signOut());
  await phone.signIn(next);
  await firstIs(`${march(1, '13:55')} Your shift starts at 14:00.`);
  assert.equal(system.held.size, FOUR_WEEKS);
});

test('a role that no longer punches has none', async (t) => {
  const { holds } = await remindedPhone(t, { role: 'finance' });
  for (const [scope, canEdit] of [
    ['own', false],
    ['own', true],
    ['none', false],
  ]) {
    await company.admin.api.put('/permissions/finance/attendance', { scope, canEdit, canApprove: false });
    await holds(canEdit ? FOUR_WEEKS : 0);
  }
});

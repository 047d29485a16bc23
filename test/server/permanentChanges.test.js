import assert from 'node:assert/strict';
import { beforeEach, test } from 'node:test';
import { scheduleOn } from '@cadran/common/attendance/shifts.js';
import { askForShift, march } from '../support/attendance.js';
import { setClock } from '../support/clock.js';
import { createCompany, giveShift } from '../support/company.js';
import { serverForFile } from '../support/server.js';

setClock(march(1, '08:00'));
const company = await createCompany(await serverForFile());

let member;
beforeEach(async () => {
  member = await company.hire({ managerId: company.manager.id });
  await giveShift(company, member, '09:00', '17:00', { weekdays: [1, 2, 3, 4, 5] });
});

/** Has 10:00 to 18:00 approved from 8 March, and holds each date to its expected start. */
async function assertStartsAfter(change, expected) {
  const { id } = await askForShift(member, { date: '2027-03-08', ...change });
  await company.manager.api.post(`/shift-changes/${id}/approve`);
  const { items } = await member.api.get('/shifts');
  const startOn = (day) => scheduleOn(items, `2027-${day}`, 'Europe/Paris')?.start ?? null;
  assert.deepEqual(Object.fromEntries(Object.keys(expected).map((day) => [day, startOn(day)])), expected);
}

test('a week of weekend cover stays a week, and a month of nights stays planned', async () => {
  await giveShift(company, member, '07:00', '19:00', {
    weekdays: [6, 7],
    validFrom: '2027-03-06',
    validTo: '2027-03-14',
  });
  await giveShift(company, member, '22:00', '06:00', { validFrom: '2027-06-01', validTo: '2027-06-30' });
  await assertStartsAfter(
    {},
    {
      '03-05': '09:00',
      '03-08': null,
      '03-13': '07:00',
      '03-15': '10:00',
      '03-20': null,
      '06-07': '22:00',
      '07-05': '10:00',
    },
  );
});

test('a short Friday keeps its own hours', async () => {
  await giveShift(company, member, '08:00', '12:00', { weekdays: [5], keepOtherDays: true });
  await assertStartsAfter({}, { '03-11': '10:00', '03-12': '08:00' });
});

test('only the weekdays asked for change, and a day off among them becomes a working day', async () => {
  await giveShift(company, member, '22:00', '06:00', { validFrom: '2027-06-01', validTo: '2027-06-30' });
  await assertStartsAfter(
    { weekdays: [3, 6] },
    { '03-09': '09:00', '03-10': '10:00', '03-13': '10:00', '06-05': '22:00', '07-03': '10:00' },
  );
});

test('four weeks of nights that are about to start are not taken for the usual shift', async () => {
  await giveShift(company, member, '22:00', '06:00', { validFrom: '2027-03-15', validTo: '2027-04-11' });
  await assertStartsAfter({}, { '03-08': '10:00', '03-15': '22:00', '04-12': '10:00' });
});

test('it starts on its day, and new hours that are planned for later stand', async () => {
  await giveShift(company, member, '08:00', '16:00', { weekdays: [1, 2, 3, 4, 5], validFrom: '2027-03-15' });
  await assertStartsAfter({}, { '03-05': '09:00', '03-08': '10:00', '03-12': '10:00', '03-15': '08:00' });
});

test('it brings forward hours that were to start later', async () => {
  await giveShift(company, member, '10:00', '18:00', { weekdays: [1, 2, 3, 4, 5], validFrom: '2027-03-15' });
  await assertStartsAfter({}, { '03-05': '09:00', '03-08': '10:00', '03-15': '10:00' });
});

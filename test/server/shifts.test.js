import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { beforeEach, test } from 'node:test';
import { refused } from '../support/api.js';
import { assertHas, outcomesOf, times } from '../support/assertions.js';
import { askForShift, clockInAt, march } from '../support/attendance.js';
import { setClock } from '../support/clock.js';
import { createCompany, giveShift } from '../support/company.js';
import { serverForFile } from '../support/server.js';

process.env.TZ = 'Pacific/Kiritimati';
setClock(march(1, '12:00'));
const company = await createCompany(await serverForFile());
const { admin, manager } = company;

let member, shift;
beforeEach(async () => {
  setClock(march(1, '12:00'));
  member = await company.hire({ managerId: manager.id });
  shift = await giveShift(company, member, '09:00', '17:00', {
    weekdays: [4, 1, 2, 3, 1],
    validFrom: '2027-01-04',
  });
});

const EARLY = { start: '06:00', end: '14:00', weekdays: [1, 2] };
const UNCHANGED = ['2027-01-04..null 1234 09:00'];

const shiftsOf = async ({ api }) =>
  (await api.get('/shifts')).items
    .map(
      ({ validFrom, validTo, weekdays, start }) => `${validFrom}..${validTo} ${weekdays.join('')} ${start}`,
    )
    .sort();
const setEarly = (pattern) => admin.api.post('/shifts', { ...EARLY, memberId: member.id, ...pattern });
const approve = ({ id }) => manager.api.post(`/shift-changes/${id}/approve`);

test('a shift is set for many members at once, from today, and ends what they had', async () => {
  const other = await company.hire();
  await admin.api.post('/shifts/assign', { ...EARLY, memberIds: [member.id, other.id, other.id] });
  assert.deepEqual(await shiftsOf(member), [
    '2027-01-04..2027-02-28 1234 09:00',
    '2027-03-01..null 12 06:00',
  ]);
  assert.deepEqual(await shiftsOf(other), ['2027-03-01..null 12 06:00']);
  const [row] = (await manager.api.get('/shifts/roster', { q: member.name })).items;
  assert.deepEqual(
    row.shifts.map(({ start, can }) => [start, can.edit]),
    [['06:00', false]],
  );
});

test('one unknown member leaves the shifts of all as they were', async () => {
  await refused(
    admin.api.post('/shifts/assign', { ...EARLY, memberIds: [member.id, randomUUID()] }),
    422,
    'memberIds',
  );
  assert.deepEqual(await shiftsOf(member), UNCHANGED);
});

test('a temporary shift can leave the other weekdays in place, and the old one resumes after it', async () => {
  await setEarly({ validFrom: '2027-03-08', validTo: '2027-03-21', keepOtherDays: true });
  assert.deepEqual(await shiftsOf(member), [
    '2027-01-04..2027-03-07 1234 09:00',
    '2027-03-08..2027-03-21 12 06:00',
    '2027-03-08..2027-03-21 34 09:00',
    '2027-03-22..null 1234 09:00',
  ]);
});

test('a shift cannot end before it starts, also when its start is left out', async () => {
  await refused(setEarly({ validFrom: '2027-03-08', validTo: '2027-03-07' }), 422, 'validTo');
  await refused(setEarly({ validTo: '2027-02-10' }), 422, 'validTo');
  await refused(admin.api.patch(`/shifts/${shift.id}`, { validTo: '2027-01-03' }), 422, 'validTo');
  assert.deepEqual(await shiftsOf(member), UNCHANGED);
});

test('shifts that are set at the same moment leave one in force', async () => {
  assert.deepEqual(await outcomesOf(times(12, () => setEarly())), { ok: 12 });
  assert.equal((await shiftsOf(member)).length, 2);
});

test('only an administrator changes or removes a shift, never onto another, and it is logged', async () => {
  const path = `/shifts/${shift.id}`;
  await refused(manager.api.patch(path, { end: '16:00' }), 403);
  await refused(member.api.delete(path), 403);
  assertHas(await admin.api.patch(path, { end: '16:00' }), { start: '09:00', end: '16:00' });
  await setEarly();
  await refused(admin.api.patch(path, { validTo: null }), 409, 'shift_overlap');
  await admin.api.delete(path);
  await refused(admin.api.get(path), 404);
  const { items } = await admin.api.get('/audit', { recordId: shift.id });
  assert.deepEqual(items.map(({ action }) => action).sort(), [
    'shift.changed',
    'shift.deleted',
    'shift.replaced',
    'shift.set',
  ]);
});

test('an approved permanent change ends the old shift the day before, and keeps its weekdays', async () => {
  const request = await askForShift(member, { date: '2027-03-10' });
  assertHas(request, { previousStart: '09:00', previousEnd: '17:00' });
  assert.deepEqual(await shiftsOf(member), UNCHANGED);
  await approve(request);
  assert.deepEqual(await shiftsOf(member), [
    '2027-01-04..2027-03-09 1234 09:00',
    '2027-03-10..null 1234 10:00',
  ]);
});

test('a permanent change with no date, or one that has passed, starts the day after its approval', async () => {
  const requests = [await askForShift(member), await askForShift(member, { date: '2027-03-02' })];
  setClock(march(4, '12:00'));
  for (const request of requests) assert.equal((await approve(request)).date, '2027-03-05');
  assert.deepEqual(await shiftsOf(member), [
    '2027-01-04..2027-03-04 1234 09:00',
    '2027-03-05..null 1234 10:00',
  ]);
});

test('a single-day change overrides that date only, and a second one replaces it', async () => {
  const wednesday = { kind: 'one_day', date: '2027-03-03' };
  await approve(await askForShift(member, wednesday));
  await approve(await askForShift(member, { ...wednesday, newStart: '11:00', newEnd: '19:00' }));
  const ends = [];
  for (const day of [2, 3, 4, 10]) ends.push((await clockInAt(member, march(day, '10:00'))).scheduledEnd);
  assert.deepEqual(ends, [march(2, '17:00'), march(3, '19:00'), march(4, '17:00'), march(10, '17:00')]);
});

test('a single-day shift takes other hours, but no other days', async () => {
  await approve(await askForShift(member, { kind: 'one_day', date: '2027-03-03' }));
  const { id } = (await member.api.get('/shifts')).items.find(({ oneDay }) => oneDay);
  for (const days of [{ validTo: null }, { validFrom: '2027-02-01' }, { weekdays: [4] }]) {
    await refused(admin.api.patch(`/shifts/${id}`, days), 409, 'single_day_shift');
  }
  assertHas(await admin.api.patch(`/shifts/${id}`, { start: '07:00' }), {
    start: '07:00',
    validTo: '2027-03-03',
  });
});

test('a change approved during the day leaves the open entry its scheduled end', async () => {
  const entry = await clockInAt(member, march(1, '12:00'));
  await approve(await askForShift(member, { kind: 'one_day', date: '2027-03-01' }));
  assert.deepEqual(await member.api.get(`/attendance/entries/${entry.id}`), entry);
});

test('a single-day change needs a date that has not passed', async () => {
  await refused(askForShift(member, { kind: 'one_day' }), 422, 'date');
  await refused(askForShift(member, { kind: 'one_day', date: '2027-02-28' }), 422, 'date');
});

import assert from 'node:assert/strict';
import { test } from 'node:test';
import { idsOf, refused } from '../support/api.js';
import { assertHas } from '../support/assertions.js';
import { march } from '../support/attendance.js';
import { setClock } from '../support/clock.js';
import {
  addHoliday,
  approve,
  askForLeave,
  balanceOf,
  cancel,
  figuresOf,
  setTotal,
  takeLeave,
} from '../support/leave.js';
import { onMarchFirst } from '../support/march.js';
import { inboxOf, toldTo, unreadOf } from '../support/notifications.js';

test('leave counts weekdays less holidays, over a clock change and over the new year', async () => {
  const company = await onMarchFirst();
  const { report } = company;
  await addHoliday(company, '2027-03-29');
  assert.equal((await askForLeave(report, '2028-03-25', '2028-03-27')).days, '1.00');
  assert.equal((await askForLeave(report, '2027-12-29', '2028-01-04')).days, '5.00');
  assert.equal((await askForLeave(report, '2027-03-26', '2027-03-30')).days, '2.00');
  assertHas(await askForLeave(report, '2027-03-02', '2027-03-02', { halfDay: true }), {
    days: '0.50',
    half: 'am',
  });
  assertHas(await balanceOf(report), {
    daysTotal: '25.00',
    daysUsed: '0.00',
    daysPending: '8.50',
    daysLeft: '25.00',
  });
});

test('a half day on a Sunday is refused, saying why, and so is a half day of two dates', async () => {
  const { report } = await onMarchFirst();
  const half = { halfDay: true, half: 'pm' };
  const { message, fields } = await refused(askForLeave(report, '2027-03-07', '2027-03-07', half), 422);
  assert.match(message, /no working day/);
  assert.equal(fields.start, message);
  await refused(askForLeave(report, '2027-03-08', '2027-03-09', half), 422, 'end');
  await refused(askForLeave(report, '2027-03-09', '2027-03-08'), 422, 'end');
  await refused(askForLeave(report, '2000-01-01', '2099-12-31'), 422, 'end');
});

test('with 2 days left, a request for 3 is refused and leaves no trace', async () => {
  const company = await onMarchFirst();
  const { manager, report } = company;
  await setTotal(company, report, '2');
  await refused(askForLeave(report, '2027-03-08', '2027-03-10'), 422, 'leave_over_balance');
  assert.deepEqual([idsOf(await report.api.get('/leave/requests')), await toldTo(manager)], [[], []]);
  assert.equal((await askForLeave(report, '2027-03-08', '2027-03-09')).status, 'pending');
});

test('the balance is checked again on approval, and only approval uses days', async () => {
  const company = await onMarchFirst();
  const { manager, report } = company;
  await setTotal(company, report, '3');
  const second = await askForLeave(report, '2027-03-15', '2027-03-16');
  await takeLeave(company, '2027-03-08', '2027-03-09');
  assertHas((await manager.api.get('/approvals')).items[0].outlook, {
    daysLeftAfter: '-1.00',
    affordable: false,
  });
  await refused(approve(manager, second), 409, 'leave_over_balance');
  await manager.api.post(`/leave/requests/${second.id}/reject`);
  assert.deepEqual(await figuresOf(report), [3, 2]);
});

test('leave overlaps neither pending nor approved leave, but the two halves of a date fit together', async () => {
  const company = await onMarchFirst();
  const { manager, report } = company;
  const half = (which) => askForLeave(report, '2027-03-10', '2027-03-10', { halfDay: true, half: which });
  await takeLeave(company, '2027-03-08', '2027-03-09');
  const [morning, afternoon] = [await half('am'), await half('pm')];
  await refused(half('pm'), 409, 'leave_overlap');
  await refused(askForLeave(report, '2027-03-05', '2027-03-08', { type: 'sick' }), 409, 'leave_overlap');
  await cancel(report, morning);
  await refused(askForLeave(report, '2027-03-10'), 409, 'leave_overlap');
  await manager.api.post(`/leave/requests/${afternoon.id}/reject`);
  assert.equal((await askForLeave(report, '2027-03-10')).days, '1.00');
});

test('approved leave that is cancelled twice gives its days back once', async () => {
  const company = await onMarchFirst();
  const { manager, report } = company;
  await takeLeave(company, '2027-03-02');
  const leave = await takeLeave(company, '2027-03-08', '2027-03-12');
  assertHas(await cancel(report, leave), { status: 'cancelled', cancelledByName: report.name });
  await refused(cancel(report, leave), 409, 'already_cancelled');
  await refused(approve(manager, leave), 409);
  assert.deepEqual(await figuresOf(report), [25, 1]);
  assertHas(
    (await inboxOf(manager)).items.find(({ type }) => type === 'leave_given_up'),
    {
      title: 'Hélène Roux cancelled their leave',
      body: 'From 8 March to 12 March',
    },
  );
});

test('once leave has begun only an approver can cancel it, and an afternoon begins at noon', async () => {
  const company = await onMarchFirst();
  const { manager, report } = company;
  const leave = await takeLeave(company, '2027-03-02');
  await cancel(report, await takeLeave(company, '2027-03-01', '2027-03-01', { half: 'pm' }));
  setClock(march(2, '00:00'));
  assert.equal((await report.api.get(`/leave/requests/${leave.id}`)).can.cancel, false);
  await refused(cancel(report, leave), 403, 'leave_begun');
  assertHas(await cancel(manager, leave, { note: 'She came in.' }), { cancelNote: 'She came in.' });
  assertHas((await inboxOf(report)).items[0], {
    title: 'Marc Morel cancelled your leave',
    body: 'On 2 March',
  });
  assert.deepEqual(await figuresOf(report), [25, 0]);
});

test('a pending request waits on Home and in the queue until its author cancels it', async () => {
  const { manager, report } = await onMarchFirst();
  const waiting = async () => [(await manager.api.get('/home')).pendingApprovals, await unreadOf(manager)];
  const leave = await askForLeave(report, '2027-03-08');
  assert.deepEqual(await waiting(), [1, 1]);
  await refused(cancel(manager, leave), 403);
  await cancel(report, leave);
  assert.deepEqual(await waiting(), [0, 0]);
  assert.deepEqual(await figuresOf(report), [25, 0]);
});

test("a manager's own request is not in their queue, and they can neither approve nor record it", async () => {
  const { admin, manager } = await onMarchFirst();
  const own = await askForLeave(manager, '2027-03-08');
  assert.deepEqual(idsOf(await manager.api.get('/approvals')), []);
  assert.deepEqual(idsOf(await admin.api.get('/approvals')), [own.id]);
  await refused(approve(manager, own), 403, 'own_decision');
  const sick = { memberId: manager.id, type: 'sick', start: '2027-03-01', end: '2027-03-01' };
  await refused(manager.api.post('/leave/records', sick), 403, 'own_decision');
});

test('an approver records leave for someone in their team, and nobody else does', async () => {
  const { admin, manager, report, outsider } = await onMarchFirst();
  const record = (by, { id }, end = '2027-03-02') =>
    askForLeave(by, '2027-02-26', end, { type: 'sick', memberId: id });
  await refused(record(manager, outsider), 404);
  await admin.api.put('/permissions/employee/leave', { scope: 'all' });
  await refused(record(outsider, report), 403);
  await refused(record(manager, report, '2027-03-12'), 422, 'leave_over_balance');
  const leave = await record(manager, report);
  assertHas(leave, { memberId: report.id, status: 'approved', recorded: true, decidedById: manager.id });
  assert.deepEqual(await figuresOf(report, 'sick'), [10, 3]);
  assert.deepEqual(await toldTo(report), ['Marc Morel recorded leave for you']);
  assert.equal((await admin.api.get('/audit', { recordId: leave.id })).items[0].action, 'leave.recorded');
});

test('an approver whose role asks for no leave still records and cancels it', async () => {
  const { admin, manager, report } = await onMarchFirst();
  await admin.api.put('/permissions/manager/leave', { canEdit: false });
  const sick = { memberId: report.id, type: 'sick', start: '2027-03-01', end: '2027-03-01' };
  const { id, can } = await manager.api.post('/leave/records', sick);
  assert.equal(can.cancel, true);
  assert.equal((await manager.api.post(`/leave/records/${id}/cancel`)).status, 'cancelled');
});

test('the approver sees the balance, and who else in the team is away then', async () => {
  const company = await onMarchFirst();
  const { admin, manager, report, outsider, hire } = company;
  const mate = await hire({ name: 'Théo Garnier', managerId: manager.id });
  await approve(manager, await askForLeave(mate, '2027-03-05', '2027-03-08'));
  await askForLeave(mate, '2027-03-11', '2027-03-11', { half: 'am' });
  await askForLeave(manager, '2027-03-10');
  await askForLeave(outsider, '2027-03-09');
  const leave = await askForLeave(report, '2027-03-08', '2027-03-10');
  const afternoon = await askForLeave(report, '2027-03-11', '2027-03-11', { half: 'pm' });
  const outlookFor = async ({ api }, { id }) => (await api.get(`/leave/requests/${id}`)).outlook;

  for (const approver of [manager, admin]) {
    const { othersAway, ...figures } = await outlookFor(approver, leave);
    assertHas(figures, { daysLeft: '25.00', daysLeftAfter: '22.00', othersAwayCount: 2 });
    assert.deepEqual(
      othersAway.map(({ memberName, status }) => `${memberName} ${status}`),
      ['Théo Garnier approved', 'Marc Morel pending'],
    );
  }
  assert.equal((await outlookFor(manager, afternoon)).othersAwayCount, 0);
  assert.equal(await outlookFor(report, leave), null);
});

test('those who have no manager are a team, and a manager is also in that of their reports', async () => {
  const { admin, manager, report, outsider } = await onMarchFirst();
  await askForLeave(outsider, '2027-03-08');
  await askForLeave(report, '2027-03-09');
  const { id } = await askForLeave(manager, '2027-03-08', '2027-03-09');
  const { othersAway } = (await admin.api.get(`/leave/requests/${id}`)).outlook;
  assert.deepEqual(
    othersAway.map(({ memberId }) => memberId),
    [outsider.id, report.id],
  );
});

test("who else is away names nobody outside the approver's scope", async () => {
  const { manager, report, hire } = await onMarchFirst();
  await askForLeave(await hire({ managerId: report.id }), '2027-03-08');
  await askForLeave(report, '2027-03-08');
  assertHas((await manager.api.get('/approvals')).items[0].outlook, { othersAway: [], othersAwayCount: 0 });
});

test('the calendar counts each member in scope once a working day', async () => {
  const company = await onMarchFirst();
  const { admin, manager, report, outsider } = company;
  await addHoliday(company, '2027-03-29');
  const long = await takeLeave(company, '2027-02-25', '2027-03-02');
  for (const half of ['am', 'pm']) await takeLeave(company, '2027-03-10', '2027-03-10', { half });
  await askForLeave(report, '2027-03-26', '2027-04-02');
  await approve(admin, await askForLeave(outsider, '2027-03-02'));
  const busyDays = async ({ api }) =>
    (await api.get('/leave/calendar', { date: '2027-03-15' })).days
      .filter(({ away, pending }) => away + pending > 0)
      .map(({ date, away, pending }) => `${date.slice(8)}: ${away}+${pending}`);

  assert.deepEqual(await busyDays(manager), [
    '01: 1+0',
    '02: 1+0',
    '10: 1+0',
    '26: 0+1',
    '30: 0+1',
    '31: 0+1',
  ]);
  assert.equal((await busyDays(admin))[1], '02: 2+0');
  assert.deepEqual(
    idsOf(await manager.api.get('/leave/absences', { from: '2027-03-02', to: '2027-03-09' })),
    [long.id],
  );

  await admin.api.post(`/members/${report.id}/deactivate`);
  assert.deepEqual(await busyDays(admin), ['02: 1+0']);
  assert.deepEqual(idsOf(await manager.api.get('/leave/absences')), []);
});

test('leave lies at most 2 years back and 3 ahead, whoever enters it', async () => {
  const { manager, report } = await onMarchFirst();
  for (const date of ['2025-03-03', '2030-03-01']) await askForLeave(report, date);
  const old = askForLeave(manager, '2025-02-28', '2025-02-28', { memberId: report.id });
  assert.match((await refused(old, 422)).fields.start, /2 years ago/);
  assert.match(
    (await refused(askForLeave(report, '2030-02-28', '2030-03-04'), 422)).fields.end,
    /3 years ahead/,
  );
});

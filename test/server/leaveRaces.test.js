import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { addDays, dateIn, weekOf } from '@cadran/common/time.js';
import { apiClient } from '../support/api.js';
import { outcomesOf, times } from '../support/assertions.js';
import { createCompany } from '../support/company.js';
import {
  addHoliday,
  approve,
  askForLeave,
  cancel,
  figuresOf,
  setTotal,
  takeLeave,
} from '../support/leave.js';
import { spawnServer } from '../support/process.js';
import { startTestServer } from '../support/server.js';

const server = await startTestServer({ mail: false });
const second = await spawnServer(server.env);
after(() => second.stop().finally(server.stop));

/** The member on one server or the other, in turn. */
const via = (turn, member) => (turn % 2 ? { api: apiClient(second, { tokens: member.api.tokens }) } : member);

const MONDAY = weekOf(addDays(dateIn(Date.now(), 'UTC'), 400), 1).from;

/** A day of one of the weeks from a far-off Monday. */
const day = (week, weekday = 0) => addDays(MONDAY, 7 * week + weekday);

const changesOf = async ({ api }, wanted) =>
  (await api.get('/leave/changes', { type: 'annual' })).items.filter(({ kind }) => kind === wanted).length;

test('approvals and records that reach both servers together never overdraw a balance', async () => {
  const company = await createCompany(server);
  const { admin, manager, report } = company;
  await setTotal(company, report, '7');
  const asked = await Promise.all(times(12, (week) => askForLeave(report, day(week), day(week, 1))));
  const calls = [
    ...asked.map((leave, turn) => approve(via(turn, manager), leave)),
    ...times(12, (week) =>
      askForLeave(via(week, admin), day(week, 3), day(week, 4), { memberId: report.id }),
    ),
  ];
  assert.deepEqual(await outcomesOf(calls), { ok: 3, leave_over_balance: 21 });
  assert.deepEqual(await figuresOf(report), [7, 6]);
});

test('of simultaneous requests for the same dates, one is stored', async () => {
  const { report } = await createCompany(server);
  const calls = times(12, (turn) =>
    askForLeave(via(turn, report), day(0), day(0, turn % 5), { type: turn % 3 ? 'annual' : 'sick' }),
  );
  assert.deepEqual(await outcomesOf(calls), { ok: 1, leave_overlap: 11 });
});

test('a request is decided once', async () => {
  const { admin, manager, report } = await createCompany(server);
  const { id } = await askForLeave(report, day(0), day(0, 2));
  const calls = times(12, (turn) =>
    via(turn, turn < 6 ? admin : manager).api.post(
      `/leave/requests/${id}/${turn % 3 ? 'approve' : 'reject'}`,
    ),
  );
  assert.deepEqual(await outcomesOf(calls), { ok: 1, already_decided: 11 });
  const { status } = await report.api.get(`/leave/requests/${id}`);
  assert.deepEqual(await figuresOf(report), [25, status === 'approved' ? 3 : 0]);
});

test('simultaneous cancellations give the days back once', async () => {
  const company = await createCompany(server);
  const { manager, report } = company;
  await takeLeave(company, day(1), day(3, 4));
  const leave = await takeLeave(company, day(0));
  const calls = times(12, (turn) => cancel(via(turn, turn < 6 ? report : manager), leave));
  assert.deepEqual(await outcomesOf(calls), { ok: 1, already_cancelled: 11 });
  assert.deepEqual([await figuresOf(report), await changesOf(report, 'returned')], [[25, 15], 1]);
});

test('holidays that are added while leave is approved and cancelled leave the balance right', async () => {
  const company = await createCompany(server);
  const { admin, manager, report } = company;
  await setTotal(company, report, '100');
  const weeks = await Promise.all(times(12, (week) => askForLeave(report, day(week), day(week, 4))));
  await Promise.all(weeks.slice(6).map((leave) => approve(manager, leave)));
  const calls = weeks.flatMap((leave, week) => [
    (week < 6 ? approve : cancel)(via(week, manager), leave),
    addHoliday({ admin: via(week + 1, admin) }, day(week, 2)),
  ]);
  assert.deepEqual(await outcomesOf(calls), { ok: 24 });
  assert.deepEqual(await figuresOf(report), [100, 24]);
  const { items } = await report.api.get('/leave/requests', { status: 'approved' });
  assert.deepEqual(
    items.map(({ days }) => days),
    times(6, () => '4.00'),
  );
});

test('a renewal that both servers find due happens once', async () => {
  const { report } = await createCompany(server);
  const { renewsOn } = (await report.api.get('/leave/balances')).items[0];
  await server.sql('UPDATE leave_balances SET "renewedUpTo" = $1 WHERE "memberId" = $2', [
    addDays(renewsOn, -500),
    report.id,
  ]);
  const read = await Promise.all(times(24, (turn) => figuresOf(via(turn, report))));
  assert.deepEqual(
    read,
    times(24, () => [50, 0]),
  );
  assert.equal(await changesOf(report, 'renewed'), 1);
});

import assert from 'node:assert/strict';
import { beforeEach, test } from 'node:test';
import { refused } from '../support/api.js';
import { assertHas } from '../support/assertions.js';
import { march } from '../support/attendance.js';
import { setClock } from '../support/clock.js';
import { createCompany } from '../support/company.js';
import { importAs } from '../support/imports.js';
import { approve, askForLeave } from '../support/leave.js';
import { serverForFile } from '../support/server.js';

setClock(march(1, '09:00'));
const server = await serverForFile({ mail: false });

let admin, leaver, outsider;
beforeEach(async () => {
  setClock(march(1, '09:00'));
  ({ admin, report: leaver, outsider } = await createCompany(server));
});

function leaveOn(instant) {
  setClock(instant);
  return admin.api.post(`/members/${leaver.id}/deactivate`);
}

const annual = async () => (await admin.api.get('/leave/balances', { memberId: leaver.id })).items[0];
const stored = ({ id }) => admin.api.get(`/leave/requests/${id}`);
const approved = async (...dates) => approve(admin, await askForLeave(leaver, ...dates));

async function signInAgain(instant) {
  setClock(instant);
  await admin.api.signIn(admin.credentials);
}

test('leave after the last day is announced, cancelled or cut short, and given back once', async () => {
  const past = await approved('2027-03-02');
  const begun = await approved('2027-03-08', '2027-03-12');
  const later = await approved('2027-04-05', '2027-04-06');
  setClock(march(9, '17:00'));
  const { items } = await admin.api.get(`/members/${leaver.id}/holdings`);
  assertHas(
    items.find(({ name }) => name === 'leave'),
    { count: 2 },
  );

  await leaveOn(march(9, '17:00'));
  await leaveOn(march(20, '17:00'));
  assertHas(await stored(past), { status: 'approved', days: '1.00' });
  assertHas(await stored(begun), { status: 'approved', end: '2027-03-09', days: '2.00' });
  assertHas(await stored(later), { status: 'cancelled', days: '2.00' });
  assertHas(await annual(), { type: 'annual', daysUsed: '3.00', daysLeft: '22.00' });
});

test('a member who returns is told of the leave that they no longer have', async () => {
  await approved('2027-03-08', '2027-03-12');
  await leaveOn(march(9, '17:00'));
  await admin.api.post(`/members/${leaver.id}/reactivate`);
  await leaver.api.signIn(leaver.credentials);
  const [told] = (await leaver.api.get('/notifications')).items;
  assertHas(told, { type: 'leave_cancelled', body: 'From 10 March to 12 March' });
});

test('leave can be approved or recorded up to the last day, and not beyond', async () => {
  const [before, beyond] = [
    await askForLeave(leaver, '2027-03-02'),
    await askForLeave(leaver, '2027-03-09', '2027-03-10'),
  ];
  await leaveOn(march(9, '17:00'));
  await approve(admin, before);
  await refused(approve(admin, beyond), 409);
  await refused(askForLeave(admin, '2027-03-15', '2027-03-15', { memberId: leaver.id }), 409, 'end');
  await askForLeave(admin, '2027-03-03', '2027-03-04', { memberId: leaver.id });
  assertHas(await annual(), { daysUsed: '3.00' });
});

test('an approval that crosses the deactivation leaves no days used', async () => {
  const request = await askForLeave(leaver, '2027-04-05');
  const [, { status }] = await Promise.allSettled([approve(admin, request), leaveOn(march(1, '09:00'))]);
  assert.equal(status, 'fulfilled');
  assertHas(await annual(), { daysUsed: '0.00' });
});

test('balances renew up to the last day, and then stand until a return', async () => {
  await approved('2027-03-02');
  await signInAgain('2028-01-20T09:00:00Z');
  await leaveOn('2028-01-20T09:00:00Z');
  await signInAgain('2029-01-05T09:00:00Z');
  await admin.api.patch('/workspace', { annualAllowance: '30', allowancesFrom: 'now' });
  assertHas(await annual(), { daysLeft: '49.00', renewsOn: null });

  await admin.api.post(`/members/${leaver.id}/reactivate`);
  assertHas(await annual(), { daysLeft: '79.00', renewsOn: '2030-01-01' });
});

test('a leaver’s row doesn’t hold up the month’s payslips', async () => {
  await leaveOn(march(9, '17:00'));
  const rows = [leaver, outsider].map(({ email }) => `${email},2027-03,2000,400,100,1500`);
  const file = ['E-mail,Month,Gross pay,Deductions,Tax,Net pay', ...rows].join('\n');
  const outcome = await importAs(admin, 'payslips', file);
  assertHas(outcome, { created: 1, skipped: 1 });
  assert.match(outcome.rows[1].problems[0].message, /has left/);
});

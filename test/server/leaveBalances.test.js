import assert from 'node:assert/strict';
import { test } from 'node:test';
import { everyItem, refused } from '../support/api.js';
import { assertHas } from '../support/assertions.js';
import { setClock } from '../support/clock.js';
import { createCompany } from '../support/company.js';
import { approve, askForLeave, balanceOf, cancel, figuresOf, setTotal, takeLeave } from '../support/leave.js';
import { toldTo } from '../support/notifications.js';
import { serverForFile } from '../support/server.js';

const NOVEMBER = '2027-11-02T09:00:00+01:00';
const NEW_YEAR = '2028-01-01T00:00:00+01:00';
setClock(NOVEMBER);
const server = await serverForFile({ mail: false });

async function inNovember(settings) {
  setClock(NOVEMBER);
  const company = await createCompany(server);
  if (settings) await company.admin.api.patch('/workspace', settings);
  return company;
}

/** Moves the clock on, which can outlast a sign-in. */
async function later({ admin, manager, report }, instant) {
  setClock(instant);
  await Promise.all([admin, manager, report].map(({ api, credentials }) => api.signIn(credentials)));
}

const historyOf = async ({ api }) =>
  (await everyItem(api, '/leave/changes', { type: 'annual', limit: 2 })).items;

test('a member starts with the allowances, and only an administrator adjusts them, with a reason', async () => {
  const company = await inNovember();
  const { admin, manager, report } = company;
  const path = `/leave/balances/${report.id}/annual`;
  const { items } = await manager.api.get('/leave/members', { q: 'helene' });
  assert.deepEqual(items[0].daysLeft, { annual: '25.00', sick: '10.00', unpaid: '30.00' });
  await cancel(report, await takeLeave(company, '2027-11-08'));
  await takeLeave(company, '2027-11-15', '2027-11-17', { reason: 'A wedding' });

  await refused(manager.api.put(path, { daysTotal: '40', reason: 'Why not' }), 403);
  await refused(admin.api.put(path, { daysTotal: '40' }), 422, 'reason');
  await refused(setTotal(company, report, '2.5'), 422, 'daysTotal');
  assertHas(await setTotal(company, report, '12.08'), { daysTotal: '12.08', daysLeft: '9.08' });
  assert.ok((await toldTo(report)).includes('Alice Aubert adjusted your leave balance'));
  assert.deepEqual(
    (await historyOf(report)).map(({ kind, days, authorName, reason }) => [kind, days, authorName, reason]),
    [
      ['adjusted', '-12.92', 'Alice Aubert', 'As agreed'],
      ['taken', '-3.00', 'Marc Morel', 'A wedding'],
      ['returned', '1.00', 'Hélène Roux', null],
      ['taken', '-1.00', 'Marc Morel', null],
      ['opened', '25.00', null, null],
    ],
  );
});

test("balances renew at the workspace's midnight, and leave counts in the year of each of its days", async () => {
  const company = await inNovember();
  const { report } = company;
  await takeLeave(company, '2027-12-29', '2028-01-04');
  await takeLeave(company, '2028-02-07', '2028-02-11');
  await takeLeave(company, '2027-11-02', '2027-11-03', { type: 'sick' });
  await later(company, '2027-12-31T23:59:59+01:00');
  assert.deepEqual(await figuresOf(report), [25, 10]);

  setClock(NEW_YEAR);
  assertHas(await balanceOf(report), {
    daysTotal: '47.00',
    daysUsed: '7.00',
    daysCarried: '22.00',
    renewsOn: '2029-01-01',
  });
  assert.deepEqual(await figuresOf(report, 'sick'), [10, 0]);
  await company.admin.api.patch('/workspace', { timeZone: 'America/Toronto' });
  setClock('2028-01-02T12:00:00Z');
  assert.deepEqual(await figuresOf(report), [47, 7]);
});

test('years in which nobody looked each renew once, up to the cap', async () => {
  const company = await inNovember({ carryOverCap: '30' });
  await takeLeave(company, '2030-01-07', '2030-01-08');
  await later(company, '2030-03-01T09:00:00Z');
  assert.deepEqual(await figuresOf(company.report), [55, 2]);
  assert.deepEqual(
    (await historyOf(company.report)).map(({ daysTotal }) => Number(daysTotal)),
    [55, 55, 50, 25, 25],
  );
});

test('the history holds a renewal even if it is the first thing read', async () => {
  const company = await inNovember();
  await later(company, NEW_YEAR);
  assertHas((await historyOf(company.report))[0], {
    kind: 'renewed',
    at: '2027-12-31T23:00:00.000Z',
    days: '25.00',
  });
});

test('leave that is approved or cancelled after the renewal ends as if that had happened before', async () => {
  const company = await inNovember({ carryOverCap: '5' });
  const { manager, report } = company;
  await setTotal(company, report, '7');
  const straddling = await askForLeave(report, '2027-12-29', '2028-01-04');
  const sick = await takeLeave(company, '2027-12-01', '2027-12-03', { type: 'sick' });
  await later(company, NEW_YEAR);

  await approve(manager, straddling);
  assert.deepEqual(await figuresOf(report), [29, 2]);
  await cancel(manager, straddling);
  assert.deepEqual(await figuresOf(report), [30, 0]);
  await cancel(manager, sick);
  await takeLeave(company, '2027-12-30', '2027-12-31', { type: 'sick' });
  assert.deepEqual(await figuresOf(report, 'sick'), [10, 0]);
});

test('a new allowance is for new members and the next renewal, and never for one that was already due', async () => {
  const company = await inNovember({ annualAllowance: '27', carryOverCap: '0' });
  const { admin, report, hire } = company;
  assert.deepEqual(
    [await figuresOf(report), await figuresOf(await hire())],
    [
      [25, 0],
      [27, 0],
    ],
  );
  await later(company, NEW_YEAR);
  await admin.api.patch('/workspace', { annualAllowance: '40', carryOverCap: null });
  assert.deepEqual(await figuresOf(report), [27, 0]);
});

test('an allowance that applies now moves each balance by as much, but not below its days used', async () => {
  const company = await inNovember();
  const { admin, manager, report } = company;
  await setTotal(company, manager, '28');
  await takeLeave(company, '2027-11-01', '2027-11-30');
  await admin.api.patch('/workspace', { annualAllowance: '20', allowancesFrom: 'now' });
  assert.deepEqual(
    [await figuresOf(manager), await figuresOf(report)],
    [
      [23, 0],
      [22, 22],
    ],
  );
  assertHas((await historyOf(manager))[0], { kind: 'allowance', days: '-5.00', authorId: admin.id });
  assert.deepEqual(await figuresOf(report, 'sick'), [10, 0]);
});

test('an allowance that applies now replaces the one granted, and tells those whose balance moves', async () => {
  const company = await inNovember();
  const { admin, report, hire } = company;
  const set = (annualAllowance, allowancesFrom) =>
    admin.api.patch('/workspace', { annualAllowance, allowancesFrom });
  await takeLeave(company, '2027-11-01', '2027-11-26');
  await set('2', 'now');
  await set('25', 'now');
  assert.deepEqual(await figuresOf(report), [25, 20]);
  await set('30');
  await set('28', 'now');
  assert.deepEqual(await figuresOf(report), [28, 20]);

  await set('27');
  const newcomer = await hire();
  await set(undefined, 'now');
  assert.deepEqual(await figuresOf(report), [27, 20]);
  assert.deepEqual(await figuresOf(newcomer), [27, 0]);
  assert.deepEqual(await toldTo(newcomer), []);
  assert.equal((await toldTo(report)).filter((title) => title.endsWith('leave allowance')).length, 4);

  await set('30');
  await later(company, NEW_YEAR);
  await set('31', 'now');
  assert.deepEqual(await figuresOf(report), [38, 0]);
});

test('a leave year is cut short only once that has been confirmed', async () => {
  const company = await inNovember();
  const { admin, report } = company;
  const move = (leaveYearMonth, renewEarly) => admin.api.patch('/workspace', { leaveYearMonth, renewEarly });
  await later(company, '2028-01-08T09:00:00Z');
  const { message } = await refused(move(2), 409, 'early_renewal');
  assert.match(message, /^On 1 February 2028 everyone would get a full new allowance/);
  assertHas(await balanceOf(report), { renewsOn: '2029-01-01' });
  await move(2, true);
  assertHas(await balanceOf(report), { renewsOn: '2028-02-01' });
  await refused(move(3), 409, 'early_renewal');
  await move(1);
  assertHas(await balanceOf(report), { daysTotal: '50.00', renewsOn: '2029-01-01' });
});

test('moving the leave year renews nothing until its month next comes round', async () => {
  const company = await inNovember();
  await later(company, '2028-08-01T09:00:00Z');
  await company.admin.api.patch('/workspace', { leaveYearMonth: 6 });
  assertHas(await balanceOf(company.report), { daysTotal: '50.00', renewsOn: '2029-06-01' });
  await later(company, '2029-05-31T21:59:00Z');
  assert.deepEqual(await figuresOf(company.report), [50, 0]);
  setClock('2029-05-31T22:00:00Z');
  assert.deepEqual(await figuresOf(company.report), [75, 0]);
});

test("an administrator keeps everyone's balances, but not their requests, with a narrower scope in leave", async () => {
  const { admin, manager, report, outsider } = await inNovember();
  const about = { memberId: report.id };
  await report.api.post('/leave/requests', { type: 'sick', start: '2027-11-08', end: '2027-11-08' });
  for (const [scope, daysTotal] of Object.entries({ own: '26', none: '27' })) {
    await admin.api.put('/permissions/admin/leave', { scope });
    await admin.api.put(`/leave/balances/${report.id}/annual`, { daysTotal, reason: scope });
    assert.equal((await admin.api.get('/leave/members')).items.length, 5);
    assertHas((await admin.api.get('/leave/changes', about)).items[0], { reason: scope });
    const { balances, leave, can } = await admin.api.get('/leave/overview', about);
    assert.equal(Number(balances.find(({ type }) => type === 'annual').daysTotal), Number(daysTotal));
    assert.deepEqual([leave, can], [[], { read: false, ask: false, record: false, adjust: true }]);
  }
  await refused(manager.api.get('/leave/overview', { memberId: outsider.id }), 404);
  await refused(report.api.get('/leave/members'), 403);
});

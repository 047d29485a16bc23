import assert from 'node:assert/strict';
import { test } from 'node:test';
import { totalHours } from '@cadran/common/attendance/entries.js';
import { REPORTS } from '@cadran/common/reports/kinds.js';
import { everyItem, refused } from '../support/api.js';
import { assertHas } from '../support/assertions.js';
import { setClock } from '../support/clock.js';
import { createCompany } from '../support/company.js';
import { serverForFile } from '../support/server.js';

const MARCH = { from: '2027-03-01', to: '2027-03-31' };
const NOW = '2027-04-02T12:00:00+02:00';

setClock('2027-02-28T23:30:00+01:00');
const server = await serverForFile({ mail: false });
const company = await createCompany(server);
const { admin, manager, report, outsider, finance } = company;
const everyone = [admin, manager, report, outsider, finance];
const project = await admin.api.post('/projects', { name: 'Lobby', memberIds: everyone.map(({ id }) => id) });

async function allDo(instant, act) {
  setClock(instant);
  return Promise.all(everyone.map(act));
}
const addTask =
  (fields) =>
  ({ api }) =>
    api.post('/tasks', { title: 'Wire it', ...fields });
const raise = ({ api }) => api.post('/tickets', { title: 'No heating' });
const move =
  (tickets, status) =>
  ({ api }, index) =>
    api.patch(`/tickets/${tickets[index].id}`, { status });
async function work(from, to) {
  const entries = await allDo(from, ({ api }) => api.post('/attendance/clock-in', {}));
  if (to)
    await allDo(to, ({ api }, index) => api.post('/attendance/clock-out', { entryId: entries[index].id }));
}

// Everyone does the same. Clocks go forward on Sunday 28 March.
await allDo('2027-02-28T23:30:00+01:00', addTask({ status: 'done' }));
await allDo('2027-02-28T23:30:00+01:00', addTask({ projectId: project.id }));
const ofFebruary = await allDo('2027-02-28T23:59:59+01:00', raise);
await allDo('2027-03-01T00:00:00+01:00', addTask({ status: 'done' }));
await admin.api.post('/tasks', { title: 'Given', assigneeId: report.id, status: 'in_progress' });
await work('2027-03-01T00:10:00+01:00', '2027-03-01T08:30:00+01:00');
await work('2027-03-02T09:00:00+01:00');
await work('2027-03-27T22:00:00+01:00', '2027-03-28T06:00:00+02:00');
const reopened = await allDo('2027-03-28T23:59:00+02:00', raise);
await allDo('2027-03-28T23:59:00+02:00', move(reopened, 'closed'));
await allDo('2027-03-29T00:00:00+02:00', raise);
await allDo('2027-03-29T00:30:00+02:00', move(ofFebruary, 'closed'));
await allDo('2027-04-01T00:00:00+02:00', addTask());
await allDo(NOW, move(ofFebruary, 'closed'));
await allDo(NOW, move(reopened, 'open'));

/** Holds every figure to the list that a tap on it opens, and gives the totals. */
async function totalsFor({ api }, filters) {
  const [tasks, tickets, attendance] = await Promise.all(
    REPORTS.map((name) => api.get(`/reports/${name}`, { ...MARCH, ...filters })),
  );
  const listed = async (path, { scope }, { from, to }, more) =>
    (await everyItem(api, path, { ...filters, scope, from, to, ...more, limit: 4 })).items;

  for (const { status, count } of tasks.items)
    assert.equal(
      (await listed('/tasks', tasks, tasks, { status, assigneeId: filters?.memberId })).length,
      count,
    );
  for (const event of ['opened', 'closed']) {
    for (const item of [tickets, ...tickets.items.filter((each) => each[event])])
      assert.equal((await listed('/tickets', tickets, item, { event })).length, item[event]);
  }
  for (const status of ['closed', 'missed']) {
    for (const item of [attendance, ...attendance.items.filter((each) => each[status])]) {
      const entries = await listed('/attendance/entries', attendance, item, { status });
      assert.equal(entries.length, item[status]);
      if (status === 'closed') assert.equal(totalHours(entries), item.hours ?? item.totalHours);
    }
  }
  return [tasks.total, tickets.opened, tickets.closed, attendance.totalHours];
}

const OF_MANAGER = { own: [2, 2, 1, '15.33'], team: [5, 4, 2, '30.66'], all: [11, 10, 5, '76.65'] };

test('for every role, each chart’s figures equal the lists that the role can open', async () => {
  assert.deepEqual(await totalsFor(admin), OF_MANAGER.all);
  assert.deepEqual(await totalsFor(manager), OF_MANAGER.team);
  assert.deepEqual(await totalsFor(finance), OF_MANAGER.own);
  assert.deepEqual(await totalsFor(report), [3, 2, 1, '15.33']);
});

test('a member, a department and a project narrow charts and lists alike', async () => {
  assert.deepEqual(await totalsFor(admin, { memberId: report.id }), [3, 2, 1, '15.33']);
  assert.deepEqual(await totalsFor(admin, { department: 'Workshop' }), OF_MANAGER.team);
  assert.deepEqual(await totalsFor(admin, { department: 'Sales', memberId: report.id }), [0, 0, 0, '0.00']);
  assert.deepEqual(await totalsFor(manager, { department: 'Sales' }), [0, 0, 0, '0.00']);
  assert.equal((await totalsFor(manager, { projectId: project.id }))[0], 2);
  await refused(manager.api.get('/reports/attendance', { memberId: outsider.id }), 404);
  assert.deepEqual(await manager.api.get('/reports/departments'), { departments: ['Workshop'] });
});

test('a list’s `scope` never widens the caller’s', async () => {
  for (const path of ['/tasks', '/tasks/board', '/tickets', '/attendance/entries'])
    assert.deepEqual(await finance.api.get(path, { scope: 'all' }), await finance.api.get(path));
});

test('a report follows the narrower of its own scope and its module’s', async (t) => {
  async function grant(reports, counted) {
    await admin.api.put('/permissions/manager/reports', { scope: reports });
    for (const module of REPORTS) await admin.api.put(`/permissions/manager/${module}`, { scope: counted });
  }
  t.after(() => grant('team', 'team'));
  for (const [narrow, wide] of [
    ['own', 'team'],
    ['own', 'all'],
    ['team', 'all'],
  ]) {
    await grant(narrow, wide);
    assert.deepEqual(await totalsFor(manager), OF_MANAGER[narrow]);
    await grant(wide, narrow);
    assert.deepEqual(await totalsFor(manager), OF_MANAGER[narrow]);
  }
  for (const scopes of [
    ['all', 'none'],
    ['none', 'all'],
  ]) {
    await grant(...scopes);
    for (const name of [...REPORTS, 'attendance/payroll'])
      await refused(manager.api.get(`/reports/${name}`), 403);
  }
});

test('days end at the workspace’s midnight across a clock change, and weeks on its last weekday', async (t) => {
  const busy = async (period) =>
    (await finance.api.get('/reports/tickets', period)).items
      .filter(({ opened, closed }) => opened || closed)
      .map(({ from, to, opened, closed }) => `${from.slice(5)} ${to.slice(5)} +${opened} -${closed}`);
  assert.deepEqual(await busy(MARCH), ['03-28 03-28 +1 -0', '03-29 03-29 +1 -1']);
  assert.deepEqual(await busy({ from: '2027-01-01', to: '2027-12-31' }), [
    '02-01 02-28 +1 -0',
    '03-01 03-31 +2 -1',
  ]);
  assert.deepEqual(await busy({ from: '2000-01-01', to: '2099-12-31' }), ['01-01 12-31 +3 -1']);

  const weeks = { from: '2027-02-24', to: '2027-03-31' };
  assert.deepEqual(await busy(weeks), ['02-24 02-28 +1 -0', '03-22 03-28 +1 -0', '03-29 03-31 +1 -1']);
  await admin.api.patch('/workspace', { firstWeekday: 7 });
  t.after(() => admin.api.patch('/workspace', { firstWeekday: 1 }));
  assert.deepEqual(await busy(weeks), ['02-28 03-06 +1 -0', '03-28 03-31 +2 -1']);
});

test('the period is this month unless given, and is refused backwards', async () => {
  assertHas(await report.api.get('/reports/attendance'), {
    from: '2027-04-01',
    to: '2027-04-30',
    unit: 'day',
  });
  await refused(report.api.get('/reports/tasks', { from: MARCH.to, to: MARCH.from }), 422, 'to');
});

test('an employee’s exports hold only their own figures, for an English or a French Excel', async () => {
  const csv = (name, locale) =>
    report.api.get(`/reports/${name}`, { from: '2027-03-27', to: '2027-03-28', format: 'csv', locale });
  assert.equal(
    await csv('attendance'),
    'From,To,Hours worked,Missed clock-outs\r\n2027-03-27,2027-03-27,7.00,0\r\n2027-03-28,2027-03-28,0.00,0\r\n',
  );
  assert.match(
    await csv('attendance', 'fr'),
    /^Du;Au;Heures travaillées;.*\r\n2027-03-27;2027-03-27;7,00;0\r\n/,
  );
  assert.equal(await csv('tasks', 'fr'), 'Statut;Tâches\r\nÀ faire;1\r\nEn cours;1\r\nTerminées;0\r\n');
  assert.match(await csv('tickets'), /\r\n2027-03-28,2027-03-28,1,0\r\n$/);
});

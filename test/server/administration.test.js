import assert from 'node:assert/strict';
import { test } from 'node:test';
import { refused } from '../support/api.js';
import { assertHas } from '../support/assertions.js';
import { setClock } from '../support/clock.js';
import { createCompany, giveShift } from '../support/company.js';
import { importAs } from '../support/imports.js';
import { addHoliday } from '../support/leave.js';
import { serverForFile } from '../support/server.js';
import { openSocket } from '../support/socket.js';

setClock('2027-06-17T00:30:00+02:00');
const server = await serverForFile({ mail: false });

test('the first steps tick themselves', async () => {
  const company = await createCompany(server);
  const { api } = company.admin;
  assertHas(await api.get('/setup'), { members: true, shifts: false, holidays: false, billing: false });
  await giveShift(company, company.report, '09:00', '17:00');
  await addHoliday(company, '2027-07-14');
  await api.patch('/workspace', { sellerAddress: '14 rue des Verriers' });
  assert.deepEqual(Object.values(await api.get('/setup')), [true, true, true, true, true]);
});

test('a new currency relabels no amount', async () => {
  const { api } = (await createCompany(server)).admin;
  const priced = await api.post('/projects', { name: 'Lobby', budget: '1200.50' });
  const empty = await api.post('/projects', { name: 'Roof' });
  await api.patch('/workspace', { currency: 'JPY' });
  assertHas(await api.patch(`/projects/${priced.id}`, { spent: '0.25' }), {
    currency: 'EUR',
    budget: '1200.50',
  });
  assertHas(await api.get(`/projects/${empty.id}`), { currency: 'JPY' });
  assertHas(await api.post('/projects', { name: 'Hall', budget: '900' }), { currency: 'JPY', budget: '900' });
});

test('a new time zone leaves past entries their date and hours', async () => {
  const { admin, report } = await createCompany(server);
  const times = { clockIn: '2027-06-15T06:00:00+02:00', clockOut: '2027-06-15T14:00:00+02:00' };
  const { id } = await admin.api.post('/attendance/entries', {
    memberId: report.id,
    ...times,
    reason: 'Forgot',
  });
  await admin.api.patch('/workspace', { timeZone: 'America/Los_Angeles' });
  assertHas(await report.api.get(`/attendance/entries/${id}`), { date: '2027-06-15', hours: '8.00' });
});

test('the ticket handler is someone who can handle tickets', async () => {
  const { admin, finance } = await createCompany(server);
  await admin.api.put('/permissions/finance/tickets', { scope: 'none' });
  await refused(admin.api.patch('/workspace', { ticketHandlerId: finance.id }), 422, 'ticketHandlerId');
});

test("the audit log names people, and is filtered by kind, person and the workspace's days", async () => {
  const { admin, manager, report, outsider } = await createCompany(server);
  await admin.api.put('/permissions/employee/tasks', { scope: 'all' });
  await admin.api.patch(`/members/${report.id}`, { managerId: outsider.id });
  const found = async (filters) => (await admin.api.get('/audit', filters)).items;
  assertHas((await found({ action: 'member.changed' }))[0], {
    actorName: admin.name,
    memberName: report.name,
    names: { [manager.id]: manager.name, [outsider.id]: outsider.name },
  });
  for (const [filters, count] of [
    [{ kind: 'permissions' }, 1],
    [{ kind: 'members,permissions' }, 6],
    [{ kind: 'members', memberId: report.id }, 2],
    [{ actorId: manager.id }, 0],
    [{ from: '2027-06-17', to: '2027-06-17' }, 6],
    [{ to: '2027-06-16' }, 0],
    [{ from: '2027-06-18' }, 0],
  ])
    assert.equal((await found(filters)).length, count, JSON.stringify(filters));
});

test('saving a member unchanged logs nothing', async () => {
  const { admin, report } = await createCompany(server);
  await admin.api.patch(`/members/${report.id}`, { name: report.name });
  assert.deepEqual((await admin.api.get('/audit', { action: 'member.changed' })).items, []);
});

test('without mail an address is no way in, so a new one keeps the sign-ins and the password', async () => {
  const { admin, report } = await createCompany(server);
  await admin.api.patch(`/members/${report.id}`, { email: 'moved@example.com' });
  assertHas(await report.api.get('/me'), { email: 'moved@example.com', hasPassword: true });
});

test('a department is not split by capitals or accents, and can still be respelt', async () => {
  const { admin, report, outsider, hire } = await createCompany(server);
  const move = ({ id }, department) => admin.api.patch(`/members/${id}`, { department });
  assertHas(await hire({ department: 'workshop' }), { department: 'Workshop' });
  assertHas(await move(outsider, 'Qualité'), { department: 'Qualité' });
  assertHas(await move(report, 'QUALITE'), { department: 'Qualité' });
  const rows = ['ACCOUNTS', 'Depot', 'depot'].map(
    (department, n) => `M${n},m${n}@example.com,employee,${department}`,
  );
  await importAs(admin, 'members', ['name,email,role,department', ...rows].join('\n'));
  const { departments } = await admin.api.get('/directory/departments');
  assert.deepEqual(departments, ['Accounts', 'Depot', 'Qualité', 'Workshop']);
  assertHas(await move(report, 'QUALITÉ'), { department: 'QUALITÉ' });
});

test('the only administrator is not offered to deactivate themselves', async () => {
  const { admin, hire } = await createCompany(server);
  const offered = async () => (await admin.api.get(`/members/${admin.id}`)).can.deactivate;
  assert.equal(await offered(), false);
  await hire({ role: 'admin' });
  assert.equal(await offered(), true);
});

test('administrators, and nobody else, hear of each new line of the audit log', async (t) => {
  const company = await createCompany(server);
  const sockets = await Promise.all([company.admin, company.report].map(({ api }) => openSocket(api)));
  t.after(() => sockets.forEach(({ ws }) => ws.close()));
  await giveShift(company, company.report, '09:00', '17:00');
  const { items } = await company.admin.api.get('/audit');
  const { id } = items.find(({ action }) => action.startsWith('shift'));
  await sockets[0].hears('audit', id);
  await sockets[1].gets('record.changed', ({ module }) => module === 'shifts');
  assert.equal(sockets[1].heard('audit', id), false);
});

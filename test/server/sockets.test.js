import assert from 'node:assert/strict';
import { test } from 'node:test';
import { apiClient, refused } from '../support/api.js';
import { times } from '../support/assertions.js';
import { askForShift, queued } from '../support/attendance.js';
import { createCompany, giveShift } from '../support/company.js';
import { whileLocked } from '../support/database.js';
import { runJob } from '../support/jobs.js';
import { serverForFile } from '../support/server.js';
import { openSocket } from '../support/socket.js';
import { until } from '../support/until.js';

const server = await serverForFile({ mail: false });

/** Opens members' sockets. Gives a function that tells which of them have heard of a record. */
async function listen(company, ...members) {
  const sockets = await Promise.all(members.map(({ api }) => openSocket(api)));
  return async (module, { id }) => {
    // Events keep their order, so a socket that has heard of this later shift will hear no more of the record.
    for (const [index, member] of members.entries()) {
      await sockets[index].hears('shifts', (await giveShift(company, member, '09:00', '17:00')).id);
    }
    return members.filter((_, index) => sockets[index].heard(module, id)).map(({ name }) => name);
  };
}

const clockIn = ({ api }, punch) => api.post('/attendance/clock-in', punch);

test('a socket needs a valid access token', async () => {
  await assert.rejects(openSocket(apiClient(server)), /401/);
});

test('a change is told to those who see the record, and to nobody else', async () => {
  const [company, other] = [await createCompany(server), await createCompany(server)];
  const { admin, manager, report, outsider, finance } = company;
  const whoHeard = await listen(company, admin, manager, report, outsider, finance);
  const whoHeardElsewhere = await listen(other, other.admin);

  for (const record of [await clockIn(report), await askForShift(report)]) {
    assert.deepEqual(await whoHeard('attendance', record), [admin.name, manager.name, report.name]);
    assert.deepEqual(await whoHeardElsewhere('attendance', record), []);
  }
  assert.deepEqual(await whoHeard('members', await company.hire()), [admin.name]);
});

test('a frame names the module and the record only, and a refused write sends none', async () => {
  const { report } = await createCompany(server);
  const socket = await openSocket(report.api);
  const entry = await clockIn(report);
  await refused(
    report.api.post('/attendance/clock-out', { entryId: entry.id, ...queued('2020-01-01T00:00:00Z') }),
    422,
  );
  const request = await askForShift(report);
  await socket.hears('attendance', request.id);
  const frameOf = (data) => ({ type: 'record.changed', data: { module: 'attendance', ...data } });
  assert.deepEqual(
    socket.frames,
    [{ id: entry.id, punch: 'clock-in', memberId: report.id }, { id: request.id }].map(frameOf),
  );
});

test('a changed manager, role or cell applies at once to open sockets', async () => {
  const company = await createCompany(server);
  const { admin, manager, report, outsider, finance } = company;
  const whoHeard = await listen(company, manager, outsider, finance);
  const whoHearsOfReport = async () => whoHeard('attendance', await askForShift(report));

  await admin.api.patch(`/members/${report.id}`, { managerId: outsider.id });
  assert.deepEqual(await whoHearsOfReport(), []);
  await admin.api.patch(`/members/${outsider.id}`, { role: 'manager' });
  assert.deepEqual(await whoHearsOfReport(), [outsider.name]);
  await admin.api.put('/permissions/manager/attendance', { scope: 'own' });
  await admin.api.put('/permissions/finance/attendance', { scope: 'all' });
  assert.deepEqual(await whoHearsOfReport(), [finance.name]);
});

test("what changes while a socket's access is being reloaded is told by the new access", async () => {
  const { admin, manager, report, outsider, hire } = await createCompany(server);
  const leaving = await hire({ managerId: manager.id });
  const [socket, witness] = [await openSocket(manager.api), await openSocket(admin.api)];
  const entryFor = ({ id }) =>
    admin.api.post('/attendance/entries', {
      memberId: id,
      clockIn: '2024-03-01T08:00:00Z',
      clockOut: '2024-03-01T16:00:00Z',
      reason: 'On site',
    });

  const [hidden, shown] = await whileLocked(server, 'sessions', async () => {
    await admin.api.patch(`/members/${leaving.id}`, { managerId: outsider.id });
    const entries = [await entryFor(leaving), await entryFor(report)];
    await witness.hears('attendance', entries[1].id);
    return entries;
  });
  await socket.hears('me', manager.id);
  assert.deepEqual(
    [socket.heard('attendance', hidden.id), socket.heard('attendance', shown.id)],
    [false, true],
  );
});

test("a deactivated member's requests and socket end at once", async () => {
  const { admin, report } = await createCompany(server);
  const socket = await openSocket(report.api);
  await admin.api.post(`/members/${report.id}/deactivate`);
  await refused(clockIn(report), 401);
  assert.equal(await socket.closed(), 4401);
  await assert.rejects(openSocket(report.api), /401/);
});

test('an entry that becomes missed is told to the manager, once', async () => {
  const { manager, report } = await createCompany(server);
  const socket = await openSocket(manager.api);
  const { id } = await clockIn(report, queued('2024-03-01T08:00:00Z'));
  const told = () => socket.frames.filter(({ data }) => data.id === id).length;
  await runJob('markMissedEntries');
  await until(() => told() === 2);
  await runJob('markMissedEntries');
  await socket.hears('attendance', (await askForShift(report)).id);
  assert.equal(told(), 2);
});

test('more changes than one notification holds all arrive, in order, with the shifts that they replace', async () => {
  const company = await createCompany(server);
  const { api } = company.admin;
  const members = await Promise.all(
    times(100, (n) =>
      api.post('/members', { name: `Hand ${n}`, email: `${n}@example.com`, role: 'employee' }),
    ),
  );
  const socket = await openSocket(api);
  const replaced = await giveShift(company, members[0], '09:00', '17:00', { validFrom: '2098-01-01' });
  await socket.hears('shifts', replaced.id);
  socket.frames.length = 0;

  const memberIds = members.map(({ id }) => id);
  const { items } = await api.post('/shifts/assign', {
    memberIds,
    start: '06:00',
    end: '14:00',
    weekdays: [1],
  });
  await socket.hears('shifts', items.at(-1).id);
  assert.deepEqual(
    socket.frames.flatMap(({ data }) => (data.module === 'audit' ? [] : data.id)),
    [replaced, ...items].map(({ id }) => id),
  );
});

test('a frame of nonsense is ignored, and one over 1 MB closes the socket', async () => {
  const { report } = await createCompany(server);
  const socket = await openSocket(report.api);
  socket.ws.send('{'.repeat(1024 * 1024));
  await socket.hears('attendance', (await clockIn(report)).id);
  socket.ws.send('{'.repeat(1024 * 1024 + 1));
  assert.equal(await socket.closed(), 1009);
});

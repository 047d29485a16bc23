import assert from 'node:assert/strict';
import { beforeEach, test } from 'node:test';
import { everyItem, idsOf, refused } from '../support/api.js';
import { assertHas } from '../support/assertions.js';
import { setClock } from '../support/clock.js';
import { createCompany } from '../support/company.js';
import { inboxOf, toldTo } from '../support/notifications.js';
import { serverForFile } from '../support/server.js';
import { openSocket } from '../support/socket.js';

const NOW = '2027-03-26T09:00:00+01:00';
setClock(NOW);
beforeEach(() => setClock(NOW));
const server = await serverForFile({ mail: false });

const LATER = { start: '2027-04-01T14:00:00+02:00', end: '2027-04-01T15:00:00+02:00' };

const call = ({ api }, invitees, fields) =>
  api.post('/meetings', {
    title: 'Planning',
    start: '2027-03-29T08:00:00Z',
    inviteeIds: invitees.map(({ id }) => id),
    ...fields,
  });
const respond = ({ api }, { id }, answer) => api.put(`/meetings/${id}/response`, { answer });
const answersFor = async ({ api }, { id }) =>
  Object.fromEntries(
    (await api.get(`/meetings/${id}`)).responses.map((each) => [each.memberId, each.answer]),
  );

test('invitees are told the time in the workspace’s zone, and only the organiser sees all answers', async () => {
  const { admin, manager, report, finance } = await createCompany(server);
  const meeting = await call(manager, [report, finance, report, manager]);
  assertHas(meeting, { end: '2027-03-29T09:00:00.000Z', inviteeIds: [report.id, finance.id] });
  assertHas((await inboxOf(report)).items[0], {
    title: 'Marc Morel invited you to “Planning”',
    body: '29 March at 10:00',
  });

  await Promise.all([
    respond(report, meeting, 'no'),
    respond(report, meeting, 'no'),
    respond(finance, meeting, 'yes'),
  ]);
  assert.deepEqual(await answersFor(manager, meeting), { [report.id]: 'no', [finance.id]: 'yes' });
  assert.deepEqual(await answersFor(finance, meeting), { [finance.id]: 'yes' });
  assert.deepEqual(await toldTo(manager), ['Hélène Roux can’t attend “Planning”']);
  await refused(respond(manager, meeting, 'no'), 403, 'invitee_only');
  await refused(admin.api.get(`/meetings/${meeting.id}`), 404);
});

test('a new time asks for answers again, and other changes keep them', async () => {
  const { manager, report, finance } = await createCompany(server);
  await finance.api.patch('/notifications/settings', { meetings: false });
  const meeting = await call(manager, [report, finance]);
  const change = (fields) => manager.api.patch(`/meetings/${meeting.id}`, fields);
  await respond(report, meeting, 'yes');

  await change({ place: 'Showroom', start: '2027-03-29T10:00:00+02:00' });
  assert.deepEqual(await answersFor(manager, meeting), { [report.id]: 'yes' });
  assert.equal((await toldTo(report)).includes('“Planning” has a new place or link'), true);

  assert.deepEqual((await change(LATER)).responses, []);
  const unread = (await inboxOf(report)).items.filter(({ readAt }) => !readAt).map(({ body }) => body);
  assert.deepEqual(unread, ['Now 1 April at 14:00. Can you attend?']);
  assert.deepEqual(await toldTo(finance), []);
});

test('someone taken off the list hears of it, and loses the meeting and their answer', async () => {
  const { manager, report, finance } = await createCompany(server);
  const meeting = await call(manager, [report]);
  await respond(report, meeting, 'yes');
  const socket = await openSocket(report.api);
  const changed = await manager.api.patch(`/meetings/${meeting.id}`, { inviteeIds: [finance.id] });
  await socket.hears('meetings', meeting.id);
  assert.deepEqual(
    [changed.responses, await toldTo(report), idsOf(await report.api.get('/meetings'))],
    [[], [], []],
  );
  assert.deepEqual(await toldTo(finance), ['Marc Morel invited you to “Planning”']);
});

test('only the organiser edits or cancels, once, and not after the end', async () => {
  const { manager, report } = await createCompany(server);
  const [meeting, held] = [await call(manager, [report]), await call(manager, [])];
  const path = `/meetings/${meeting.id}`;
  await refused(report.api.patch(path, { title: 'Mine' }), 403, 'organiser_only');
  await refused(report.api.post(`${path}/cancel`), 403, 'organiser_only');

  await Promise.all([manager.api.post(`${path}/cancel`), manager.api.post(`${path}/cancel`)]);
  assert.equal((await toldTo(report)).filter((title) => title.includes('cancelled')).length, 1);
  assertHas(await report.api.get(path), { status: 'cancelled', can: { edit: false, respond: false } });
  await refused(respond(report, meeting, 'yes'), 409, 'meeting_cancelled');
  await refused(manager.api.patch(path, LATER), 409, 'meeting_cancelled');

  setClock(held.end);
  await refused(manager.api.post(`/meetings/${held.id}/cancel`), 409, 'meeting_over');
});

test('times and links that make no sense are refused', async () => {
  const { report } = await createCompany(server);
  await refused(call(report, [], { end: '2027-03-29T08:00:00Z' }), 422, 'end');
  await refused(call(report, [], { end: '2027-03-30T08:01:00Z' }), 422, 'end');
  await refused(call(report, [], { start: '2027-03-25T08:00:00Z' }), 422, 'start');
  for (const link of ['javascript:alert(1)', 'Room 4', 'https://a.example/\r\nX:1'])
    await refused(call(report, [], { link }), 422, 'link');
  const meeting = await call(report, [], { link: ' meet.example.com/abc ' });
  assert.equal(meeting.link, 'https://meet.example.com/abc');
  await refused(report.api.patch(`/meetings/${meeting.id}`, { start: LATER.start }), 422, 'end');
});

test('a meeting is upcoming until it ends, and on Home unless declined or cancelled', async () => {
  const { manager, report } = await createCompany(server);
  const ids = [];
  for (const hour of [10, 11, 12, 13, 14])
    ids.push((await call(manager, [report], { start: `2027-03-26T${hour}:00:00Z` })).id);
  await respond(report, { id: ids[2] }, 'no');
  await manager.api.post(`/meetings/${ids[3]}/cancel`);

  setClock('2027-03-26T11:30:00Z');
  assert.deepEqual(idsOf(await everyItem(report.api, '/meetings', { limit: 3 })), ids.slice(1));
  assert.deepEqual(idsOf(await report.api.get('/meetings', { when: 'past' })), [ids[0]]);
  assert.deepEqual(idsOf({ items: (await report.api.get('/home')).meetings }), [ids[1], ids[4]]);
});

test('the calendar file keeps its UID, counts changes, and keeps text as text', async () => {
  const { manager, report } = await createCompany(server);
  const text = 'Été; prix, délais\rEND:VEVENT';
  const meeting = await call(manager, [report], { title: text, description: text, place: 'A\nB' });
  const path = `/meetings/${meeting.id}`;
  async function assertLines(...expected) {
    const lines = (await report.api.get(`${path}/calendar`)).split(/\r\n|\r|\n/);
    assert.deepEqual(
      expected.filter((line) => !lines.includes(line)),
      [],
      lines.join('\n'),
    );
    assert.deepEqual(
      lines.filter((line) => /^(UID|END:VEVENT)/.test(line)),
      [`UID:${meeting.id}`, 'END:VEVENT'],
    );
  }

  await respond(report, meeting, 'yes');
  await assertLines('SEQUENCE:0', 'DTSTART:20270329T080000Z', 'STATUS:CONFIRMED', 'LOCATION:A B');
  await assertLines('SUMMARY:Été\\; prix\\, délais END:VEVENT');
  await assertLines('DESCRIPTION:Été\\; prix\\, délais\\nEND:VEVENT');
  await manager.api.patch(path, LATER);
  await assertLines('SEQUENCE:1', 'DTSTART:20270401T120000Z', 'DTEND:20270401T130000Z');
  await manager.api.post(`${path}/cancel`);
  await assertLines('SEQUENCE:2', 'STATUS:CANCELLED');
});

test('a leaver’s upcoming meetings go to the chosen colleague, or else are cancelled', async () => {
  const { admin, manager, report, finance, outsider } = await createCompany(server);
  const [kept, dropped] = [await call(manager, [report, outsider]), await call(finance, [outsider])];
  await Promise.all([respond(report, kept, 'no'), respond(outsider, kept, 'yes')]);

  await admin.api.post(`/members/${manager.id}/deactivate`, { heirId: report.id });
  assertHas(await report.api.get(`/meetings/${kept.id}`), {
    organiserId: report.id,
    inviteeIds: [outsider.id],
    responses: [{ memberId: outsider.id, answer: 'yes' }],
    can: { edit: true, respond: false },
  });

  await admin.api.post(`/members/${finance.id}/deactivate`);
  assert.equal((await outsider.api.get(`/meetings/${dropped.id}`)).status, 'cancelled');
  assert.ok((await toldTo(outsider)).includes('Alice Aubert cancelled “Planning”'));
});

test('an invitee who may not organise meetings can still answer', async () => {
  const { admin, report } = await createCompany(server);
  await admin.api.put('/permissions/employee/meetings', { canEdit: false });
  const { id } = await admin.api.post('/meetings', {
    title: 'Drill',
    start: '2099-01-05T09:00:00Z',
    inviteeIds: [report.id],
  });
  const { responses, can } = await report.api.put(`/meetings/${id}/response`, { answer: 'no' });
  assert.deepEqual([responses, can.respond], [[{ memberId: report.id, answer: 'no' }], true]);
});

test('an invitee who leaves the company is no longer expected, and stays in the meetings that were held', async () => {
  const { admin, manager, report, outsider } = await createCompany(server);
  const [held, coming] = [await call(manager, [outsider]), await call(manager, [report, outsider], LATER)];
  await respond(outsider, coming, 'yes');
  setClock(held.end);
  await admin.api.post(`/members/${outsider.id}/deactivate`, { heirId: admin.id });
  assertHas(await manager.api.get(`/meetings/${coming.id}`), { inviteeCount: 1, inviteeIds: [report.id] });
  assert.deepEqual(await answersFor(manager, coming), {});
  assertHas(await manager.api.get(`/meetings/${held.id}`), { inviteeIds: [outsider.id] });
});

test('“can’t attend” is taken back from the organiser when that invitee accepts after all', async () => {
  const { manager, report, finance } = await createCompany(server);
  const [meeting, other] = [
    await call(manager, [report, finance]),
    await call(manager, [report], { title: 'Budget' }),
  ];
  await Promise.all([respond(report, meeting, 'no'), respond(report, other, 'no')]);
  await respond(finance, meeting, 'no');
  await respond(report, meeting, 'yes');
  assert.deepEqual((await toldTo(manager)).sort(), [
    'Fanny Faure can’t attend “Planning”',
    'Hélène Roux can’t attend “Budget”',
  ]);
  await respond(report, meeting, 'no');
  assert.ok((await toldTo(manager)).includes('Hélène Roux can’t attend “Planning”'));
});

test('someone whose role has no meetings cannot be invited, and the organiser is told who', async () => {
  const { admin, report } = await createCompany(server);
  await admin.api.put('/permissions/employee/meetings', { scope: 'none' });
  const { fields } = await refused(call(admin, [report]), 422);
  assert.match(fields.inviteeIds, /^Hélène Roux would never see it/);
});

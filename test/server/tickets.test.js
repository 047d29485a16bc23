import assert from 'node:assert/strict';
import { test } from 'node:test';
import { everyItem, refused } from '../support/api.js';
import { assertHas, times } from '../support/assertions.js';
import { createCompany } from '../support/company.js';
import { toldTo } from '../support/notifications.js';
import { serverForFile } from '../support/server.js';
import { download, upload } from '../support/uploads.js';

const server = await serverForFile({ mail: false });

const raise = ({ api }, title, fields) => api.post('/tickets', { title, ...fields });
const change = ({ api }, { id }, changes) => api.patch(`/tickets/${id}`, changes);
const numbersFor = async ({ api }, query) =>
  (await everyItem(api, '/tickets', { limit: 5, ...query })).items.map(({ number }) => number);

test('each workspace numbers its tickets from 1, with no gap or repeat when they are raised at once', async () => {
  for (const { report } of [await createCompany(server), await createCompany(server)]) {
    await refused(raise(report, 'Refused', { attachmentIds: [report.id] }), 422, 'attachmentIds');
    await Promise.all(times(12, () => raise(report, 'No heating')));
    assert.deepEqual(
      await numbersFor(report),
      times(12, (index) => 12 - index),
    );
  }
});

test("lists follow the scope, and a search finds nothing of a colleague's ticket", async () => {
  const { admin, manager, report, outsider } = await createCompany(server);
  await raise(report, 'L’écran est cassé', { priority: 'urgent' });
  const hidden = await raise(outsider, 'Broken screen', { description: 'Room 1' });
  await change(outsider, hidden, { status: 'closed' });
  assert.deepEqual(await Promise.all([admin, manager, report, outsider].map((each) => numbersFor(each))), [
    [2, 1],
    [1],
    [1],
    [2],
  ]);
  for (const q of ['broken', '#2', '2']) assert.deepEqual(await numbersFor(report, { q }), []);
  await refused(report.api.get(`/tickets/${hidden.id}/comments`), 404);

  const findsFirst = [
    { q: 'ecran cass' },
    { q: '#1' },
    { q: 'N° 1' },
    { priority: 'high,urgent' },
    { status: 'open' },
    { reporterId: report.id },
  ];
  for (const query of findsFirst)
    assert.deepEqual(await numbersFor(admin, query), [1], JSON.stringify(query));
});

test("a new ticket goes to the workspace's handler, or to the administrator while there is none who can", async () => {
  const { admin, report, finance, outsider } = await createCompany(server);
  const assignee = async () => (await raise(report, 'No heating')).assigneeId;
  assert.equal(await assignee(), admin.id);
  await admin.api.patch('/workspace', { ticketHandlerId: finance.id });
  assert.equal(await assignee(), finance.id);
  await admin.api.put('/permissions/finance/tickets', { scope: 'none' });
  assert.equal(await assignee(), admin.id);
  await refused(
    change(admin, await raise(report, 'No light'), { assigneeId: finance.id }),
    422,
    'assigneeId',
  );
  await admin.api.patch('/workspace', { ticketHandlerId: outsider.id });
  await admin.api.post(`/members/${outsider.id}/deactivate`);
  assert.equal(await assignee(), admin.id);
});

test('a ticket never goes to an administrator who cannot open it', async () => {
  const { admin, manager, report, finance, outsider } = await createCompany(server);
  const assigneeFor = async (reporter) => (await raise(reporter, 'No heating')).assigneeId;
  await admin.api.put('/permissions/admin/tickets', { scope: 'none' });
  assert.deepEqual([await assigneeFor(report), await assigneeFor(outsider)], [manager.id, outsider.id]);
  await admin.api.put('/permissions/finance/tickets', { scope: 'all', canEdit: true });
  assert.equal(await assigneeFor(outsider), finance.id);
});

test('a reporter can only close and reopen', async () => {
  const { admin, report } = await createCompany(server);
  const ticket = await raise(report, 'No heating');
  assert.deepEqual(ticket.can, { edit: true, assign: false, moveTo: ['closed'] });
  for (const changes of [{ status: 'resolved' }, { status: 'in_progress' }, { assigneeId: report.id }])
    await refused(change(report, ticket, changes), 403, 'handler_only');
  await change(report, ticket, { status: 'closed' });
  await refused(change(admin, ticket, { status: 'in_progress' }), 409, 'ticket_moved');
  assertHas(await change(report, ticket, { status: 'open' }), { status: 'open' });
});

test('each step is one row of the timeline, and news for the others', async () => {
  const { admin, report, outsider } = await createCompany(server);
  const ticket = await raise(report, 'No heating');
  await change(admin, ticket, { assigneeId: outsider.id });
  await Promise.all(times(2, () => change(outsider, ticket, { status: 'in_progress' })));
  await outsider.api.post(`/tickets/${ticket.id}/comments`, { body: 'A fuse' });
  await change(outsider, ticket, { status: 'resolved', priority: 'medium' });
  const { timeline } = await change(report, ticket, { status: 'closed' });

  assert.deepEqual(
    timeline.map(({ actorName, status, assigneeName }) => [actorName, status, assigneeName]),
    [
      [report.name, 'open', admin.name],
      [admin.name, null, outsider.name],
      [outsider.name, 'in_progress', null],
      [outsider.name, 'resolved', null],
      [report.name, 'closed', null],
    ],
  );
  assert.deepEqual(await Promise.all([admin, outsider, report].map(toldTo)), [
    ['Hélène Roux raised ticket #1'],
    ['Hélène Roux closed ticket #1', 'Alice Aubert assigned you ticket #1'],
    [
      'Omar Oudin resolved ticket #1',
      'Omar Oudin commented on “No heating”',
      'Omar Oudin started on ticket #1',
      'Ticket #1 has a new assignee',
    ],
  ]);
});

test('attachments are seen with their ticket, added once, and removed only by their uploader', async () => {
  const { admin, report, outsider } = await createCompany(server);
  const ticket = await raise(report, 'No heating', {
    attachmentIds: [(await upload(report, 'Log.txt', 'E04')).id],
  });
  await change(admin, ticket, { assigneeId: outsider.id });
  const { id: attachmentId } = await upload(outsider, 'Quote.txt', '120');
  const [{ attachments }] = await Promise.all(
    times(2, () => outsider.api.post(`/tickets/${ticket.id}/attachments`, { attachmentId })),
  );
  assert.deepEqual(
    attachments.map(({ name, can }) => [name, can.remove]),
    [
      ['Log.txt', false],
      ['Quote.txt', true],
    ],
  );

  assert.equal((await toldTo(report))[0], 'Omar Oudin added a file to ticket #1');
  await refused(admin.api.delete(`/tickets/attachments/${attachmentId}`), 403);
  await outsider.api.delete(`/tickets/attachments/${attachmentId}`);
  const statuses = () =>
    Promise.all(attachments.map(async ({ url }) => (await download(server, url)).status));
  assert.deepEqual(await statuses(), [200, 404]);
  await change(outsider, ticket, { assigneeId: admin.id });
  assert.deepEqual(await statuses(), [404, 404]);
});

test("a manager's edit of a report's ticket shows in its timeline, and is told", async () => {
  const { manager, report } = await createCompany(server);
  const { timeline } = await change(manager, await raise(report, 'A complaint'), { title: 'All fine' });
  assertHas(timeline[1], { actorName: manager.name, status: null, assigneeName: null });
  assert.deepEqual(await toldTo(report), ['Marc Morel edited ticket #1']);
});

// What a release stored must open in every later one. So these values are never edited: a new format adds its own.
import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { readdirSync, readFileSync } from 'node:fs';
import { test } from 'node:test';
import { HOUR, iso } from '@cadran/common/time.js';
import { assertHas, times } from '../support/assertions.js';
import { createCompany } from '../support/company.js';
import { openDevice } from '../support/device.js';
import { serverForFile } from '../support/server.js';
import { download, sha256 } from '../support/uploads.js';

const server = await serverForFile({ mail: false });

const [entryId, taskId, ticketId, messageId, fileId] = times(5, () => randomUUID());
const [arrival, departure] = [3, 1].map((hours) => iso(Date.now() - hours * HOUR));

const PUNCH = { lane: 'attendance', module: 'attendance' };
const WORK = { lane: 'work', module: 'tasks', dropsResult: true, about: { id: taskId, title: 'Bleed' } };

const queueOfFormat1 = (conversationId) =>
  [
    {
      ...PUNCH,
      id: entryId,
      kind: 'clock-in',
      url: '/attendance/clock-in',
      data: { id: entryId },
      holdFor: 3000,
      deviceTime: arrival,
    },
    { ...PUNCH, id: randomUUID(), kind: 'clock-out', url: '/attendance/clock-out', data: { entryId } },
    { ...WORK, id: taskId, kind: 'add', url: '/tasks', data: { id: taskId, title: 'Bleed' }, shown: {} },
    {
      ...WORK,
      id: randomUUID(),
      kind: 'move',
      method: 'patch',
      url: `/tasks/${taskId}`,
      data: { status: 'done' },
      holdFor: 5000,
    },
    {
      ...{ id: messageId, kind: 'message', lane: `conversation ${conversationId}`, module: 'chat' },
      ...{ about: { conversationId }, shown: {}, leavesWhenSent: true },
      ...{ url: `/conversations/${conversationId}/messages`, data: { id: messageId, body: 'Done' } },
    },
    {
      ...{ id: ticketId, kind: 'ticket', lane: `ticket ${ticketId}`, module: 'tickets' },
      ...{ about: { id: ticketId, title: 'Leak' }, dropsResult: true },
      ...{ url: '/tickets', data: { id: ticketId, title: 'Leak', attachmentIds: [fileId] } },
    },
  ].map((item, order) => ({
    method: 'post',
    holdFor: 0,
    state: 'pending',
    deviceTime: departure,
    order,
    ...item,
  }));

test('what a device queued in format 1 is all sent, and its draft opens', async (t) => {
  const { report, manager } = await createCompany(server);
  const { api } = report;
  const { id: conversationId } = await api.post('/conversations', {
    kind: 'direct',
    memberIds: [manager.id],
  });
  const phone = await openDevice(t, server);
  await phone.signIn(report);

  const shelf = `cadran/1/accounts/${encodeURIComponent(phone.line.url)}/${report.id}`;
  const store = (key, value) => phone.stored.set(`${shelf}/${key}`, JSON.stringify(value));
  for (const item of queueOfFormat1(conversationId)) store(`outbox/${item.id}`, item);
  store(`uploads/${fileId}`, {
    ...{ id: fileId, name: 'Reading.txt', mime: 'text/plain', size: 5, file: `${fileId}.txt` },
    ...{ objection: null, group: 'ticket', order: 0, state: 'pending', masks: [] },
  });
  phone.files.set(`${report.id}/${fileId}.txt`, Buffer.from('3 bar'));
  store('drafts/note', { key: 'note', draft: { values: { text: 'Half a' } } });

  await phone.restart();
  await phone.drained();
  assert.deepEqual(phone.state().drafts.note, { values: { text: 'Half a' } });
  assertHas(await api.get(`/attendance/entries/${entryId}`), { clockIn: arrival, hours: '2.00' });
  assertHas(await api.get(`/tasks/${taskId}`), { title: 'Bleed', status: 'done' });
  assertHas((await api.get(`/conversations/${conversationId}/messages`)).items[0], { body: 'Done' });
  const [attachment] = (await api.get(`/tickets/${ticketId}`)).attachments;
  assert.equal(String((await download(server, attachment.url)).bytes), '3 bar');
});

test('the migrations of 0.1.0 are as they were released', () => {
  const folder = new URL('../../server/migrations/', import.meta.url);
  const released = readdirSync(folder).sort().slice(0, 27);
  const contents = released.map((name) => name + readFileSync(new URL(name, folder), 'utf8'));
  assert.equal(
    sha256(contents.join().replaceAll('\r', '')),
    'f5125b85b61b7d332153ebd25ae61e66ef3748453c5990b6ab579080b121c163',
  );
});

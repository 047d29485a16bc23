import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import { leaveAccount } from '../../src/store/account.js';
import { recordWatched } from '../../src/store/banners.js';
import { countUnread } from '../../src/store/chat/slice.js';
import { markRead, recallMessage, sendMessage } from '../../src/store/chat/taps.js';
import { draftKept } from '../../src/store/drafts.js';
import { discard, retry } from '../../src/store/outbox.js';
import { addUpload } from '../../src/store/uploads.js';
import { assertHas } from '../support/assertions.js';
import { bodiesOf, channel, fillHistory, historyFor, say, shownOn, summaryFor } from '../support/chat.js';
import { createCompany } from '../support/company.js';
import { openDevice } from '../support/device.js';
import { memorySocket } from '../support/memorySocket.js';
import { serverForFile } from '../support/server.js';
import { until } from '../support/until.js';

const server = await serverForFile({ mail: false });

/** A channel of a manager and their report, which the report's device has fetched. */
async function inChannel(t, options) {
  const company = await createCompany(server);
  const talk = await channel(company.manager, [company.report]);
  const device = await openDevice(t, server, options);
  await device.signIn(company.report);
  await until(() => device.state().chat.threads[talk.id], 'the thread');
  return {
    ...{ ...company, talk, device },
    send: (body, more) => device.dispatch(sendMessage(randomUUID(), talk.id, { body, ...more })),
    shows: (body) =>
      until(() => shownOn(device, talk).find((each) => each.body.startsWith(body) && each.seq), body),
    holds: (text) => [...device.stored.values()].some((value) => value.includes(text)),
  };
}

test('while the socket is open, sending and hearing messages takes no request', async (t) => {
  const { manager, talk, device, send, shows } = await inChannel(t);
  await device.connected();
  await say(manager, talk, 'First');
  await shows('First');
  device.requests.length = 0;
  await send('Out');
  await shows('Out');
  await say(manager, talk, 'In');
  await shows('In');
  assert.deepEqual(
    device.requests.filter((request) => request.includes(talk.id)),
    [],
  );
  assert.equal(countUnread(device.state()), 2);
});

test('offline and across a restart, history shows, and a file and the words after it go in order, once', async (t) => {
  const { manager, report, talk, device, send, holds } = await inChannel(t);
  await say(manager, talk, 'Earlier');
  await until(() => holds('Earlier'), 'the thread to be saved');
  device.line.cut();
  const id = randomUUID();
  await device.dispatch(
    addUpload(
      { id, name: 'Plan.txt', mime: 'text/plain', size: 4, content: Buffer.from('Plan') },
      { group: 'chat' },
    ),
  );
  await send('With a file', { attachmentIds: [id] });
  await send('After it');
  await device.restart();
  device.dispatch(markRead(talk.id, 1));
  assert.equal(countUnread(device.state()), 0);
  assert.deepEqual(
    shownOn(device, talk).map(({ body, state }) => [body, state]),
    [
      ['Earlier', undefined],
      ['With a file', 'pending'],
      ['After it', 'pending'],
    ],
  );

  device.reconnect();
  await device.drained();
  const history = await historyFor(manager, talk);
  assert.deepEqual(bodiesOf(history), ['Earlier', 'With a file', 'After it']);
  assert.equal(history[1].attachments[0].name, 'Plan.txt');
  await until(async () => (await summaryFor(report, talk)).readSeq === 1, 'the receipt');
  assert.equal(device.files.size, 0);
});

test('a refused message stays as failed, holds up no other, and can be sent again', async (t) => {
  const { admin, talk, device, send, shows } = await inChannel(t);
  const allow = (canEdit) =>
    admin.api.put('/permissions/employee/chat', { scope: 'own', canEdit, canApprove: false });
  await device.connected();
  await allow(false);
  await send('Refused');
  const failed = await until(
    () => shownOn(device, talk).find(({ state }) => state === 'failed'),
    'the refusal',
  );
  assertHas(failed.error, { status: 403, message: 'Your role does not allow this.' });
  await allow(true);
  await send('Next');
  await shows('Next');
  await device.dispatch(retry(failed.id));
  await shows('Refused');
  assert.deepEqual(bodiesOf(shownOn(device, talk)), ['Next', 'Refused']);
});

test('a pending message that is discarded is taken back, even if the server had it', async (t) => {
  const { manager, talk, device, send } = await inChannel(t);
  await device.connected();
  device.line.loseReplies();
  await send('Hasty');
  await until(async () => (await historyFor(manager, talk)).length > 0, 'the server to have it');
  device.line.cut();
  await send('Never left');
  for (const message of shownOn(device, talk)) {
    await device.dispatch(discard(message.id));
    await device.dispatch(recallMessage(randomUUID(), message));
  }
  device.reconnect();
  await until(() => device.state().outbox.length === 0, 'the outbox to empty');
  assert.deepEqual(bodiesOf(await historyFor(manager, talk)), ['']);
});

test('a sign-in that expires keeps the draft and the queued message, which then goes once', async (t) => {
  const { manager, report, talk, device, send } = await inChannel(t);
  const draft = { values: { text: 'Half a thou' } };
  device.line.cut();
  device.dispatch(draftKept({ key: 'chat', draft }));
  await send('Queued');
  const { password } = report.credentials;
  await report.api.put('/me/password', { password, currentPassword: password });
  device.reconnect();
  await until(() => !device.state().session.me, 'the sign-in to end');

  await device.signIn(report);
  await device.drained();
  assert.deepEqual(device.state().drafts.chat, draft);
  assert.deepEqual(bodiesOf(await historyFor(manager, talk)), ['Queued']);
});

test('messages leave the device when deleted, when the member is removed, and on signing out', async (t) => {
  const { manager, report, talk, device, holds } = await inChannel(t);
  const { id } = await say(manager, talk, 'Regretted');
  await say(manager, talk, 'For members');
  await say(manager, await channel(manager, [report]), 'Until the end');
  await until(() => ['Regretted', 'For members', 'Until the end'].every(holds), 'the threads to be saved');

  await manager.api.delete(`/messages/${id}`);
  await until(() => !holds('Regretted'), 'the deleted message to go');
  device.line.cut();
  await manager.api.patch(`/conversations/${talk.id}`, { removeMemberIds: [report.id] });
  device.reconnect();
  await until(() => !holds('For members'), 'the channel to go');
  await device.dispatch(leaveAccount({ expired: false }));
  assert.equal(holds('Until the end'), false);
  assert.deepEqual(device.state().chat.summaries, {});
});

test('after missing thousands of messages, the app fetches the latest page and not them all', async (t) => {
  const { manager, talk, device, shows } = await inChannel(t);
  await fillHistory(server, manager, talk, 5000);
  device.wake();
  await shows('Message 5000.');
  assert.equal(shownOn(device, talk).length, 50);
});

test('a server that is restored from a backup is followed back', async (t) => {
  const { manager, talk, device, shows } = await inChannel(t);
  for (const body of ['Lost', 'Also lost']) await say(manager, talk, body);
  await shows('Also lost');
  await server.sql('DELETE FROM messages WHERE "conversationId" = $1', [talk.id]);
  await fillHistory(server, manager, talk, 1);
  device.wake();
  await shows('Message 1.');
  assert.equal(shownOn(device, talk).length, 1);
});

test('a frame that never comes is made up for as soon as the next one shows the gap', async (t) => {
  const far = memorySocket();
  const { manager, report, talk, device, shows } = await inChannel(t, far);
  await say(manager, talk, 'Unheard');
  far.tell('message.new', await report.api.get(`/messages/${(await say(manager, talk, 'Heard')).id}`));
  await shows('Unheard');
  await shows('Heard');
  await until(() => countUnread(device.state()) === 2, 'both to be unread');
});

test('a conversation has one banner at a time, and none while it is on screen', async (t) => {
  const { manager, report, talk, device } = await inChannel(t);
  const other = await channel(manager, [report]);
  const banners = () => bodiesOf(device.state().banners.queue);
  await device.connected();
  device.dispatch(recordWatched({ id: talk.id, isOnScreen: true }));
  await say(manager, talk, 'On screen');
  for (const body of ['One', 'Two']) await say(manager, other, body);
  await until(() => banners().includes('Two'), 'the banner');
  assert.deepEqual(banners(), ['Two']);
});

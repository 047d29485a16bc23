import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { after, test } from 'node:test';
import { setTimeout } from 'node:timers/promises';
import { isDeepStrictEqual } from 'node:util';
import { glimpseOf, mentionOf } from '@cadran/common/chat/messages.js';
import { pick } from '../../server/core/database/records.js';
import {
  deleteMessage,
  editMessage,
  fetchPage,
  markRead,
  react,
  sendMessage,
} from '../../src/store/chat/taps.js';
import { channel, direct, historyFor, shownOn, summaryFor } from '../support/chat.js';
import { createCompany } from '../support/company.js';
import { openDevice } from '../support/device.js';
import { spawnServer } from '../support/process.js';
import { fc } from '../support/properties.js';
import { startTestServer } from '../support/server.js';
import { until } from '../support/until.js';

const server = await startTestServer({ mail: false });
const second = await spawnServer(server.env);
after(() => second.stop().finally(server.stop));

const COMPARED = ['unreadCount', 'mentioned', 'readSeq', 'lastSeq', 'lastMessage', 'version'];

const oneOf = (items, number) => items[number % items.length];

// Each gets a device, a conversation, a number to choose by, and maybe `any` and an `own` message on its screen.
const STEPS = {
  async send({ device, talk, number, any, members }) {
    const id = randomUUID();
    const mention = number % 4 === 0 ? mentionOf(oneOf(members, number).id) : '';
    device.sent.push({ id, conversationId: talk.id });
    await device.dispatch(
      sendMessage(id, talk.id, {
        body: `Said ${number}${mention}`,
        replyTo: number % 5 === 0 && any ? glimpseOf(any) : undefined,
      }),
    );
  },
  edit: ({ device, own, number }) =>
    own && device.dispatch(editMessage(randomUUID(), own, { body: `Edited ${number}`, mentionNames: {} })),
  remove: ({ device, own }) => own && device.dispatch(deleteMessage(randomUUID(), own)),
  react: ({ device, any, number }) =>
    any && device.dispatch(react(randomUUID(), any, oneOf(['👍', '🎉'], number), number % 3 > 0)),
  read: ({ device, talk, any }) => any && device.dispatch(markRead(talk.id, any.seq)),
  cut: ({ device }) => device.line.cut(),
  reconnect: ({ device }) => device.reconnect(),
  restart: ({ device }) => device.restart(),
  wait: ({ number }) => setTimeout(number % 60),
  async loseReply(scene) {
    scene.device.line.loseReplies();
    await STEPS.send(scene);
    await STEPS.wait(scene);
    scene.device.line.cut();
  },
};
const MIX = [...Object.keys(STEPS), ...['send', 'reconnect', 'wait', 'read'].flatMap((name) => [name, name])];

const step = fc.record({
  name: fc.constantFrom(...MIX),
  who: fc.nat(3),
  where: fc.nat(1),
  number: fc.nat(1000),
});
const scripts = fc.sample(fc.noBias(fc.array(step, { minLength: 200, maxLength: 200 })), {
  numRuns: 6,
});

/** The messages, the counts, and how many of the member's own messages show as read. */
const pictureOf = (member, messages, summary = {}) => [
  messages,
  pick(summary, COMPARED),
  messages.filter(({ authorId, seq }) => authorId === member.id && seq <= summary.seenSeq).length,
];

/** Waits for a device to hold what the server gives its member, and says how it differs if it never does. */
async function assertCaughtUp(device, talk) {
  const { member } = device;
  let compared;
  await until(async () => {
    const [first] = shownOn(device, talk);
    if (first?.seq > 1) await device.dispatch(fetchPage(talk.id, first.seq));
    compared = [
      pictureOf(member, shownOn(device, talk), device.state().chat.summaries[talk.id]),
      pictureOf(member, await historyFor(member, talk), await summaryFor(member, talk)),
    ];
    return isDeepStrictEqual(...compared);
  }).catch(() => assert.deepEqual(...compared));

  const [history, { readSeq, unreadCount }] = compared[0];
  const unread = history.filter(
    ({ seq, authorId, deletedAt }) => seq > readSeq && authorId !== member.id && !deletedAt,
  );
  assert.equal(unreadCount, unread.length);
  const sentIds = device.sent.filter(({ conversationId }) => conversationId === talk.id).map(({ id }) => id);
  assert.deepEqual(
    history.map(({ id }) => id).filter((id) => sentIds.includes(id)),
    sentIds,
  );
}

for (const [index, script] of scripts.entries()) {
  test(`whatever is sent, changed, read and lost, each device ends with the server’s chat: script ${index + 1}`, async (t) => {
    const { manager, report, outsider } = await createCompany(server);
    const members = [manager, report, outsider];
    const talks = [await channel(manager, members), await direct(manager, report)];
    const devices = await Promise.all(
      [...members, manager].map(async (member, place) => {
        const device = await openDevice(t, place % 2 ? second : server);
        await device.signIn(member);
        return Object.assign(device, {
          member,
          sent: [],
          talks: talks.filter(({ memberIds }) => memberIds.includes(member.id)),
        });
      }),
    );

    for (const { name, who, where, number } of script) {
      const device = devices[who];
      const talk = oneOf(device.talks, where);
      const stored = shownOn(device, talk).filter(({ seq, deletedAt }) => seq && !deletedAt);
      const [any, own] = [
        oneOf(stored.slice(-4), number),
        oneOf(
          stored.filter(({ can }) => can.edit),
          number,
        ),
      ];
      await STEPS[name]({ device, talk, number, any, own, members });
    }

    for (const device of devices) device.reconnect();
    for (const device of devices) {
      await device.drained();
      await until(() => Object.keys(device.state().chat.reads).length === 0, 'what was read to be told');
    }
    for (const device of devices) for (const talk of device.talks) await assertCaughtUp(device, talk);
  });
}

import assert from 'node:assert/strict';
import { test } from 'node:test';
import { channel, fillHistory, say, summaryFor } from '../support/chat.js';
import { openChatAs } from '../support/chatting.js';
import { createCompany } from '../support/company.js';
import { serverForFile } from '../support/server.js';
import { openSocket } from '../support/socket.js';
import { until } from '../support/until.js';

const server = await serverForFile({ mail: false });
const { manager, report } = await createCompany(server);
const talk = await channel(manager, [report]);
await fillHistory(server, manager, talk, 100_000);

const STEP = 300;

/** Runs in the page. Once nothing has moved for some frames, gives the `[number, bottom]` of each message in view. */
async function settledPlaces() {
  const places = () =>
    [...document.querySelectorAll('article')]
      .map((row) => [
        Number(/.*Message (\d+)\./.exec(row.textContent)?.[1]),
        Math.round(row.getBoundingClientRect().bottom),
      ])
      .filter(([number, bottom]) => number && bottom > 60 && bottom < 780);
  for (let [last, still] = ['', 0]; still < 8;) {
    await new Promise(requestAnimationFrame);
    [last, still] = [`${places()}`, `${places()}` === last ? still + 1 : 0];
  }
  return places();
}

const placesIn = ({ page }) => page.evaluate(settledPlaces);
const comesIntoView = (app, wanted) =>
  until(async () => (await placesIn(app)).some(([number]) => number === wanted), `message ${wanted}`);

/** Scrolls step by step until a message has been seen, and holds each step to moving by exactly that much. */
async function scrollTo(app, wanted) {
  await app.page.mouse.move(200, 400);
  for (let before = await placesIn(app); !new Map(before).has(wanted);) {
    const by = wanted < before[0][0] ? -STEP : STEP;
    await app.page.mouse.wheel(0, by);
    const [number, bottom] = before.at(by < 0 ? 0 : -1);
    before = await until(async () => {
      const after = await placesIn(app);
      return Math.abs(new Map(after).get(number) - (bottom - by)) <= 2 && after;
    }, `message ${number} to move by ${-by}`);
    assert.deepEqual(
      before.map(([each]) => each),
      before.map((_, place) => before[0][0] + place),
    );
  }
}

const firstNew = (app) => app.text('New messages').locator('../..').getByRole('article').textContent();

test('a conversation of 100,000 messages opens at its end, and scrolls back over pages without jumping', async (t) => {
  const app = await openChatAs(t, server, report, talk);
  await comesIntoView(app, 100_000);
  await scrollTo(app, 99_890);
  assert.ok((await app.messages.count()) < 100);

  const before = await placesIn(app);
  await say(manager, talk, 'Meanwhile');
  await app.page.getByRole('img', { name: '1 unread message' }).waitFor();
  assert.deepEqual(await placesIn(app), before);
  await app.tap('Go to the latest message');
  await until(async () => (await summaryFor(report, talk)).unreadCount === 0, 'the last message to be read');
});

test('a reply leads to an original from long ago, history reads on from there, and writing returns to the end', async (t) => {
  const [original] = (await manager.api.get(`/conversations/${talk.id}/messages`, { before: 1001, limit: 1 }))
    .items;
  await say(manager, talk, 'Remember?', { replyToId: original.id });
  const app = await openChatAs(t, server, report, talk);
  await app
    .message('Remember?')
    .getByRole('button', { name: /Message 1000\./ })
    .click();
  await comesIntoView(app, 1001);
  await scrollTo(app, 1035);
  await app.write('I do');
  await comesIntoView(app, 100_000);
  await app.hasTick('I do', 'Sent');
});

test('with hundreds unread it opens at the first of them, and counts down as they are read', async (t) => {
  await server.sql('UPDATE read_receipts SET seq = 99700 WHERE "memberId" = $1', [report.id]);
  const app = await openChatAs(t, server, report, talk);
  await comesIntoView(app, 99_701);
  await app.sees('New messages');
  await scrollTo(app, 99_712);
  await scrollTo(app, 99_699);
  assert.match(await firstNew(app), /Message 99701\./);
  await scrollTo(app, 99_720);
  const [last] = (await placesIn(app)).at(-1);
  const readSeq = await until(async () => {
    const summary = await summaryFor(report, talk);
    return summary.readSeq >= last && summary.readSeq;
  }, 'the receipt');
  assert.ok(readSeq <= last + 1, `Read up to ${readSeq} with ${last} in view`);
});

/** A conversation of 150 messages, open at its end. `add(count)` has the manager write so many more. */
async function atTheEnd(t) {
  const short = await channel(manager, [report]);
  let last = 150;
  await fillHistory(server, manager, short, last);
  const app = await openChatAs(t, server, report, short);
  await comesIntoView(app, last);
  const socket = await openSocket(manager.api);
  await until(
    () => socket.send('typing', { conversationId: short.id }) ?? app.text('Marc Morel is typing…').count(),
    'frames to arrive',
  );
  async function add(count, fields) {
    for (let left = count; left > 0; left -= 1) await say(manager, short, `Message ${(last += 1)}.`, fields);
  }
  return { app, short, add, unread: async () => (await summaryFor(report, short)).unreadCount };
}

test('at the end, the list follows a burst, keeps its place behind another screen, and jumps to a quote', async (t) => {
  const { app, short, add, unread } = await atTheEnd(t);
  await add(60);
  const [original] = (await manager.api.get(`/conversations/${short.id}/messages`, { before: 171 })).items;
  await add(1, { replyToId: original.id });
  await comesIntoView(app, 211);
  await until(async () => (await unread()) === 0, 'all to be read');
  assert.equal(await app.text('New messages').count(), 0);

  await app
    .message('Message 211.')
    .getByRole('button', { name: /Message 170\./ })
    .click();
  await comesIntoView(app, 171);
  const before = await placesIn(app);
  await app.tap('Details');
  await app.sees('Members');
  await app.tap('Back');
  assert.deepEqual(await placesIn(app), before);
});

for (const missed of [60, 220]) {
  test(`catching up on ${missed} messages leads to the first of them, and reads only those in view`, async (t) => {
    const { app, add, unread } = await atTheEnd(t);
    await app.cutOff();
    await add(missed);
    app.reconnect();
    await comesIntoView(app, 153);
    assert.match(await firstNew(app), /Message 151\./);
    await until(async () => (await unread()) < missed, 'some to be read');
    await placesIn(app);
    assert.ok((await unread()) > missed - 15);
  });
}

test('someone who has scrolled back keeps their place through a long catch-up', async (t) => {
  const { app, add, unread } = await atTheEnd(t);
  await scrollTo(app, 125);
  await app.cutOff();
  await add(220);
  await Promise.all([app.page.waitForResponse(/messages\?before=1[45]/), app.reconnect()]);
  await comesIntoView(app, 126);
  assert.equal(await unread(), 220);
});

test('a page that does not come is said so, and a jump to what the device holds needs no network', async (t) => {
  const { app, short, add } = await atTheEnd(t);
  for (const before of [11, 76]) {
    const [original] = (await manager.api.get(`/conversations/${short.id}/messages`, { before })).items;
    await add(1, { replyToId: original.id });
  }
  const jumpFrom = (number) =>
    app
      .message(`Message ${number}.`)
      .getByRole('button', { name: /^Marc Morel Message/ })
      .click();
  await jumpFrom(151);
  await comesIntoView(app, 11);
  await app.tap('Go to the latest message');
  await app.cutOff();
  await jumpFrom(152);
  await app.sees('Messages are missing. Try again');
  await jumpFrom(151);
  await comesIntoView(app, 11);
});

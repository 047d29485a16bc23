import assert from 'node:assert/strict';
import { test } from 'node:test';
import { channel, fillHistory, say, summaryFor } from '../support/chat.js';
import { openChatAs } from '../support/chatting.js';
import { createCompany } from '../support/company.js';
import { serverForFile } from '../support/server.js';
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
        Number(/Message (\d+)\./.exec(row.textContent)?.[1]),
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

test('a conversation of 100,000 messages opens at its end, and scrolls back over pages without jumping', async (t) => {
  const app = await openChatAs(t, server, report, talk);
  await comesIntoView(app, 100_000);
  await scrollTo(app, 99_890);
  assert.ok((await app.messages.count()) < 50);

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
  const [last] = (await placesIn(app)).at(-1);
  const readSeq = await until(async () => {
    const summary = await summaryFor(report, talk);
    return summary.readSeq >= last && summary.readSeq;
  }, 'the receipt');
  assert.ok(readSeq <= last + 1, `Read up to ${readSeq} with ${last} in view`);
});

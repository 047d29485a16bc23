import assert from 'node:assert/strict';
import { once } from 'node:events';
import { test } from 'node:test';
import { assertHas } from '../support/assertions.js';
import { openAppAs } from '../support/browser.js';
import { channel, fillHistory } from '../support/chat.js';
import { createCompany } from '../support/company.js';
import { publish } from '../support/knowledge.js';
import { proposing } from '../support/model.js';
import { serverForFile } from '../support/server.js';
import { until } from '../support/until.js';

const server = await serverForFile();
const { model } = server;

async function ask(app, prompt) {
  await app.fill({ 'Ask the assistant': prompt });
  await app.tap('Ask');
}

test('acceptance 11: asking for a task shows a card, and only confirming it creates the task', async (t) => {
  const { manager, report } = await createCompany(server);
  const listed = async (path) => (await manager.api.get(path)).items;
  const app = await openAppAs(t, server, manager);
  await app.choose('More', 'tab');
  await app.tap('Assistant');
  model.script({
    answer: proposing('task', 'Order wire', { people: ['Hélène'], due: '2099-03-02', priority: 'high' }),
  });
  await ask(app, 'Create a task for Hélène to order wire');
  for (const shown of ['New task', 'Order wire', 'Hélène Roux', 'Mon 2 Mar 2099', 'High'])
    await app.sees(shown);
  assert.match(model.heard(), /Create a task for Hélène to order wire/);
  assert.deepEqual(await server.sql('SELECT id FROM tasks'), []);

  await app.button('Confirm').dblclick();
  await app.sees('Created');
  const [task, ...others] = await listed('/tasks');
  assertHas(
    { ...task, others },
    { title: 'Order wire', assigneeId: report.id, dueDate: '2099-03-02', others: [] },
  );

  model.script({ answer: proposing('project', 'Lobby', { people: ['Nobody'], budget: '900' }) });
  await ask(app, 'And a project');
  await app.sees('No one whom you can choose is called “Nobody”.');
  await app.tap('Edit');
  await app.fill({ Name: 'Hotel lobby' });
  assert.deepEqual(await listed('/projects'), []);
  await app.tap('Confirm');
  await app.tap('Open the project');
  assertHas((await listed('/projects'))[0], { name: 'Hotel lobby', budget: '900.00' });
});

test('a failure or a stop keeps the prompt, and an answer is only text, with its sources as links', async (t) => {
  const { admin, report } = await createCompany(server);
  await publish(admin, 'Travel policy', 'Take the train.');
  const app = await openAppAs(t, server, report);
  const typed = () => app.field('Ask the assistant').inputValue();
  await app.open('assistant');
  app.expectRefusal(503);
  model.script({ answer: 'Not JSON' });
  await ask(app, 'How do we travel?');
  await app.sees('Assistant unavailable, try later');
  await app.page.reload();
  assert.equal(await typed(), 'How do we travel?');

  let wasHungUpOn = false;
  model.script({ answer: async (request, res) => (wasHungUpOn = await once(res, 'close')) });
  await app.tap('Ask');
  await until(() => model.requests.length === 2);
  await app.tap('Stop');
  await until(() => wasHungUpOn);
  assert.equal(await typed(), 'How do we travel?');

  const answer =
    'By train. ![x](https://example.com/x.png) <img src="https://example.com/y.png"> https://example.com';
  model.script({ answer: { answer, sources: [1] } });
  // This time the reply is lost on its way.
  app.expectProblem(/net::ERR_/);
  await app.page.route(
    ({ pathname, search }) => pathname === '/assistant' && !search,
    (route) => route.fetch().then(() => route.abort()),
  );
  await app.tap('Ask');
  await app.sees(answer);
  await until(async () => (await typed()) === '');
  await app.stopsSeeing('Assistant unavailable, try later');
  await app.page.getByRole('link').click();
  await app.sees('Take the train.');
});

test('search, from Home, opens a message in place, whose conversation a button summarises', async (t) => {
  const { admin, report } = await createCompany(server);
  await fillHistory(server, admin, await channel(admin, [report]), 900);
  await report.api.post('/tasks', { title: 'Answer the message' });
  const app = await openAppAs(t, server, report);
  await app.tap('Search everything');
  await app.fill({ 'Search everything': 'mess' });
  await app.sees('Answer the message');
  await app.tap('See all: Messages');
  await app.sees(/^These are the best 100/);
  await app.fill({ 'Search everything': 'message 123' });
  await app.tap(/Message 123\./);
  await app.sees(/^Message 124\./);
  assert.equal(await app.text(/^Message 900\./).count(), 0);

  model.script({ answer: { answer: 'Nothing was decided.' } });
  await app.tap('Summarise');
  await app.sees(/^Nothing was decided\.\s+I could read only the latest \d+ messages\.$/);
  assert.match(model.heard(), /Message 900\./);
});

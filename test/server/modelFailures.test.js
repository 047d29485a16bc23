import assert from 'node:assert/strict';
import { once } from 'node:events';
import { test } from 'node:test';
import { readConfig } from '../../server/core/config.js';
import { sequelize } from '../../server/core/database/connection.js';
import { createModel } from '../../server/core/model.js';
import { runtime } from '../../server/core/runtime.js';
import { refused } from '../support/api.js';
import { outcomesOf, times } from '../support/assertions.js';
import { createCompany } from '../support/company.js';
import { ask } from '../support/knowledge.js';
import { NO_PLAN, proposing } from '../support/model.js';
import { serverForFile } from '../support/server.js';
import { until } from '../support/until.js';

const server = await serverForFile();
const { model } = server;

const isUnavailable = async (asking) =>
  assert.equal(
    (await refused(asking, 503, 'assistant_unavailable')).message,
    'Assistant unavailable, try later',
  );
const threadOf = async ({ api }) => (await api.get('/assistant')).items;

/** Has the server run with other settings for one test. */
function withSettings(t, settings) {
  const [usual, config] = [{ ...runtime }, readConfig({ ...server.env, ...settings })];
  Object.assign(runtime, { config, model: createModel(config) });
  t.after(() => Object.assign(runtime, usual));
}

test('an error or a malformed reply is “unavailable”, and nothing of it is kept or logged', async () => {
  const { report } = await createCompany(server);
  const failures = [
    (request, res) =>
      res.writeHead(500).end(JSON.stringify({ error: { message: JSON.stringify(request.messages) } })),
    (request, res) => res.writeHead(401).end(),
    (request, res) => res.writeHead(307, { location: request.path }).end(),
    (request, res) => res.writeHead(200, { 'content-type': 'text/html' }).end('<h1>Hello</h1>'),
    (request, res) => res.writeHead(200).destroy(),
    'Sure, Quokka!',
    '{"answer": "Quokka is cut sh',
    'null',
    { answer: ' ' },
    { answer: 42 },
    proposing('payslip', 'Quokka'),
    { ...proposing('task', ''), answer: '' },
  ];
  for (const answer of failures) {
    model.script({ answer });
    await isUnavailable(ask(report, 'About Quokka'));
    assert.equal(model.requests.length, 2);
  }
  assert.deepEqual(await threadOf(report), []);
  assert.doesNotMatch(JSON.stringify(server.logs), /Quokka/);

  model.script({ answer: { answer: 'a\0b\ud800' } });
  assert.equal((await ask(report)).answer, 'ab\ufffd');
});

test('with no address there is no model', async (t) => {
  withSettings(t, { ASSISTANT_URL: '' });
  const { report } = await createCompany(server);
  assert.equal(report.workspace.hasAssistant, false);
  await isUnavailable(ask(report));
});

test('a model that stalls, before or during its reply, is hung up on', async (t) => {
  withSettings(t, { ASSISTANT_TIMEOUT: '0.3' });
  const { report } = await createCompany(server);
  for (const start of [
    () => null,
    (res) => res.writeHead(200, { 'content-type': 'application/json' }).write('{'),
  ]) {
    model.script({ plan: (request, res) => Promise.all([start(res), once(res, 'close')]) });
    await isUnavailable(ask(report));
    assert.equal(server.logs.findLast(({ reason }) => reason).reason, 'timed out');
  }
});

test('cancelling a question stops the model, and keeps nothing', async () => {
  const { report } = await createCompany(server);
  const controller = new AbortController();
  let wasHungUpOn = false;
  model.script({
    async answer(request, res) {
      controller.abort();
      wasHungUpOn = await once(res, 'close');
    },
  });
  const headers = {
    authorization: `Bearer ${report.api.tokens.accessToken}`,
    'content-type': 'application/json',
  };
  await assert.rejects(
    fetch(`${server.url}/assistant`, {
      method: 'POST',
      headers,
      body: '{"prompt":"Hello"}',
      signal: controller.signal,
    }),
  );
  await until(() => wasHungUpOn);
  assert.deepEqual(await threadOf(report), []);
});

test('a slow model holds no database connection, and a member’s 31st question has to wait', async () => {
  const { report, manager } = await createCompany(server);
  const held = [];
  model.script({ plan: () => new Promise((resolve) => held.push(resolve)) });
  const asking = outcomesOf(times(31, () => ask(report)));
  await until(() => held.length === 30 && sequelize.connectionManager.pool.using === 0);
  assert.equal((await manager.api.get('/home')).me.id, manager.id);

  model.script();
  for (const release of held) release(NO_PLAN);
  assert.deepEqual(await asking, { ok: 30, too_many_questions: 1 });
  assert.ok((await ask(manager)).answer);
});

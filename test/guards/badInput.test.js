import assert from 'node:assert/strict';
import { isUtf8 } from 'node:buffer';
import { afterEach, mock, test } from 'node:test';
import { inspect } from 'node:util';
import pLimit from 'p-limit';
import { pathOf } from '../../server/features/attachments/storage.js';
import { calls, jobs, routes } from '../../server/features/index.js';
import { everyItem, holdToDeclaration } from '../support/api.js';
import { setClock } from '../support/clock.js';
import { createCompany } from '../support/company.js';
import { NOW } from '../support/inputs.js';
import { NOT_AN_OBJECT, recodersOf } from '../support/oddEncodings.js';
import { jsonOf, spoilersOf } from '../support/oddValues.js';
import { serverForFile } from '../support/server.js';
import { openSocket } from '../support/socket.js';
import { until } from '../support/until.js';
import { sendWire, wireOf } from '../support/wire.js';
import { readingRoutes, worldOf } from '../support/world.js';
import { filesOf, watchRows } from '../support/writes.js';

// Jobs wait until the end, so that whatever is written meanwhile is a request's doing.
const putOff = [];
for (const job of jobs) {
  const { run } = job;
  mock.method(job, 'run', (payload) => putOff.push(() => run(payload)));
}

// Thousands of commits need not each wait for the disk.
process.env.PGOPTIONS = '-c synchronous_commit=off';
setClock(NOW);
const server = await serverForFile();
const company = await createCompany(server);
const { admin, report, workspace } = company;
const world = worldOf(company);
const written = await watchRows(server);

// No count of attempts grows, or requests would stop short of their handlers.
await server.sql(`
  CREATE FUNCTION first_attempt() RETURNS trigger LANGUAGE plpgsql AS 'BEGIN NEW.points = 1; RETURN NEW; END';
  CREATE TRIGGER first_attempt BEFORE UPDATE ON rate_limits FOR EACH ROW EXECUTE FUNCTION first_attempt()`);

/** What a refusal is meant to write, by the start of its route's path. */
const MEANT = [
  // A failed attempt has to count.
  ...['/auth/', '/workspaces/check', '/me/password'].map((start) => [start, /^rate_limits/]),
  // The lease was taken and given back.
  ['/uploads/:id/chunk', /^attachments\.(lease|changedAt)/],
  // An entry past its deadline is marked as missed, which a job would otherwise do.
  ['/attendance/clock-', /^attendance_entries\.status$/],
];

const shown = (cause) => inspect(cause, { maxStringLength: 600 });

function assertNoErrorLogged(cause) {
  const [line] = server.logs.splice(0).filter(({ level }) => level >= 50);
  if (line) assert.fail(`${line.msg}: ${line.err?.message}, after ${shown(cause)}`);
}
afterEach((t) => assertNoErrorLogged(t.name));

async function assertNothingWritten(cause, meant) {
  const left = (await written()).filter((name) => !meant?.test(name));
  if (left.length > 0) assert.fail(`Wrote ${left}, though it refused ${shown(cause)}`);
}

// Each route that takes a body writes about a member of its own.
const inTurn = pLimit(4);
const hired = await Promise.all(routes.map((route) => (route.body ? inTurn(company.hire) : report)));

for (const [index, route] of routes.entries()) {
  test(`${route.name} neither fails nor half-writes on bad input`, async (t) => {
    if (route.name === 'PATCH /workspace') t.after(() => admin.api.patch('/workspace', workspace));
    const member = hired[index];
    const caller = world.callerFor(route, member);
    const wired = (input) => wireOf(caller, route, input);
    const ways = [
      ...spoilersOf(route).map((spoil) => (input) => wired(spoil(input))),
      ...recodersOf(route).map((recode) => (input) => recode(wired(input))),
    ];
    let input;
    for (const spoil of ways) {
      if (!input) {
        input = await world.input(route, member);
        await written();
      }
      const wire = spoil(input);
      const answer = await sendWire(server, wire);
      assertNoErrorLogged(wire);
      if (![206, 304].includes(answer.status))
        holdToDeclaration(wire.method, { pathname: wire.path }, answer);
      if (answer.status >= 400) {
        await assertNothingWritten(wire, MEANT.find(([start]) => route.path.startsWith(start))?.[1]);
      } else if (route.method === 'get') await written();
      else {
        // A write that went through may have used its record up.
        input = undefined;
        if (route.path === '/auth/logout') await caller.api.signIn(caller.credentials);
      }
    }
  });
}

for (const call of calls) {
  test(`a frame of type ${call.type} neither fails nor half-writes on bad input`, async () => {
    // Its line in the log tells that a frame has been dealt with, and how.
    call.quiet = false;
    const declared = { name: call.type, path: '/ws', body: call.data };
    const framed = (data) => `{"type":"${call.type}","data":${data}}`;
    const valid = ({ body }) => framed(jsonOf(body));
    const ways = [
      valid,
      ...spoilersOf(declared).map((spoil) => (input) => valid(spoil(input))),
      ...NOT_AN_OBJECT.flatMap((text) => [text, framed(text), `{"type":${text}}`]).map((text) => () => text),
      ...['utf8', 'utf16le'].map((encoding) => (input) => Buffer.from(`\ufeff${valid(input)}`, encoding)),
      (input) => Buffer.from(valid(input).replace('"data"', '"\xe9":1,"data"'), 'latin1'),
    ];
    const { ws } = await openSocket(report.api);
    let input;
    for (const [turn, spoil] of ways.entries()) {
      input ??= await world.input(declared, report);
      await written();
      const bytes = Buffer.from(spoil(input));
      // Text that isn't UTF-8 would close the socket.
      ws.send(bytes.subarray(0, 9), { binary: turn % 2 === 1 || !isUtf8(bytes), fin: false });
      ws.send(bytes.subarray(9));
      const { status } = await until(() => server.logs.find(({ msg }) => msg === 'frame'));
      assertNoErrorLogged(String(bytes));
      if (spoil === valid)
        assert.equal(status, 200, 'Add what it needs to EXAMPLES, in test/support/inputs.js');
      if (!isUtf8(bytes)) assert.equal(status, 422);
      if (status >= 400) await assertNothingWritten(String(bytes));
      else input = undefined;
    }
    ws.terminate();
  });
}

test('DATA_DIR holds the bytes that were accepted, and no others', async () => {
  const files = filesOf(server);
  for (const { id, received, width, state } of await server.sql('SELECT * FROM attachments')) {
    if (state !== 'discarded') assert.equal(files[pathOf(id)] ?? 0, Number(received));
    for (const part of width ? ['original', 'image', 'thumbnail'] : ['original'])
      delete files[pathOf(id, part)];
  }
  assert.deepEqual(files, {});
});

test('whatever of that was stored, every list can still be read to its end', async () => {
  for (const { path } of readingRoutes.filter(({ query, params }) => query?.shape.cursor && !params)) {
    const { items } = await everyItem(admin.api, path, { limit: 20 });
    assert.equal(new Set(items.map((item) => JSON.stringify(item))).size, items.length, path);
  }
});

test('and every job that it queued can be done', async () => {
  assert.ok(putOff.length > 0);
  while (putOff.length > 0) await Promise.all(putOff.splice(0, 8).map((run) => run()));
});

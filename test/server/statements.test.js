import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import {
  closeDatabase,
  openDatabase,
  runPrepared,
  takeTurn,
  transact,
} from '../../server/core/database/connection.js';
import { scratchDatabase } from '../support/database.js';

const database = await scratchDatabase();
await openDatabase(database.url);
after(() => closeDatabase().then(database.drop));

test('a statement that comes into use is prepared, however many came before it', async () => {
  for (let n = 0; n < 400; n += 1) await runPrepared(`SELECT ${n}`);

  const isPrepared = async () =>
    (await runPrepared("SELECT FROM pg_prepared_statements WHERE statement LIKE '%latecomer%'")).length > 0;
  assert.equal(await isPrepared(), false);
  for (let n = 0; n < 2000; n += 1) await runPrepared("SELECT 'latecomer'");
  assert.equal(await isPrepared(), true);
});

test('reads that start together share a connection, and each fails or succeeds alone', async () => {
  const divide = (by) => runPrepared('SELECT 12 / $1::int AS share, pg_backend_pid() AS pid', [by]);
  const [first, failed, last] = await Promise.allSettled([3, 0, 4].map(divide));
  const [{ pid }] = first.value;
  assert.deepEqual(
    [first.value, failed.reason.parent.code, last.value],
    [[{ share: 4, pid }], '22012', [{ share: 3, pid }]],
  );
});

test('a read does not wait behind a write that waits for a lock', async () => {
  await runPrepared('CREATE TABLE counted AS SELECT 1 AS n');
  let waiting;
  await transact(async (transaction) => {
    await runPrepared('UPDATE counted SET n = 2', [], transaction);
    waiting = runPrepared('UPDATE counted SET n = n * 10 RETURNING n');
    assert.deepEqual(await runPrepared('SELECT n FROM counted'), [{ n: 1 }]);
  });
  assert.deepEqual(await waiting, [{ n: 20 }]);
});

test('a read that is sent along with a turn sees what the turn before it stored', async () => {
  await runPrepared('CREATE TABLE turns (n int)');
  const next = () =>
    transact(async (transaction) => {
      const [, rows] = await Promise.all([
        takeTurn('turns', transaction),
        runPrepared('SELECT FROM turns', [], transaction),
      ]);
      await runPrepared('INSERT INTO turns SELECT 1 FROM pg_sleep(0.02)', [], transaction);
      return rows.length;
    });
  assert.deepEqual((await Promise.all([next(), next(), next()])).sort(), [0, 1, 2]);
});

test('a step that outlives its failed transaction writes nothing', async () => {
  await runPrepared('CREATE TABLE late (n int)');
  const ended = await transact((transaction) => Promise.reject(transaction)).catch((given) => given);
  await assert.rejects(runPrepared('INSERT INTO late VALUES (1)', [], ended), /has ended/);
  assert.deepEqual(await runPrepared('SELECT FROM late'), []);
});

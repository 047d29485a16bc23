import assert from 'node:assert/strict';
import { test } from 'node:test';
import { closeDatabase, openDatabase, runPrepared } from '../../server/core/database/connection.js';
import { scratchDatabase } from '../support/database.js';

test('a statement that comes into use is prepared, however many came before it', async (t) => {
  const database = await scratchDatabase();
  await openDatabase(database.url);
  t.after(() => closeDatabase().then(database.drop));
  for (let n = 0; n < 400; n += 1) await runPrepared(`SELECT ${n}`);

  const isPrepared = async () =>
    (await runPrepared("SELECT FROM pg_prepared_statements WHERE statement LIKE '%latecomer%'")).length > 0;
  assert.equal(await isPrepared(), false);
  for (let n = 0; n < 2000; n += 1) await runPrepared("SELECT 'latecomer'");
  assert.equal(await isPrepared(), true);
});

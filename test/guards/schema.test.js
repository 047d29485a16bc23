import assert from 'node:assert/strict';
import { test } from 'node:test';
import { sequelize } from '../../server/core/database/connection.js';
import { serverForFile } from '../support/server.js';

const { sql } = await serverForFile({ mail: false });
const models = Object.values(sequelize.models);
await sequelize.createSchema('described');

const columnsOf = (table) =>
  sql(
    `SELECT attname AS name, format_type(atttypid, atttypmod) AS type, attnotnull AS required,
       EXISTS (SELECT FROM pg_index WHERE indrelid = attrelid AND indisprimary AND attnum = ANY (indkey)) AS key
     FROM pg_attribute WHERE attrelid = $1::regclass AND attnum > 0 AND NOT attisdropped ORDER BY attname`,
    [table],
  );

test('every table has a model, but for those that libraries keep', async () => {
  const tables = await sql("SELECT tablename AS name FROM pg_tables WHERE schemaname = 'public'");
  const expected = [...models.map(({ tableName }) => tableName), 'migrations', 'rate_limits'];
  assert.deepEqual(tables.map(({ name }) => name).sort(), expected.sort());
});

for (const model of models) {
  const { tableName } = model;
  test(`the migrations give ${tableName} the columns that its model describes`, async () => {
    await sequelize
      .getQueryInterface()
      .createTable({ schema: 'described', tableName }, model.getAttributes());
    assert.deepEqual(await columnsOf(`public.${tableName}`), await columnsOf(`described.${tableName}`));
  });
}

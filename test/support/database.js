import { randomBytes } from 'node:crypto';
import pg from 'pg';
import { dropDatabase, ensureDatabase } from '../../dev/postgres.js';
import { until } from './until.js';

async function connected(url, work) {
  const client = new pg.Client(url);
  await client.connect();
  try {
    return await work(client);
  } finally {
    await client.end();
  }
}

/** An empty database that nothing else uses: `{ url, sql(text, values), drop() }`. */
export async function scratchDatabase() {
  const name = `test_${randomBytes(6).toString('hex')}`;
  const url = await ensureDatabase(name);
  return {
    url,
    sql: (text, values) => connected(url, async (client) => (await client.query(text, values)).rows),
    drop: () => dropDatabase(name),
  };
}

/** Runs `work` while whatever a server asks of one table has to wait. */
export const whileLocked = ({ env }, table, work) =>
  connected(env.DATABASE_URL, async (client) => {
    await client.query(`BEGIN; LOCK TABLE ${table}`);
    return work();
  });

const BLOCKED =
  "SELECT pid FROM pg_stat_activity WHERE datname = current_database() AND wait_event = 'relation'";

/** Waits until a query is held up by `whileLocked`, and gives its `{ pid }`. */
export const blockedQuery = ({ sql }) => until(async () => (await sql(BLOCKED))[0], 'a query to be held up');

/** Every row of every table, as text. */
export const everyRow = ({ env }) =>
  connected(env.DATABASE_URL, async (client) => {
    const tables = await client.query("SELECT tablename AS name FROM pg_tables WHERE schemaname = 'public'");
    const selects = tables.rows.map(({ name }) => `SELECT '${name} ' || to_json(t) AS row FROM "${name}" t`);
    const { rows } = await client.query(selects.join(' UNION ALL '));
    return rows.map(({ row }) => row).sort();
  });

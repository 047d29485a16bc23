import { randomBytes } from 'node:crypto';
import pg from 'pg';
import { dropDatabase, ensureDatabase } from '../../dev/postgres.js';

/** Runs `work(client)` on a connection of its own. */
export async function connected(url, work) {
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

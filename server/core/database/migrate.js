import { readdir, readFile } from 'node:fs/promises';
import path from 'node:path';
import { StartError } from '../errors.js';
import { RUNNING_SERVERS } from '../events/bus.js';
import { sequelize, takeTurn, transact } from './connection.js';

const FOLDER = path.resolve(import.meta.dirname, '../../migrations');

const MAY_CREATE = `SELECT has_database_privilege(current_database(), 'CREATE')
  AND has_schema_privilege(current_schema(), 'CREATE') AS allowed`;

export const knownMigrations = async () =>
  (await readdir(FOLDER)).filter((name) => /^\d+-.+\.sql$/.test(name)).sort();

/** Applies the SQL files that this database hasn't had, all or none. Servers that start together take turns. */
export const migrate = () =>
  transact(async (transaction) => {
    const run = async (sql, bind) => (await sequelize.query(sql, { transaction, bind }))[0];
    const [{ allowed }] = await run(MAY_CREATE);
    if (!allowed)
      throw new StartError('The role in DATABASE_URL must own its database, to create the tables.');
    await takeTurn('migrations', transaction);
    await run('CREATE TABLE IF NOT EXISTS migrations (name text PRIMARY KEY)');
    const applied = (await run('SELECT name FROM migrations')).map((row) => row.name);

    const known = await knownMigrations();
    if (applied.some((name) => !known.includes(name)))
      throw new StartError('A later version of Cadran has migrated this database. Run that version.');
    const pending = known.filter((each) => !applied.includes(each));
    if (pending.length > 0 && (await run(RUNNING_SERVERS)).length > 0)
      throw new StartError(
        'This version must migrate the database, which an earlier one is still serving. Stop every server first.',
      );
    for (const name of pending) {
      // First, because it waits for a backup's dump, and must hold no other table meanwhile.
      await run('INSERT INTO migrations VALUES ($1)', [name]);
      await run(await readFile(path.join(FOLDER, name), 'utf8'));
    }
  });

// The database that a backup is restored into.
import { once } from 'node:events';
import { devNull } from 'node:os';
import { StartError } from '../../core/errors.js';
import { RUNNING_SERVERS } from '../../core/events/bus.js';
import { startTool, toDatabase } from './tools.js';

const JOBS = 'graphile_worker';
// What a server writes before it has a workspace.
const HOUSEKEEPING = ['migrations', 'rate_limits', 'job_leases'];

const notBuiltIn = (namespace) => `${namespace}::regnamespace::text !~ '^(pg_.*|information_schema|${JOBS})$'
  AND oid NOT IN (SELECT objid FROM pg_depend WHERE deptype = 'e')`;
const TABLES = `SELECT oid::regclass::text AS name FROM pg_class
  WHERE relkind IN ('r', 'p') AND ${notBuiltIn('relnamespace')}`;
const ROUTINES = `SELECT oid::regprocedure::text AS name FROM pg_proc
  WHERE pg_get_userbyid(proowner) = current_user AND ${notBuiltIn('pronamespace')}`;

/** Refuses a database that holds data or is in use. Gives the SQL that drops what a first start has made in it. */
export async function demandEmpty(query) {
  const namesOf = async (text) => (await query(text)).map(({ name }) => name);
  const tables = await namesOf(TABLES);
  const isCadran = ['migrations', 'workspaces', 'sign_in_codes'].every((name) => tables.includes(name));
  for (const name of tables) {
    if (isCadran && HOUSEKEEPING.includes(name)) continue;
    if (!isCadran || (await query(`SELECT FROM ${name} LIMIT 1`)).length > 0)
      throw new StartError(
        'The database is not empty, and a restore overwrites nothing. Put a new one in DATABASE_URL.',
      );
  }
  if ((await query(RUNNING_SERVERS)).length > 0)
    throw new StartError('A Cadran server is running on this database. Stop it first.');
  if (!isCadran) return '';
  return `DROP SCHEMA IF EXISTS ${JOBS} CASCADE; DROP TABLE ${tables}; DROP ROUTINE ${await namesOf(ROUTINES)};`;
}

/**
 * Runs `clearing` and loads a dump in one transaction, and gives the function that commits it. Until that is
 * called, whatever ends psql's input rolls it all back.
 */
export async function load(dump, clearing, signal) {
  const quietly = ['--no-psqlrc', '--quiet', '--set=ON_ERROR_STOP=1', '--set=VERBOSITY=terse'];
  const psql = startTool('psql', [...toDatabase(), ...quietly, `--output=${devNull}`], signal);
  // An extension that was already there may be another role's, which alone can comment on it.
  const forAnyRole = ['--no-owner', '--no-privileges', '--no-tablespaces', '--no-comments'];
  const script = startTool('pg_restore', [...forAnyRole, '--file=-', dump], signal);

  async function feed() {
    psql.stdin.write(`BEGIN; SET client_min_messages = error; ${clearing}\n`);
    script.stdout.pipe(psql.stdin, { end: false });
    await script.ended;
    // A dump has no statistics, and without them the first requests would be slow.
    psql.stdin.write('SET client_min_messages = error; ANALYZE;\n\\echo loaded\n');
    await once(psql.stdout, 'data');
  }

  try {
    await Promise.race([feed(), psql.ended]);
  } catch (error) {
    script.stdout.destroy();
    psql.stdin.destroy();
    await Promise.allSettled([script.ended, psql.ended]);
    throw error;
  }
  return () => psql.stdin.end('COMMIT;\n') && psql.ended;
}

// Development, tests and benchmarks take only the server and the role from DATABASE_URL.
// They work in databases of their own, whose names start with `cadran_`.
import pg from 'pg';
import { environment } from '../server/core/config.js';
import { StartError } from '../server/core/errors.js';

const DEFAULT_SERVER = 'postgres://postgres:postgres@localhost:5432';

const ADVICE = `Start PostgreSQL with the line that fits, then try again:

  Homebrew  brew services start postgresql@17 && export DATABASE_URL=postgres://$USER@localhost:5432
  Debian    sudo service postgresql start && sudo -u postgres psql -c "ALTER ROLE postgres PASSWORD 'postgres'"
  Docker    docker run -d -p 127.0.0.1:5432:5432 -e POSTGRES_PASSWORD=postgres postgres:17

For any other server, set DATABASE_URL=postgres://user:password@host:5432, with a role that has CREATEDB.`;

function serverUrl() {
  const address = environment().DATABASE_URL || DEFAULT_SERVER;
  if (!URL.canParse(address)) throw new StartError(`DATABASE_URL is not an address.\n\n${ADVICE}`);
  return new URL(address);
}

export const databaseUrl = (name) => Object.assign(serverUrl(), { pathname: `/cadran_${name}` }).href;

const quoted = (name) => pg.escapeIdentifier(`cadran_${name}`);

async function onServer(work) {
  const url = Object.assign(serverUrl(), { pathname: '/postgres' });
  const client = new pg.Client({ connectionString: url.href, connectionTimeoutMillis: 5000 });
  try {
    await client.connect();
    return await work(client);
  } catch (error) {
    const reason = error.code === 'ECONNREFUSED' ? 'nothing is listening there' : error.message;
    throw new StartError(`Cannot use PostgreSQL at ${url.host}: ${reason}.\n\n${ADVICE}`);
  } finally {
    await client.end();
  }
}

async function exists(client, name) {
  const found = await client.query('SELECT FROM pg_database WHERE datname = $1', [`cadran_${name}`]);
  return found.rowCount > 0;
}

/** Creates `cadran_<name>` unless it exists, and gives its address. */
export const ensureDatabase = (name) =>
  onServer(async (client) => {
    if (!(await exists(client, name)))
      await client.query(`CREATE DATABASE ${quoted(name)} TEMPLATE template0 ENCODING 'UTF8'`);
    return databaseUrl(name);
  });

export const dropDatabase = (name) =>
  onServer((client) => client.query(`DROP DATABASE IF EXISTS ${quoted(name)} WITH (FORCE)`));

export const hasDatabase = (name) => onServer((client) => exists(client, name));

export const renameDatabase = (name, newName) =>
  onServer((client) => client.query(`ALTER DATABASE ${quoted(name)} RENAME TO ${quoted(newName)}`));

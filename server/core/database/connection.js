import DataLoader from 'dataloader';
import pg from 'pg';
import { ConnectionError, DatabaseError, Model, Sequelize } from 'sequelize';
import { StartError } from '../errors.js';
import { PipelinedLink } from './link.js';

const definitions = [];

/** This process's connection pool, once `openDatabase` has run. */
export let sequelize;

/** Features declare their models as they load; they are bound to the database when it opens. */
export function defineModel(tableName, attributes) {
  const model = class extends Model {};
  definitions.push({ model, tableName, attributes });
  return model;
}

// Rows hold instants as ISO strings, as replies and the app do. Going through Date is a tenth of a request.
// Sequelize keeps connections in UTC, so PostgreSQL writes them as `2027-01-08 09:00:00.25+00`.
const asIso = (text) =>
  `${text.slice(0, 10)}T${text.slice(11, 19)}.${`${text.slice(20, -3)}000`.slice(0, 3)}Z`;

function afterConnect(client) {
  client.setTypeParser(pg.types.builtins.TIMESTAMPTZ, asIso);
  // PostgreSQL says that it is ending a connection a moment before it does, and the pool would lend it meanwhile.
  client.connection.on('errorMessage', ({ code }) => /^(57P|25P03)/.test(code) && client.end());
}

export async function openDatabase(url) {
  sequelize = new Sequelize(url, {
    logging: false,
    // Rows are plain objects everywhere: building model instances doubles the cost of a list.
    query: { raw: true },
    define: { timestamps: false },
    hooks: { afterConnect },
    pool: { max: 10, acquire: 10_000, idle: 60_000 },
    dialectModule: { ...pg, Client: PipelinedLink },
    dialectOptions: { application_name: 'cadran' },
  });
  for (const { model, tableName, attributes } of definitions) {
    model.init(attributes, { sequelize, tableName, modelName: tableName });
  }
  try {
    await sequelize.authenticate();
  } catch (error) {
    if (!(error instanceof ConnectionError)) throw error;
    const { host, port, database } = sequelize.config;
    const reason = error.message || error.parent.code;
    throw new StartError(
      `Cannot open "${database}" on PostgreSQL at ${host}:${port}: ${reason}\nCheck DATABASE_URL.`,
    );
  }
}

export const closeDatabase = () => sequelize.close();

export const transact = (work) => sequelize.transaction(work);

const STATEMENTS_A_CONNECTION = 300;
const MOST_UNPREPARED = 2000;
const statementNames = new WeakMap();
const unpreparedOn = new WeakMap();

// Filters combine into thousands of statements, and each that is kept costs PostgreSQL memory.
function nameOn(connection, text) {
  if (!statementNames.has(connection)) statementNames.set(connection, new Map());
  const names = statementNames.get(connection);
  if (!names.has(text) && names.size < STATEMENTS_A_CONNECTION) names.set(text, `cadran_${names.size}`);
  if (!names.has(text)) unpreparedOn.set(connection, (unpreparedOn.get(connection) ?? 0) + 1);
  return names.get(text);
}

/** One that is full of statements that are no longer used makes way for a new one. */
function giveBack(connection) {
  const { connectionManager } = sequelize;
  if (unpreparedOn.get(connection) > MOST_UNPREPARED) connectionManager.destroyConnection(connection);
  else connectionManager.releaseConnection(connection);
}

export const quoted = (columns) => columns.map((column) => `"${column}"`).join(', ');

/** Gives the rows, or else the error. */
const ask = (connection, { text, values, planAnew }) =>
  connection.query({ name: planAnew ? undefined : nameOn(connection, text), text }, values).then(
    ({ rows }) => rows,
    (error) => new DatabaseError(error),
  );

async function askAll(statements) {
  const connection = await sequelize.connectionManager.getConnection();
  try {
    return await Promise.all(statements.map((each) => ask(connection, each)));
  } finally {
    giveBack(connection);
  }
}

// A trip costs more than a short read, so those that start together, as Home's do, share one.
// A write could wait for a lock, and would hold up the others.
const reads = new DataLoader(askAll, { cache: false, maxBatchSize: 16 });

async function outcomeOf(statement, transaction) {
  // When one of several steps that run together fails, the others go on. The connection may be another's by then.
  if (transaction?.finished) return new Error('The transaction has ended.');
  if (transaction) return ask(transaction.connection, statement);
  if (!statement.planAnew && statement.text.startsWith('SELECT')) return reads.load(statement);
  return (await askAll([statement]))[0];
}

/**
 * Runs a statement that PostgreSQL plans once for each connection, and gives its rows. Sequelize has no way
 * to do this, and building and planning a short query costs more than running it. `text` holds no values.
 * `planAnew` is for one whose best plan depends on its values, such as a search.
 */
export async function runPrepared(text, values, transaction, { planAnew } = {}) {
  const outcome = await outcomeOf({ text, values, planAnew }, transaction);
  if (outcome instanceof Error) throw outcome;
  return outcome;
}

/** Makes transactions that name the same key take turns. */
export const takeTurn = (key, transaction) =>
  runPrepared('SELECT pg_advisory_xact_lock(hashtextextended($1, 0))', [key], transaction);

/** The same for transactions that may run together, though not with one that has taken the turn. */
export const shareTurn = (key, transaction) =>
  runPrepared('SELECT pg_advisory_xact_lock_shared(hashtextextended($1, 0))', [key], transaction);

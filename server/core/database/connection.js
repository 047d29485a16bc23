import { ConnectionError, Model, Sequelize } from 'sequelize';
import { StartError } from '../errors.js';

const definitions = [];

/** This process's connection pool, once `openDatabase` has run. */
export let sequelize;

/** Features declare their models as they load; they are bound to the database when it opens. */
export function defineModel(tableName, attributes) {
  const model = class extends Model {};
  definitions.push({ model, tableName, attributes });
  return model;
}

export async function openDatabase(url) {
  sequelize = new Sequelize(url, {
    logging: false,
    // Rows are plain objects everywhere: building model instances doubles the cost of a list.
    query: { raw: true },
    define: { timestamps: false },
    pool: { max: 10, acquire: 10_000, idle: 60_000 },
    dialectOptions: { application_name: 'cadran', keepAlive: true, connectionTimeoutMillis: 5000 },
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

/** Makes transactions that name the same key take turns. */
export const takeTurn = (key, transaction) =>
  sequelize.query('SELECT pg_advisory_xact_lock(hashtextextended($1, 0))', { bind: [key], transaction });

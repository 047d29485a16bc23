import { DatabaseError } from 'sequelize';
import { sequelize } from './connection.js';

const names = new Map();

export const quoted = (columns) => columns.map((column) => `"${column}"`).join(', ');

/**
 * Runs a statement that PostgreSQL plans once for each connection, and gives its rows. Sequelize has no way
 * to do this, and building and planning a short query costs more than running it. `text` holds no values.
 */
export async function runPrepared(text, values, transaction) {
  if (!names.has(text)) names.set(text, `cadran_${names.size}`);
  const { connectionManager } = sequelize;
  const connection = transaction?.connection ?? (await connectionManager.getConnection());
  try {
    return (await connection.query({ name: names.get(text), text, values })).rows;
  } catch (error) {
    throw new DatabaseError(error);
  } finally {
    if (!transaction) connectionManager.releaseConnection(connection);
  }
}

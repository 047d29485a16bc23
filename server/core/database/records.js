import { randomUUID } from 'node:crypto';
import { conflict } from '../errors.js';
import { sequelize, takeTurn, transact } from './connection.js';
import { quoted, runPrepared } from './prepared.js';

export const newRecord = (viewer, id = randomUUID()) => ({
  id,
  workspaceId: viewer.workspaceId,
  createdById: viewer.id,
  createdAt: new Date(),
});

export async function insertAll(model, rows, options) {
  if (rows.length === 0) return [];
  return sequelize
    .getQueryInterface()
    .bulkInsert(model.tableName, rows, { ...options, returning: true }, model.getAttributes());
}

/** Gives the stored row or, with `ignoreDuplicates`, null if a constraint turned it away. */
export async function insert(model, row, { transaction, ignoreDuplicates } = {}) {
  const columns = Object.keys(row);
  const text = `INSERT INTO "${model.tableName}" (${quoted(columns)})
    VALUES (${columns.map((_, index) => `$${index + 1}`)}) ${ignoreDuplicates ? 'ON CONFLICT DO NOTHING' : ''}
    RETURNING ${quoted(Object.keys(model.getAttributes()))}`;
  const [stored] = await runPrepared(text, Object.values(row), transaction);
  return stored ?? null;
}

export async function updateAll(model, where, changes, transaction) {
  const [, rows] = await model.update(changes, { where, transaction, returning: true, validate: false });
  return rows ?? [];
}

export async function update(model, record, changes, transaction) {
  const [stored] = await updateAll(model, { id: record.id }, changes, transaction);
  return stored ?? record;
}

/** The record that this viewer already created under `id`, if any. Anyone else's is a conflict. */
export async function findRepeat(model, viewer, id, transaction) {
  const earlier = await model.findByPk(id, { transaction });
  if (earlier && earlier.createdById !== viewer.id) throw conflict('id_taken');
  return earlier;
}

/** Runs `create(newRecord, transaction)`, unless the request is a repeat: that gets the first one's record. */
export const createOnce = (model, viewer, id, create) =>
  transact(async (transaction) => {
    if (id) await takeTurn(id, transaction);
    return (await findRepeat(model, viewer, id, transaction)) ?? create(newRecord(viewer, id), transaction);
  });

export const pick = (record, fields) => Object.fromEntries(fields.map((field) => [field, record[field]]));

/** Gives a function from a value of `field` to the rows that have it. */
export function indexBy(rows, field) {
  const groups = new Map(rows.map((row) => [row[field], []]));
  for (const row of rows) groups.get(row[field]).push(row);
  return (value) => groups.get(value) ?? [];
}

import { randomUUID } from 'node:crypto';
import sql from 'sql-template-tag';
import { conflict } from '../errors.js';
import { mapInTurns } from '../turns.js';
import { key, UUID } from './columns.js';
import { defineModel, quoted, runPrepared, takeTurn, transact } from './connection.js';

// Triggers fill it.
defineModel('deleted_records', { id: key(UUID) });

export const newRecord = (viewer, id = randomUUID()) => ({
  id,
  workspaceId: viewer.workspaceId,
  createdById: viewer.id,
  createdAt: new Date(),
});

const columnLists = new Map();

export function columnsOf(model) {
  if (!columnLists.has(model)) columnLists.set(model, quoted(Object.keys(model.getAttributes())));
  return columnLists.get(model);
}

/** The row that meets a condition, if any. `lock` is one of a transaction's `LOCK`, or true for the strongest. */
export async function findRow(model, condition, { attributes, transaction, lock } = {}) {
  const columns = attributes ? quoted(attributes) : columnsOf(model);
  const locking = lock ? `FOR ${lock === true ? transaction.LOCK.UPDATE : lock}` : '';
  const text = `SELECT ${columns} FROM "${model.tableName}" AS record WHERE ${condition.text} ${locking}`;
  return (await runPrepared(text, condition.values, transaction))[0] ?? null;
}

export const findById = (model, id, options) => findRow(model, sql`id = ${id}`, options);

// Rows travel as one JSON parameter, so a statement is the same however many there are.
const givenRows = (model, columns) =>
  `SELECT ${quoted(columns)} FROM json_populate_recordset(NULL::"${model.tableName}", $1)`;

// ON CONFLICT alone would wait for a deletion that is under way, and then bring the record back.
const neverStored = (
  model,
) => `AS given WHERE coalesce((SELECT id FROM "${model.tableName}" WHERE id = given.id),
  (SELECT id FROM deleted_records WHERE id = given.id)) IS NULL`;

/**
 * Inserts rows that have the same columns. `ignoreDuplicates` leaves out those that a constraint turns away, and
 * records that have been deleted.
 */
export async function insertAll(model, rows, { transaction, ignoreDuplicates } = {}) {
  if (rows.length === 0) return [];
  const columns = Object.keys(rows[0]);
  const filter = ignoreDuplicates && columns.includes('createdById') ? neverStored(model) : '';
  const text = `INSERT INTO "${model.tableName}" (${quoted(columns)}) ${givenRows(model, columns)} ${filter}
    ${ignoreDuplicates ? 'ON CONFLICT DO NOTHING' : ''} RETURNING ${columnsOf(model)}`;
  return runPrepared(text, [`[${(await mapInTurns(rows, JSON.stringify)).join()}]`], transaction);
}

export const insert = async (model, row, options) => (await insertAll(model, [row], options))[0] ?? null;

export async function updateAll(model, where, changes, transaction) {
  const [, rows] = await model.update(changes, { where, transaction, returning: true, validate: false });
  return rows ?? [];
}

/** Gives the record as stored after the changes. An undefined change is none. */
export async function update(model, record, changes, transaction) {
  const changed = Object.keys(changes).filter((column) => changes[column] !== undefined);
  if (changed.length === 0) return record;
  const text = `UPDATE "${model.tableName}" SET (${quoted(changed)}) = (${givenRows(model, changed)})
    WHERE id = $2 RETURNING ${columnsOf(model)}`;
  return (await runPrepared(text, [JSON.stringify([changes]), record.id], transaction))[0];
}

/** The record that this viewer already created under `id`, if any. Anyone else's is a conflict, as is a deleted one. */
export async function findRepeat(model, viewer, id, transaction) {
  const text = `SELECT ${columnsOf(model)} FROM (SELECT * FROM "${model.tableName}" WHERE id = $1) AS kept
    FULL JOIN (SELECT id FROM deleted_records WHERE id = $1) AS deleted USING (id)`;
  const [earlier = null] = id ? await runPrepared(text, [id], transaction) : [];
  if (earlier && !earlier.createdAt) throw conflict('already_deleted');
  if (earlier && earlier.createdById !== viewer.id) throw conflict('id_taken');
  return earlier;
}

/** Runs `create(newRecord, transaction)`, unless the request is a repeat: that gets the first one's record. */
export const createOnce = (model, viewer, id, create) =>
  transact(async (transaction) => {
    const [, repeat] = id
      ? await Promise.all([takeTurn(id, transaction), findRepeat(model, viewer, id, transaction)])
      : [];
    return repeat ?? create(newRecord(viewer, id), transaction);
  });

export function pick(record, fields) {
  const picked = {};
  for (const field of fields) picked[field] = record[field];
  return picked;
}

/** Gives a function from a value of `field` to the rows that have it. */
export function indexBy(rows, field) {
  const groups = new Map(rows.map((row) => [row[field], []]));
  for (const row of rows) groups.get(row[field]).push(row);
  return (value) => groups.get(value) ?? [];
}

import * as fields from '@cadran/common/schemas/fields.js';
import { literal, Op } from 'sequelize';
import * as z from 'zod';
import { invalid } from '../errors.js';
import { sequelize } from './connection.js';

// Wider than what can be typed: a shift can resume in 2100, and a folded name can start with a space.
const CURSORS = {
  DATE: z.tuple([fields.instant, fields.id]),
  DATEONLY: z.tuple([z.iso.date().startsWith('2'), fields.id]),
  INTEGER: z.tuple([z.int32(), fields.id]),
  TEXT: z.tuple([fields.storable(z.string()), fields.id]),
};

const cursorOf = (row, key) =>
  Buffer.from(JSON.stringify([typeof key === 'function' ? key(row) : row[key], row.id])).toString(
    'base64url',
  );

/** The `[key, id]` of the last row of the page before. */
export function readCursor(cursor, type) {
  try {
    return CURSORS[type].parse(JSON.parse(Buffer.from(cursor, 'base64url')));
  } catch {
    throw invalid('cursor', 'invalid.cursor');
  }
}

function after(model, cursor, [key, direction]) {
  const [value, id] = readCursor(cursor, model.getAttributes()[key].type.key);
  const [past, from] = direction === 'DESC' ? [Op.lt, Op.lte] : [Op.gt, Op.gte];
  return { [key]: { [from]: value }, [Op.or]: [{ [key]: { [past]: value } }, { id: { [past]: id } }] };
}

/** Joins conditions, skipping those that don't apply: `allOf(from && { date: from })`. */
export const allOf = (...conditions) => ({ [Op.and]: conditions.filter(Boolean) });

/** A page out of rows that were read with a limit of one more. `key` names the column of their order, or gives it. */
export function pageFrom(rows, limit, key) {
  const items = rows.slice(0, limit);
  return { items, nextCursor: rows.length > limit ? cursorOf(items.at(-1), key) : null };
}

/** One page, in the order of `[key, direction]` and then of id. */
export async function findPage(model, { limit, cursor }, { where, order, attributes }) {
  const [key, direction] = order;
  const rows = await model.findAll({
    attributes,
    where: allOf(where, cursor && after(model, cursor, order)),
    order: [order, ['id', direction]],
    limit: limit + 1,
  });
  return pageFrom(rows, limit, key);
}

/** Rows whose columns hold every word of `q`, whatever the letter case and accents. */
export function matching(q, columns) {
  if (!q) return undefined;
  const text = `folded(concat_ws(' ', ${columns.map((column) => `"${column}"`).join(', ')}))`;
  return allOf(
    ...q.split(/\s+/).map((word) => literal(`strpos(${text}, folded(${sequelize.escape(word)})) > 0`)),
  );
}

/** Rows in whose indexed `words` each word of `q` starts one. */
export const withWords = (q) => q && literal(`words @@ starts_of(${sequelize.escape(q)})`);

/** The filters of a query that are plain columns. */
export const filtersOf = (query, columns) =>
  Object.fromEntries(
    columns.filter((column) => query[column] !== undefined).map((column) => [column, query[column]]),
  );

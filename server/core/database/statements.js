// For the reads that Sequelize can't express. The `sql` tag keeps values apart from the statement's text.
import sql, { join, raw } from 'sql-template-tag';
import { runPrepared } from './connection.js';

/** Joins conditions, skipping those that don't apply, as `allOf` does for Sequelize. */
export const every = (...conditions) => join([sql`true`, ...conditions.filter(Boolean)], ' AND ');
export const anyOf = (...conditions) => join([sql`false`, ...conditions.filter(Boolean)], ' OR ', '(', ')');

// PostgreSQL takes an array for ten values, and would plan a statement about one member anew each time.
export const isAmong = (column, ids) =>
  ids.length === 1 ? sql`${column} = ${ids[0]}` : sql`${column} = ANY(${ids})`;

/** A value that the planner can't see. Knowing it, it would plan anew each time for no better plan. */
export const unseen = (value, type) => sql`(SELECT ${value}::${raw(type)})`;

/** As `matching` in lists.js, for the expression `text`. */
export const holdsWords = (text, q) =>
  q &&
  sql`NOT EXISTS (SELECT FROM unnest(${q.split(/\s+/)}::text[]) AS word WHERE strpos(folded(${text}), folded(word)) = 0)`;

export const rowsOf = ({ text, values }, transaction, options) =>
  runPrepared(text, values, transaction, options);

/** The rows of several named statements, in one trip. They come as JSON, which has no instants or decimals. */
export async function rowsOfEach(statements) {
  const lists = Object.entries(statements).map(
    ([name, statement]) =>
      sql`(SELECT coalesce(json_agg(found), '[]') FROM (${statement}) AS found) AS ${raw(name)}`,
  );
  return (await rowsOf(sql`SELECT ${join(lists)}`))[0];
}

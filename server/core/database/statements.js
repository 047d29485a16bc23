// For the reads that Sequelize can't express. The `sql` tag keeps values apart from the statement's text.
import sql, { join } from 'sql-template-tag';
import { runPrepared } from './connection.js';

/** Joins conditions, skipping those that don't apply, as `allOf` does for Sequelize. */
export const every = (...conditions) => join([sql`true`, ...conditions.filter(Boolean)], ' AND ');
export const anyOf = (...conditions) => join([sql`false`, ...conditions.filter(Boolean)], ' OR ', '(', ')');

// PostgreSQL takes an array for ten values, and would plan a statement about one member anew each time.
export const isAmong = (column, ids) =>
  ids.length === 1 ? sql`${column} = ${ids[0]}` : sql`${column} = ANY(${ids})`;

/** As `matching` in lists.js, for the expression `text`. */
export const holdsWords = (text, q) =>
  q &&
  sql`NOT EXISTS (SELECT FROM unnest(${q.split(/\s+/)}::text[]) AS word WHERE strpos(folded(${text}), folded(word)) = 0)`;

export const rowsOf = ({ text, values }, transaction, options) =>
  runPrepared(text, values, transaction, options);

import { literal } from 'sequelize';
import { entries } from './policy.js';
import { filtered } from './reading.js';

/** Rows of `{ date, hours, count }`, for the entries that a list's query finds. */
export const totalsByDate = async (viewer, query) =>
  entries.all(viewer, {
    attributes: ['date', [literal('sum(hours)'), 'hours'], [literal('count(*)::integer'), 'count']],
    where: await filtered(viewer, query),
    group: ['date'],
  });

import sql from 'sql-template-tag';
import { seenThrough } from '../../core/access/seen.js';
import { bestMatches } from '../../core/database/textSearch.js';
import { Ticket } from './models.js';
import { tickets } from './policy.js';

const title = sql`'#' || number || ' ' || title`;

export const searchTickets = (asked) =>
  bestMatches(asked, {
    model: Ticket,
    shown: tickets.shows(asked.viewer, 'hit'),
    title,
    columns: sql`${title} AS title, description AS text, status`,
  });

export const seenTickets = seenThrough(tickets);

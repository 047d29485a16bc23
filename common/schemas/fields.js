// A schema's message is a translation key; i18n/fieldErrors.js turns it into words.
import * as z from 'zod';
import { LIMITS } from '../limits.js';
import { iso } from '../time.js';

// PostgreSQL can store neither NUL nor half of a surrogate pair.
const UNSTORABLE = /[\0\ud800-\udfff]/u;

export const storable = (schema) => schema.refine((value) => !UNSTORABLE.test(value), 'invalid.characters');
const thisCentury = (schema) => schema.refine((value) => value.startsWith('20'), 'invalid.century');

export const id = z.guid().toLowerCase();
export const name = storable(z.string().trim().min(1).max(LIMITS.name));
export const text = storable(z.string().trim().max(LIMITS.text));
export const requiredText = text.min(1);
export const search = storable(z.string().trim().max(LIMITS.name));
export const email = z
  .string()
  .trim()
  .toLowerCase()
  .min(1)
  .max(LIMITS.name, { abort: true })
  .regex(z.regexes.html5Email, 'invalid.email');

export const date = thisCentury(z.iso.date());
// Not `z.iso.time`, which OpenAPI publishes as a time with seconds and an offset.
export const time = z.string().regex(/^([01]\d|2[0-3]):[0-5]\d$/, 'invalid.time');
// Rewritten in UTC to the millisecond, since Sequelize can't read every offset and fraction that ISO allows.
export const instant = thisCentury(z.iso.datetime({ offset: true, abort: true }).overwrite(iso));
export const weekday = z.int().min(1).max(7);
export const weekdays = z
  .array(weekday)
  .min(1)
  .max(7)
  .overwrite((days) => [...new Set(days)].sort());

export const byId = z.object({ id });

/** A list's query: paging, a search, and its own filters, all optional. */
export const listOf = (filters = {}) =>
  z
    .object({ cursor: z.string().max(8000), q: search, ...filters })
    .partial()
    .extend({ limit: z.coerce.number().int().min(1).max(LIMITS.pageMax).default(LIMITS.page) });

/** The options of a `refine` that reports `message` on one field. */
export const on = (field, message, params) => ({ path: [field], error: message, params });

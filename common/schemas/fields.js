// A schema's message is a translation key; i18n/fieldErrors.js turns it into words.
import * as z from 'zod';
import { CURRENCIES } from '../currencies.js';
import { LIMITS } from '../limits.js';
import { hasPileOfMarks } from '../text.js';
import { iso } from '../time.js';

// PostgreSQL can store neither NUL nor half of a surrogate pair.
const UNSTORABLE = /[\0\ud800-\udfff]/u;

export const storable = (schema) =>
  schema.refine((value) => !UNSTORABLE.test(value) && !hasPileOfMarks(value), {
    error: 'invalid.characters',
    abort: true,
  });
const thisCentury = (schema) => schema.refine((value) => value.startsWith('20'), 'invalid.century');

const BREAK = /[\t-\r\u0085\u2028\u2029]/;
const onOneLine = (value) => value.replace(/[\s\u0085]+/g, (gap) => (BREAK.test(gap) ? ' ' : gap)).trim();

/** Text for one line. As when it is pasted into such a field, a line break or a tab becomes a space. */
export const line = (length = LIMITS.name) => storable(z.string().trim().max(length)).overwrite(onOneLine);

export const id = z.guid().toLowerCase();
export const name = line().min(1);
export const text = storable(z.string().trim().max(LIMITS.text));
export const requiredText = text.min(1);
export const search = line();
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

const amountLike = (pattern) =>
  z
    .string('invalid.amount')
    .regex(pattern, { error: 'invalid.amount', abort: true })
    .regex(/^-?\d{1,12}\b/, 'invalid.amountTooBig');
export const amount = amountLike(/^\d+(\.\d{1,6})?$/);
export const signedAmount = amountLike(/^-?\d+(\.\d{1,6})?$/);
export const currency = name.toUpperCase().refine((code) => CURRENCIES.includes(code), 'invalid.currency');

/** A filter that takes one of these values, or several with commas between them. Gives an array. */
export const someOf = (values) =>
  z
    .string()
    .describe(`Any of ${values.join(', ')}, with commas between them.`)
    .refine((given) => given.split(',').every((value) => values.includes(value)), {
      error: 'invalid.oneOf',
      params: { values: values.join(', ') },
    })
    .transform((given) => values.filter((value) => given.split(',').includes(value)));

export const byId = z.object({ id });

/** A list's query: paging, a search, and its own filters, all optional. */
export const listOf = (filters = {}) =>
  z
    .object({ cursor: z.string().max(8000), q: search, ...filters })
    .partial()
    .extend({ limit: z.coerce.number().int().min(1).max(LIMITS.pageMax).default(LIMITS.page) });

/** The options of a `refine` that reports `message` on one field. */
export const on = (field, message, params) => ({ path: [field], error: message, params });

export const inOrder = (schema) =>
  schema.refine(({ from, to }) => !from || !to || from <= to, on('to', 'invalid.lastBeforeFirst'));

/** The body of a write that may have waited on a device. */
export const queued = (fields) =>
  z
    .object({
      ...fields,
      offline: z.boolean().optional(),
      deviceTime: instant.optional().describe("The device's clock at the tap."),
      sentAt: instant.optional().describe("The device's clock when this request left."),
    })
    .refine(({ offline, deviceTime }) => !offline || deviceTime, on('deviceTime', 'invalid.required'));

// Wrong, huge and deeply nested values for each field that a schema declares.
import { randomUUID } from 'node:crypto';
import { HOUR, iso, ms } from '@cadran/common/time.js';
import { times } from './assertions.js';
import { fieldsOf, kindOf, NOW, TODAY } from './inputs.js';

// 255 characters that each unfold into several, in an order that doesn't compress.
const SWELLING = String.fromCodePoint(...times(255, (n) => 0x3300 + (((n * n * n + 7 * n) % 257) % 88)));
const TEXTS = [
  '',
  'a\0b',
  '\ud800',
  `'"\\ $1 :id ? %_ %{x}`,
  '__proto__',
  '\u0301',
  SWELLING,
  '\u202e\r\nBcc: a@example.com',
  'x'.repeat(10_000),
];
const DATES = ['0000-01-01', '2027-02-29', '2000-01-01', '2099-12-31', '9999-12-31', '+275760-09-13', NOW];
const INSTANTS = [
  '0000-01-01T00:00:00.000Z',
  '2000-01-01T00:00:00Z',
  '2099-12-31T23:59:59Z',
  '2016-12-31T23:59:60Z',
  ...['24:00:00Z', '20:00:00', '20:00:00+99:99'].map((time) => `${TODAY}T${time}`),
];
// Odd ways to write the instant that a valid request holds, which get further than an odd instant does.
const RESPELLINGS = [
  (valid) => valid.replace(':00.000Z', '-00:00'),
  (valid) => valid.replace('000Z', `${'9'.repeat(30)}Z`),
  (valid) => iso(ms(valid) + 23 * HOUR).replace('Z', '+23:00'),
];
const NUMBERS = [-1, 0.5, 2 ** 53, 1e308, 5e-324, 'NaN'];
const CURSORS = [
  ...[null, {}, [], [TODAY, 'id']],
  ...[
    null,
    { gt: 1 },
    ...TEXTS.slice(0, 4),
    ...DATES,
    ...INSTANTS,
    ...RESPELLINGS.map((respell) => respell(iso(NOW))),
  ].map((key) => [key, randomUUID()]),
].map((cursor) => Buffer.from(JSON.stringify(cursor)).toString('base64url'));
const MANY_IDS = times(2000, () => randomUUID());
const HUGE = 'x'.repeat(200_000);

// Deeper than JSON.stringify can go, so `jsonOf` puts it in the place of its name.
export const DEEP = `${'[{"a":'.repeat(5000)}1${'}]'.repeat(5000)}`;
const WRONG_TYPES = [undefined, null, true, 7, ['a'], { a: 1, length: 1e9, toString: 1 }, HUGE, 'DEEP'];

export const jsonOf = (value) => JSON.stringify(value)?.replace('"DEEP"', DEEP);

function oddValuesFor([place, name], { type, format, enum: choices }) {
  const byKind = {
    date: DATES,
    'date-time': [...INSTANTS, ...RESPELLINGS],
    uuid: [randomUUID().toUpperCase(), '00000000-0000-0000-0000-000000000000'],
    string: choices ? ['__proto__'] : TEXTS,
    integer: NUMBERS,
    number: NUMBERS,
    array: [[], [[1]], [0], MANY_IDS, (valid) => [valid, valid].flat()],
  };
  return new Set([
    ...(place === 'body' ? WRONG_TYPES : ['7']),
    'a\0b',
    ...(name === 'cursor' ? CURSORS : (byKind[format] ?? byKind[type] ?? [])),
  ]);
}

/** A field and all that is nested in it, each as `[path, JSON Schema]`. */
const slotsIn = (path, kind) => [
  [path, kind],
  ...Object.entries(kind.properties ?? {}).flatMap(([name, inner]) => slotsIn([...path, name], inner)),
  ...(kind.items ? slotsIn([...path, 0], kind.items) : []),
];

function replaced(valid, [key, ...rest], odd) {
  if (key === undefined) return typeof odd === 'function' ? odd(valid ?? iso(NOW)) : odd;
  return Object.assign(key === 0 ? [] : {}, valid, { [key]: replaced(valid?.[key], rest, odd) });
}

/** Functions that each spoil one value in a valid `{ params, query, body }`. */
export const spoilersOf = (declared) =>
  fieldsOf(declared)
    .flatMap(({ place, name, field }) => slotsIn([place, name], kindOf(field)))
    .flatMap(([path, kind]) =>
      [...oddValuesFor(path, kind)].map((odd) => (input) => replaced(input, path, odd)),
    );

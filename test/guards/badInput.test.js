import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import { inspect } from 'node:util';
import { HOUR, iso, ms } from '@cadran/common/time.js';
import { routes } from '../../server/features/index.js';
import { everyItem } from '../support/api.js';
import { times } from '../support/assertions.js';
import { setClock } from '../support/clock.js';
import { createCompany } from '../support/company.js';
import { fieldsOf, kindOf, NOW, send, TODAY, withValue } from '../support/inputs.js';
import { serverForFile } from '../support/server.js';
import { readingRoutes, worldOf } from '../support/world.js';

setClock(NOW);
const server = await serverForFile();
const company = await createCompany(server);
const { admin, report, workspace } = company;
const world = worldOf(company);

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
const BODIES = [
  'null',
  '[]',
  '{}',
  '"text"',
  '{"a":',
  '{"__proto__":{"id":1}}',
  '['.repeat(20_000) + ']'.repeat(20_000),
];

function oddValuesFor({ place, name, field }) {
  const { type, format, enum: choices } = kindOf(field);
  const byKind = {
    date: DATES,
    'date-time': [...INSTANTS, ...RESPELLINGS],
    uuid: [randomUUID().toUpperCase(), '00000000-0000-0000-0000-000000000000'],
    string: choices ? ['__proto__'] : TEXTS,
    integer: NUMBERS,
    number: NUMBERS,
    array: [[], [null], [[1]], [0], times(2000, () => randomUUID())],
  };
  const wrongTypes =
    place === 'body' ? [undefined, null, true, 7, ['a'], { a: 1 }, 'x'.repeat(200_000)] : ['7'];
  return new Set([
    ...wrongTypes,
    'a\0b',
    ...(name === 'cursor' ? CURSORS : (byKind[format] ?? byKind[type] ?? [])),
  ]);
}

const spoiling = (slot) => (odd) => (input) =>
  withValue(input, slot, typeof odd === 'function' ? odd(input[slot.place][slot.name] ?? iso(NOW)) : odd);

/** Functions that each spoil one thing in a valid request. */
const spoilersOf = (route) => [
  ...fieldsOf(route).flatMap((slot) => [...oddValuesFor(slot)].map(spoiling(slot))),
  ...(route.body ? BODIES : []).map((raw) => (input) => ({ ...input, raw })),
];

for (const route of routes.filter((each) => fieldsOf(each).length > 0)) {
  test(`${route.name} does not fail on bad input`, async (t) => {
    t.after(() => admin.api.patch('/workspace', workspace));
    const member = route.body ? await company.hire() : report;
    let input;
    for (const spoil of spoilersOf(route)) {
      input ??= await world.input(route, member);
      const { status } = await send(world.callerFor(route, member), route, spoil(input));
      if (status >= 500) {
        const { err } = server.logs.findLast((line) => line.err);
        assert.fail(`${status}, "${err.message}", for ${inspect(spoil(input), { maxStringLength: 200 })}`);
      }
      // A write that went through may have used its record up.
      if (status < 400 && route.method !== 'get') input = undefined;
    }
  });
}

test('whatever of that was stored, every list can still be read to its end', async () => {
  for (const { path } of readingRoutes.filter(({ query, params }) => query?.shape.cursor && !params)) {
    const { items } = await everyItem(admin.api, path, { limit: 20 });
    assert.equal(new Set(items.map((item) => JSON.stringify(item))).size, items.length, path);
  }
});

import assert from 'node:assert/strict';

/** Asserts the fields that `expected` names, and no others. */
export function assertHas(actual, expected) {
  assert.deepEqual(Object.fromEntries(Object.keys(expected).map((key) => [key, actual[key]])), expected);
}

export const times = (count, make) => Array.from({ length: count }, (_, index) => make(index));

/** How API calls that run together end, counted, as in `{ ok: 1, already_decided: 2 }`. */
export async function outcomesOf(calls) {
  const counts = {};
  for (const { reason } of await Promise.allSettled(calls)) {
    const outcome = reason ? (reason.code ?? reason.message) : 'ok';
    counts[outcome] = (counts[outcome] ?? 0) + 1;
  }
  return counts;
}

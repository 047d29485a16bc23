import { setImmediate as nextTurn } from 'node:timers/promises';

const ITEMS_A_TURN = 250;

/** A `map` that lets other requests through while it goes over a long list. */
export async function mapInTurns(items, make) {
  const made = [];
  for (const item of items) {
    if (made.push(make(item)) % ITEMS_A_TURN === 0) await nextTurn();
  }
  return made;
}

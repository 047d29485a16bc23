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

const REST_PER_MS_WORKED = 30;
const LONGEST_REST = 1000;

/** Gives `add(items)`. `work(items)` runs at once if it has rested, and the longer it takes, the more it gathers. */
export function paced(work) {
  const waiting = [];
  let resting = null;

  function run() {
    resting = null;
    if (waiting.length === 0) return;
    const started = performance.now();
    work(waiting.splice(0));
    const rest = Math.min(REST_PER_MS_WORKED * (performance.now() - started), LONGEST_REST);
    resting = setTimeout(run, rest).unref();
  }

  return (items) => {
    waiting.push(...items);
    if (!resting) run();
  };
}

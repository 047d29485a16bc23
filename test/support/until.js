import { setTimeout } from 'node:timers/promises';

const PATIENCE_MS = 30_000;

/** Asks again and again, and gives the first answer that is truthy. `what` names it if none comes. */
export async function until(ask, what = String(ask)) {
  // Tests may have stopped `Date`.
  const deadline = performance.now() + PATIENCE_MS;
  while (performance.now() < deadline) {
    const answer = await ask();
    if (answer) return answer;
    await setTimeout(10);
  }
  throw new Error(`Gave up waiting for ${what}`);
}

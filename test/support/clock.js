import { mock } from 'node:test';

/**
 * Stops this process's `Date`, and so the clock of a server within it, at an instant. Timers run as usual.
 * Call it first before the server starts, or its scheduler works through every minute that was skipped.
 */
export function setClock(instant) {
  mock.timers.reset();
  mock.timers.enable({ apis: ['Date'], now: new Date(instant) });
}

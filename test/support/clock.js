import { mock } from 'node:test';

/**
 * Stops this process's `Date`, and so the clock of a server within it, at an instant. Timers run as usual.
 * Call it first before the server starts, or its scheduler works through every minute that was skipped.
 */
export function setClock(instant) {
  mock.timers.reset();
  mock.timers.enable({ apis: ['Date'], now: new Date(instant) });
}

/** Moves `Date` by some milliseconds, and leaves it running. It also serves in a page, so it uses nothing outside itself. */
export function moveClock(lead) {
  const Real = Date;
  const now = () => Real.now() + lead;
  globalThis.Date = new Proxy(Real, {
    construct: (target, given, derived) =>
      Reflect.construct(Real, given.length > 0 ? given : [now()], derived),
    get: (target, key) => (key === 'now' ? now : Real[key]),
  });
}

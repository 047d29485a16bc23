import assert from 'node:assert/strict';
import { test } from 'node:test';
import { addDays, DAY, iso, ms, tappedAt } from '@cadran/common/time.js';
import { DUE_FILTERS, isDue, rankOf } from '@cadran/common/work/tasks.js';
import { fc } from '../support/properties.js';
import { inListOrder, IS_DUE, PRIORITIES, STATUSES } from '../support/taskModel.js';

const NOW = ms('2027-03-01T12:00:00Z');

const instants = fc
  .oneof(fc.constant(NOW), fc.integer({ min: ms('2000-01-01'), max: ms('2099-12-31') }))
  .map(iso);
const tasks = fc.record({
  status: fc.constantFrom(...STATUSES),
  priority: fc.constantFrom(...PRIORITIES),
  dueDate: fc.option(instants.map((instant) => instant.slice(0, 10))),
  createdAt: instants,
  completedAt: instants,
});

test('ranks sort by status, then open tasks by due date, priority and age, and done ones latest first', () => {
  fc.assert(
    fc.property(tasks, tasks, (a, b) => assert.equal(rankOf(a) < rankOf(b), inListOrder(a, b) < 0)),
    { numRuns: 1000 },
  );
});

test('each due filter lets through its own days, and a task that is done is never late', () => {
  const today = '2027-03-01';
  const dates = [null, ...[-400, -1, 0, 1, 6, 7].map((days) => addDays(today, days))];
  for (const due of Object.keys(DUE_FILTERS)) {
    for (const task of dates.flatMap((dueDate) => STATUSES.map((status) => ({ dueDate, status }))))
      assert.equal(isDue(task, due, today), IS_DUE[due](task, today), JSON.stringify([due, task]));
  }
});

test("a queued tap is as old as its device says, whatever that device's clock shows", () => {
  fc.assert(
    fc.property(fc.nat(30 * DAY), fc.integer({ min: -400 * DAY, max: 400 * DAY }), (age, skew) => {
      const tap = { offline: true, deviceTime: iso(NOW + skew - age), sentAt: iso(NOW + skew) };
      assert.equal(tappedAt(tap, NOW), iso(NOW - age));
    }),
  );
});

test("a tap is never in the future, and one that didn't wait takes the server's time", () => {
  const [past, future] = [iso(NOW - DAY), iso(NOW + DAY)];
  assert.equal(tappedAt({ offline: true, deviceTime: past }, NOW), past);
  for (const tap of [
    {},
    { deviceTime: past },
    { offline: true, deviceTime: future },
    { offline: true, deviceTime: iso(NOW), sentAt: past },
  ])
    assert.equal(tappedAt(tap, NOW), iso(NOW));
});

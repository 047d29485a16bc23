import { iso, ms, SECOND } from '@cadran/common/time.js';
import { backoff } from '../utils/backoff.js';
import { oneAtATime } from '../utils/oneAtATime.js';
import { ALREADY_DELETED } from './http.js';

const OFFLINE_AFTER = 10 * SECOND;
const SENT_ITEMS_KEPT = 30;
const NOT_REFUSALS = [401, 408, 429];

const keyOf = (id) => `outbox/${id}`;
export const isRefusal = ({ status }) => status >= 400 && status < 500 && !NOT_REFUSALS.includes(status);

// Someone may have set the clock back meanwhile.
const ageOf = (item) => Math.abs(Date.now() - ms(item.deviceTime));

export const isHeld = (item) => item.state === 'pending' && item.holdFor > 0;

function requestFor(item) {
  const stamp = () => ({
    deviceTime: item.deviceTime,
    sentAt: iso(Date.now()),
    offline: ageOf(item) > OFFLINE_AFTER,
  });
  return { method: item.method, url: item.url, data: item.data, stamp };
}

/**
 * Writes that must not be lost. Each is stored before it shows, and sent in order within its `lane`.
 * An item is `pending`, then `failed` with its `error`, or `sent` with its `result`. The last ones sent are
 * kept, so that a screen can lay them over data that was fetched before they were `settled`.
 */
export function createOutbox({ shelf, send, onChange, onSettled }) {
  const lanes = new Map();
  const inTurn = oneAtATime();
  let items = [];
  let lastMark = 0;
  let holdTimer = null;
  let closed = false;

  /** A number above every one given so far, and above `earlier`, whatever the device's clock does. */
  const mark = (earlier = 0) => (lastMark = Math.max(Date.now(), lastMark + 1, earlier + 1));

  /** Changes run one at a time. Each gives the new items once storage has them. */
  function edit(change) {
    return inTurn(async () => {
      if (closed) return;
      items = (await change()).sort((a, b) => a.order - b.order);
      if (closed) return;
      onChange(items);
      awaitNextHold();
      for (const lane of new Set(items.map((item) => item.lane))) advance(lane);
    });
  }

  const without = (id) => items.filter((item) => item.id !== id);

  async function withStored(item) {
    await shelf.write(keyOf(item.id), item);
    return [...without(item.id), item];
  }

  const amend = (id, changesTo) =>
    edit(async () => {
      const item = items.find((each) => each.id === id);
      if (!item) return [...items];
      // On a full device the stored item stays as it was, and is at worst sent again.
      const amended = { ...item, ...changesTo(item) };
      return withStored(amended).catch(() => [...without(id), amended]);
    });

  const remove = (id) => edit(() => shelf.remove(keyOf(id)).then(() => without(id)));

  function awaitNextHold() {
    const timeLeft = (item) => item.holdFor - ageOf(item);
    const [next] = items.filter(isHeld).sort((a, b) => timeLeft(a) - timeLeft(b));
    clearTimeout(holdTimer);
    if (next)
      holdTimer = setTimeout(() => amend(next.id, () => ({ holdFor: 0 })), Math.max(0, timeLeft(next)));
  }

  async function deliver(item) {
    const outcome = await send(requestFor(item), item).then(
      (result) => ({ state: 'sent', result: item.dropsResult ? null : result }),
      (error) => (isRefusal(error) ? { state: 'failed', error } : Promise.reject(error)),
    );
    // An earlier try got through, and someone has since deleted what it made.
    if (outcome.error?.code === ALREADY_DELETED) return remove(item.id);
    if (outcome.state === 'sent' && item.leavesWhenSent) return remove(item.id);
    await amend(item.id, () => ({ ...outcome, settled: mark() }));
    if (!closed) onSettled({ ...item, ...outcome });
    const sent = items.filter(({ state, module }) => state === 'sent' && module === item.module);
    for (const old of sent.slice(0, -SENT_ITEMS_KEPT)) await remove(old.id);
    return undefined;
  }

  async function advance(name) {
    if (!lanes.has(name)) lanes.set(name, { failures: 0 });
    const lane = lanes.get(name);
    const item = items.find((each) => each.lane === name && each.state === 'pending');
    if (closed || lane.busy || !item || isHeld(item)) return;

    clearTimeout(lane.timer);
    lane.busy = true;
    lane.failures = await deliver(item).then(
      () => 0,
      () => lane.failures + 1,
    );
    lane.busy = false;
    if (!closed) lane.timer = setTimeout(() => advance(name), lane.failures && backoff(lane.failures));
  }

  return {
    mark,
    remove,

    /**
     * Queues `{ id, kind, lane, module, method, url, data, holdFor?, dropsResult?, leavesWhenSent? }`.
     * Resolves once it is stored.
     */
    add(fields) {
      const item = { holdFor: 0, ...fields, state: 'pending', deviceTime: iso(Date.now()), order: mark() };
      return edit(() => withStored(item));
    },

    /** Ends an item's hold, adding to its data unless the hold has already run out. */
    release: (id, data) =>
      amend(id, (item) => ({ holdFor: 0, data: { ...item.data, ...(ageOf(item) <= item.holdFor && data) } })),

    retry: (id) => amend(id, () => ({ state: 'pending', error: null })),

    /** Takes an item back if it is still held, and so cannot have left. Gives whether it was. */
    async withdraw(id) {
      let held = false;
      await edit(async () => {
        held = items.some((item) => item.id === id && isHeld(item));
        return held ? shelf.remove(keyOf(id)).then(() => without(id)) : [...items];
      });
      return held;
    },

    /** Reads storage, which another tab may have changed, and sends what waits without further delay. */
    resume: () =>
      edit(async () => {
        const stored = await shelf.readAll(keyOf(''));
        lastMark = Math.max(lastMark, ...stored.map((item) => item.settled ?? item.order));
        return stored;
      }),

    close() {
      closed = true;
      clearTimeout(holdTimer);
      for (const lane of lanes.values()) clearTimeout(lane.timer);
    },
  };
}

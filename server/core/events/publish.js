import { runtime } from '../runtime.js';
import { notify, reportGap } from './bus.js';

const GATHER_MS = 25;
// A NOTIFY holds under 8,000 bytes, envelope included.
const BATCH_BYTES = 7500;
const OWNERS_AT_ONCE = 150;

let batch = [];
let bytes = 0;
let timer = null;
let sending = Promise.resolve();

const send = (events) =>
  notify('changes', events).catch((error) => {
    runtime.log.warn({ err: error }, 'could not send events');
    reportGap();
  });

/** Batches go one at a time, which keeps their order and leaves the pool to requests. */
export function flushEvents() {
  clearTimeout(timer);
  const events = batch;
  [batch, bytes, timer] = [[], 0, null];
  if (events.length > 0) sending = sending.then(() => send(events));
  return sending;
}

function gather({ ownerIds, ...about }) {
  if (ownerIds.length > OWNERS_AT_ONCE) gather({ ...about, ownerIds: ownerIds.slice(OWNERS_AT_ONCE) });
  const event = { ...about, ownerIds: ownerIds.slice(0, OWNERS_AT_ONCE) };
  const size = Buffer.byteLength(JSON.stringify(event)) + 1;
  if (bytes + size > BATCH_BYTES) flushEvents();
  batch.push(event);
  bytes += size;
  timer ??= setTimeout(flushEvents, GATHER_MS);
}

/**
 * Sends an event to every server, after the commit if there is to be one. It is a change,
 * `{ workspaceId, module, id, ownerIds }`, or one of frames.js, `{ frame, ownerIds, … }`.
 */
export function publish(event, transaction) {
  if (transaction) transaction.afterCommit(() => gather(event));
  else gather(event);
}

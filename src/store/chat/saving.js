import { byActivity } from './summaries.js';
import { stretchAround } from './threads.js';

// In characters. Android holds 2 MB under one key.
const BUDGET = 700_000;
const MOST_OF_ONE = BUDGET / 5;
const MOST_SUMMARIES = 300;

const sizes = new WeakMap();
const sizeOf = (record) => sizes.get(record) ?? sizes.set(record, JSON.stringify(record).length).get(record);

/** What the device keeps: the conversations, and the end of each thread, latest first, for as long as they fit. */
export function savedPartOf({ listed, summaries, threads, reads }) {
  const latest = byActivity(summaries).slice(0, MOST_SUMMARIES);
  const saved = {
    listed,
    reads,
    summaries: Object.fromEntries(latest.map((each) => [each.id, each])),
    threads: {},
  };
  let room = latest.reduce((left, summary) => left - sizeOf(summary), BUDGET);

  for (const { id } of latest.filter((summary) => threads[summary.id])) {
    const { messages } = stretchAround(threads[id]);
    const floor = Math.max(0, room - MOST_OF_ONE);
    let start = messages.length;
    while (start > 0 && room - sizeOf(messages[start - 1]) >= floor) room -= sizeOf(messages[(start -= 1)]);
    if (start === 0 || start < messages.length)
      saved.threads[id] = {
        ...threads[id],
        from: messages[start]?.seq ?? 1,
        messages: messages.slice(start),
      };
  }
  return saved;
}

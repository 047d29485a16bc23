// A thread is the messages of a conversation that the device holds, in order. It has them all `from` one `seq` on,
// and maybe stretches of older ones. It knows of every change up to its `version`. `refills` counts the times that
// its end came from a request, and not from a frame.
import { glimpseOf } from '@cadran/common/chat/messages.js';

const KEPT = 300;

/** Where a `seq` is, or would go. */
function placeOf(messages, seq) {
  let place = messages.length;
  while (place > 0 && messages[place - 1].seq >= seq) place -= 1;
  return place;
}

const follows = (messages, place) => messages[place]?.seq === messages[place - 1]?.seq + 1;

/** The later version of a message wins, whichever came first. Quotes follow their originals. */
export function withMessages(thread, incoming) {
  const bySeq = new Map(thread.messages.map((message) => [message.seq, message]));
  const isLater = ({ seq, version }) => !(bySeq.get(seq)?.version >= version);
  if (!incoming.some(isLater)) return thread;
  for (const message of incoming) if (isLater(message)) bySeq.set(message.seq, message);

  function requoted(message) {
    const original = message.replyTo && bySeq.get(message.replyTo.seq);
    return original?.version > message.replyTo?.version
      ? { ...message, replyTo: glimpseOf(original) }
      : message;
  }

  let { from } = thread;
  while (bySeq.has(from - 1)) from -= 1;
  return { ...thread, from, messages: [...bySeq.values()].sort((a, b) => a.seq - b.seq).map(requoted) };
}

/** A thread out of the latest page, and of what an `earlier` one has heard since that was read. */
export function threadFrom({ items, version, fetchedAt }, earlier) {
  const later = earlier?.messages.filter((message) => message.version > version) ?? [];
  const refills = (earlier?.refills ?? 0) + 1;
  return withMessages({ from: items.at(-1)?.seq ?? 1, version, fetchedAt, refills, messages: [] }, [
    ...items,
    ...later,
  ]);
}

/** The unbroken stretch that holds the message at `seq`, or else the latest, and whether it `isLatest`. */
export function stretchAround({ messages, from }, seq) {
  let start = seq < from ? placeOf(messages, seq) : -1;
  if (start < 0 || messages[start]?.seq !== seq)
    return { messages: messages.slice(placeOf(messages, from)), isLatest: true };
  let end = start + 1;
  while (follows(messages, start)) start -= 1;
  while (follows(messages, end)) end += 1;
  return { messages: messages.slice(start, end), isLatest: false };
}

/** Lets go of the start of a thread that has grown long. */
export function trimmed(thread) {
  if (thread.messages.length < 2 * KEPT) return thread;
  const messages = stretchAround(thread).messages.slice(-KEPT);
  return { ...thread, messages, from: messages[0].seq };
}

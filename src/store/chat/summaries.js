// A summary is a conversation as the server lists it, kept up by the frames that follow. It also has the highest
// version `heard` of, and is `unsure` when only the server can say how much is unread.
import { glimpseOf } from '@cadran/common/chat/messages.js';

const ACTIVITY = [
  'version',
  'lastSeq',
  'lastMessage',
  'activeAt',
  'readSeq',
  'unreadCount',
  'mentioned',
  'unsure',
];

export const isBehind = (summary) => summary.unsure || summary.heard > summary.version;

export const byActivity = (summaries) =>
  Object.values(summaries).sort((a, b) => (a.activeAt + a.id < b.activeAt + b.id ? 1 : -1));

export function readUpTo(summary, readSeq) {
  if (readSeq <= summary.readSeq) return summary;
  const unreadCount = Math.max(0, Math.min(summary.unreadCount, summary.lastSeq - readSeq));
  const unsure = unreadCount > 0;
  return { ...summary, readSeq, unreadCount, unsure, mentioned: unsure && summary.mentioned };
}

/** Frames may have overtaken the reply that brought `fetched`. */
export function withFetched(held, fetched) {
  const fresh = { ...fetched, heard: fetched.version, unsure: false };
  if (!held) return fresh;
  const kept =
    held.version > fetched.version && Object.fromEntries(ACTIVITY.map((field) => [field, held[field]]));
  const furthest = {
    heard: Math.max(held.heard, fresh.heard),
    seenSeq: Math.max(held.seenSeq, fresh.seenSeq),
  };
  const merged = readUpTo({ ...fresh, ...kept, ...furthest }, Math.max(held.readSeq, fetched.readSeq));
  return JSON.stringify(merged) === JSON.stringify(held) ? held : merged;
}

/** A change that doesn't come next only shows that some were missed. */
export function withChange(summary, message, myId) {
  const { seq, version, authorId, deletedAt } = message;
  const heard = Math.max(summary.heard, version);
  if (version !== summary.version + 1) return heard === summary.heard ? summary : { ...summary, heard };

  const next = { ...summary, version, heard };
  const isUnread = authorId !== myId && seq > summary.readSeq;
  if (seq >= summary.lastSeq) next.lastMessage = glimpseOf(message);
  if (seq > summary.lastSeq) {
    Object.assign(next, { lastSeq: seq, activeAt: message.createdAt });
    if (isUnread) next.unreadCount += 1;
  } else if (isUnread) {
    if (deletedAt) next.unreadCount = Math.max(0, next.unreadCount - 1);
    // This may be the message that mentioned them.
    next.unsure ||= summary.mentioned && Boolean(deletedAt ?? message.editedAt);
  }
  next.mentioned ||= isUnread && message.mentions.includes(myId);
  return next;
}

// What is being written: its `text`, in which a mention reads `@Name`, and the `picks` that say whose each is,
// as `{ id, name, start }`. So two namesakes stay apart.
import { mentionOf, splitAtMentions } from '@cadran/common/chat/messages.js';

// An @ that starts a word, and up to three words after it.
const ASKING = /(?:^|[\s(«“"'’])@((?:[^\s@]+ ){0,2}[^\s@]*)$/;
const LONGEST_ASKED = 80;

export const BLANK = { text: '', picks: [], attachmentIds: [] };

export const draftKeyOf = (conversationId) => `chat ${conversationId}`;
export const editKeyOf = (conversationId) => `chat edit ${conversationId}`;

const endOf = ({ start, name }) => start + name.length + 1;

function countSame(limit, isSame) {
  let count = 0;
  while (count < limit && isSame(count)) count += 1;
  return count;
}

/** Gives a writing another text, and the `caret` at the end of what changed. A mention that is cut into is text. */
export function retyped(writing, text) {
  const before = writing.text;
  const limit = Math.min(before.length, text.length);
  const head = countSame(limit, (place) => before[place] === text[place]);
  const tail = countSame(limit, (place) => before.at(-1 - place) === text.at(-1 - place));
  const kept = writing.picks.filter((pick) => endOf(pick) <= head);
  const moved = writing.picks
    .filter((pick) => endOf(pick) > head && pick.start >= before.length - tail)
    .map((pick) => ({ ...pick, start: pick.start + text.length - before.length }))
    .filter(({ start }) => kept.every((pick) => endOf(pick) <= start));
  return { ...writing, text, picks: [...kept, ...moved], caret: text.length - Math.min(tail, limit - head) };
}

/** The mention that is being typed at the caret, as `{ start, query }`, if there is one. */
export function askedAt({ text, picks, caret }) {
  const [, query] = (caret && ASKING.exec(text.slice(Math.max(0, caret - LONGEST_ASKED), caret))) || [];
  const start = caret - query?.length - 1;
  return query === undefined || picks.some((pick) => pick.start === start) ? null : { start, query };
}

/** Completes the mention at the caret. */
export function withPick(writing, { id, name }) {
  const { text, picks, caret } = writing;
  const { start } = askedAt(writing);
  const written = `@${name} `;
  const shifted = (pick) =>
    pick.start < start ? pick : { ...pick, start: pick.start + start + written.length - caret };
  return {
    ...writing,
    text: text.slice(0, start) + written + text.slice(caret),
    picks: [...picks.map(shifted), { id, name, start }].sort((a, b) => a.start - b.start),
    caret: start + written.length,
  };
}

/** The `body` to send, and its `mentionNames`. */
export const messageOf = ({ text, picks }) => ({
  body: picks
    .reduceRight(
      (body, pick) => body.slice(0, pick.start) + mentionOf(pick.id) + body.slice(endOf(pick)),
      text,
    )
    .trim(),
  mentionNames: Object.fromEntries(picks.map(({ id, name }) => [id, name])),
});

export function writingOf({ body, mentionNames }) {
  const writing = { ...BLANK, picks: [] };
  splitAtMentions(body).forEach((piece, index) => {
    const name = index % 2 === 1 && mentionNames[piece];
    if (name) writing.picks.push({ id: piece, name, start: writing.text.length });
    writing.text += name ? `@${name}` : piece;
  });
  return writing;
}

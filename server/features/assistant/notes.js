// Fits facts into a small model's context. Sizes are in bytes, which follow tokens better than characters do.
import { clipped } from '@cadran/common/text.js';
import { LEFT_OUT } from './facts.js';

// A line's number and its end.
const AROUND = 6;

export const sizeOf = (...texts) => texts.reduce((sum, text) => sum + Buffer.byteLength(text) + AROUND, 0);

export const withinBytes = (text, room) =>
  clipped(text, Math.max(1, Math.floor((text.length * room) / sizeOf(text))));

/** The first `items` for as long as they fit. */
export function firstWithin(room, items, textsOf) {
  let left = room;
  const end = items.findIndex((item) => (left -= sizeOf(...textsOf(item))) < 0);
  return end < 0 ? items : items.slice(0, end);
}

const sizeOfAll = (facts) => facts.reduce((sum, { text }) => sum + sizeOf(text), 0);

/** Sections share the room evenly, and what a short one doesn't need goes to the others. Each keeps its first facts. */
function fitted(sections, room) {
  const kept = new Map();
  let left = room;
  for (const section of sections.toSorted((a, b) => sizeOfAll(a) - sizeOfAll(b))) {
    const share = left / (sections.length - kept.size) - sizeOf(LEFT_OUT.text);
    const facts = firstWithin(share, section, ({ text }) => [text]).toSorted(
      (a, b) => (a.place ?? 0) - (b.place ?? 0),
    );
    kept.set(section, facts.length < section.length ? [...facts, LEFT_OUT] : facts);
    left -= sizeOfAll(kept.get(section));
  }
  return sections.map((section) => kept.get(section));
}

/** The `facts` that fit, and their `text`, in which each line has the number of one of the `sources`. */
export function notesOf(sections, room) {
  const sources = new Map();

  function numbered({ source, text }) {
    if (!source) return text;
    const key = source.id ?? source.kind;
    if (!sources.has(key)) sources.set(key, { source, number: sources.size + 1 });
    return `[${sources.get(key).number}] ${text}`;
  }

  const kept = fitted(
    sections.filter((section) => section.length > 0),
    room,
  );
  const text = kept.map((facts) => facts.map(numbered).join('\n')).join('\n\n');
  return { text, facts: kept.flat(), sources: [...sources.values()].map(({ source }) => source) };
}

// What a search shows of a text. `starts` are the beginnings, folded, of the words that it found.
import { clipped, folded } from './text.js';

export const WORD = /[\p{L}\p{N}\p{M}]+/gu;
const IN_A_WORD = /[\p{L}\p{N}]/u;
const LENGTH = 160;
const LEAD = 40;

const isFound = ([word], starts) => starts.some((start) => folded(word).startsWith(start));

/** The `[from, to]` of each word that was found. */
const marksIn = (text, starts) =>
  [...text.matchAll(WORD)]
    .filter((match) => isFound(match, starts))
    .map(({ 0: word, index }) => [index, index + word.length]);

function hasWordFrom(bare, start) {
  let at = bare.indexOf(start);
  while (at > 0 && IN_A_WORD.test(bare[at - 1])) at = bare.indexOf(start, at + 1);
  return at >= 0;
}

/** How many of the `starts` a line has. */
export function scoreOf(line, starts) {
  const bare = folded(line);
  return starts.filter((start) => hasWordFrom(bare, start)).length;
}

function bestOf(lines, starts) {
  let best = { place: 0, score: 0 };
  for (let place = 0; place < lines.length && best.score < starts.length; place += 1) {
    const score = scoreOf(lines[place], starts);
    if (score > best.score) best = { place, score };
  }
  return best.place;
}

function firstFound(line, starts) {
  if (scoreOf(line, starts) === 0) return 0;
  for (const match of line.matchAll(WORD)) if (isFound(match, starts)) return match.index;
  return 0;
}

function excerptOf(text, starts) {
  const lines = text.split('\n');
  const place = bestOf(lines, starts);
  const found = firstFound(lines[place], starts);
  const from = found > LEAD * 2 ? Math.min(found, lines[place].indexOf(' ', found - LEAD) + 1 || found) : 0;
  const shown = [lines[place].slice(from), ...lines.slice(place + 1, place + 8)]
    .join(' ')
    .slice(0, 4 * LENGTH);
  return clipped(`${from > 0 ? '…' : ''}${shown}`.replace(/\s+/g, ' ').trim(), LENGTH);
}

/** A record's `title` and the best `excerpt` of its text, and where the found words are in each. */
export function highlighted(title, text, starts) {
  const excerpt = excerptOf(text, starts);
  return { title, excerpt, marks: { title: marksIn(title, starts), excerpt: marksIn(excerpt, starts) } };
}

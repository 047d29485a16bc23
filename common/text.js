// Unicode doesn't take these apart.
const PLAINLY = { æ: 'ae', œ: 'oe', ß: 'ss', ø: 'o', ł: 'l', đ: 'd', ı: 'i' };

/** Without letter case and accents, for searching. */
export const folded = (text) =>
  text
    .normalize('NFD')
    .replace(/[\u0300-\u036f]/g, '')
    .toLowerCase()
    .replace(/[æœßøłđı]/g, (letter) => PLAINLY[letter]);

export const wordsIn = (text) => folded(text).match(/[^\s'’-]+/g) ?? [];

export const singular = (word) => word.replace(/(\p{L}{4})[sx]$/u, '$1');

/** Whether a text has each word of a search in it. */
export const holdsWords = (text, q) => wordsIn(q).every((word) => folded(text).includes(word));

/** Whether each word of a search starts a word of a text. */
export function startsWords(text, q) {
  const words = wordsIn(text);
  return wordsIn(q).every((start) => words.some((word) => word.startsWith(start)));
}

/** At most `length` characters, with none cut in two. */
export const clipped = (text, length) =>
  text.length > length ? `${text.slice(0, length - 1).replace(/[\ud800-\udbff]$/, '')}…` : text;

// Unicode doesn't take these apart.
const PLAINLY = { æ: 'ae', œ: 'oe', ß: 'ss', ø: 'o', ł: 'l', đ: 'd', ı: 'i' };

/** Without letter case and accents, for searching. */
export const folded = (text) =>
  text
    .normalize('NFD')
    .replace(/[\u0300-\u036f]/g, '')
    .toLowerCase()
    .replace(/[æœßøłđı]/g, (letter) => PLAINLY[letter]);

/** No script puts over 30 marks on a letter, and normalising them takes the square of their number. */
export const hasPileOfMarks = (text) => /\p{M}{31}/u.test(text);

const wordsIn = (text) => folded(text).match(/[^\s'’-]+/g) ?? [];

const NUMBERS = [
  [/(...)[sx]$/, '$1'],
  [/(..[sxzh])es$/, '$1'],
  [/(...)ies$/, '$1y'],
  [/(...)y$/, '$1ies'],
  [/(...)aux$/, '$1al'],
  [/(...)al$/, '$1aux'],
];

/** What a word may be in the singular, and its plural where that doesn't start with it. */
export const otherNumbersOf = (word) =>
  NUMBERS.filter(([ending]) => ending.test(word)).map(([ending, other]) => word.replace(ending, other));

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

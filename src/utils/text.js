/** Joins the parts that there are into one line. */
export const dotted = (...parts) => parts.filter(Boolean).join(' · ');

export const capitalised = (text) => text.charAt(0).toUpperCase() + text.slice(1);

// Unicode doesn't take these apart.
const PLAINLY = { æ: 'ae', œ: 'oe', ß: 'ss', ø: 'o', ł: 'l', đ: 'd', ı: 'i' };

/** Without letter case and accents, for searching. */
export const folded = (text) =>
  text
    .normalize('NFD')
    .replace(/[\u0300-\u036f]/g, '')
    .toLowerCase()
    .replace(/[æœßøłđı]/g, (letter) => PLAINLY[letter]);

export function initialsOf(name) {
  const words = name.split(/\s+/);
  const ends = words.length > 1 ? [words[0], words.at(-1)] : words;
  return ends.map((word) => [...word][0].toUpperCase()).join('');
}

const wordsIn = (text) => folded(text).split(/[\s'’-]+/);

/** Whether a text has each word of a search in it. */
export const holdsWords = (text, q) => wordsIn(q).every((word) => folded(text).includes(word));

/** Whether each word of a search starts a word of a text. */
export const startsWords = (text, q) =>
  wordsIn(q).every((start) => wordsIn(text).some((word) => word.startsWith(start)));

/** Joins the parts that there are into one line. */
export const dotted = (...parts) => parts.filter(Boolean).join(' · ');

export const capitalised = (text) => text.charAt(0).toUpperCase() + text.slice(1);

export function initialsOf(name) {
  const words = name.split(/\s+/);
  const ends = words.length > 1 ? [words[0], words.at(-1)] : words;
  return ends.map((word) => [...word][0].toUpperCase()).join('');
}

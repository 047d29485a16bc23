import { folded } from '@cadran/common/text.js';
import { iso } from '@cadran/common/time.js';

// How each month starts, in English or in French.
const MONTHS = [
  'jan',
  'fe[bv]',
  'mar',
  'a[pv]r',
  'ma[yi]',
  'jui?n',
  'jui?l',
  'aug|aou',
  'sep',
  'oct',
  'nov',
  'dec',
].map((start) => new RegExp(`^(${start})`));
const WEEKDAY = /^((mon|tue|wed|thu|fri|sat|sun|lun|mer|jeu|ven|sam|dim)[a-z]*|mardi)\b/;
// Mar is a French Tuesday only before a whole date. Otherwise it is March.
const TUESDAY = /^mar(?=\.? \d+(er)?( [a-z]+\.? |\/\d+\/)\d+$)/;
const TIME = /[t ]\d\d?[:h]\d\d.*/;
const LONGEST = 60;

const partsOf = (text) =>
  folded(text.slice(0, LONGEST))
    .replace(TIME, '')
    .replace(WEEKDAY, '')
    .replace(TUESDAY, '')
    .replace(/(?<=\d)(st|nd|rd|th|er)\b/, '')
    .replace(/^(20\d\d)(\d\d)(\d\d)?$/, '$1 $2 $3')
    .match(/\d+|[a-z]+/g) ?? [];

const isWord = (part) => /^[a-z]/.test(part);
const padded = (part) => String(part).padStart(2, '0');

function dateOf(year, month, day) {
  const rank = isWord(month) ? MONTHS.findIndex((start) => start.test(month)) + 1 : month;
  const date = `${year.length === 2 ? `20${year}` : year}-${padded(rank)}-${padded(day)}`;
  return /^\d{4}-\d\d-\d\d$/.test(date) && Date.parse(date) && iso(date).startsWith(date) ? date : undefined;
}

/** The date that a text is if days come first, and if months do. */
export function datesIn(text) {
  const [first, second, third, more] = partsOf(text);
  if (!third || more) return [];
  if (first.length === 4) return [dateOf(first, second, third), dateOf(first, second, third)];
  const [dayFirst, monthFirst] = [dateOf(third, second, first), dateOf(third, first, second)];
  // A month in words says nothing of the order in which the file writes its numbers.
  return [isWord(first) ? monthFirst : dayFirst, isWord(second) ? dayFirst : monthFirst];
}

/** The same for a month, which may be written as one of its days. */
export function monthsIn(text) {
  const [first, second, third] = partsOf(text);
  if (!second) return [];
  const whole = first.length === 4 && !isWord(first) ? dateOf(first, second, 1) : dateOf(second, first, 1);
  return (third ? datesIn(text) : [whole, whole]).map((date) => date?.slice(0, 7));
}

const MONTH_NAME =
  'jan(v|vier|uary)?|feb(ruary)?|fev(r|rier)?|mar(s|ch)?|a[pv]r(il)?|ma[yi]|june?|juin|july?|juil(let)?|aug(ust)?|aout|' +
  'sept?|oct|nov|dec|(septem|octo|novem|decem)b(er|re)';
const MONTH_ALONE = new RegExp(
  `(?<!\\b\\d\\d?(st|nd|rd|th|er)?[ /.-])\\b(((${MONTH_NAME})\\.?[ -]|\\d\\d[/.-])20\\d\\d|20\\d\\d-\\d\\d(?!-))\\b`,
  'g',
);
const LAST_DAY_OF_SPAN = /(?<=\d (au|to|-) )\d+[/.-]\d+[/.-]\d+/g;

/** The months that a title speaks of, in order. A single day, such as that of printing or of payment, names none. */
export function monthsNamedIn(title) {
  const text = folded(title).replace(/[^\S\n]+/g, ' ');
  const mentions = [MONTH_ALONE, LAST_DAY_OF_SPAN].flatMap((pattern) => text.match(pattern) ?? []);
  return [...new Set(mentions.flatMap(monthsIn).filter(Boolean))].sort();
}

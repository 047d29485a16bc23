import { folded } from '@cadran/common/text.js';
import { addDays, isDate, weekdayOf } from '@cadran/common/time.js';
import { DAY_NAMES } from './facts.js';

const WEEKDAYS = [
  ...DAY_NAMES.map(folded),
  'lundi',
  'mardi',
  'mercredi',
  'jeudi',
  'vendredi',
  'samedi',
  'dimanche',
];
const MONTHS = `january february march april may june july august september october november december
  janvier fevrier mars avril mai juin juillet aout septembre octobre novembre decembre`.split(/\s+/);
const NEAR = [/^(today|aujourd.hui)$/, /^(tomorrow|demain)$/, /^((the )?day after tomorrow|apres.demain)$/];

/** With no year, a day of a month is the next one. */
function dayOfMonth(words, today) {
  const month = MONTHS.findIndex((name) => words.split(/[ ,]+/).includes(name));
  const [, day] = /\b(\d\d?)(?:st|nd|rd|th|er)?\b/.exec(words) ?? [];
  if (month < 0 || !day) return undefined;
  const rest = [(month % 12) + 1, day].map((number) => `-${String(number).padStart(2, '0')}`).join('');
  return (/\b\d{4}\b/.exec(words)?.[0] ?? Number(today.slice(0, 4)) + Number(rest < today.slice(4))) + rest;
}

/** The date that words such as "next Friday" or "dans 3 jours" mean. A model is bad at counting days itself. */
export function dateMeant(said, today) {
  const words = folded(said)
    .trim()
    .replace(/^(by|on|this|pour|ce|le) | (morning|afternoon|evening|matin|apres.midi|soir)$/g, '');
  const [written = dayOfMonth(words, today)] = /\b\d{4}-\d\d-\d\d(?!\d)/.exec(words) ?? [];
  if (written) return isDate(written) ? written : undefined;

  const near = NEAR.findIndex((pattern) => pattern.test(words));
  if (near >= 0) return addDays(today, near);

  const [, count, unit] = /^(?:in|dans) (\d{1,3}|a|one|une?) (day|jour|week|semaine)s?$/.exec(words) ?? [];
  if (count) return addDays(today, (/\d/.test(count) ? count : 1) * (/week|semaine/.test(unit) ? 7 : 1));

  const named = words.replace(/^next | prochain$/, '');
  if (!WEEKDAYS.includes(named)) return undefined;
  const ahead = (WEEKDAYS.indexOf(named) + 8 - weekdayOf(today)) % 7;
  return addDays(today, ahead === 0 && named !== words ? 7 : ahead);
}

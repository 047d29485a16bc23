import { signsOf } from '@cadran/common/typedAmounts.js';
import { plain } from '../words.js';

// What a heading may add in brackets, and still mean the same figure.
const HARMLESS = {
  amount: /^(in|en|total|monthly|mensuel(le)?s?)?$/,
  days: /^(in|en|working|ouvres|opening|balance|solde|remaining|left|restants?|20\d\d)?$/,
};
const REMARK = /(?<=\()[^()]*(?=\))|[\p{Sc}%]/gu;

const namesOf = (currency) =>
  ['en', 'fr'].flatMap((language) =>
    [2, 1].map((count) =>
      new Intl.NumberFormat(language, { style: 'currency', currency, currencyDisplay: 'name' })
        .formatToParts(count)
        .find(({ type }) => type === 'currency')
        .value.replace(/[().]/g, '\\$&'),
    ),
  );

/** For each type of figure, a function that takes its own unit off a text, and leaves any other. */
export function unitsOf(currency) {
  const without = (units) => {
    const unit = new RegExp(`^(${units})(?!\\p{L})|(?<!\\p{L})(${units})$`, 'iu');
    return (text) => text.replace(unit, '').trim();
  };
  return {
    amount: without([...namesOf(currency), signsOf(currency)].join('|')),
    days: without('days?|jours?|d|j'),
  };
}

/** Whether a heading may be of another figure than its column's, as are "Gross (YTD)" and "CP (heures)". */
export function isOfAnother(heading, { type, names }, withoutUnit) {
  if (!HARMLESS[type]) return false;
  return (heading.match(REMARK) ?? [])
    .map(withoutUnit[type])
    .filter((remark) => !names.includes(plain(remark)))
    .flatMap((remark) => remark.split(/\s+/))
    .some((word) => /[\p{Sc}%]/u.test(word) || !HARMLESS[type].test(plain(word)));
}

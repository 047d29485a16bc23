import { amountsIn, signed } from '@cadran/common/typedAmounts.js';

const DECIMAL_MARKS = { en: '.', fr: ',' };

export const amountsTyped = (typed, isSigned) => (isSigned ? signed(amountsIn) : amountsIn)(typed);

/** What a form sends for a typed amount. A text with no single meaning becomes one that no schema takes. */
export function readAmount(typed, { isSigned } = {}) {
  const amounts = amountsTyped(typed, isSigned);
  return typed.trim() ? (amounts.length === 1 ? amounts[0] : '?') : null;
}

/** An amount as it can be typed with one meaning. Three decimals would pass for thousands, so they get a fourth. */
export const typeAmount = (amount, language) =>
  amount
    .replace(/\.0+$/, '')
    .replace(/\.\d{3}$/, '$&0')
    .replace('.', DECIMAL_MARKS[language]);

/** A typed percentage, or null. None is over 100, so 9.975 has one meaning. Empty is 0. */
export const readPercent = (typed) =>
  amountsIn(typed.replace(/%\s*$/, '').trim() || '0').find((amount) => Number(amount) <= 100) ?? null;

export const typePercent = (percent, language) => percent.replace('.', DECIMAL_MARKS[language]);

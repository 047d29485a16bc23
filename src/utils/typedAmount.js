const DECIMAL_MARKS = { en: '.', fr: ',' };

/** Gives the amount that a text is if `decimal` comes before its decimals and `group` may part its thousands. */
function readerFor(group, decimal) {
  const whole = `\\d*|[1-9]\\d{0,2}(?:[${group}]\\d{3})+|[1-9]\\d{0,2}(?:[\\s'’]\\d{3})+`;
  const pattern = new RegExp(`^(${whole})(?:[${decimal}](\\d*))?$`);
  return (text) => {
    const [, units, decimals] = pattern.exec(text) ?? [];
    return (units || decimals) && `${units.replace(/\D/g, '') || 0}${decimals ? `.${decimals}` : ''}`;
  };
}

const READERS = [readerFor(',', '.'), readerFor('.', ',')];

/** Each amount that a typed text can mean, in English or in French: `1 234,56` has one, and `1,234` two. */
export function amountsIn(typed) {
  const text = typed.replace(/^\s*[€$£¥]|[€$£¥]\s*$/, '').trim();
  return [...new Set(READERS.map((read) => read(text)).filter(Boolean))];
}

/** What a form sends for a typed amount. A text with no single meaning becomes one that no schema takes. */
export function readAmount(typed) {
  const amounts = amountsIn(typed);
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

const DECIMAL_MARKS = { en: '.', fr: ',' };

/** The amount that a text is if `decimal` comes before its decimals and `group` may part its thousands. */
function readWith(text, group, decimal) {
  const whole = `\\d*|[1-9]\\d{0,2}(?:[${group}]\\d{3})+|[1-9]\\d{0,2}(?:[\\s'’]\\d{3})+`;
  const [, units, decimals] = new RegExp(`^(${whole})(?:[${decimal}](\\d*))?$`).exec(text) ?? [];
  return (units || decimals) && `${units.replace(/\D/g, '') || 0}${decimals ? `.${decimals}` : ''}`;
}

/** Each amount that a typed text can mean, in English or in French: `1 234,56` has one, and `1,234` two. */
export function amountsIn(typed) {
  const text = typed.replace(/^\s*[€$£¥]|[€$£¥]\s*$/, '').trim();
  return [...new Set([readWith(text, ',', '.'), readWith(text, '.', ',')].filter(Boolean))];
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

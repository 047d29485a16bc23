/** Gives the amount that a text is if `decimal` comes before its decimals and `group` may part its thousands. */
function readerFor(group, decimal) {
  const whole = `\\d*|[1-9]\\d{0,2}(?:[${group}]\\d{3})+|[1-9]\\d{0,2}(?:[\\s'’]\\d{3})+`;
  const pattern = new RegExp(`^(${whole})(?:[${decimal}](\\d*))?$`);
  return (text) => {
    const [, units, decimals] = pattern.exec(text) ?? [];
    return (units || decimals) && `${units.replace(/\D/g, '') || 0}${decimals ? `.${decimals}` : ''}`;
  };
}

/** One for a decimal point, and one for a decimal comma. */
export const AMOUNT_READERS = [readerFor(',', '.'), readerFor('.', ',')];

/** Lets a function that gives the amounts in a text take a minus sign before it too. */
export const signed = (read) => (text) => {
  const [, minus, rest] = /^(\s*[-−–](?=.*\d))?(.*)$/s.exec(text);
  return read(rest).map((amount) => (minus && /^[\d.]*[1-9]/.test(amount) ? `-${amount}` : amount));
};

/** Each amount that a typed text can mean, in English or in French: `1 234,56` has one, and `1,234` two. */
export function amountsIn(typed) {
  const text = typed.replace(/^\s*[€$£¥]|[€$£¥]\s*$/, '').trim();
  return [...new Set(AMOUNT_READERS.map((read) => read(text)).filter(Boolean))];
}

/** A pattern for a currency's own code and signs. An amount that has another's is not an amount of it. */
export function signsOf(currency) {
  const signs = [
    ['en', 'symbol'],
    ['fr', 'symbol'],
    ['en', 'narrowSymbol'],
  ].map(
    ([language, currencyDisplay]) =>
      new Intl.NumberFormat(language, { style: 'currency', currency, currencyDisplay })
        .formatToParts(1)
        .find(({ type }) => type === 'currency').value,
  );
  return [currency, ...signs].join('|').replace(/[$.]/g, '\\$&').replace(/\s/g, '\\s?');
}

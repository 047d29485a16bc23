import { PERIOD_OF } from '@cadran/common/reports/periods.js';

/** The unit of which a period is exactly one, if any. */
export const unitOf = ({ from, to }, firstWeekday) =>
  Object.keys(PERIOD_OF).find((unit) => {
    const whole = PERIOD_OF[unit](from, firstWeekday);
    return whole.from === from && whole.to === to;
  });

export function nameOfPeriod({ from, to }, format) {
  const names = { day: format.day, month: format.monthOfYear, year: () => from.slice(0, 4) };
  return names[unitOf({ from, to }, format.weekOrder[0])]?.(from) ?? format.dates(from, to);
}

/** The few letters that stand for a bucket on an axis. */
export function tickOf({ from }, { unit, items }, format) {
  if (unit === 'day')
    return items.length > 7 ? String(Number(from.slice(8))) : format.day(from).split(' ')[0];
  if (unit === 'week') return format.date(from).replace(/ \d{4}$/, '');
  const year = from.slice(0, 4);
  if (unit === 'year') return year;
  // Past twelve, a month's name comes round again.
  return items.length > 12 ? `${format.shortMonth(from)} ${year}` : format.shortMonth(from);
}

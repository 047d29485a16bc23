import Big from 'big.js';
import { MIB } from './limits.js';

export const PAY_FIGURES = ['gross', 'deductions', 'tax', 'net'];
export const PAYSLIP_FILE = { types: ['application/pdf'], bytes: 10 * MIB };

export const netOf = ({ gross, deductions, tax }) => Big(gross).minus(deductions).minus(tax).toFixed();
export const addsUp = (figures) => Big(figures.net).eq(netOf(figures));

/** The sums of a payslip and the earlier ones of its year, in its currency, and their `count`. */
export function yearUpTo({ period, currency }, payslips) {
  const counted = payslips.filter(
    (each) =>
      each.currency === currency && each.period <= period && each.period.startsWith(period.slice(0, 4)),
  );
  const sumOf = (figure) => counted.reduce((sum, each) => sum.plus(each[figure]), Big(0)).toFixed();
  return {
    ...Object.fromEntries(PAY_FIGURES.map((figure) => [figure, sumOf(figure)])),
    count: counted.length,
  };
}

/** A period is a month, written YYYY-MM. */
export const PERIOD = /^20\d\d-(0[1-9]|1[0-2])$/;
export const isPeriod = (text) => PERIOD.test(text);

export function addPeriods(period, count) {
  const [year, month] = period.split('-').map(Number);
  return new Date(Date.UTC(year, month - 1 + count)).toISOString().slice(0, 7);
}

const months = {};

export function writePeriod(period, language) {
  months[language] ??= new Intl.DateTimeFormat(language, { month: 'long', year: 'numeric', timeZone: 'UTC' });
  return months[language].format(new Date(`${period}-01`));
}

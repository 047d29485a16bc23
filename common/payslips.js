import Big from 'big.js';
import { MIB } from './limits.js';

export const PAY_FIGURES = ['gross', 'deductions', 'tax', 'net'];
export const PAYSLIP_FILE = { types: ['application/pdf'], bytes: 10 * MIB };

export const netOf = ({ gross, deductions, tax }) => Big(gross).minus(deductions).minus(tax).toFixed();
export const addsUp = (figures) => Big(figures.net).eq(netOf(figures));

/** A period is a month, written YYYY-MM. */
export function addPeriods(period, count) {
  const [year, month] = period.split('-').map(Number);
  return new Date(Date.UTC(year, month - 1 + count)).toISOString().slice(0, 7);
}

const months = {};

export function writePeriod(period, language) {
  months[language] ??= new Intl.DateTimeFormat(language, { month: 'long', year: 'numeric', timeZone: 'UTC' });
  return months[language].format(new Date(`${period}-01`));
}

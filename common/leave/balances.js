// A balance is `{ type, daysTotal, daysUsed, closedYears }`, with its days as decimal strings. Each closed year,
// oldest first, is `{ renewedOn, daysLeft, cap }`: what it left, and how much of that could be carried over.
// `daysGranted` is how much of the total is this year's allowance.
import Big from 'big.js';
import { daysIn } from './days.js';

/** The workspace's setting that holds each type's allowance. */
export const ALLOWANCES = { annual: 'annualAllowance', sick: 'sickAllowance', unpaid: 'unpaidAllowance' };
export const LEAVE_SETTINGS = [...Object.values(ALLOWANCES), 'carryOverCap', 'leaveYearMonth'];

/** What can move a balance. */
export const CHANGE_KINDS = [
  'opened',
  'renewed',
  'adjusted',
  'allowance',
  'taken',
  'returned',
  'holiday_added',
  'holiday_removed',
];

export const asDays = (count) => Big(count).toFixed(2);

const least = (one, other) => (Big(one).lt(other) ? one : other);
const most = (one, other) => (Big(one).gt(other) ? one : other);

export const daysLeftIn = ({ daysTotal, daysUsed }) => asDays(Big(daysTotal).minus(daysUsed));

export const daysGained = (before, after) => asDays(Big(daysLeftIn(after)).minus(daysLeftIn(before)));

export const carriedFrom = ({ daysLeft, cap }) => least(daysLeft, cap ?? daysLeft);

/** The first day of the leave year that follows a date. */
export function renewalAfter(date, { leaveYearMonth }) {
  const dayIn = (year) => `${year}-${String(leaveYearMonth).padStart(2, '0')}-01`;
  const year = Number(date.slice(0, 4));
  return dayIn(dayIn(year) > date ? year : year + 1);
}

/**
 * A balance after a cost, or a refund. Days of a closed year count in that year, and reach the running
 * balance only as far as they change what was carried over.
 */
export function charged(balance, cost) {
  let later = cost;
  let gained = Big(0);
  const closedYears = balance.closedYears.map((year) => {
    const taken = daysIn(later.filter(({ date }) => date < year.renewedOn));
    const amended = { ...year, daysLeft: asDays(gained.plus(year.daysLeft).minus(taken)) };
    later = later.filter(({ date }) => date >= year.renewedOn);
    gained = Big(carriedFrom(amended)).minus(carriedFrom(year));
    return amended;
  });
  return {
    ...balance,
    closedYears,
    daysTotal: asDays(gained.plus(balance.daysTotal)),
    daysUsed: asDays(Big(balance.daysUsed).plus(daysIn(later))),
  };
}

export function affords(balance, cost) {
  const left = Big(daysLeftIn(charged(balance, cost)));
  return left.gte(0) || left.gte(daysLeftIn(balance));
}

/** A balance on the first day of a leave year. `approved` is the cost of the member's approved leave of its type. */
export function renewed(balance, renewedOn, approved, settings) {
  const ahead = daysIn(approved.filter(({ date }) => date >= renewedOn));
  const year = {
    renewedOn,
    daysLeft: asDays(most(Big(daysLeftIn(balance)).plus(ahead), 0)),
    cap: balance.type === 'annual' ? settings.carryOverCap : asDays(0),
  };
  return {
    ...balance,
    closedYears: [...balance.closedYears, year],
    daysTotal: asDays(Big(settings[ALLOWANCES[balance.type]]).plus(carriedFrom(year))),
    daysUsed: asDays(ahead),
    daysGranted: asDays(settings[ALLOWANCES[balance.type]]),
  };
}

/** The days that a renewal would not carry over, if no more leave were approved before it. */
export function daysLapsing(...renewal) {
  const year = renewed(...renewal).closedYears.at(-1);
  return asDays(Big(year.daysLeft).minus(carriedFrom(year)));
}

/** A balance with today's allowance in place of the one that it was granted, but not below the days that are used. */
export function regranted(balance, settings) {
  const rest = Big(balance.daysTotal).minus(balance.daysGranted);
  const total = most(
    rest.plus(settings[ALLOWANCES[balance.type]]),
    least(balance.daysUsed, balance.daysTotal),
  );
  return { ...balance, daysTotal: asDays(total), daysGranted: asDays(Big(total).minus(rest)) };
}

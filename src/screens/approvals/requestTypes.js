import { hoursBetween } from '@cadran/common/attendance/entries.js';
import { dotted } from '../../utils/text.js';
import { expenseRequest } from '../expenses/requestType.js';
import { leave } from '../leave/requestType.js';

/**
 * For each type in constants/requests.js: its `module`, the `screen` that asks for it and its `askLabel`.
 *
 * - `describe(request, t, format, today)`: a card's `title`, and the `when`, `before` and `after` of what would change.
 * - `Body`: shown in place of that change, with `{ request, own }`.
 * - `Actions`: shown under the decision in place of Withdraw, with `{ request, own, onWithdrawn }`.
 */
export const REQUEST_TYPES = {
  leave,

  shift_change: {
    module: 'attendance',
    screen: 'ShiftChange',
    askLabel: 'shiftChange.ask',
    describe(
      { kind, date, weekdays, newStart, newEnd, previousStart, previousEnd, status },
      t,
      format,
      today,
    ) {
      // One that is approved after its first day starts the day after.
      const isDated = date && (status !== 'pending' || date >= today);
      const from = isDated ? t('shifts.from', { date: format.date(date) }) : t('shiftChange.onceApproved');
      return {
        title: t(`shiftChange.titles.${kind}`),
        when: kind === 'one_day' ? format.longDay(date) : dotted(format.weekdays(weekdays), from),
        before: previousStart ? format.shift({ start: previousStart, end: previousEnd }) : t('status.off'),
        after: format.shift({ start: newStart, end: newEnd }),
      };
    },
  },

  correction: {
    module: 'attendance',
    screen: 'Correction',
    askLabel: 'correction.askForgotten',
    describe({ clockIn, clockOut, previousClockIn, previousClockOut }, t, format) {
      const [start, end] = [clockIn ?? previousClockIn, clockOut ?? previousClockOut];
      return {
        title: t(previousClockIn ? 'correction.title' : 'correction.forgottenTitle'),
        when: format.dayOf(start),
        before: previousClockIn ? format.span(previousClockIn, previousClockOut) : t('entry.noPunch'),
        after: dotted(format.span(start, end), end && format.hours(hoursBetween(start, end))),
      };
    },
  },

  expense: expenseRequest,
};

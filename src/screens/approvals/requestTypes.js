/** For each type of request: the `screen` that asks for it, and how to `describe` one in a card. */
export const REQUEST_TYPES = {
  shift_change: {
    icon: 'swap-horizontal',
    screen: 'ShiftChange',
    askLabel: 'shiftChange.ask',
    describe({ kind, date, newStart, newEnd, previousStart, previousEnd }, t, format) {
      const from = date ? t('shifts.from', { date: format.date(date) }) : t('shiftChange.onceApproved');
      return {
        title: t(`shiftChange.titles.${kind}`),
        when: kind === 'one_day' ? format.longDay(date) : from,
        before: previousStart ? format.shift({ start: previousStart, end: previousEnd }) : t('status.off'),
        after: format.shift({ start: newStart, end: newEnd }),
      };
    },
  },

  correction: {
    icon: 'clock-edit-outline',
    screen: 'Correction',
    askLabel: 'correction.askForgotten',
    describe({ clockIn, clockOut, previousClockIn, previousClockOut }, t, format) {
      const start = clockIn ?? previousClockIn;
      return {
        title: t(previousClockIn ? 'correction.title' : 'correction.forgottenTitle'),
        when: format.dayOf(start),
        before: previousClockIn ? format.span(previousClockIn, previousClockOut) : t('entry.noPunch'),
        after: format.span(start, clockOut ?? previousClockOut),
      };
    },
  },
};

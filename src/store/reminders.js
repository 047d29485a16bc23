// Reminders to clock in and out, which the phone itself holds so that they reach a closed app.
import { remindersOf } from '@cadran/common/attendance/reminders.js';
import { allows } from '@cadran/common/permissions.js';
import { timeIn } from '@cadran/common/time.js';
import { createAction, isAnyOf } from '@reduxjs/toolkit';
import { translators } from '../i18n/index.js';
import { createReminderKeeper } from '../services/reminders.js';
import { homeApi } from './homeApi.js';
import { withPunches } from './punches.js';
import { HOME_KEY } from './saved.js';

/** The member may have changed what the phone allows, which only applies to reminders set from then on. */
export const phoneSettingsVisited = createAction('reminders/phoneSettingsVisited');

const WORDS = {
  start: { title: 'reminders.clockIn', body: 'reminders.start' },
  end: { title: 'reminders.clockOut', body: 'reminders.end' },
  stillIn: { title: 'reminders.clockOut', body: 'reminders.stillIn' },
};

const homeIn = (state) => state.saved.find(({ key }) => key === HOME_KEY)?.data;

/** Gives null while there is no telling, and the phone then keeps what it has. */
function remindersIn(state, t) {
  if (!state.session.me || !state.preferences.reminders) return [];
  if (!homeIn(state)) return null;
  const { me, attendance, asOf } = homeIn(state);
  if (!allows(me.permissions, 'attendance.edit')) return [];
  const zone = me.workspace.timeZone;
  const sheet = withPunches({ ...attendance, asOf }, state.outbox, zone);
  return remindersOf(sheet, zone, Date.now()).map(({ kind, at, about }) => ({
    id: `${kind}-${at}`,
    at,
    title: t(WORDS[kind].title),
    body: t(WORDS[kind].body, { time: timeIn(about, zone) }),
  }));
}

const INPUTS = [
  homeIn,
  (state) => state.status.ready,
  (state) => state.session.me,
  (state) => state.preferences,
  (state) => state.outbox,
];

// With no signal Home never changes, and the days still go by.
const isOccasion = isAnyOf(phoneSettingsVisited, homeApi.home.matchRejected);

/** The reaction that keeps the phone's reminders in step with the store. */
export function keepReminders(phone) {
  const keep = createReminderKeeper(phone);
  return {
    predicate: (action, state, before) =>
      state.status.ready && (isOccasion(action) || INPUTS.some((input) => input(state) !== input(before))),
    effect(action, { getState }) {
      const t = translators[getState().preferences.language];
      const reminders = remindersIn(getState(), t);
      if (reminders)
        keep({ name: t('reminders.name'), reminders, afresh: phoneSettingsVisited.match(action) });
    },
  };
}

import { randomUUID } from 'node:crypto';
import { addDays, HOUR, iso, MINUTE, ms, spanOn } from '@cadran/common/time.js';
import { clockIn, clockOut } from '../../server/features/attendance/punches.js';
import { COMPANY, PEOPLE } from './company.js';
import { addWorkingDays } from './timeline.js';

// Past an entry's deadline, with room for a clock-out that comes after it.
const WELL_OVER = 5 * HOUR;

/**
 * Clocks someone in at `from` and, given `to`, out. Their phone has no signal before `signalAt`, and its
 * clock is `skew` ahead. Times are in milliseconds. Gives the entry's id.
 */
export function work(demo, who, { from, to, signalAt = 0, skew = 0, place }) {
  const id = randomUUID();

  function punch(service, tappedAt, fields) {
    const sentAt = Math.max(tappedAt, signalAt);
    const trace = {
      offline: sentAt > tappedAt,
      deviceTime: iso(tappedAt + skew),
      sentAt: iso(sentAt + skew),
    };
    demo.at(sentAt, () => service(demo.viewers[who], { ...fields, ...trace }));
  }

  punch(clockIn, from, { id, ...place });
  if (to) punch(clockOut, to, { entryId: id });
  return id;
}

/**
 * Takes a working day out of someone's routine, for a story to fill: 1 is the last that is well over, and 0
 * the one after it. Gives `start` and `end`: the time so many minutes after the shift's start, or its end.
 */
export function takeDay(demo, who, daysBack) {
  const { start, end, weekdays } = PEOPLE[who].shift;
  const spanOf = (date) => spanOn(date, start, end, COMPANY.timeZone);
  let over = demo.today;
  while (ms(spanOf(over).endsAt) + WELL_OVER > demo.now) over = addDays(over, -1);

  const date = addWorkingDays(addWorkingDays(over, 1, weekdays), -daysBack, weekdays);
  demo.scripted.add(`${who} ${date}`);
  const after = (instant) => (minutes) => ms(instant) + minutes * MINUTE;
  return { start: after(spanOf(date).startsAt), end: after(spanOf(date).endsAt) };
}

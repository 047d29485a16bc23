// The days that a manager has to look at. They are scripted so that each is there whatever the date.
import { iso, MINUTE } from '@cadran/common/time.js';
import { addEntry, changeEntry } from '../../server/features/attendance/hours.js';
import { takeDay, work } from './punches.js';
import { nextMorning } from './requests.js';

// Each is `[who, working days back, what happened]`. A `review` is what their manager made of it.
const DAYS = [
  // Missed clock-outs that wait. Théo remembered at home, which leaves a suggested time.
  ['theo', 1, ({ start, end }) => ({ from: start(12), to: end(262) })],
  ['moussa', 2, ({ start }) => ({ from: start(-6) })],
  ['camille', 3, ({ start }) => ({ from: start(-4) })],
  ['chloe', 2, ({ start }) => ({ from: start(2) })],

  // Missed clock-outs that were reviewed.
  [
    'camille',
    8,
    ({ start, end }) => ({
      from: start(-7),
      review: { clockOut: iso(end(15)), reason: 'We left together.' },
    }),
  ],
  ['fatou', 12, ({ start, end }) => ({ from: start(-3), review: { clockOut: iso(end(0)) } })],
  [
    'ines',
    7,
    ({ start }) => ({
      from: start(-41),
      review: { absent: true, reason: 'Off sick; clocked in by mistake.' },
    }),
  ],

  // No signal all day, no signal on arriving, and a phone whose clock is wrong.
  ['camille', 2, ({ start, end }) => ({ from: start(-3), to: end(8), signalAt: end(31) })],
  ['marie', 1, ({ start, end }) => ({ from: start(1), to: end(19), signalAt: start(48) })],
  ['ines', 1, ({ start, end }) => ({ from: start(9), to: end(14), signalAt: start(35), skew: -11 * MINUTE })],

  // Late today.
  ['theo', 0, ({ start, end }) => ({ from: start(24), to: end(27) })],
];

export function attendance(demo) {
  for (const [who, daysBack, story] of DAYS) {
    const day = takeDay(demo, who, daysBack);
    const { review, ...punches } = story(day);
    const id = work(demo, who, punches);
    if (review) nextMorning(demo, who, day.end(0), (manager) => changeEntry(manager, id, review));
  }

  // Absent today.
  takeDay(demo, 'priya', 0);

  const { start, end } = takeDay(demo, 'joao', 6);
  const hours = { clockIn: iso(start(0)), clockOut: iso(end(0)), reason: 'His phone was being repaired.' };
  nextMorning(demo, 'joao', end(0), (manager) =>
    addEntry(manager, { ...hours, memberId: demo.viewers.joao.id }),
  );
}

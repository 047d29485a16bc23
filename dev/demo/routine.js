// Everyone's ordinary days, drawn from their shifts and their habits.
import { scheduleOn } from '@cadran/common/attendance/shifts.js';
import { addDays, MINUTE, ms } from '@cadran/common/time.js';
import { indexBy } from '../../server/core/database/records.js';
import { shiftsOf } from '../../server/features/shifts/schedule.js';
import { COMPANY, HISTORY_DAYS, LOGINS, PEOPLE } from './company.js';
import { work } from './punches.js';

const WORKSHOP = { lat: 45.7316, lng: 4.8352 };

const minutes = (random, least, most) => random.between(least * MINUTE, most * MINUTE);

/** The day's stretches of work. Steady people overlap at each handover, so the workshop is never empty. */
function stretchesOf({ steady, oftenLate, lunch }, { startsAt, endsAt }, random) {
  const slips = (probability) => !steady && random.chance(probability);
  if (slips(0.03)) return [];
  const arrival = slips(oftenLate ? 0.3 : 0.05) ? [7, 45] : [-14, steady ? -2 : 4];
  const departure = slips(0.04) ? [-75, -20] : random.chance(0.1) ? [25, 80] : [1, 14];
  const from = ms(startsAt) + minutes(random, ...arrival);
  const to = ms(endsAt) + minutes(random, ...departure);
  if (!lunch || random.chance(0.2)) return [{ from, to }];

  const pause = ms(startsAt) + minutes(random, 195, 230);
  return [
    { from, to: pause },
    { from: pause + minutes(random, 40, 70), to },
  ];
}

/** Whoever tries a test login should find Clock in, so these members have just stepped out. */
const endedBy = (now, stretches) =>
  stretches
    .map(({ from, to }) => ({ from, to: Math.min(to, now - 10 * MINUTE) }))
    .filter(({ from, to }) => to - from > 30 * MINUTE);

function circumstances({ poorSignal }, { from }, random) {
  const near = (degrees) => Number((degrees + random.between(-30, 30) / 1e5).toFixed(5));
  return {
    place: random.chance(0.7) && { lat: near(WORKSHOP.lat), lng: near(WORKSHOP.lng) },
    signalAt: poorSignal && random.chance(0.25) ? from + minutes(random, 3, 50) : 0,
  };
}

async function planDay(demo, daysAgo) {
  const { now, random, scripted, today, viewers } = demo;
  const date = addDays(today, -daysAgo);
  const staff = Object.values(PEOPLE).filter(
    ({ who, joined, left = 0 }) => left <= daysAgo && daysAgo <= joined && !scripted.has(`${who} ${date}`),
  );
  const ids = staff.map(({ who }) => viewers[who].id);
  const shiftsFor = indexBy(await shiftsOf(ids, { from: date, to: date }), 'memberId');

  for (const person of staff) {
    const scheduled = scheduleOn(shiftsFor(viewers[person.who].id), date, COMPANY.timeZone);
    const stretches = scheduled ? stretchesOf(person, scheduled, random) : [];
    for (const stretch of LOGINS.includes(person.who) ? endedBy(now, stretches) : stretches) {
      work(demo, person.who, { ...stretch, ...circumstances(person, stretch, random) });
    }
  }
}

export function routine(demo) {
  for (let daysAgo = HISTORY_DAYS; daysAgo >= 0; daysAgo -= 1) {
    demo.on(addDays(demo.today, -daysAgo), '00:00', () => planDay(demo, daysAgo));
  }
}

// The demo company's past is played through the server's own services, with the clock set back to each
// scene. So it holds nothing that the rules would refuse, and its audit log is the real one.
import { WORKING_WEEK } from '@cadran/common/attendance/shifts.js';
import { addDays, dateIn, instantAt, ms, weekdayOf } from '@cadran/common/time.js';
import FakeTimers from '@sinonjs/fake-timers';
import { createRandom } from '../random.js';
import { COMPANY } from './company.js';

const SEED = 1924;

/** The date `count` working days after `date`, or before it if `count` is negative. */
export function addWorkingDays(date, count, weekdays = WORKING_WEEK) {
  if (count === 0) return date;
  const step = Math.sign(count);
  const next = addDays(date, step);
  return addWorkingDays(next, weekdays.includes(weekdayOf(next)) ? count - step : count, weekdays);
}

export function createTimeline(now) {
  const scenes = [];

  /** Adds a scene, unless its time has yet to come. A scene may add later ones. */
  function at(instant, act) {
    const time = ms(instant);
    if (time <= now) scenes.splice(scenes.findLastIndex((scene) => scene.time <= time) + 1, 0, { time, act });
  }

  async function play() {
    const clock = FakeTimers.install({ toFake: ['Date'] });
    try {
      while (scenes.length > 0) {
        const { time, act } = scenes.shift();
        clock.setSystemTime(time);
        await act();
      }
    } finally {
      clock.uninstall();
    }
  }

  return {
    now,
    today: dateIn(now, COMPANY.timeZone),
    random: createRandom(SEED),
    /** By short name, from the scene in which each joins. */
    viewers: {},
    /** The days, as `who date`, that a story has taken out of the routine. */
    scripted: new Set(),
    at,
    on: (date, time, act) => at(instantAt(date, time, COMPANY.timeZone), act),
    play,
  };
}

import { setClock } from './clock.js';

/** An instant in Paris in March 2027, which starts on a Monday and is in winter time until the 28th. */
export const march = (day, time) =>
  new Date(`2027-03-${String(day).padStart(2, '0')}T${time}+01:00`).toISOString();

/** What a punch carries when it was made at `deviceTime` and has waited in the queue. */
export const queued = (deviceTime) => ({ offline: true, deviceTime });

export function clockInAt({ api }, instant, punch) {
  setClock(instant);
  return api.post('/attendance/clock-in', punch);
}

export function clockOutAt({ api }, entry, instant, punch) {
  setClock(instant);
  return api.post('/attendance/clock-out', { entryId: entry.id, ...punch });
}

export const work = async (member, from, to) => clockOutAt(member, await clockInAt(member, from), to);

export const askForShift = ({ api }, change) =>
  api.post('/shift-changes', {
    kind: 'permanent',
    newStart: '10:00',
    newEnd: '18:00',
    reason: 'School run',
    ...change,
  });

export const askForCorrection = ({ api }, times) =>
  api.post('/attendance/corrections', { reason: 'Flat battery', ...times });

// Punches as items of the outbox, and what they add to the entries that the server knows of.
import { afterClockOut, isSettled, placeEntry, STILL_OPEN } from '@cadran/common/attendance/entries.js';
import { SECOND } from '@cadran/common/time.js';
import { aheadOf, queue, release } from './outbox.js';

const LOCATION_PATIENCE = 3 * SECOND;

const punch = (kind, id, data) => ({
  id,
  kind,
  data,
  lane: 'attendance',
  module: 'attendance',
  method: 'post',
  url: `/attendance/${kind}`,
});

/** The punch is stored at the tap. It leaves when `locate` answers, or without it after a moment. */
export const clockIn = (id, locate) => async (dispatch) => {
  await dispatch(queue({ ...punch('clock-in', id, { id }), holdFor: LOCATION_PATIENCE }));
  locate().then((place) => dispatch(release(id, place)));
};

export const clockOut = (id, entryId) => queue(punch('clock-out', id, { entryId }));

const isPunch = (item) => item.lane === 'attendance';
const entryIdOf = (item) => item.data.entryId ?? item.data.id;

function afterPunch(entry, item, shifts, zone) {
  if (item.state === 'sent') return item.result;
  if (item.kind === 'clock-in') {
    return (
      entry ?? {
        id: item.id,
        ...placeEntry(item.deviceTime, shifts, zone),
        ...STILL_OPEN,
        waiting: true,
        can: {},
      }
    );
  }
  return !entry || isSettled(entry)
    ? entry
    : { ...entry, ...afterClockOut(entry, item.deviceTime), waiting: true };
}

/** The member's own sheet, `{ entries, shifts, asOf }`, as it will be once the outbox has been through. */
export function withPunches(sheet, items, zone) {
  const entries = new Map(sheet.entries.map((entry) => [entry.id, entry]));
  for (const item of aheadOf(items.filter(isPunch), sheet)) {
    const entry = afterPunch(entries.get(entryIdOf(item)), item, sheet.shifts, zone);
    if (entry) entries.set(entry.id, entry);
  }
  return { ...sheet, entries: [...entries.values()] };
}

/** Refused punches, a clock-in together with its clock-out, each with the correction that would ask for it. */
export function refusedPunches(items) {
  const refused = items.filter((item) => isPunch(item) && item.state === 'failed');
  return [...new Set(refused.map(entryIdOf))].map((entryId) => {
    const punches = refused.filter((item) => entryIdOf(item) === entryId);
    const timeOf = (kind) => punches.find((item) => item.kind === kind)?.deviceTime;
    const times = { clockIn: timeOf('clock-in'), clockOut: timeOf('clock-out') };
    return {
      itemIds: punches.map((item) => item.id),
      error: punches[0].error,
      correction: { id: punches[0].id, entryId: times.clockIn ? undefined : entryId, ...times },
    };
  });
}

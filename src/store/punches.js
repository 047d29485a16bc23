// Punches as items of the outbox, and what they add to the entries that the server knows of.
import { afterClockOut, isSettled, placeEntry, STILL_OPEN } from '@cadran/common/attendance/entries.js';
import { ms, SECOND } from '@cadran/common/time.js';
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

export const isPunch = (item) => item.lane === 'attendance';
const entryIdOf = (item) => item.data.entryId ?? item.data.id;

/** Whether Home has no need to hear of this change: a punch that is a colleague's, or that it already shows. */
export const leavesHomeAlone = ({ outbox, session }, { id, punch: kind, memberId }) =>
  Boolean(kind) &&
  (memberId !== session.me?.id ||
    outbox.some((item) => item.kind === kind && item.state !== 'failed' && entryIdOf(item) === id));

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

/** The correction that would count these punches, or null if the member's `entries` already do. */
function correctionFor({ entryId, clockIn, clockOut, error }, entries) {
  if (!clockIn) {
    // Hours that run into another entry name none, and so widen that one.
    const start = error.code === 'entry_overlap' && entries.find(({ id }) => id === entryId)?.clockIn;
    return start ? { clockIn: start, clockOut } : { entryId, clockOut };
  }
  const under = entries.find(
    (entry) =>
      entry.status !== 'absent' &&
      ms(entry.clockIn) <= ms(clockIn) &&
      ms(clockIn) < ms(entry.clockOut ?? entry.deadline),
  );
  if (!under) return { clockIn, clockOut };
  const endsLater = clockOut && (!under.clockOut || ms(clockOut) > ms(under.clockOut));
  return endsLater ? { entryId: under.id, clockOut } : null;
}

/** Refused punches, a clock-in together with its clock-out. */
export function refusedPunches(items, entries = []) {
  const refused = items.filter((item) => isPunch(item) && item.state === 'failed');
  return [...new Set(refused.map(entryIdOf))].map((entryId) => {
    const punches = refused.filter((item) => entryIdOf(item) === entryId);
    const timeOf = (kind) => punches.find((item) => item.kind === kind)?.deviceTime;
    const facts = { clockIn: timeOf('clock-in'), clockOut: timeOf('clock-out'), error: punches[0].error };
    return {
      ...facts,
      itemIds: punches.map(({ id }) => id),
      correction: correctionFor({ ...facts, entryId }, entries),
    };
  });
}

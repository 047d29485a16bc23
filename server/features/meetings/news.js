import { dateIn, timeIn } from '@cadran/common/time.js';
import { notify, retract, settle } from '../notifications/service.js';
import { defineNotification } from '../notifications/types.js';
import { meetings } from './policy.js';

const CALLS_TO_ATTEND = ['invited', 'moved', 'relocated'];

const typeOf = (event) => `meeting_${event}`;

for (const event of [...CALLS_TO_ATTEND, 'cancelled', 'declined', 'inherited'])
  defineNotification({ name: typeOf(event), kind: 'meetings', policy: meetings });

export function tell(viewer, meeting, event, to, transaction, once) {
  const { title, start } = meeting;
  const { timeZone } = viewer.workspace;
  const params = { title, date: dateIn(start, timeZone), time: timeIn(start, timeZone) };
  return notify(viewer, { type: typeOf(event), record: meeting, to, params, once }, transaction);
}

/** The organiser is told that the viewer can't attend, for as long as that is their answer. */
export async function tellOfAnswer(viewer, meeting, transaction) {
  await retract(meetings, [meeting.id], transaction, viewer.id);
  if (meeting.answers[viewer.id] === 'no')
    await tell(viewer, meeting, 'declined', [meeting.organiserId], transaction, viewer.id);
}

/** Keeps a time that no longer holds out of the unread notifications, and so out of the digest. */
export const settleCalls = (meeting, transaction) =>
  settle(CALLS_TO_ATTEND.map(typeOf), meeting, transaction);

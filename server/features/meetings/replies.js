import { ANSWERS, MEETING_STATUSES } from '@cadran/common/schemas/meetings.js';
import { abilities, count, id, instant, oneOf, shape, string } from '../../core/http/replies.js';

const answer = oneOf(ANSWERS);

export const meetingAtHome = shape({
  id,
  title: string(),
  place: string(),
  link: string(),
  start: instant,
  end: instant,
});

export const meeting = meetingAtHome.extend({
  status: oneOf(MEETING_STATUSES),
  organiserId: id,
  organiserName: string(),
  inviteeCount: count,
  responses: shape({ memberId: id, answer })
    .array()
    .describe('The answers given so far: all of them for the organiser, and their own for an invitee.'),
  can: abilities('edit', 'respond'),
});

export const meetingInFull = meeting.extend({
  description: string(),
  inviteeIds: id.array(),
  invitees: shape({ id, name: string() }).array(),
});

import { LIMITS } from '@cadran/common/limits.js';
import { DAY } from '@cadran/common/time.js';
import sql, { raw } from 'sql-template-tag';
import { may } from '../../core/access/policy.js';
import { seenThrough } from '../../core/access/seen.js';
import { quoted } from '../../core/database/connection.js';
import { allOf, filtersOf, matching } from '../../core/database/lists.js';
import { pick } from '../../core/database/records.js';
import { rowsOf } from '../../core/database/statements.js';
import { namesIn } from '../members/people.js';
import { earliestRunning, inviteesOf, isOver, meetings, past, upcoming } from './policy.js';

const BRIEF = ['id', 'title', 'place', 'link', 'start', 'end'];
const FIELDS = [...BRIEF, 'status', 'organiserId'];

function present(viewer, meeting, nameOf) {
  const organises = meeting.organiserId === viewer.id;
  const stands = meeting.status === 'scheduled' && !isOver(meeting);
  return {
    ...pick(meeting, FIELDS),
    organiserName: nameOf(meeting.organiserId),
    inviteeCount: meeting.memberIds.length - 1,
    responses: Object.entries(meeting.answers)
      .filter(([memberId]) => organises || memberId === viewer.id)
      .map(([memberId, answer]) => ({ memberId, answer })),
    can: {
      edit: stands && organises && may(viewer, 'meetings.edit'),
      respond: stands && !organises && meeting.memberIds.includes(viewer.id),
    },
  };
}

/** Upcoming meetings, soonest first, or past ones, latest first. */
export async function listMeetings(viewer, { limit = LIMITS.page, when, ...query } = {}) {
  const [period, direction] = when === 'past' ? [past(), 'DESC'] : [upcoming(), 'ASC'];
  const page = await meetings.page(
    viewer,
    { ...query, limit },
    {
      attributes: [...FIELDS, 'memberIds', 'answers'],
      where: allOf(
        period,
        filtersOf(query, ['status']),
        matching(query.q, ['title', 'place', 'description']),
      ),
      order: ['start', direction],
    },
  );
  const nameOf = await namesIn(viewer, page.items, ['organiserId']);
  return { ...page, items: page.items.map((meeting) => present(viewer, meeting, nameOf)) };
}

export async function presentInFull(viewer, meeting) {
  const people = meeting.memberIds.map((id) => ({ id }));
  const nameOf = await namesIn(viewer, people, ['id']);
  const inviteeIds = inviteesOf(meeting);
  return {
    ...present(viewer, meeting, nameOf),
    description: meeting.description,
    inviteeIds,
    invitees: inviteeIds.map((id) => ({ id, name: nameOf(id) })),
  };
}

export const getMeeting = async (viewer, id) => presentInFull(viewer, await meetings.find(viewer, id));

/** Those that the viewer is to attend. It reaches a week ahead, for an app that opens with no network. */
export async function meetingsAtHome(viewer) {
  if (!may(viewer, 'meetings.read')) return null;
  return rowsOf(sql`SELECT ${raw(quoted(BRIEF))} FROM meetings
    WHERE "workspaceId" = ${viewer.workspaceId} AND "memberIds" @> ARRAY[${viewer.id}::uuid]
      AND start > ${earliestRunning()} AND start < ${new Date(Date.now() + 7 * DAY)} AND "end" > ${new Date()}
      AND status = 'scheduled' AND answers ->> ${viewer.id}::text IS DISTINCT FROM 'no'
    ORDER BY start, id LIMIT ${raw(LIMITS.shortPage)}`);
}

export const seenMeetings = seenThrough(meetings);

import * as schemas from '@cadran/common/schemas/meetings.js';
import { pageOf } from '../../core/http/replies.js';
import { route } from '../../core/http/routes.js';
import { sendCalendarFile } from './calendar.js';
import { getMeeting, listMeetings } from './reading.js';
import { meeting, meetingInFull } from './replies.js';
import { answerMeeting, cancelMeeting, createMeeting, updateMeeting } from './service.js';

export const routes = [
  route('GET /meetings', {
    summary: 'Upcoming meetings, soonest first, or past ones, latest first',
    need: 'meetings.read',
    query: schemas.meetingList,
    reply: pageOf(meeting),
    handle: ({ viewer, query }) => listMeetings(viewer, query),
  }),
  route('POST /meetings', {
    summary: 'Organise a meeting',
    need: 'meetings.edit',
    body: schemas.meetingCreate,
    status: 201,
    reply: meetingInFull,
    handle: ({ viewer, body }) => createMeeting(viewer, body),
  }),
  route('GET /meetings/:id', {
    summary: 'One meeting, with its invitees',
    need: 'meetings.read',
    reply: meetingInFull,
    handle: ({ viewer, params }) => getMeeting(viewer, params.id),
  }),
  route('PATCH /meetings/:id', {
    summary: 'Change a meeting that one organises. A new time clears the answers',
    need: 'meetings.edit',
    body: schemas.meetingUpdate,
    reply: meetingInFull,
    handle: ({ viewer, params, body }) => updateMeeting(viewer, params.id, body),
  }),
  route('POST /meetings/:id/cancel', {
    summary: 'Cancel a meeting that one organises. Safe to repeat',
    need: 'meetings.edit',
    reply: meetingInFull,
    handle: ({ viewer, params }) => cancelMeeting(viewer, params.id),
  }),
  route('PUT /meetings/:id/response', {
    summary: 'Say whether one will attend',
    need: 'meetings.read',
    body: schemas.meetingResponse,
    reply: meetingInFull,
    handle: ({ viewer, params, body }) => answerMeeting(viewer, params.id, body),
  }),
  route('GET /meetings/:id/calendar', {
    summary: 'A meeting as an iCalendar file',
    need: 'meetings.read',
    gives: 'text/calendar',
    handle: ({ res, viewer, params }) => sendCalendarFile(res, viewer, params.id),
  }),
];

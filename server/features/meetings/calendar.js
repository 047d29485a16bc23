import { meetings } from './policy.js';

const STATUSES = { scheduled: 'CONFIRMED', cancelled: 'CANCELLED' };

/** It names no attendee, since a calendar that imported it could then mail them invitations of its own. */
export async function sendCalendarFile(res, viewer, id) {
  const meeting = await meetings.find(viewer, id);
  const { ICalCalendar } = await import('ical-generator');
  const calendar = new ICalCalendar({
    prodId: { company: 'Cadran', product: 'Meetings' },
    method: 'PUBLISH',
  });
  calendar.createEvent({
    id: meeting.id,
    sequence: meeting.revision,
    stamp: new Date(meeting.revisedAt),
    lastModified: new Date(meeting.revisedAt),
    start: new Date(meeting.start),
    end: new Date(meeting.end),
    status: STATUSES[meeting.status],
    summary: meeting.title,
    // Not every calendar shows an event's URL.
    description: [meeting.description, meeting.link].filter(Boolean).join('\n\n') || null,
    location: meeting.place || meeting.link || null,
    url: meeting.link || null,
  });
  res.attachment(`${meeting.id}.ics`).send(`${calendar.toString().trimEnd()}\r\n`);
}

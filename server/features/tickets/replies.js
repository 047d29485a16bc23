import { TICKET_STATUSES } from '@cadran/common/schemas/tickets.js';
import { PRIORITIES } from '@cadran/common/work/tasks.js';
import { abilities, count, id, instant, oneOf, shape, string } from '../../core/http/replies.js';
import { attachment } from '../attachments/replies.js';

const status = oneOf(TICKET_STATUSES);

export const ticket = shape({
  id,
  number: count,
  title: string(),
  description: string(),
  priority: oneOf(PRIORITIES),
  status,
  reporterId: id,
  reporterName: string(),
  assigneeId: id,
  assigneeName: string(),
  createdAt: instant,
  closedAt: instant.nullable(),
});

const step = shape({
  at: instant,
  actorName: string(),
  status: status.nullable(),
  assigneeName: string().nullable(),
});

export const ticketInFull = ticket.extend({
  attachments: attachment.extend({ can: abilities('remove') }).array(),
  timeline: step
    .array()
    .describe('Each change of status or of assignee, oldest first. The first has both, and an edit neither.'),
  can: abilities('edit', 'assign').extend({ moveTo: status.array() }),
});

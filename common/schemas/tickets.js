import * as z from 'zod';
import { PRIORITIES } from '../work/tasks.js';
import { id, listOf, name, someOf, text } from './fields.js';
import { behindReport } from './reports.js';
import { attachmentIds } from './uploads.js';

export const TICKET_STATUSES = ['open', 'in_progress', 'resolved', 'closed'];

const described = z.object({ title: name, description: text, priority: z.enum(PRIORITIES) }).partial();

export const ticketCreate = described.extend({
  id: id.optional(),
  title: name,
  attachmentIds: attachmentIds.optional(),
});

export const ticketUpdate = described.extend({ status: z.enum(TICKET_STATUSES), assigneeId: id }).partial();

export const ticketList = listOf({
  status: someOf(TICKET_STATUSES),
  priority: someOf(PRIORITIES),
  assigneeId: id,
  reporterId: id,
  memberId: id.describe('Its reporter or its assignee.'),
  ...behindReport,
  event: z.enum(['opened', 'closed']).describe('What `from` and `to` date. By default, `opened`.'),
});

export const ticketAttachment = z.object({ attachmentId: id });

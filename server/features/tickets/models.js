import {
  BIGINT,
  DATE,
  INTEGER,
  key,
  optional,
  recordColumns,
  required,
  TEXT,
  TSVECTOR,
  UUID,
} from '../../core/database/columns.js';
import { defineModel } from '../../core/database/connection.js';

// Its creator is its reporter.
export const Ticket = defineModel('tickets', {
  ...recordColumns(),
  number: required(INTEGER),
  title: required(TEXT),
  description: required(TEXT),
  priority: required(TEXT),
  status: required(TEXT),
  assigneeId: required(UUID),
  closedAt: optional(DATE),
  words: required(TSVECTOR),
});

export const TicketStep = defineModel('ticket_steps', {
  id: key(BIGINT),
  ticketId: required(UUID),
  actorId: required(UUID),
  at: required(DATE),
  status: optional(TEXT),
  assigneeId: optional(UUID),
});

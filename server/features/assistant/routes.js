import { confirmation, PROPOSALS, question, threadQuery } from '@cadran/common/schemas/assistant.js';
import * as z from 'zod';
import { id, instant, oneOf, pageOf, shape, string } from '../../core/http/replies.js';
import { route } from '../../core/http/routes.js';
import { whereabouts } from '../search/routes.js';
import { ticketInFull } from '../tickets/replies.js';
import { projectInFull, taskInFull } from '../work/replies.js';
import { confirm } from './confirming.js';
import { ask } from './service.js';
import { clearThread, getExchange, listThread } from './thread.js';

const source = shape({
  kind: string().describe('That of a record, such as `task`. With no `id` it is a screen, such as `leave`.'),
  id: id.optional(),
  title: string().optional(),
  ...whereabouts,
});

const proposal = shape({
  type: oneOf(Object.keys(PROPOSALS)),
  fields: z.looseObject({}).describe('The body that would create it.'),
  names: z.record(string(), string()).describe('Of the people and the project in `fields`, by id.'),
  doubts: z.record(string(), string()).describe('By field: what was asked for and could not be settled.'),
  recordId: id.nullable().describe('Of the record, once it has been confirmed.'),
});

const exchange = shape({
  id,
  memberId: id,
  createdAt: instant,
  prompt: string(),
  answer: string()
    .nullable()
    .describe('Plain text. Null while the member cannot see something that it drew on.'),
  sources: source.array(),
  proposedAction: proposal.nullable(),
});

function hangingUp(res) {
  const controller = new AbortController();
  res.on('close', () => controller.abort());
  if (res.closed) controller.abort();
  return controller.signal;
}

export const routes = [
  route('GET /assistant', {
    summary: "One's questions of the last 30 days and their answers, latest first",
    need: 'assistant.read',
    query: threadQuery,
    reply: pageOf(exchange),
    handle: ({ viewer, query }) => listThread(viewer, query),
  }),
  route('DELETE /assistant', {
    summary: "Forget one's questions and their answers",
    need: 'assistant.edit',
    handle: ({ viewer }) => clearThread(viewer),
  }),
  route('POST /assistant', {
    summary: 'Ask the assistant. It creates nothing. Closing the connection cancels the question',
    need: 'assistant.edit',
    body: question,
    reply: exchange,
    handle: ({ viewer, body, res }) => ask(viewer, body, hangingUp(res)),
  }),
  route('GET /assistant/:id', {
    summary: 'One question and its answer',
    need: 'assistant.read',
    reply: exchange,
    handle: ({ viewer, params }) => getExchange(viewer, params.id),
  }),
  route('POST /assistant/:id/confirm', {
    summary: 'Create what an answer proposes, with any changes to its fields. Safe to repeat',
    need: 'assistant.edit',
    body: confirmation,
    status: 201,
    reply: z.union([taskInFull, ticketInFull, projectInFull]),
    handle: ({ viewer, params, body }) => confirm(viewer, params.id, body),
  }),
];

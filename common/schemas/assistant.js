import * as z from 'zod';
import { LIMITS } from '../limits.js';
import { id, listOf, on, storable } from './fields.js';
import { ticketCreate } from './tickets.js';
import { projectCreate, taskCreate } from './work.js';

/** What the assistant may propose, with the schema and the permission of each one's form. */
export const PROPOSALS = {
  task: { schema: taskCreate.omit({ id: true, parentId: true, status: true }), need: 'tasks.edit' },
  ticket: { schema: ticketCreate.omit({ id: true, attachmentIds: true }), need: 'tickets.edit' },
  project: { schema: projectCreate.omit({ id: true }), need: 'projects.edit' },
};

export const SUBJECTS = ['conversation', 'task', 'ticket'];

export const prompt = storable(z.string().trim().min(1).max(LIMITS.prompt));

export const question = z
  .object({
    id: id.optional(),
    prompt,
    ...Object.fromEntries(
      SUBJECTS.map((kind) => [
        `${kind}Id`,
        id.optional().describe(`Has it read this ${kind} and nothing else.`),
      ]),
    ),
  })
  .refine(
    (asked) => SUBJECTS.filter((kind) => asked[`${kind}Id`]).length < 2,
    on('taskId', 'invalid.oneSubject'),
  );

export const confirmation = z
  .object(Object.assign({}, ...Object.values(PROPOSALS).map(({ schema }) => schema.shape)))
  .partial();

export const threadQuery = listOf().omit({ q: true });

import * as z from 'zod';
import { id, instant, listOf, text } from './fields.js';

/** What every type of request goes through. A type may have its own word for `pending`, and more statuses. */
export const REQUEST_STATUSES = ['pending', 'approved', 'rejected'];

export const requestList = listOf({ memberId: id, status: z.enum([...REQUEST_STATUSES, 'cancelled']) });
export const decision = z.object({
  note: text.nullish(),
  askedAt: instant
    .optional()
    .describe('As it was read. A request that has been sent again since is refused.'),
});

import * as z from 'zod';
import { id, instant, listOf, someOf, text } from './fields.js';

/** What every type of request goes through. A type may have its own word for `pending`, and more statuses. */
export const REQUEST_STATUSES = ['pending', 'approved', 'rejected'];
export const REQUEST_TYPE_NAMES = ['leave', 'shift_change', 'correction', 'expense'];

export const requestList = listOf({ memberId: id, status: z.enum([...REQUEST_STATUSES, 'cancelled']) });
export const mixedRequestList = requestList.extend({
  requestType: someOf(REQUEST_TYPE_NAMES).optional(),
});
export const decision = z.object({
  note: text.nullish(),
  askedAt: instant
    .optional()
    .describe('As it was read. A request that has been sent again since is refused.'),
});

import * as z from 'zod';
import { id, listOf, text } from './fields.js';

export const REQUEST_STATUSES = ['pending', 'approved', 'rejected'];

export const requestList = listOf({ memberId: id, status: z.enum(REQUEST_STATUSES) });
export const decision = z.object({ note: text.nullish() });

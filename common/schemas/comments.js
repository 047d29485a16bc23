import * as z from 'zod';
import { id, listOf, queued, requiredText } from './fields.js';

export const commentUpdate = z.object({ body: requiredText });
export const commentCreate = queued({ id: id.optional(), ...commentUpdate.shape });
export const commentList = listOf({ newestFirst: z.stringbool() });

import * as z from 'zod';
import { LIMITS } from '../limits.js';
import { search } from './fields.js';

export const SEARCH_KINDS = ['person', 'article', 'task', 'project', 'ticket', 'file', 'message'];

export const searchQuery = z.object({
  q: search.optional(),
  kind: z.enum(SEARCH_KINDS).optional(),
  limit: z.coerce.number().int().min(1).max(LIMITS.pageMax).default(5).describe('For each kind.'),
});

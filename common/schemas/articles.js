import * as z from 'zod';
import { LIMITS } from '../limits.js';
import { id, listOf, name, storable } from './fields.js';

const written = z.object({
  title: name,
  category: name,
  body: storable(z.string().trim().min(1).max(LIMITS.article)).describe('Markdown.'),
});

export const articleCreate = written.extend({ id: id.optional() });

export const articleUpdate = written
  .extend({
    revision: z
      .int32()
      .describe('That of the body which was edited. If it has changed since, the answer is 409.'),
  })
  .partial();

export const articleList = listOf({ category: name });

import * as z from 'zod';
import { LIMITS } from '../limits.js';
import { safeName } from '../uploads.js';
import { id, name, on } from './fields.js';

export const uploadCreate = z
  .object({
    id: id.optional(),
    name: name.overwrite(safeName),
    mime: z
      .string()
      .max(LIMITS.name)
      .optional()
      .describe('What the sender takes it for. The content decides.'),
    size: z.int().min(0).describe('In bytes, at most 2 GiB.'),
    durationSec: z.number().min(0).max(1e6).nullish(),
  })
  .refine(
    ({ mime, durationSec }) => !(mime?.startsWith('audio/') && durationSec > LIMITS.voiceNoteSeconds),
    on('durationSec', 'invalid.voiceNoteLength', { limit: LIMITS.voiceNoteSeconds / 60 }),
  );

export const chunkPlace = z.object({ offset: z.coerce.number().int().min(0) });
export const byLink = z.object({ token: z.string().max(LIMITS.name) });
export const byRendition = byLink.extend({ rendition: z.enum(['thumbnail', 'image']) });

/** The field of a record that takes uploads. */
export const attachmentIds = z.array(id).max(LIMITS.attachments, 'invalid.tooManyFiles');

import * as z from 'zod';
import { plainName } from '../uploads.js';
import { id, listOf, name as anyName, on } from './fields.js';

const name = anyName.overwrite(plainName);

export const FILE_KINDS = ['folder', 'file'];

export const fileCreate = z
  .object({
    id: id.optional(),
    kind: z.enum(FILE_KINDS),
    name: name.optional().describe("A file takes its upload's by default."),
    parentId: id.nullish(),
    attachmentId: id.optional(),
  })
  .refine((item) => item.kind === 'file' || item.name, on('name', 'invalid.required'))
  .refine((item) => item.kind === 'folder' || item.attachmentId, on('attachmentId', 'invalid.required'))
  .refine((item) => item.kind === 'file' || !item.attachmentId, on('attachmentId', 'invalid.value'));

export const fileName = z.object({ name });
export const fileUpdate = fileName.extend({ parentId: id.nullable() }).partial();
export const fileList = listOf({ parentId: id, kind: z.enum(FILE_KINDS) });

export const shareParams = z.object({ id, memberId: id });
export const shareUpdate = z.object({ canEdit: z.boolean().default(false) });

import * as z from 'zod';
import { id, listOf, name, search, someOf, text } from './fields.js';

export const ASSET_STATUSES = ['available', 'assigned', 'retired'];

export const assetCreate = z.object({
  id: id.optional(),
  name,
  serial: search.optional(),
  notes: text.optional(),
  assignedTo: id.nullish().describe('Its holder. Null takes it back.'),
});

export const assetUpdate = assetCreate
  .omit({ id: true })
  .extend({ retired: z.boolean().describe('Retiring an asset also takes it back.') })
  .partial();

export const assetList = listOf({ status: someOf(ASSET_STATUSES), assignedTo: id });

import { z } from 'zod';
import { boolean, count, number, shape, string } from '../../core/http/replies.js';

const cell = shape({ text: string(), looks: z.array(string()).optional(), fill: string().optional() });
const kind = (name, fields) => shape({ kind: z.literal(name), notes: z.array(string()), ...fields });

export const REASONS = [
  'damaged',
  'locked',
  'old',
  'unsupported',
  'tooLarge',
  'tooComplex',
  'unreadableImage',
];

export const content = z.discriminatedUnion('kind', [
  kind('none', { reason: z.enum(REASONS) }),
  kind('pdf', { size: count }),
  kind('word'),
  kind('image', { name: string(), imageUrl: string() }),
  kind('text', { text: string(), cut: boolean() }),
  kind('sheet', {
    rows: z.array(shape({ number: count, cells: z.array(cell.nullable()) })),
    width: count,
    cut: boolean(),
    tabs: z.array(string()).optional(),
    tab: count.optional(),
    columns: z.array(shape({ pixels: number().optional(), hidden: boolean() })).optional(),
    merges: z.array(shape({ top: count, bottom: count, left: count, right: count })).optional(),
    drawings: boolean().optional(),
  }),
]);

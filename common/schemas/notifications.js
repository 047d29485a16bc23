import * as z from 'zod';
import { id, listOf, name } from './fields.js';

export const NOTIFICATION_KINDS = [
  'messages',
  'mentions',
  'assignments',
  'comments',
  'due_dates',
  'tickets',
  'meetings',
  'shares',
  'assets',
  'missed_clock_outs',
  'requests',
  'decisions',
  'recurring_expenses',
  'invoices',
  'payslips',
];
/** The type that is only ever a frame, and is in no inbox. */
export const PASSING_TYPE = 'channel_message';
export const DIGEST = 'digest';
export const TOGGLES = [...NOTIFICATION_KINDS, DIGEST];
export const PLATFORMS = ['ios', 'android', 'web'];

export const notificationList = listOf().omit({ q: true });
export const reading = z.object({ recordId: id.optional() });
export const toggles = z.object(Object.fromEntries(TOGGLES.map((toggle) => [toggle, z.boolean()]))).partial();
export const device = z.object({ pushId: name, platform: z.enum(PLATFORMS) });

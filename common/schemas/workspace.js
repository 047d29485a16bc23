import * as z from 'zod';
import { AUDIT_KINDS } from '../audit.js';
import { MODULES, ROLES, SCOPES } from '../permissions.js';
import { zoneNamed } from '../zones.js';
import { expenseSettings } from './expenses.js';
import { currency, date, id, listOf, name, search, someOf, weekday } from './fields.js';
import { sellerSettings } from './invoices.js';
import { leaveSettings } from './leave.js';

export const workspaceSettings = z.object({
  name: name.refine((value) => /[\p{L}\p{N}]/u.test(value), 'invalid.workspaceName'),
  currency,
  timeZone: name.refine(zoneNamed, { error: 'invalid.timeZone', abort: true }).overwrite(zoneNamed),
  firstWeekday: weekday.optional(),
});

export const workspaceUpdate = workspaceSettings
  .extend({
    ticketHandlerId: id.nullable(),
    setupDismissed: z.boolean(),
    ...expenseSettings.shape,
    ...leaveSettings.shape,
    ...sellerSettings.shape,
  })
  .partial();

export const permissionCell = z.object({ role: z.enum(ROLES), module: z.enum(MODULES) });
export const permissionUpdate = z
  .object({ scope: z.enum(SCOPES), canEdit: z.boolean(), canApprove: z.boolean() })
  .partial();

export const auditList = listOf({
  actorId: id,
  memberId: id,
  recordId: id,
  action: search,
  kind: someOf(Object.keys(AUDIT_KINDS)),
  from: date,
  to: date,
});

import { MODULES, ROLES, SCOPES } from '@cadran/common/permissions.js';
import { boolean, count, decimal, id, oneOf, shape, string } from '../../core/http/replies.js';

export const workspace = shape({
  id,
  name: string(),
  slug: string(),
  currency: string(),
  timeZone: string(),
  firstWeekday: count,
  ticketHandlerId: id.nullable().describe('Who new tickets go to. With none, the first administrator.'),
  setupDismissed: boolean().describe('Whether the checklist of first steps is hidden.'),
  annualAllowance: decimal,
  sickAllowance: decimal,
  unpaidAllowance: decimal,
  carryOverCap: decimal.nullable(),
  leaveYearMonth: count,
  expenseCategories: string().array(),
  hasAssistant: boolean().describe('Whether the server has a language model.'),
  sendsMail: boolean().describe('Whether codes and invitations can be mailed.'),
});

export const workspaceInFull = workspace.extend({
  sellerName: string().describe("What invoices call the company. If empty, the workspace's name."),
  sellerAddress: string(),
  sellerEmail: string().nullable(),
  sellerPhone: string(),
  sellerTaxId: string(),
  sellerPayment: string(),
  sellerTerms: string(),
  invoicePrefix: string(),
});

export const rights = shape({ scope: oneOf(SCOPES), canEdit: boolean(), canApprove: boolean() });
export const permission = rights.extend({ role: oneOf(ROLES), module: oneOf(MODULES) });

import { MODULES, ROLES, SCOPES } from '@cadran/common/permissions.js';
import { boolean, count, id, oneOf, shape, string } from '../../core/http/replies.js';

export const workspace = shape({
  id,
  name: string(),
  slug: string(),
  currency: string(),
  timeZone: string(),
  firstWeekday: count,
  ticketHandlerId: id.nullable().describe('Who new tickets go to. With none, the first administrator.'),
  sendsMail: boolean().describe('Whether codes and invitations can be mailed.'),
});

export const rights = shape({ scope: oneOf(SCOPES), canEdit: boolean(), canApprove: boolean() });
export const permission = rights.extend({ role: oneOf(ROLES), module: oneOf(MODULES) });

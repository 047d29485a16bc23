import { REQUEST_STATUSES } from '@cadran/common/schemas/requests.js';
import * as z from 'zod';
import { definePolicy } from '../../core/access/policy.js';
import { DATE, optional, recordColumns, required, TEXT, UUID } from '../../core/database/columns.js';
import { abilities, id, instant, oneOf, shape, string } from '../../core/http/replies.js';
import { defineNotification } from '../notifications/types.js';

/** What the table of every type of request has. */
export const requestColumns = () => ({
  ...recordColumns(),
  memberId: required(UUID),
  status: required(TEXT),
  reason: required(TEXT),
  decidedById: optional(UUID),
  decidedAt: optional(DATE),
  note: optional(TEXT),
});

const requestReply = shape({
  id,
  memberId: id,
  memberName: string(),
  status: oneOf(REQUEST_STATUSES),
  reason: string(),
  createdAt: instant,
  decidedById: id.nullable(),
  decidedByName: string().nullable(),
  decidedAt: instant.nullable(),
  note: string().nullable(),
  can: abilities('decide', 'withdraw'),
});

export const requestTypes = new Map();

/**
 * Adds a type of request to the Approvals screen and to the one way of deciding. Its feature's messages give the
 * words of the notifications `<name>_requested`, `<name>_approved` and `<name>_rejected`.
 *
 * - `fields`: the reply's schema for each of the type's own columns.
 * - `prepare(viewer, input, transaction)`: checks a new request, and gives those columns.
 * - `apply(authority, request, transaction)`: carries an approval out, and may give columns to change.
 */
export function defineRequestType({ name, model, module, fields, prepare, apply }) {
  const policy = definePolicy({ model, module, owners: ['memberId'] });
  const reply = requestReply.extend({ requestType: z.literal(name), ...fields });
  // The notification that goes out as a request takes each status.
  const notifications = {
    pending: defineNotification({
      name: `${name}_requested`,
      kind: 'requests',
      policy,
      need: `${module}.approve`,
    }),
    approved: defineNotification({ name: `${name}_approved`, kind: 'decisions', policy }),
    rejected: defineNotification({ name: `${name}_rejected`, kind: 'decisions', policy }),
  };
  requestTypes.set(name, { name, model, module, policy, reply, notifications, prepare, apply });
  return requestTypes.get(name);
}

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
  reason: string(),
  createdAt: instant,
  askedAt: instant,
  decidedById: id.nullable(),
  decidedByName: string().nullable(),
  decidedAt: instant.nullable(),
  note: string().nullable(),
});

export const requestTypes = new Map();

/**
 * Adds a type of request to the Approvals screen and to the one way of deciding. Its feature's messages give the
 * words of the notifications `<name>_requested`, `<name>_approved` and `<name>_rejected`.
 *
 * - `fields`: the reply's schema for each of the type's own fields. One may replace a common one, as `reason`
 *   where it is optional.
 * - `prepare(viewer, input, transaction)`: checks a new request, and gives its own columns.
 * - `apply(authority, request, transaction)`: carries an approval out, and may give columns to change.
 * - `params(request, workspace)`: what fills its notifications, and is logged with a decision.
 *
 * A type may also have:
 *
 * - `extend(viewer, rows, authority)`: in a fixed number of queries, gives `(row) => fields` to lay over a reply.
 *   Its `can` is laid over the common one, and `can` here names the flags that it adds.
 * - `policy`; `waiting`, its word for pending; further `statuses`; `askedAt`, the column of when it was sent.
 * - `phrases(request)`: more to fill its notifications, each the `{ key }` of words in the reader's language.
 */
export function defineRequestType({ fields, statuses = [], can = [], ...own }) {
  const { name, model, module, waiting = 'pending' } = own;
  const policy = own.policy ?? definePolicy({ model, module, owners: ['memberId'] });
  const reply = requestReply.extend({
    requestType: z.literal(name),
    status: oneOf([waiting, 'approved', 'rejected', ...statuses]),
    can: abilities('decide', 'withdraw', ...can),
    ...fields,
  });
  // The notification that goes out as a request takes each status.
  const notifications = {
    [waiting]: defineNotification({
      name: `${name}_requested`,
      kind: 'requests',
      policy,
      need: `${module}.approve`,
    }),
    approved: defineNotification({ name: `${name}_approved`, kind: 'decisions', policy }),
    rejected: defineNotification({ name: `${name}_rejected`, kind: 'decisions', policy }),
  };
  requestTypes.set(name, { askedAt: 'createdAt', ...own, waiting, policy, reply, notifications });
  return requestTypes.get(name);
}

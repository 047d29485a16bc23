import { ASSET_STATUSES } from '@cadran/common/schemas/assets.js';
import { abilities, id, instant, oneOf, shape, string } from '../../core/http/replies.js';

export const asset = shape({
  id,
  name: string(),
  serial: string(),
  status: oneOf(ASSET_STATUSES),
  assignedTo: id.nullable(),
  assignedAt: instant.nullable(),
  holderName: string().nullable(),
});

const loan = shape({
  memberId: id,
  memberName: string(),
  assignedAt: instant,
  returnedAt: instant.nullable(),
});

export const assetInFull = asset.extend({
  notes: string(),
  history: loan.array().describe("Those of its holders who are in the caller's scope, latest first."),
  can: abilities('edit'),
});

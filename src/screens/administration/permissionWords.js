import { inEffect, rightsOf } from '@cadran/common/permissionChoices.js';
import { dotted } from '../../utils/text.js';

/** A cell of the matrix in one line. */
export function summaryOf(cell, t) {
  const { scope, ...has } = inEffect(cell);
  const rights = rightsOf(cell.module, scope).filter((right) => has[right]);
  return dotted(
    t(`permissions.scopes.${scope}`),
    ...rights.map((right) => t(`permissions.modules.${cell.module}.${right}`)),
  );
}

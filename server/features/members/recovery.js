import { accessChanged } from '../../core/access/viewers.js';
import { transact } from '../../core/database/connection.js';
import { update } from '../../core/database/records.js';
import { notFound } from '../../core/errors.js';
import { recordAudit } from '../audit/service.js';
import { findWorkspaceNamed } from '../workspace/service.js';
import { findAccount, firstPassword, withSignInsEnded } from './accounts.js';
import { Member } from './models.js';

/** A way back in that only the server's operator can give, who could read everything anyway. */
export async function recoverMember({ workspace, email }, password) {
  const { id: workspaceId } = await findWorkspaceNamed(workspace);
  const secret = await firstPassword(password);
  return transact(async (transaction) => {
    const member = await findAccount({ workspaceId, email }, transaction);
    if (!member) throw notFound('member_not_found');
    await update(Member, member, { ...secret, ...withSignInsEnded(member) }, transaction);
    const event = { action: 'member.recovered', recordId: member.id, memberId: member.id };
    await recordAudit(member, event, transaction);
    await accessChanged({ workspaceId, memberIds: [member.id] }, transaction);
    return member;
  });
}

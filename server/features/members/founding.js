import { randomUUID } from 'node:crypto';
import { transact } from '../../core/database/connection.js';
import { insert, newRecord } from '../../core/database/records.js';
import { insertWorkspace } from '../workspace/service.js';
import { hashPassword } from './accounts.js';
import { Member } from './models.js';

/** Creates a workspace with its first administrator. */
export async function foundWorkspace(settings, { name, email, password }) {
  const passwordHash = password ? await hashPassword(password) : null;
  return transact(async (transaction) => {
    const workspace = await insertWorkspace(settings, transaction);
    const id = randomUUID();
    const record = newRecord({ id, workspaceId: workspace.id }, id);
    const admin = await insert(
      Member,
      { ...record, name, email, provenEmail: email, role: 'admin', passwordHash },
      { transaction },
    );
    return { workspace, admin };
  });
}

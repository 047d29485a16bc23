import { insertAll, newRecord, pick } from '../../core/database/records.js';
import { publish } from '../../core/events/publish.js';
import { mapInTurns } from '../../core/turns.js';
import { AuditEvent } from './models.js';

/** Logs what the viewer did: one `{ action, recordId, memberId, details }`, or several. Actions are listed in common/audit.js. */
export async function recordAudit(viewer, happened, transaction) {
  const [first] = await insertAll(
    AuditEvent,
    await mapInTurns([happened].flat(), (event) => ({ ...newRecord(viewer), details: {}, ...event })),
    { transaction },
  );
  if (first)
    publish({ workspaceId: viewer.workspaceId, module: 'audit', id: first.id, ownerIds: [] }, transaction);
}

/** The `details` of a change: those of `fields` that differ, as they were and as they are. */
export function difference(before, after, fields) {
  const changed = fields.filter((field) => JSON.stringify(before[field]) !== JSON.stringify(after[field]));
  return { before: pick(before, changed), after: pick(after, changed) };
}

export const isAChange = ({ after }) => Object.keys(after).length > 0;

const REQUEST_TABLES = { leave: 'leave_requests', correction: 'attendance_corrections', expense: 'expenses' };

/** What people were told is saved or queued, and what must follow from it. */
export function openLedger({ manager, employees }) {
  const ledger = {
    records: {},
    effects: {},
    files: [],
    mails: [],

    /** The table must have this row, with these fields, and no row that isn't expected. */
    expect(table, id, fields) {
      const rows = (ledger.records[table] ??= new Map());
      rows.set(id, { ...rows.get(id), ...fields });
    },

    /** Exactly one row of the table must have these fields. */
    once: (table, fields) => (ledger.effects[table] ??= []).push(fields),

    expectApproved(type, recordId, { id: memberId }) {
      ledger.expect(REQUEST_TABLES[type], recordId, { memberId, status: 'approved' });
      ledger.once('notifications', { recordId, type: `${type}_requested`, memberId: manager.id });
      ledger.once('notifications', { recordId, type: `${type}_approved`, memberId });
      ledger.once('audit_events', { recordId, action: `${type}.approved` });
    },
  };
  for (const { task } of employees) ledger.expect('tasks', task.id, {});
  return ledger;
}

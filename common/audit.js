const of = (subject, ...events) => events.map((event) => `${subject}.${event}`);

/** Every action that the audit log records, by the kind that it is filtered under. */
export const AUDIT_KINDS = {
  members: [
    ...of(
      'member',
      'added',
      'changed',
      'invited',
      'password_given',
      'recovered',
      'deactivated',
      'handed_over',
      'reactivated',
    ),
    ...of('members', 'imported'),
  ],
  permissions: of('permission', 'changed'),
  settings: [
    ...of('workspace', 'changed'),
    ...of('holiday', 'added', 'changed', 'removed'),
    ...of('holidays', 'imported'),
  ],
  shifts: [
    ...of('shift', 'set', 'replaced', 'changed', 'deleted'),
    ...of('shift_change', 'approved', 'rejected'),
  ],
  attendance: [...of('entry', 'added', 'reviewed', 'deleted'), ...of('correction', 'approved', 'rejected')],
  leave: of('leave', 'approved', 'rejected', 'recorded', 'cancelled', 'adjusted'),
  expenses: of('expense', 'approved', 'rejected', 'revoked', 'reimbursed', 'reimbursement_undone'),
  invoices: of('invoice', 'sent', 'paid', 'reopened', 'voided', 'deleted'),
  payslips: [...of('payslip', 'published', 'replaced', 'withdrawn'), ...of('payslips', 'imported')],
  assets: [
    ...of('asset', 'added', 'changed', 'assigned', 'returned', 'deleted'),
    ...of('assets', 'imported'),
  ],
  articles: of('article', 'published', 'changed', 'deleted'),
};

export const AUDIT_ACTIONS = Object.values(AUDIT_KINDS).flat();

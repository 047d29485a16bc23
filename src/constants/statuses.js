const status = (icon, tone, label) => ({ icon, tone, label });

/** How each status looks, wherever it shows. */
export const STATUSES = {
  entry: {
    open: status('progress-clock', 'blue', 'status.open'),
    closed: status('check-circle', 'green', 'status.closed'),
    missed: status('alert', 'orange', 'status.missed'),
    absent: status('close-circle', 'red', 'status.absent'),
  },
  day: {
    working: status('progress-clock', 'blue', 'status.working'),
    worked: status('check-circle', 'green', 'status.worked'),
    missed: status('alert', 'orange', 'status.missed'),
    late: status('clock-alert', 'orange', 'status.late'),
    absent: status('close-circle', 'red', 'status.absent'),
    expected: status('circle-outline', 'grey', 'status.expected'),
    off: status('minus', 'grey', 'status.off'),
    leave: status('calendar-remove', 'blue', 'leave.onLeave'),
    holiday: status('flag-variant', 'blue', 'holidays.single'),
  },
  leave: {
    annual: status('beach', 'blue', 'leave.types.annual'),
    sick: status('medical-bag', 'red', 'leave.types.sick'),
    unpaid: status('cash-off', 'grey', 'leave.types.unpaid'),
  },
  request: {
    pending: status('timer-sand', 'orange', 'status.pending'),
    approved: status('check-circle', 'green', 'status.approved'),
    rejected: status('close-circle', 'red', 'status.rejected'),
    cancelled: status('cancel', 'grey', 'requests.cancelled'),
    submitted: status('timer-sand', 'orange', 'status.pending'),
  },
  expense: {
    draft: status('pencil-outline', 'grey', 'expenses.stages.draft'),
    submitted: status('timer-sand', 'orange', 'status.pending'),
    rejected: status('close-circle', 'red', 'status.rejected'),
    approved: status('check-circle', 'green', 'status.approved'),
    reimbursed: status('cash-check', 'blue', 'expenses.stages.reimbursed'),
  },
  task: {
    todo: status('circle-outline', 'grey', 'tasks.statuses.todo'),
    in_progress: status('progress-clock', 'blue', 'tasks.statuses.in_progress'),
    done: status('check-circle', 'green', 'tasks.statuses.done'),
  },
  priority: {
    low: status('chevron-down', 'grey', 'tasks.priorities.low'),
    medium: status('equal', 'blue', 'tasks.priorities.medium'),
    high: status('chevron-up', 'orange', 'tasks.priorities.high'),
    urgent: status('chevron-double-up', 'red', 'tasks.priorities.urgent'),
  },
  project: {
    planned: status('calendar-outline', 'grey', 'projects.statuses.planned'),
    active: status('progress-clock', 'blue', 'projects.statuses.active'),
    on_hold: status('pause-circle', 'orange', 'projects.statuses.on_hold'),
    done: status('check-circle', 'green', 'projects.statuses.done'),
  },
  ticket: {
    open: status('alert-circle-outline', 'orange', 'tickets.statuses.open'),
    in_progress: status('progress-clock', 'blue', 'tickets.statuses.in_progress'),
    resolved: status('check-circle', 'green', 'tickets.statuses.resolved'),
    closed: status('archive-outline', 'grey', 'tickets.statuses.closed'),
  },
  asset: {
    available: status('package-variant-closed', 'green', 'assets.statuses.available'),
    assigned: status('account-check-outline', 'blue', 'assets.statuses.assigned'),
    retired: status('archive-outline', 'grey', 'assets.statuses.retired'),
  },
  meeting: {
    scheduled: status('calendar-outline', 'blue', 'meetings.stages.scheduled'),
    running: status('progress-clock', 'green', 'meetings.stages.running'),
    over: status('check-circle', 'grey', 'meetings.stages.over'),
    cancelled: status('cancel', 'red', 'meetings.stages.cancelled'),
  },
  answer: {
    yes: status('check-circle', 'green', 'meetings.answers.yes'),
    no: status('close-circle', 'red', 'meetings.answers.no'),
    none: status('timer-sand', 'orange', 'meetings.answers.none'),
  },
  importRow: {
    invalid: status('alert-circle', 'red', 'imports.statuses.invalid'),
    new: status('check-circle', 'green', 'imports.statuses.new'),
    skipped: status('equal', 'grey', 'imports.statuses.skipped'),
  },
  invoice: {
    draft: status('pencil-outline', 'grey', 'invoices.statuses.draft'),
    sent: status('send-outline', 'blue', 'invoices.statuses.sent'),
    overdue: status('clock-alert', 'red', 'invoices.statuses.overdue'),
    paid: status('check-circle', 'green', 'invoices.statuses.paid'),
    void: status('cancel', 'grey', 'invoices.statuses.void'),
  },
  invoiceMail: {
    queued: status('timer-sand', 'orange', 'invoices.mailStatuses.queued'),
    sent: status('check-circle', 'green', 'invoices.mailStatuses.sent'),
    failed: status('alert', 'red', 'invoices.mailStatuses.failed'),
  },
  mark: {
    waiting: status('cloud-upload-outline', 'orange', 'status.waiting'),
    correctionAsked: status('timer-sand', 'orange', 'status.correctionAsked'),
    offline: status('cloud-off-outline', 'grey', 'status.offline'),
    clockSkewed: status('clock-alert-outline', 'red', 'status.clockSkewed'),
  },
};

/** A table's statuses as the options of `Chips`. */
export const optionsOf = (table, t) =>
  Object.entries(STATUSES[table]).map(([value, { label }]) => ({ value, label: t(label) }));

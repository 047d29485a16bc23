// Where a search's hit or an answer's source opens, by its kind. One with a `label` is a whole screen.
const record = (screen) => (found) => [screen, { id: found.id }];

export const PLACES = {
  person: { icon: 'account-outline', to: record('Profile') },
  article: { icon: 'book-open-page-variant-outline', to: record('Article') },
  task: { icon: 'checkbox-marked-circle-outline', to: record('Task') },
  project: { icon: 'briefcase-outline', to: record('Project') },
  ticket: { icon: 'lifebuoy', to: record('Ticket') },
  meeting: { icon: 'calendar-account-outline', to: record('Meeting') },
  asset: { icon: 'laptop', to: record('Asset') },
  conversation: { icon: 'chat-outline', to: record('Conversation') },
  message: { icon: 'chat-outline', to: ({ conversationId: id, seq }) => ['Conversation', { id, seq }] },
  file: {
    icon: 'file-outline',
    to: ({ id, attachmentId }) => (attachmentId ? ['Viewer', { id: attachmentId }] : ['Folder', { id }]),
  },
  tasks: {
    icon: 'format-list-checks',
    label: 'tasks.title',
    to: () => ['Tabs', { screen: 'Tasks' }, { pop: true }],
  },
  leave: { icon: 'beach', label: 'leave.title', to: () => ['Leave'] },
  team_leave: { icon: 'calendar-month-outline', label: 'leave.calendar.title', to: () => ['LeaveCalendar'] },
  attendance: { icon: 'calendar-clock-outline', label: 'attendance.title', to: () => ['Attendance'] },
  presence: { icon: 'account-clock-outline', label: 'team.todayTitle', to: () => ['TeamToday'] },
  approvals: { icon: 'check-decagram-outline', label: 'approvals.title', to: () => ['Approvals'] },
  expenses: { icon: 'receipt-text-outline', label: 'expenses.title', to: () => ['Expenses'] },
  invoices: { icon: 'file-document-outline', label: 'invoices.title', to: () => ['Invoices'] },
  payslips: { icon: 'cash-lock', label: 'payslips.title', to: () => ['Payslips'] },
};

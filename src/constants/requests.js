/**
 * Each type of request's `path` on the server, its `icon`, and any `screen` of its own that shows one.
 * The rest loads with the Approvals screen.
 */
export const REQUESTS = {
  leave: { path: '/leave/requests', icon: 'calendar-remove-outline' },
  shift_change: { path: '/shift-changes', icon: 'swap-horizontal' },
  correction: { path: '/attendance/corrections', icon: 'clock-edit-outline' },
  expense: { path: '/expenses', icon: 'receipt-text-outline', screen: 'Expense' },
};

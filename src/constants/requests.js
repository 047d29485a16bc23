/** Each type of request's `path` on the server and its `icon`. The rest loads with the Approvals screen. */
export const REQUESTS = {
  shift_change: { path: '/shift-changes', icon: 'swap-horizontal' },
  correction: { path: '/attendance/corrections', icon: 'clock-edit-outline' },
};

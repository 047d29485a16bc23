import { REQUESTS } from '../../constants/requests.js';
import { STATUSES } from '../../constants/statuses.js';

const aboutRequests = Object.entries(REQUESTS).flatMap(([requestType, { icon, screen }]) =>
  Object.entries({ requested: 'orange', approved: 'green', rejected: 'red' }).map(([event, tone]) => [
    `${requestType}_${event}`,
    screen ? { icon, tone, screen } : { icon, tone, screen: 'Request', params: { requestType } },
  ]),
);

const aboutTicketMoves = Object.entries(STATUSES.ticket).map(([status, { icon, tone }]) => [
  `ticket_${status}`,
  { icon, tone, screen: 'Ticket' },
]);

const ABOUT_LEAVE = { icon: REQUESTS.leave.icon, screen: 'Request', params: { requestType: 'leave' } };
const COMMENTED = { icon: 'comment-text-outline', tone: 'blue', params: { show: 'comments' } };

/**
 * For each type: its look, and the `screen` that opens with its record's `id` and any other `params`.
 * One that `isPrecise` also gives its `seq`.
 */
export const NOTIFICATION_TYPES = {
  direct_message: { icon: 'chat-outline', tone: 'blue', screen: 'Conversation' },
  channel_message: { icon: 'pound', tone: 'blue', screen: 'Conversation' },
  mention: { icon: 'at', tone: 'blue', screen: 'Conversation', isPrecise: true },
  reply: { icon: 'reply-outline', tone: 'blue', screen: 'Conversation', isPrecise: true },
  task_assigned: { icon: 'account-arrow-left-outline', tone: 'blue', screen: 'Task' },
  task_completed: { icon: 'check-circle-outline', tone: 'green', screen: 'Task' },
  task_commented: { ...COMMENTED, screen: 'Task' },
  task_reopened: { icon: 'restore', tone: 'orange', screen: 'Task' },
  task_rescheduled: { icon: 'calendar-edit', tone: 'blue', screen: 'Task' },
  task_due: { icon: 'calendar-today', tone: 'orange', screen: 'Task' },
  task_overdue: { icon: 'calendar-alert', tone: 'red', screen: 'Task' },
  project_joined: { icon: 'briefcase-account-outline', tone: 'blue', screen: 'Project' },
  handed_over: { icon: 'account-switch-outline', tone: 'blue', screen: 'Profile' },
  folder_shared: { icon: 'folder-account-outline', tone: 'blue', screen: 'Folder' },
  asset_assigned: { icon: 'laptop', tone: 'blue', screen: 'Asset' },
  assets_assigned: { icon: 'laptop', tone: 'blue', screen: 'MyAssets' },
  ticket_raised: { icon: 'lifebuoy', tone: 'orange', screen: 'Ticket' },
  ticket_assigned: { icon: 'account-arrow-left-outline', tone: 'blue', screen: 'Ticket' },
  ticket_handed_on: { icon: 'account-arrow-right-outline', tone: 'blue', screen: 'Ticket' },
  ticket_edited: { icon: 'pencil-outline', tone: 'blue', screen: 'Ticket' },
  ticket_attached: { icon: 'paperclip', tone: 'blue', screen: 'Ticket' },
  ticket_commented: { ...COMMENTED, screen: 'Ticket' },
  ...Object.fromEntries(aboutTicketMoves),
  meeting_invited: { icon: 'calendar-account-outline', tone: 'blue', screen: 'Meeting' },
  meeting_moved: { icon: 'calendar-edit', tone: 'orange', screen: 'Meeting' },
  meeting_relocated: { icon: 'map-marker-outline', tone: 'blue', screen: 'Meeting' },
  meeting_inherited: { icon: 'account-arrow-left-outline', tone: 'blue', screen: 'Meeting' },
  meeting_cancelled: { icon: 'calendar-remove', tone: 'red', screen: 'Meeting' },
  meeting_declined: { icon: 'account-cancel-outline', tone: 'orange', screen: 'Meeting' },
  leave_recorded: { ...ABOUT_LEAVE, tone: 'blue' },
  leave_cancelled: { ...ABOUT_LEAVE, tone: 'red' },
  leave_given_up: { ...ABOUT_LEAVE, tone: 'grey' },
  leave_holiday_added: { ...ABOUT_LEAVE, tone: 'green' },
  leave_holiday_removed: { ...ABOUT_LEAVE, tone: 'orange' },
  leave_adjusted: { icon: 'scale-balance', tone: 'blue', screen: 'LeaveHistory' },
  leave_allowance: { icon: 'scale-balance', tone: 'blue', screen: 'LeaveHistory' },
  expense_reimbursed: { icon: 'cash-refund', tone: 'green', screen: 'Expense' },
  expense_revoked: { icon: 'undo-variant', tone: 'red', screen: 'Expense' },
  expense_unpaid: { icon: 'cash-refund', tone: 'orange', screen: 'Expense' },
  expense_drafted: { icon: 'repeat', tone: 'blue', screen: 'Expense' },
  invoice_unmailed: { icon: 'email-alert-outline', tone: 'red', screen: 'Invoice' },
  payslip_published: { icon: 'cash-lock', tone: 'green', screen: 'Payslip' },
  payslip_replaced: { icon: 'cash-lock', tone: 'blue', screen: 'Payslip' },
  payslip_withdrawn: { icon: 'cash-remove', tone: 'orange', screen: 'Payslips' },
  clock_out_missed: { icon: 'clock-alert-outline', tone: 'orange', screen: 'Entry' },
  clock_out_to_review: { icon: 'clock-alert-outline', tone: 'orange', screen: 'Entry' },
  ...Object.fromEntries(aboutRequests),
};

// The server may be of a later version than the app on a phone.
const UNKNOWN = { icon: 'bell-outline', tone: 'blue', screen: 'Inbox' };

export const typeOf = ({ type }) => NOTIFICATION_TYPES[type] ?? UNKNOWN;

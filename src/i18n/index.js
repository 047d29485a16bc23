import { createTranslators } from '@cadran/common/i18n/translator.js';
import { administration } from './administration.js';
import { approvals } from './approvals.js';
import { articles } from './articles.js';
import { assets } from './assets.js';
import { assistant } from './assistant.js';
import { attendance } from './attendance.js';
import { audit } from './audit.js';
import { auditActions } from './auditActions.js';
import { auth } from './auth.js';
import { chat } from './chat.js';
import { comments } from './comments.js';
import { common } from './common.js';
import { directory } from './directory.js';
import { expenses } from './expenses.js';
import { files } from './files.js';
import { home } from './home.js';
import { imports } from './imports.js';
import { invoices } from './invoices.js';
import { leave } from './leave.js';
import { leaveBalances } from './leaveBalances.js';
import { meetings } from './meetings.js';
import { members } from './members.js';
import { notifications } from './notifications.js';
import { payslips } from './payslips.js';
import { permissions } from './permissions.js';
import { projects } from './projects.js';
import { reimbursements } from './reimbursements.js';
import { reminders } from './reminders.js';
import { reports } from './reports.js';
import { search } from './search.js';
import { settings } from './settings.js';
import { shifts } from './shifts.js';
import { tasks } from './tasks.js';
import { team } from './team.js';
import { tickets } from './tickets.js';
import { time } from './time.js';
import { uploads } from './uploads.js';
import { viewer } from './viewer.js';

export const catalogues = [
  approvals,
  attendance,
  auth,
  administration,
  permissions,
  audit,
  auditActions,
  chat,
  comments,
  directory,
  common,
  projects,
  tasks,
  time,
  files,
  tickets,
  expenses,
  reimbursements,
  invoices,
  payslips,
  assets,
  imports,
  home,
  leave,
  leaveBalances,
  meetings,
  members,
  notifications,
  reminders,
  reports,
  settings,
  shifts,
  team,
  uploads,
  viewer,
  articles,
  search,
  assistant,
];

export const translators = createTranslators(catalogues);

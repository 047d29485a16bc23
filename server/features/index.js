import { messages } from '../core/messages.js';
import * as approvals from './approvals/index.js';
import * as articles from './articles/index.js';
import * as assets from './assets/index.js';
import * as assistant from './assistant/index.js';
import * as attachments from './attachments/index.js';
import * as attendance from './attendance/index.js';
import * as audit from './audit/index.js';
import * as auth from './auth/index.js';
import * as chat from './chat/index.js';
import * as drive from './drive/index.js';
import * as expenses from './expenses/index.js';
import * as home from './home/index.js';
import * as imports from './imports/index.js';
import * as invoices from './invoices/index.js';
import * as leave from './leave/index.js';
import * as meetings from './meetings/index.js';
import * as members from './members/index.js';
import * as notifications from './notifications/index.js';
import * as payslips from './payslips/index.js';
import * as previews from './previews/index.js';
import * as reports from './reports/index.js';
import * as search from './search/index.js';
import * as setup from './setup/index.js';
import * as shifts from './shifts/index.js';
import { systemRoutes } from './system/routes.js';
import * as tickets from './tickets/index.js';
import * as work from './work/index.js';
import * as workspace from './workspace/index.js';

// Each has `routes`, and may have `calls`, `jobs` and `messages`.
const features = [
  imports,
  home,
  attendance,
  shifts,
  leave,
  approvals,
  work,
  chat,
  tickets,
  meetings,
  expenses,
  invoices,
  payslips,
  assets,
  drive,
  reports,
  attachments,
  previews,
  articles,
  search,
  assistant,
  notifications,
  auth,
  members,
  workspace,
  setup,
  audit,
];

export const routes = [...features.flatMap((feature) => feature.routes), ...systemRoutes(() => routes)];
export const calls = features.flatMap((feature) => feature.calls ?? []);
export const jobs = features.flatMap((feature) => feature.jobs ?? []);
export const catalogues = [messages, ...features.flatMap((feature) => feature.messages ?? [])];

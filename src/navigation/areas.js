import * as administration from '../screens/administration/navigation.js';
import * as approvals from '../screens/approvals/navigation.js';
import * as articles from '../screens/articles/navigation.js';
import * as assets from '../screens/assets/navigation.js';
import * as assistant from '../screens/assistant/navigation.js';
import * as attendance from '../screens/attendance/navigation.js';
import * as chat from '../screens/chat/navigation.js';
import * as directory from '../screens/directory/navigation.js';
import * as expenses from '../screens/expenses/navigation.js';
import * as files from '../screens/files/navigation.js';
import * as imports from '../screens/imports/navigation.js';
import * as invoices from '../screens/invoices/navigation.js';
import * as leave from '../screens/leave/navigation.js';
import * as meetings from '../screens/meetings/navigation.js';
import * as members from '../screens/members/navigation.js';
import * as notifications from '../screens/notifications/navigation.js';
import * as payslips from '../screens/payslips/navigation.js';
import * as projects from '../screens/projects/navigation.js';
import * as reports from '../screens/reports/navigation.js';
import * as search from '../screens/search/navigation.js';
import * as settings from '../screens/settings/navigation.js';
import * as shifts from '../screens/shifts/navigation.js';
import * as tasks from '../screens/tasks/navigation.js';
import * as team from '../screens/team/navigation.js';
import * as tickets from '../screens/tickets/navigation.js';
import * as viewer from '../screens/viewer/navigation.js';

/**
 * The screens above the tabs. An area's `load` gives their components, each as `<name>Screen`. A screen has a
 * `name` and a `path`, and may have:
 *
 * - `need`: the permission without which it is neither listed nor shown.
 * - `params`: a test for each parameter of its address that it computes with. A bad value is left out.
 * - `parents`: where Back leads after it was opened by its address, if not to its menu or to the address above.
 * - `pane`: the `name` and `label` of the list beside it at a desk, which `load` gives as `<name>Pane`.
 * - `menu`: its `group`, `icon` and `label` in More, and a `count(home)` to show beside it. The group
 *   `administration` is listed on the Administration screen instead.
 */
export const SCREENS = [
  notifications,
  search,
  assistant,
  attendance,
  leave,
  tasks,
  projects,
  meetings,
  tickets,
  files,
  chat,
  articles,
  directory,
  expenses,
  invoices,
  payslips,
  assets,
  imports,
  approvals,
  team,
  reports,
  administration,
  members,
  shifts,
  settings,
  viewer,
].flatMap(({ screens, load }) => screens.map((screen) => ({ ...screen, load })));

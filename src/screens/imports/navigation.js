import { isPeriod } from '@cadran/common/payslips.js';

export const load = () => import('./screens.js');

export const screens = [
  { name: 'ImportMembers', path: 'import/members', need: 'members.edit', parents: ['Members'] },
  { name: 'ImportAssets', path: 'import/assets', need: 'assets.edit', parents: ['Assets'] },
  { name: 'ImportHolidays', path: 'import/holidays', need: 'workspace.edit', parents: ['Holidays'] },
  {
    name: 'ImportPayslips',
    path: 'import/payslips',
    need: 'payslips.edit',
    parents: ['PublishedPayslips'],
    params: { period: isPeriod },
  },
];

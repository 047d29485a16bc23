import { isPeriod } from '@cadran/common/payslips.js';

export const load = () => import('./screens.js');

export const screens = [
  { name: 'ImportMembers', path: 'import/members', need: 'members.edit' },
  { name: 'ImportAssets', path: 'import/assets', need: 'assets.edit' },
  { name: 'ImportPayslips', path: 'import/payslips', need: 'payslips.edit', params: { period: isPeriod } },
];

import { isPeriod } from '@cadran/common/payslips.js';

export const load = () => import('./screens.js');

export const screens = [
  {
    name: 'Payslips',
    path: 'payslips',
    need: 'payslips.read',
    menu: { group: 'mine', icon: 'cash-lock', label: 'payslips.title' },
  },
  {
    name: 'PublishedPayslips',
    path: 'payslips/published',
    need: 'payslips.edit',
    params: { period: isPeriod },
    menu: { group: 'finance', icon: 'account-cash-outline', label: 'payslips.published' },
  },
  {
    name: 'NewPayslip',
    path: 'payslips/new',
    need: 'payslips.edit',
    parents: ['PublishedPayslips'],
    params: { period: isPeriod },
  },
  { name: 'ReplacePayslip', path: 'payslips/published/:period/:memberId', need: 'payslips.edit' },
  { name: 'Payslip', path: 'payslips/:id', need: 'payslips.read' },
];

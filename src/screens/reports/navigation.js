import { REPORTS } from '@cadran/common/reports/kinds.js';
import { isDate } from '@cadran/common/time.js';

export const load = () => import('./screens.js');

const params = { report: (name) => REPORTS.includes(name), from: isDate, to: isDate };

export const screens = [
  {
    name: 'Reports',
    path: 'reports',
    need: 'reports.read',
    params,
    menu: { group: 'company', icon: 'chart-bar', label: 'reports.title' },
  },
  { name: 'ReportRecords', path: 'reports/records', need: 'reports.read', params },
];

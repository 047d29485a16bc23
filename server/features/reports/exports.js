import { monthOf } from '@cadran/common/time.js';
import { sendCsv } from '../../core/csv.js';
import { runtime } from '../../core/runtime.js';
import { payrollRows } from '../attendance/payroll.js';
import { todayFor } from '../workspace/service.js';
import { counting } from './service.js';

const BUCKET = { from: 'date', to: 'date' };

/** Each file's columns, and their kind of cell. */
export const REPORT_COLUMNS = {
  tasks: { status: 'text', count: 'number' },
  tickets: { ...BUCKET, opened: 'number', closed: 'number' },
  attendance: { ...BUCKET, hours: 'number', missed: 'number' },
  payroll: {
    ...{ name: 'text', email: 'text', department: 'text', left: 'date' },
    ...{ scheduled: 'number', worked: 'number', absences: 'number' },
    ...{ leave: 'number', annual: 'number', sick: 'number', unpaid: 'number' },
    ...{ undecided: 'number', unreviewed: 'number', open: 'number', toCome: 'number' },
  },
};

function sendFile(res, report, { locale, dates, rows }) {
  const t = runtime.translators[locale];
  const columns = Object.entries(REPORT_COLUMNS[report]).map(([key, kind]) => ({
    ...{ key, kind },
    heading: t(`reportExport.columns.${key}`),
  }));
  return sendCsv(res, { name: t(`reportExport.files.${report}`, { dates }), locale, columns, rows });
}

export function exportReport(res, name, { from, to, items }, locale) {
  const t = runtime.translators[locale];
  const rows = items.map(({ status, ...item }) => ({
    ...item,
    status: status && t(`reportExport.statuses.${status}`),
  }));
  return sendFile(res, name, { locale, dates: `${from}-${to}`, rows });
}

export async function exportPayroll(res, viewer, query) {
  const { period = todayFor(viewer).slice(0, 7), locale = viewer.locale, ...people } = query;
  const counter = await counting(viewer, 'attendance', people);
  const rows = payrollRows(counter, { ...monthOf(`${period}-01`), ...people });
  await sendFile(res, 'payroll', { locale, dates: period, rows });
}

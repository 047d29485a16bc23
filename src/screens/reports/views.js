// Turns each report into the tiles of `Figures` and the props of `Chart`.
import { STATUSES } from '../../constants/statuses.js';
import { nameOfPeriod, tickOf } from './periodWords.js';

const overTime = (report, format, fields) =>
  report.items.map((item) => ({
    key: item.from,
    label: nameOfPeriod(item, format),
    tick: tickOf(item, report, format),
    values: fields.map((field) => Number(item[field])),
    filters: { from: item.from, to: item.to },
  }));

function tasks({ items, total }, t, format) {
  const columns = items.map(({ status, count }) => {
    const label = t(`tasks.columns.${status}`);
    return {
      key: status,
      label,
      tick: label,
      tone: STATUSES.task[status].tone,
      values: [count],
      filters: { status },
    };
  });
  return {
    title: t('reports.tasks.title'),
    note: t('reports.tasks.note'),
    axis: t('tasks.status'),
    series: [{ label: t('reports.names.tasks') }],
    columns,
    write: format.number,
    tiles: [
      { label: t('reports.tasks.all'), value: format.number(total), tone: 'orange' },
      ...columns.map((column) => ({ ...column, value: format.number(column.values[0]) })),
    ],
  };
}

function tickets(report, t, format) {
  const series = [
    { label: t('reports.tickets.opened'), tone: 'orange', filters: { event: 'opened' } },
    { label: t('reports.tickets.closed'), tone: 'blue', hollow: true, filters: { event: 'closed' } },
  ];
  return {
    title: t('reports.tickets.title'),
    note: t('reports.tickets.note'),
    axis: t('reports.period'),
    series,
    columns: overTime(report, format, ['opened', 'closed']),
    write: format.number,
    tiles: series.map((each) => ({ ...each, value: format.number(report[each.filters.event]) })),
  };
}

function attendance(report, t, format) {
  const worked = { label: t('reports.attendance.worked'), tone: 'blue', filters: { status: 'closed' } };
  return {
    title: t('reports.attendance.title'),
    note: t('reports.attendance.note'),
    axis: t('reports.period'),
    series: [worked],
    columns: overTime(report, format, ['hours']),
    write: format.hours,
    tiles: [
      { ...worked, value: format.hours(report.totalHours) },
      {
        label: t('missed.title'),
        value: format.number(report.missed),
        tone: 'orange',
        filters: { status: 'missed' },
      },
    ],
  };
}

export const REPORT_VIEWS = { tasks, tickets, attendance };

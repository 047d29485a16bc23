import { SCOPES } from '@cadran/common/permissions.js';
import { PERIOD_OF } from '@cadran/common/reports/periods.js';
import { TASK_STATUSES } from '@cadran/common/work/tasks.js';
import { count, date, decimal, id, oneOf, shape, string } from '../../core/http/replies.js';

const period = shape({ from: date, to: date });
const report = period.extend({ scope: oneOf(SCOPES).describe('Whose records it counts.') });
const overTime = report.extend({ unit: oneOf(Object.keys(PERIOD_OF)) });

export const tasks = report.extend({
  items: shape({ status: oneOf(TASK_STATUSES), count }).array(),
  total: count,
});

const ticketCounts = { opened: count, closed: count };
export const tickets = overTime.extend({ items: period.extend(ticketCounts).array(), ...ticketCounts });

const entryCounts = { closed: count, missed: count };
export const attendance = overTime.extend({
  items: period.extend({ hours: decimal, ...entryCounts }).array(),
  totalHours: decimal,
  ...entryCounts,
});

export const member = shape({ id, name: string(), department: string() });
export const departments = shape({ departments: string().array() });

import { AUDIT_ACTIONS } from '@cadran/common/audit.js';
import { categoryName } from '@cadran/common/expenses/categories.js';
import { STATUSES } from '../../constants/statuses.js';

const text = (value) => value.replace(/\n+/g, ', ');
const number = (value, { format }) => format.number(value);
const date = (value, { format }) => format.date(value);
const moment = (value, { format }) => format.moment(value);
const person = (id, { names }) => names[id];
const yesOrNo = (value, { t }) => t(value ? 'audit.yes' : 'audit.no');

/** How each detail of an event is written, in the order in which they show. */
export const AUDIT_FIELDS = {
  name: text,
  title: text,
  email: text,
  proposedEmail: text,
  role: (role, { t }) => t(`roles.${role}`),
  department: text,
  managerId: person,
  passwordSet: yesOrNo,
  heirId: person,
  module: (module, { t }) => t(`permissions.modules.${module}.title`),
  scope: (scope, { t }) => t(`permissions.scopes.${scope}`),
  canEdit: yesOrNo,
  canApprove: yesOrNo,
  amount: (amount, { format, details }) => format.money(amount, details.currency),
  currency: text,
  timeZone: (zone, { format }) => format.city(zone),
  firstWeekday: (day, { format }) => format.weekday(day),
  ticketHandlerId: person,
  setupDismissed: yesOrNo,
  expenseCategories: (all, { language }) => all.map((each) => categoryName(each, language)).join(', '),
  annualAllowance: number,
  sickAllowance: number,
  unpaidAllowance: number,
  carryOverCap: number,
  leaveYearMonth: (month, { format }) => format.shortMonth(`2000-${String(month).padStart(2, '0')}-15`),
  sellerName: text,
  sellerAddress: text,
  sellerEmail: text,
  sellerPhone: text,
  sellerTaxId: text,
  sellerPayment: text,
  sellerTerms: text,
  invoicePrefix: text,
  date,
  weekdays: (days, { format }) => format.weekdays(days),
  start: (start, { format, details }) => format.shift(details),
  validFrom: date,
  validTo: date,
  paidDate: date,
  status: (status, { t }) => t(STATUSES.entry[status].label),
  clockIn: moment,
  clockOut: moment,
  hours: (hours, { format }) => format.hours(hours),
  type: (type, { t }) => t(`leave.types.${type}`),
  startDate: date,
  endDate: date,
  days: number,
  daysTotal: number,
  period: (period, { format }) => format.monthOfYear(`${period}-01`),
  serial: text,
  notes: text,
  retired: yesOrNo,
  created: number,
  skipped: number,
  reason: text,
  note: text,
};

/** Details that the sentence, or another detail's line, already gives. */
export const SAID_ELSEWHERE = [
  'name',
  'title',
  'number',
  'currency',
  'end',
  'oneDay',
  'count',
  'held',
  'selfDecided',
];

const isGiven = (value) => (value ?? '') !== '';

/** An event as a `sentence`, and `lines` with its values. `words` has `t`, `format` and `language`. */
export function describeEvent({ action, actorName, memberName, details, names }, words) {
  const { t } = words;
  const { before = {}, after = {}, held = {} } = details;

  function lineFor([field, write]) {
    const label = t(`audit.fields.${field}`);
    const written = (value) =>
      isGiven(value) ? write(value, { ...words, details, names }) : t('audit.none');
    if (field in before && field in after)
      return t('audit.change', { label, before: written(before[field]), after: written(after[field]) });
    const value = after[field] ?? before[field] ?? (SAID_ELSEWHERE.includes(field) ? null : details[field]);
    return isGiven(value) && t('audit.fact', { label, value: written(value) });
  }

  const about = {
    actor: actorName,
    member: memberName,
    name: details.name ?? details.title ?? details.number,
  };
  const present = Object.entries(AUDIT_FIELDS).filter(([field]) =>
    [details, before, after].some((part) => field in part),
  );
  return {
    // A server may be newer than the app.
    sentence: AUDIT_ACTIONS.includes(action)
      ? t(`audit.actions.${action}`, about)
      : t('audit.unknown', about),
    lines: [
      ...present.map(lineFor),
      ...Object.entries(held).map(([name, value]) => t('audit.fact', { label: names[name], value })),
      details.selfDecided && t('audit.selfDecided'),
    ].filter(Boolean),
  };
}

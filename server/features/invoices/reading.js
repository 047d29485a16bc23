import { statusOn, totalsOf, UNPAID } from '@cadran/common/invoices.js';
import { LIMITS } from '@cadran/common/limits.js';
import { inCurrency } from '@cadran/common/money.js';
import { literal, Op } from 'sequelize';
import sql, { raw } from 'sql-template-tag';
import { may } from '../../core/access/policy.js';
import { sequelize } from '../../core/database/connection.js';
import { allOf, filtersOf, withWords } from '../../core/database/lists.js';
import { pick } from '../../core/database/records.js';
import { rowsOf } from '../../core/database/statements.js';
import { todayFor } from '../workspace/service.js';
import { InvoiceMail } from './models.js';
import { abilitiesFor, invoices } from './policy.js';
import * as replies from './replies.js';

const FIELDS = Object.keys(replies.invoice.shape);

const present = (invoice, today) => ({ ...pick(invoice, FIELDS), status: statusOn(invoice, today) });

function withStatus(statuses, today) {
  const [sent, overdue] = UNPAID.map((status) => statuses.includes(status));
  const unpaid = { status: 'sent', ...(sent !== overdue && { dueDate: { [sent ? Op.gte : Op.lt]: today } }) };
  const others = statuses.filter((status) => !UNPAID.includes(status));
  return { [Op.or]: [(sent || overdue) && unpaid, others.length > 0 && { status: others }].filter(Boolean) };
}

const inAnyCase = ([column, text]) => literal(`lower(${column}) = lower(${sequelize.escape(text)})`);

export async function listInvoices(viewer, query) {
  const today = todayFor(viewer);
  const { status } = query;
  const page = await invoices.page(viewer, query, {
    attributes: FIELDS,
    where: allOf(
      filtersOf(query, ['currency']),
      ...Object.entries(filtersOf(query, ['number', 'client'])).map(inAnyCase),
      status && withStatus(status, today),
      withWords(query.q),
    ),
    order: status?.every((each) => UNPAID.includes(each)) ? ['dueDate', 'ASC'] : ['createdAt', 'DESC'],
  });
  return { ...page, items: page.items.map((invoice) => present(invoice, today)) };
}

export async function listOwed(viewer) {
  const late = sql`FILTER (WHERE "dueDate" < ${todayFor(viewer)})`;
  const rows = await rowsOf(
    sql`SELECT currency, sum(total) AS outstanding, count(*)::int AS "outstandingCount",
        coalesce(sum(total) ${late}, 0) AS overdue, (count(*) ${late})::int AS "overdueCount"
      FROM invoices WHERE ${invoices.shows(viewer, 'invoices')} AND status = 'sent'
      GROUP BY currency ORDER BY currency <> ${viewer.workspace.currency}, currency`,
  );
  const items = rows.map((row) => ({ ...row, overdue: inCurrency(row.overdue, row.currency) }));
  return { items, nextCursor: null };
}

export async function countOverdue(viewer) {
  if (!may(viewer, 'invoices.read')) return 0;
  const [{ count }] = await rowsOf(sql`SELECT count(*)::int FROM (SELECT FROM invoices
    WHERE ${invoices.shows(viewer, 'invoices')} AND status = 'sent' AND "dueDate" < ${todayFor(viewer)}
    ORDER BY "dueDate" LIMIT ${raw(LIMITS.badgeCount)}) AS overdue`);
  return count;
}

/** The first of these addresses whose latest mail, of any invoice, was not refused. */
async function firstWorking({ workspaceId }, addresses) {
  if (addresses.length === 0) return null;
  const [found] = await rowsOf(
    sql`SELECT address FROM unnest(${addresses}::text[]) WITH ORDINALITY AS known (address, place)
      WHERE (SELECT refused FROM invoice_mails WHERE "workspaceId" = ${workspaceId} AND "to" = address
        ORDER BY "createdAt" DESC LIMIT 1) IS NOT TRUE
      ORDER BY place LIMIT 1`,
  );
  return found?.address ?? null;
}

export async function presentInFull(viewer, invoice) {
  const mails = await InvoiceMail.findAll({
    attributes: Object.keys(replies.mail.shape),
    where: { invoiceId: invoice.id },
    order: [['createdAt', 'DESC']],
  });
  return {
    ...present(invoice, todayFor(viewer)),
    ...pick(invoice, ['revision', 'reference', 'notes', 'lines']),
    ...totalsOf(invoice),
    mails,
    mailTo: await firstWorking(viewer, [...mails.map(({ to }) => to), invoice.clientEmail].filter(Boolean)),
    can: abilitiesFor(viewer, invoice),
  };
}

export const getInvoice = async (viewer, id) => presentInFull(viewer, await invoices.find(viewer, id));

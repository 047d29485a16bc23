import { isDeepStrictEqual } from 'node:util';
import { objectionToTotal, totalsOf } from '@cadran/common/invoices.js';
import sql from 'sql-template-tag';
import { takeTurn, transact } from '../../core/database/connection.js';
import { createOnce, insert, update } from '../../core/database/records.js';
import { rowsOf } from '../../core/database/statements.js';
import { conflict, invalid } from '../../core/errors.js';
import { detach } from '../attachments/service.js';
import { recordAudit } from '../audit/service.js';
import { todayFor } from '../workspace/service.js';
import { demandDrawable } from './characters.js';
import { queueMail } from './mail.js';
import { Invoice } from './models.js';
import { holder, invoices, POSSIBLE_IN } from './policy.js';
import { presentInFull } from './reading.js';
import { sellerOf } from './wording.js';

const LEAST_DIGITS = 4;

/**
 * The number that was `typed`, or else the first free one after the highest with the workspace's prefix.
 * A void invoice isn't the highest, so voiding a mistyped number brings the sequence back.
 */
async function claimNumber({ workspace: { id, invoicePrefix } }, typed, transaction) {
  // A typed number takes its turn too, or it could be the very one that another request is working out.
  await takeTurn(`invoices ${id}`, transaction);
  if (typed) return typed;
  const series = sql`invoices WHERE "workspaceId" = ${id} AND series_of(number) = series_of(${invoicePrefix})`;
  const [{ next }] = await rowsOf(
    sql`WITH RECURSIVE tried (place) AS (
        SELECT coalesce((SELECT place_in_series(number) FROM ${series} AND status <> 'void'
          AND place_in_series(number) IS NOT NULL ORDER BY 1 DESC LIMIT 1), 0) + 1
        UNION ALL SELECT place + 1 FROM tried,
          LATERAL (SELECT FROM ${series} AND place_in_series(number) = place LIMIT 1) AS taken
      ) SELECT max(place) AS next FROM tried`,
    transaction,
  );
  return invoicePrefix + next.padStart(LEAST_DIGITS, '0');
}

function totalOf(invoice) {
  const { total } = totalsOf(invoice);
  const objection = objectionToTotal(total);
  if (objection) throw invalid('lines', objection);
  return total;
}

export async function createInvoice(viewer, { id, ...input }) {
  await demandDrawable(input);
  const invoice = await createOnce(Invoice, viewer, id, async (record, transaction) => {
    const [issueDate] = [todayFor(viewer), input.dueDate].sort();
    const usual = { taxRate: '0', currency: viewer.workspace.currency, locale: viewer.locale, issueDate };
    const row = { ...record, ...usual, ...input };
    const total = totalOf(row);
    const number = await claimNumber(viewer, input.number, transaction);
    const created = await insert(Invoice, { ...row, total, number }, { transaction });
    invoices.announce(created, transaction);
    return created;
  });
  return presentInFull(viewer, invoice);
}

async function lockFor(viewer, id, action, transaction) {
  const invoice = await invoices.find(viewer, id, { transaction });
  if (!POSSIBLE_IN[action].includes(invoice.status))
    throw conflict(action === 'edit' ? 'invoice_not_draft' : 'invoice_moved');
  invoices.announce(invoice, transaction);
  return invoice;
}

function audit(viewer, action, { id, number, total, currency, paidDate }, transaction) {
  const details = { number, amount: total, currency, paidDate };
  return recordAudit(viewer, { action: `invoice.${action}`, recordId: id, details }, transaction);
}

const AUDITED_AS = { send: 'sent', mail: 'sent', pay: 'paid', reopen: 'reopened', void: 'voided' };

/** Makes the changes that `changesTo(invoice, transaction)` gives, if the invoice's status allows the action. */
async function change(viewer, id, action, changesTo) {
  const invoice = await transact(async (transaction) => {
    const before = await lockFor(viewer, id, action, transaction);
    const changes = await changesTo(before, transaction);
    if (!changes.status) return update(Invoice, before, changes, transaction);
    await audit(
      viewer,
      AUDITED_AS[action],
      { ...before, paidDate: changes.paidDate ?? before.paidDate },
      transaction,
    );
    return update(Invoice, before, { ...changes, seller: sellerOf(before, viewer.workspace) }, transaction);
  });
  return presentInFull(viewer, invoice);
}

const isStale = (revision, invoice) => revision && revision !== invoice.revision;

export async function updateInvoice(viewer, id, { revision, ...input }) {
  await demandDrawable(input);
  return change(viewer, id, 'edit', async (before, transaction) => {
    // A change that is repeated, because its reply was lost, is in conflict with nothing.
    if (isDeepStrictEqual({ ...before, ...input }, { ...before })) return {};
    if (isStale(revision, before)) throw conflict('invoice_changed', input.lines && 'lines');
    return {
      ...input,
      revision: before.revision + 1,
      total: totalOf({ ...before, ...input }),
      number: input.number && (await claimNumber(viewer, input.number, transaction)),
    };
  });
}

/** Marks a draft as sent. With an address `to`, it mails the invoice too, which can be done again later. */
export const sendInvoice = (viewer, id, { revision, ...mail } = {}) =>
  change(viewer, id, mail.to ? 'mail' : 'send', async (invoice, transaction) => {
    if (isStale(revision, invoice)) throw conflict('invoice_changed');
    // The workspace's name may be in any script, and is printed where there is no legal name.
    await demandDrawable(
      { sellerName: sellerOf(invoice, viewer.workspace).name },
      'invalid.undrawableSeller',
    );
    if (mail.to) await queueMail(viewer, invoice, mail, transaction);
    return invoice.status === 'draft' ? { status: 'sent' } : {};
  });

export const payInvoice = (viewer, id, { paidDate = todayFor(viewer) } = {}) =>
  change(viewer, id, 'pay', ({ issueDate }) => {
    const today = todayFor(viewer);
    if (paidDate > today) throw invalid('paidDate', 'invalid.paidLater');
    // One that is dated ahead can be paid today.
    if (paidDate < issueDate && paidDate < today) throw invalid('paidDate', 'invalid.paidEarlier');
    return { status: 'paid', paidDate };
  });

export const reopenInvoice = (viewer, id) =>
  change(viewer, id, 'reopen', () => ({ status: 'sent', paidDate: null }));

export const voidInvoice = (viewer, id) =>
  change(viewer, id, 'void', ({ status, issueDate }) => ({
    status: 'void',
    voidDate: status === 'draft' ? null : [todayFor(viewer), issueDate].sort()[1],
  }));

export const deleteInvoice = (viewer, id) =>
  transact(async (transaction) => {
    await audit(viewer, 'deleted', await lockFor(viewer, id, 'edit', transaction), transaction);
    await detach(holder, [id], transaction);
    await Invoice.destroy({ where: { id }, transaction });
  });

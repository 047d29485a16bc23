import { LIMITS } from '@cadran/common/limits.js';
import { clipped } from '@cadran/common/text.js';
import { listExpenses, totalExpenses } from '../../expenses/reading.js';
import { listInvoices, listOwed } from '../../invoices/reading.js';
import { listPayslips } from '../../payslips/reading.js';
import { fact, factsOf, listed, wholeScope } from '../facts.js';

const limit = LIMITS.shortPage;

// Totals are given ready-made, since a model adds badly.
async function expenses(viewer) {
  const own = { memberId: viewer.id };
  const [totals, latest] = [await totalExpenses(viewer, own), await listExpenses(viewer, { ...own, limit })];
  const say = (text) => fact({ kind: 'expenses' }, text, `expenses ${viewer.id}`);
  return [
    ...totals.items.map(({ stage, count, amount, currency }) =>
      say(`Total of ${stage} expenses: ${amount} ${currency} (${count} claims)`),
    ),
    ...factsOf(latest, ({ date, amount, currency, category, status, reimbursedAt, reason }) =>
      say(
        listed(
          `Expense of ${date}: ${amount} ${currency}`,
          category,
          reimbursedAt ? 'reimbursed' : status,
          clipped(reason, 80),
        ),
      ),
    ),
  ];
}

async function invoices(viewer) {
  const [owed, unpaid] = [
    await listOwed(viewer),
    await listInvoices(viewer, { status: ['sent', 'overdue'], limit }),
  ];
  const say = (text) => fact({ kind: 'invoices' }, text, wholeScope(viewer, 'invoices'));
  return [
    ...owed.items.map(({ currency, outstanding, outstandingCount, overdue, overdueCount }) =>
      say(
        `Unpaid in ${currency}: ${outstanding} (${outstandingCount} invoices), of which ${overdue} overdue (${overdueCount})`,
      ),
    ),
    ...factsOf(unpaid, ({ number, client, total, currency, dueDate, status }) =>
      say(`Invoice ${number} to ${client}: ${total} ${currency}, due ${dueDate}, ${status}`),
    ),
  ];
}

const payslipFact = ({ id, period, currency, gross, deductions, tax, net }) =>
  fact(
    { kind: 'payslips' },
    `Payslip of ${period}, in ${currency}: gross ${gross}, deductions ${deductions}, tax ${tax}, net ${net}`,
    `payslip ${id}`,
  );

export const moneyTopics = {
  expenses: { about: 'their own claims', need: 'expenses.read', read: expenses },
  invoices: { about: 'what clients owe', need: 'invoices.read', read: invoices },
  payslips: {
    about: 'their own pay',
    need: 'payslips.read',
    read: async (viewer) => factsOf(await listPayslips(viewer, { limit: 13 }), payslipFact),
  },
};

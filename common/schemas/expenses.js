import Big from 'big.js';
import * as z from 'zod';
import { categoryNamed } from '../expenses/categories.js';
import { RECURRENCES } from '../expenses/recurrence.js';
import { LIMITS } from '../limits.js';
import { fitsCurrency } from '../money.js';
import { amount, currency, date, id, listOf, name, on, someOf, text } from './fields.js';
import { excelLocale } from './reports.js';

export const EXPENSE_STATUSES = ['draft', 'submitted', 'approved', 'rejected'];
export const RECEIPTS = { types: ['image/', 'application/pdf'], bytes: LIMITS.receiptBytes };

const category = name.overwrite(categoryNamed);

const needed = {
  amount: amount.refine(
    (value) => Big(value).gt(0) && Big(value).lte(LIMITS.expenseAmount),
    'invalid.expenseAmount',
  ),
  currency,
  category,
  date,
};

export const expenseUpdate = z
  .object({
    ...needed,
    reason: text.describe("Its author's note. The reply's `note` is the approver's."),
    note: text.nullable().describe('Stored as `reason`, unless that is given.'),
    projectId: id.nullable(),
    receiptId: id.nullable(),
    recurrence: z.enum(RECURRENCES),
    submit: z.boolean().describe('Also sends it for approval.'),
  })
  .partial();

export const expenseCreate = expenseUpdate
  .extend({ ...needed, id: id.optional() })
  .refine((expense) => fitsCurrency(expense.amount, expense.currency), on('amount', 'invalid.decimals'));

export const expenseList = listOf({
  memberId: id,
  projectId: id,
  status: someOf(EXPENSE_STATUSES),
  reimbursed: z.stringbool(),
  recurrence: someOf(RECURRENCES),
  category,
  currency,
  date,
  from: date,
  to: date,
});
export const expenseFilters = expenseList.omit({ cursor: true, limit: true });

export const expenseSelection = z.object({
  expenseIds: z
    .array(id)
    .min(1)
    .max(LIMITS.expensesAtOnce)
    .overwrite((ids) => [...new Set(ids)]),
});
export const reimbursement = expenseSelection.extend({ paidDate: date.optional() });
export const filteredExport = expenseFilters.extend({ locale: excelLocale });
export const selectedExport = expenseSelection.extend({ locale: excelLocale });

const isFirstOfItsName = (one, index, all) =>
  all.findIndex((other) => other.toLowerCase() === one.toLowerCase()) === index;

export const expenseSettings = z.object({
  expenseCategories: z
    .array(category)
    .min(1)
    .max(LIMITS.expenseCategories, { abort: true })
    .overwrite((categories) => categories.filter(isFirstOfItsName)),
});

import { addEndpoints, api } from './api.js';
import { queue } from './outbox.js';

const expense = (id) => `/expenses/${id}`;

export const expensesApi = addEndpoints(['expenses'], ({ read, list, write }) => ({
  expenses: list('/expenses'),
  expenseTotals: read('/expenses/totals'),
  claimants: list('/expenses/members'),
  expense: read(expense),
  changeExpense: write('patch', expense),
  deleteExpense: write('delete', expense),
  submitExpense: write('post', (id) => `${expense(id)}/submit`),
  withdrawExpense: write('post', (id) => `${expense(id)}/withdraw`),
  revokeExpense: write('post', (id) => `${expense(id)}/revoke`),
  reimburseExpenses: write('post', '/expenses/reimburse'),
  undoReimbursement: write('delete', (id) => `${expense(id)}/reimbursement`),
}));

const termsOf = ({ id, amount, currency }) => `${id} ${amount} ${currency}`;

// A read, but with more ids than an address can hold. It gives the ids of the `items` that can't be paid as they were ticked.
export const { unpayable } = api.injectEndpoints({
  overrideExisting: true,
  endpoints: (build) => ({
    unpayable: build.query({
      query({ items }) {
        const data = { expenseIds: items.map(({ id }) => id) };
        return { method: 'post', url: '/expenses/payable', data, unsaved: true };
      },
      transformResponse(reply, meta, { items }) {
        const payable = new Set(reply.items.map(termsOf));
        return items.filter((item) => !payable.has(termsOf(item))).map(({ id }) => id);
      },
      providesTags: ['expenses'],
      keepUnusedDataFor: 0,
    }),
  }),
}).endpoints;

export const { setExpenseCategories } = addEndpoints(['me'], ({ write }) => ({
  setExpenseCategories: write('patch', '/workspace'),
}));

/** Saves through the outbox, once any `newReceipt` is in. `about` has its `title`, and the form's `values`. */
export const saveExpense = ({ id, isNew, newReceipt, input, about }) =>
  queue({
    ...{ id, kind: 'expense', lane: `expense ${id}`, module: 'expenses', about: { ...about, id, isNew } },
    ...(isNew ? { method: 'post', url: '/expenses' } : { method: 'patch', url: expense(id) }),
    data: { ...input, id, attachmentIds: newReceipt ? [input.receiptId] : undefined },
    dropsResult: true,
  });

export const isUnsentExpense = ({ kind, state }) => kind === 'expense' && state !== 'sent';

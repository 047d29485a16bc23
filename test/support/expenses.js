import { parse } from 'csv-parse/sync';

const LUNCH = { amount: '12.50', currency: 'EUR', category: 'meals', date: '2027-01-05' };

export const addExpense = ({ api }, fields) => api.post('/expenses', { ...LUNCH, ...fields });
export const submitExpense = (member, fields) => addExpense(member, { ...fields, submit: true });

/** Has a member `submit`, `withdraw`, `approve` or `reject` an expense. */
export const actOn = ({ api }, { id }, verb, body) => api.post(`/expenses/${id}/${verb}`, body);

export const approvedExpense = async (member, approver, fields) =>
  actOn(approver, await submitExpense(member, fields), 'approve');

export const reimburse = ({ api }, ...expenses) =>
  api.post('/expenses/reimburse', { expenseIds: expenses.map(({ id }) => id) });

export const rowsIn = (csv, delimiter = ',') => parse(csv, { bom: true, columns: true, delimiter });

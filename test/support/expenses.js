import { DAY, iso } from '@cadran/common/time.js';
import { parse } from 'csv-parse/sync';
import { until } from './until.js';
import { DOT_PNG, upload } from './uploads.js';

const LUNCH = { amount: '12.50', currency: 'EUR', category: 'meals', date: '2027-01-05' };

export const inDays = (days) => iso(Date.now() + days * DAY).slice(0, 10);

export const addExpense = ({ api }, fields) => api.post('/expenses', { ...LUNCH, ...fields });
export const submitExpense = (member, fields) => addExpense(member, { ...fields, submit: true });

/** Has a member `submit`, `withdraw`, `approve` or `reject` an expense. */
export const actOn = ({ api }, { id }, verb, body) => api.post(`/expenses/${id}/${verb}`, body);

export const approvedExpense = async (member, approver, fields) =>
  actOn(approver, await submitExpense(member, fields), 'approve');

export const reimburse = ({ api }, ...expenses) =>
  api.post('/expenses/reimburse', { expenseIds: expenses.map(({ id }) => id) });

export const rowsIn = (csv, delimiter = ',') => parse(csv, { bom: true, columns: true, delimiter });

/** Gives the administrator an expense to decide, one to reimburse and a recurring draft, which it gives back. */
export async function giveExpenses({ admin, report }) {
  const receiptOf = async (member) => (await upload(member, 'Till.png', DOT_PNG)).id;
  await approvedExpense(report, admin, { currency: 'CHF' });
  await submitExpense(report, { receiptId: await receiptOf(report) });
  return addExpense(admin, { date: inDays(30), recurrence: 'monthly', receiptId: await receiptOf(admin) });
}

/** Gives the form's receipt field a file, through one of its buttons. */
export async function pickReceipt(app, button, file) {
  const choosing = app.page.waitForEvent('filechooser');
  await app.tap(button);
  await (await choosing).setFiles(file);
}

/** Waits until the receipt's picture has been drawn. */
export const seesReceipt = (app) =>
  until(() =>
    app
      .button('Show the receipt')
      .locator('img')
      .last()
      .evaluate((image) => image.naturalWidth),
  );

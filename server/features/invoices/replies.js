import { LOCALES } from '@cadran/common/i18n/translator.js';
import { INVOICE_STATUSES } from '@cadran/common/invoices.js';
import {
  abilities,
  amount,
  count,
  date,
  id,
  instant,
  oneOf,
  shape,
  string,
} from '../../core/http/replies.js';
import { POSSIBLE_IN } from './policy.js';

export const invoice = shape({
  id,
  number: string(),
  client: string(),
  clientAddress: string(),
  clientEmail: string().nullable(),
  clientTaxId: string(),
  taxRate: amount,
  currency: string(),
  total: amount,
  issueDate: date,
  dueDate: date,
  paidDate: date.nullable(),
  voidDate: date.nullable().describe('Null too for one that was voided as a draft.'),
  locale: oneOf(LOCALES),
  status: oneOf(INVOICE_STATUSES),
  createdAt: instant,
});

export const mail = shape({
  id,
  to: string(),
  status: oneOf(['queued', 'sent', 'failed']),
  createdAt: instant,
});

export const invoiceInFull = invoice.extend({
  revision: count.describe('Goes up with each change of the draft.'),
  reference: string(),
  notes: string(),
  lines: shape({ desc: string(), qty: amount, unitPrice: amount }).array(),
  rounding: amount.describe('What the lines, each rounded, lack to make up the subtotal.'),
  subtotal: amount,
  tax: amount,
  mails: mail.array().describe('Latest first.'),
  mailTo: string().nullable().describe('The address to offer for its next mail.'),
  can: abilities(...Object.keys(POSSIBLE_IN)),
});

export const owed = shape({
  currency: string(),
  outstanding: amount.describe('All that has been sent and not paid, overdue or not.'),
  outstandingCount: count,
  overdue: amount,
  overdueCount: count,
});

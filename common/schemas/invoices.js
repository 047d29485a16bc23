import * as z from 'zod';
import { LOCALES } from '../i18n/translator.js';
import { INVOICE_STATUSES, isSmallEnough } from '../invoices.js';
import { LIMITS } from '../limits.js';
import {
  amount,
  currency,
  date,
  email,
  id,
  inOrder,
  line,
  listOf,
  name,
  on,
  someOf,
  storable,
  text,
} from './fields.js';
import { excelLocale } from './reports.js';

const upTo = (length) => storable(z.string().trim().max(length));
const code = line(LIMITS.invoiceCode);
const address = upTo(LIMITS.name);
const paragraph = upTo(LIMITS.invoiceText);

export const invoiceLine = z
  .object({
    desc: paragraph.min(1),
    qty: amount.regex(/[1-9]/, 'invalid.quantity'),
    unitPrice: z
      .string('invalid.price')
      .regex(/^-?\d{1,12}(\.\d{1,6})?$/, { error: 'invalid.price', abort: true }),
  })
  .refine(isSmallEnough, on('unitPrice', 'invalid.lineTooBig'));

const described = z
  .object({
    number: code.min(1).describe("Without it, the next of the workspace's sequence."),
    client: name,
    clientAddress: address,
    clientEmail: email.nullable(),
    clientTaxId: code,
    reference: code.describe("The client's own, such as an order number."),
    lines: z
      .array(invoiceLine)
      .max(LIMITS.invoiceLines, 'invalid.tooManyLines')
      .min(1, 'invalid.noLine')
      .describe('The price of a discount is negative.'),
    taxRate: z
      .string('invalid.taxRate')
      .regex(/^(0(\.\d{1,6})?|1(\.0{1,6})?)$/, 'invalid.taxRate')
      .describe('A fraction: "0.2" is 20%.'),
    currency,
    issueDate: date,
    dueDate: date,
    locale: z.enum(LOCALES).describe('The language of the PDF and of the mail.'),
    notes: paragraph,
  })
  .partial();

const revision = z
  .int32()
  .min(1)
  .optional()
  .describe('The one that was read. If it is stale, the answer is 409.');

export const invoiceUpdate = described.extend({ revision });
export const invoiceCreate = described
  .required({ client: true, lines: true, dueDate: true })
  .extend({ id: id.optional() })
  .refine(({ issueDate, dueDate }) => !(issueDate > dueDate), on('dueDate', 'invalid.dueBeforeIssue'));

export const invoiceList = listOf({
  status: someOf(INVOICE_STATUSES),
  currency,
  number: code.min(1),
  client: name,
});
export const invoiceExport = inOrder(z.object({ from: date, to: date, locale: excelLocale }).partial());
export const invoiceLanguage = described.pick({ locale: true });
export const invoiceMail = z.object({ to: email, message: text.optional() });
export const invoiceSending = invoiceMail
  .partial()
  .extend({ revision })
  .refine(({ to, message }) => to || !message, on('to', 'invalid.required'));
export const invoicePayment = z.object({ paidDate: date.optional() });

/** The workspace's settings that its invoices print. */
export const sellerSettings = z.object({
  sellerName: line(),
  sellerAddress: address,
  sellerEmail: email.nullable(),
  sellerPhone: code,
  sellerTaxId: code,
  sellerPayment: paragraph,
  sellerTerms: paragraph,
  // The digits at the end of a number are its place in the sequence.
  invoicePrefix: line(LIMITS.invoiceCode / 2).regex(/(^|\D)$/, 'invalid.invoicePrefix'),
});

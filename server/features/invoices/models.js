import {
  BOOLEAN,
  DATEONLY,
  DECIMAL,
  INTEGER,
  JSONB,
  optional,
  recordColumns,
  required,
  TEXT,
  TSVECTOR,
  UUID,
} from '../../core/database/columns.js';
import { defineModel } from '../../core/database/connection.js';
import { onViolation } from '../../core/database/failures.js';
import { conflict, invalid } from '../../core/errors.js';

export const Invoice = defineModel('invoices', {
  ...recordColumns(),
  number: required(TEXT),
  client: required(TEXT),
  clientAddress: required(TEXT),
  clientEmail: optional(TEXT),
  clientTaxId: required(TEXT),
  reference: required(TEXT),
  lines: required(JSONB),
  taxRate: required(DECIMAL),
  currency: required(TEXT),
  total: required(DECIMAL),
  issueDate: required(DATEONLY),
  dueDate: required(DATEONLY),
  locale: required(TEXT),
  notes: required(TEXT),
  status: required(TEXT),
  seller: optional(JSONB),
  paidDate: optional(DATEONLY),
  voidDate: optional(DATEONLY),
  revision: required(INTEGER),
  pdfs: required(JSONB),
  words: required(TSVECTOR),
});

export const InvoiceMail = defineModel('invoice_mails', {
  ...recordColumns(),
  invoiceId: required(UUID),
  to: required(TEXT),
  replyTo: required(TEXT),
  message: required(TEXT),
  status: required(TEXT),
  refused: required(BOOLEAN),
});

onViolation('invoices_number', () => conflict('invoice_number_taken', 'number'));
onViolation('invoices_dates', () => invalid('dueDate', 'invalid.dueBeforeIssue'));

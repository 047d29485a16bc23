import * as schemas from '@cadran/common/schemas/invoices.js';
import { pageOf } from '../../core/http/replies.js';
import { route } from '../../core/http/routes.js';
import { attachment } from '../attachments/replies.js';
import { documentOf, sendPdf } from './documents.js';
import { exportInvoices } from './exports.js';
import { getInvoice, listInvoices, listOwed } from './reading.js';
import { invoice, invoiceInFull, owed } from './replies.js';
import * as service from './service.js';

const changing = (name, summary, change, body) =>
  route(name, {
    ...{ summary, body },
    need: 'invoices.edit',
    reply: invoiceInFull,
    handle: (request) => change(request.viewer, request.params.id, request.body),
  });

export const routes = [
  route('GET /invoices', {
    summary: 'Invoices, latest first. A list of only sent or overdue ones goes by due date',
    need: 'invoices.read',
    query: schemas.invoiceList,
    reply: pageOf(invoice),
    handle: ({ viewer, query }) => listInvoices(viewer, query),
  }),
  route('GET /invoices/totals', {
    summary: 'What is outstanding and overdue, in each currency',
    need: 'invoices.read',
    reply: pageOf(owed),
    handle: ({ viewer }) => listOwed(viewer),
  }),
  route('GET /invoices/export', {
    summary:
      'The invoices issued between two dates, without drafts, as CSV. A missing date is the edge of the month',
    need: 'invoices.read',
    query: schemas.invoiceExport,
    gives: 'text/csv',
    handle: ({ viewer, query, res }) => exportInvoices(res, viewer, query),
  }),
  route('POST /invoices', {
    summary: 'Draft an invoice',
    need: 'invoices.edit',
    body: schemas.invoiceCreate,
    status: 201,
    reply: invoiceInFull,
    handle: ({ viewer, body }) => service.createInvoice(viewer, body),
  }),
  route('GET /invoices/:id', {
    summary: 'One invoice, with its lines and the mails that carried it',
    need: 'invoices.read',
    reply: invoiceInFull,
    handle: ({ viewer, params }) => getInvoice(viewer, params.id),
  }),
  route('GET /invoices/:id/pdf', {
    summary: "An invoice's PDF, in its own language or in `locale`",
    need: 'invoices.read',
    query: schemas.invoiceLanguage,
    gives: 'application/pdf',
    handle: ({ viewer, params, query, res }) => sendPdf(res, viewer, params.id, query.locale),
  }),
  route('GET /invoices/:id/document', {
    summary: 'The same PDF as an attachment, with links for the viewer',
    need: 'invoices.read',
    query: schemas.invoiceLanguage,
    reply: attachment,
    handle: ({ viewer, params, query }) => documentOf(viewer, params.id, query.locale),
  }),
  changing('PATCH /invoices/:id', 'Change a draft', service.updateInvoice, schemas.invoiceUpdate),
  changing(
    'POST /invoices/:id/send',
    'Mark a draft as sent. With `to`, mail its PDF too, which can be done again later',
    service.sendInvoice,
    schemas.invoiceSending,
  ),
  changing(
    'POST /invoices/:id/pay',
    'Mark a sent invoice as paid',
    service.payInvoice,
    schemas.invoicePayment,
  ),
  changing('POST /invoices/:id/reopen', 'Mark a paid invoice as unpaid again', service.reopenInvoice),
  changing(
    'POST /invoices/:id/void',
    'Cancel an unpaid invoice for good. It keeps its number',
    service.voidInvoice,
  ),
  route('DELETE /invoices/:id', {
    summary: 'Delete a draft',
    need: 'invoices.edit',
    handle: ({ viewer, params }) => service.deleteInvoice(viewer, params.id),
  }),
];

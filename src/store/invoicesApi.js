import { addEndpoints } from './api.js';

const invoice = (id) => `/invoices/${id}`;

export const invoicesApi = addEndpoints(['invoices'], ({ read, list, write }) => ({
  invoices: list('/invoices'),
  invoiceTotals: read('/invoices/totals'),
  invoice: read(invoice),
  invoiceDocument: read((id) => `${invoice(id)}/document`, { unsaved: true }),
  addInvoice: write('post', '/invoices'),
  changeInvoice: write('patch', invoice),
  deleteInvoice: write('delete', invoice),
  sendInvoice: write('post', (id) => `${invoice(id)}/send`),
  payInvoice: write('post', (id) => `${invoice(id)}/pay`),
  reopenInvoice: write('post', (id) => `${invoice(id)}/reopen`),
  voidInvoice: write('post', (id) => `${invoice(id)}/void`),
}));

export const sellerApi = addEndpoints(['me'], ({ read, write }) => ({
  seller: read('/workspace'),
  changeSeller: write('patch', () => '/workspace'),
}));

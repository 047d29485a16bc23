import { addPeriods } from '@cadran/common/payslips.js';
import { upload } from './uploads.js';

export const line = (qty, unitPrice, desc = 'Brass lamp') => ({ desc, qty, unitPrice });

export const draftInvoice = ({ api }, fields) =>
  api.post('/invoices', { client: 'Acme', lines: [line('2', '50')], dueDate: '2099-01-31', ...fields });

export const sentInvoice = async (member, fields) =>
  member.api.post(`/invoices/${(await draftInvoice(member, fields)).id}/send`);

export const PAY = { gross: '4817.53', deductions: '1059.86', tax: '391.24', net: '3366.43' };

export const uploadPdf = (member, name = 'Pay.pdf') => upload(member, name, `%PDF-1.4\n% ${name}\n%%EOF\n`);

export const publishPayslip = ({ api }, member, fields) =>
  api.post('/payslips', { memberId: member.id, period: '2027-01', ...PAY, ...fields });

const NO_FILE = { attachmentId: undefined, fileId: undefined };

let periodsUsed = 0;

/** What the guards send to these routes, beyond what the schemas tell. */
export const BILLING_EXAMPLES = {
  'POST /invoices': ({ id }) => ({ number: undefined, lines: [line('1', '1', `Of ${id}`)] }),
  'PATCH /invoices/:id': ({ id }) => ({
    number: undefined,
    revision: undefined,
    lines: [line('1', '1', `Of ${id}`)],
  }),
  'POST /invoices/:id/send': () => ({ to: undefined, message: undefined, revision: undefined }),
  'POST /payslips': () => ({ ...PAY, period: addPeriods('2000-01', periodsUsed++), ...NO_FILE }),
  'PATCH /payslips/:id': () => ({ ...PAY, ...NO_FILE }),
};

/** Gives the administrator invoices and a payslip, and the values that the addresses of their screens take. */
export async function giveBilling({ admin, report }) {
  await sentInvoice(admin, { dueDate: '2025-01-31' });
  const { period } = await publishPayslip(admin, report, { period: '2026-12' });
  return {
    'invoices/:id': (await draftInvoice(admin, { taxRate: '0.2' })).id,
    'payslips/:id': (await publishPayslip(admin, admin)).id,
    ':period': period,
  };
}

import { statusOn } from '@cadran/common/invoices.js';
import { DAY, MINUTE, ms } from '@cadran/common/time.js';
import { Op } from 'sequelize';
import { transact } from '../../core/database/connection.js';
import { insert, newRecord, update } from '../../core/database/records.js';
import { conflict } from '../../core/errors.js';
import { enqueue } from '../../core/jobs.js';
import { runtime } from '../../core/runtime.js';
import { notify } from '../notifications/service.js';
import { defineNotification } from '../notifications/types.js';
import { loadWorkspace, todayFor } from '../workspace/service.js';
import { drawPdf } from './documents.js';
import { Invoice, InvoiceMail } from './models.js';
import { invoices } from './policy.js';
import { wordingOf } from './wording.js';

const A_REPEAT_WITHIN = 5 * MINUTE;
const TRIED_FOR = DAY;

const UNMAILED = defineNotification({
  name: 'invoice_unmailed',
  kind: 'invoices',
  policy: invoices,
  need: 'invoices.edit',
});

async function letterFor(invoice, { to, replyTo, message }) {
  const workspace = await loadWorkspace(invoice.workspaceId);
  const t = runtime.translators[invoice.locale];
  const wording = wordingOf(invoice, workspace);
  const { number, total, dueDate } = wording;
  const words = { number, total, dueDate, seller: wording.seller.name };
  const status = statusOn(invoice, todayFor({ workspace }));
  const standing = {
    sent: t('mail.invoice.due', words),
    overdue: t('mail.invoice.overdue', words),
    paid: t('mail.invoice.paid', words),
  }[status];
  return {
    ...{ to, replyTo },
    subject: t('mail.invoice.subject', words),
    text: [t('mail.invoice.greeting'), standing, message, t('mail.invoice.closing', words)]
      .filter(Boolean)
      .join('\n\n'),
    attachments: [
      { filename: wording.fileName, contentType: 'application/pdf', content: await drawPdf(wording) },
    ],
  };
}

/** Gives what became of the mail, or throws to be tried again. */
async function deliver(invoice, mail) {
  if (invoice.status === 'void') return { status: 'failed' };
  try {
    await runtime.mailer.send(await letterFor(invoice, mail));
    return { status: 'sent' };
  } catch (error) {
    // In SMTP a code from 500 up is final.
    const refused = error.responseCode >= 500;
    if (refused || Date.now() - ms(mail.createdAt) > TRIED_FOR) return { status: 'failed', refused };
    throw error;
  }
}

const mailInvoice = {
  name: 'mailInvoice',
  async run({ id }) {
    const mail = await InvoiceMail.findOne({ where: { id, status: 'queued' } });
    if (!mail) return;
    const record = await Invoice.findByPk(mail.invoiceId);
    const outcome = await deliver(record, mail);
    await transact(async (transaction) => {
      await update(InvoiceMail, mail, outcome, transaction);
      invoices.announce(record, transaction);
      if (outcome.status === 'sent' || record.status === 'void') return;
      const params = { number: record.number, address: mail.to };
      await notify(null, { type: UNMAILED, record, to: [mail.createdById], params }, transaction);
    });
  },
};

/** The invoice is locked, so a request that is repeated because its reply was lost finds the first one's mail. */
export async function queueMail(viewer, invoice, { to, message = '' }, transaction) {
  if (!runtime.mailer) throw conflict('invoice_unmailable');
  const asked = { invoiceId: invoice.id, to, message };
  const lately = {
    status: ['queued', 'sent'],
    createdAt: { [Op.gt]: new Date(Date.now() - A_REPEAT_WITHIN) },
  };
  if (await InvoiceMail.count({ where: { ...asked, ...lately }, transaction })) return;

  const replyTo = viewer.workspace.sellerEmail ?? viewer.email;
  const { id } = await insert(InvoiceMail, { ...newRecord(viewer), ...asked, replyTo }, { transaction });
  await enqueue(mailInvoice.name, { id }, transaction);
}

export const jobs = [mailInvoice];

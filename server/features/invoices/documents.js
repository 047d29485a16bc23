import { hash } from 'node:crypto';
import { SECOND } from '@cadran/common/time.js';
import { transact } from '../../core/database/connection.js';
import { update } from '../../core/database/records.js';
import { attach, attachmentsOf, detach } from '../attachments/service.js';
import { uploadWhole } from '../attachments/uploads.js';
import { Invoice } from './models.js';
import { holder, invoices } from './policy.js';
import { wordingOf } from './wording.js';

// In a thread, a long invoice holds up no request, and the fonts leave memory when it ends.
const POOL = {
  filename: new URL('./pdf/worker.js', import.meta.url).href,
  minThreads: 0,
  maxThreads: 1,
  idleTimeout: 30 * SECOND,
};

let pool;

export async function drawPdf(wording) {
  pool ??= import('piscina').then(({ Piscina }) => new Piscina(POOL));
  return Buffer.from(await (await pool).run(wording));
}

/** An invoice's PDF as an attachment, which the viewer opens like any other. It is drawn again when its words change. */
export async function documentOf(viewer, id, locale) {
  const invoice = await invoices.find(viewer, id);
  const wording = wordingOf(invoice, viewer.workspace, locale);
  const pdfDigest = hash('sha256', JSON.stringify(wording));
  const drawn =
    invoice.pdfDigest !== pdfDigest && (await uploadWhole(viewer, wording.fileName, await drawPdf(wording)));

  return transact(async (transaction) => {
    const record = await invoices.find(viewer, id, { transaction });
    if (drawn && record.pdfDigest !== pdfDigest) {
      await detach(holder, [id], transaction);
      await attach(viewer, { holder, record, ids: [drawn] }, transaction);
      await update(Invoice, record, { pdfDigest }, transaction);
    }
    return (await attachmentsOf(viewer, holder, [id], transaction))(id)[0];
  });
}

export async function sendPdf(res, viewer, id, locale) {
  const wording = wordingOf(await invoices.find(viewer, id), viewer.workspace, locale);
  const bytes = await drawPdf(wording);
  res.attachment(wording.fileName).send(bytes);
}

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

/** Calls what pdf/worker.js exports under `name`. */
export async function inThread(name, input) {
  pool ??= import('piscina').then(({ Piscina }) => new Piscina(POOL));
  return (await pool).run(input, { name });
}

export const drawPdf = async (wording) => Buffer.from(await inThread('default', wording));

/** An invoice's PDF as an attachment, for the viewer. Each language's is kept until its words change. */
export async function documentOf(viewer, id, locale) {
  const invoice = await invoices.find(viewer, id);
  const wording = wordingOf(invoice, viewer.workspace, locale);
  const digest = hash('sha256', JSON.stringify(wording));
  const isOutdated = ({ pdfs }) => pdfs[wording.locale]?.digest !== digest;
  const drawn = isOutdated(invoice) && (await uploadWhole(viewer, wording.fileName, await drawPdf(wording)));

  return transact(async (transaction) => {
    const record = await invoices.find(viewer, id, { transaction });
    let kept = record.pdfs[wording.locale];
    if (drawn && isOutdated(record)) {
      if (kept) await detach(holder, [id], transaction, [kept.id]);
      await attach(viewer, { holder, record, ids: [drawn] }, transaction);
      kept = { id: drawn, digest };
      await update(Invoice, record, { pdfs: { ...record.pdfs, [wording.locale]: kept } }, transaction);
    }
    return (await attachmentsOf(viewer, holder, [id], transaction))(id).find((file) => file.id === kept.id);
  });
}

export async function sendPdf(res, viewer, id, locale) {
  const wording = wordingOf(await invoices.find(viewer, id), viewer.workspace, locale);
  const bytes = await drawPdf(wording);
  res.attachment(wording.fileName).send(bytes);
}

// What a payslip's owner reads. Nothing else selects a figure.
import { seenThrough } from '../../core/access/seen.js';
import { filtersOf } from '../../core/database/lists.js';
import { attachmentsOf } from '../attachments/service.js';
import { signInChangesOf } from '../members/signInChanges.js';
import { holder, payslips } from './policy.js';
import { payslip } from './replies.js';

const attributes = Object.keys(payslip.shape);

export const listPayslips = async (viewer, query) => ({
  ...(await payslips.page(viewer, query, {
    attributes,
    where: filtersOf(query, ['period']),
    order: ['period', 'DESC'],
  })),
  signInChanges: await signInChangesOf(viewer),
});

export async function getPayslip(viewer, id) {
  const found = await payslips.find(viewer, id, { attributes });
  const [attachment = null] = (await attachmentsOf(viewer, holder, [id]))(id);
  return { ...found, attachment };
}

export const seenPayslips = seenThrough(payslips);

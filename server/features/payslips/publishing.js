// What a publisher does, for any member. Figures go in here, and none comes out.
import { fitsCurrency, inCurrency } from '@cadran/common/money.js';
import { PAY_FIGURES } from '@cadran/common/payslips.js';
import { literal, Op } from 'sequelize';
import { sequelize, transact } from '../../core/database/connection.js';
import { allOf, filtersOf, findPage } from '../../core/database/lists.js';
import { createOnce, insert, pick, update } from '../../core/database/records.js';
import { invalid, notFound } from '../../core/errors.js';
import { attach, detach } from '../attachments/service.js';
import { recordAudit } from '../audit/service.js';
import { demandColleagues, namesIn, peopleIn, presentPerson } from '../members/people.js';
import { notify, retract } from '../notifications/service.js';
import { defineNotification } from '../notifications/types.js';
import { todayFor } from '../workspace/service.js';
import { Payslip } from './models.js';
import { holder, payslips } from './policy.js';

const HEADING = ['id', 'memberId', 'period', 'currency', 'publishedAt'];

const directory = peopleIn('directory');

for (const event of ['published', 'replaced'])
  defineNotification({ name: `payslip_${event}`, kind: 'payslips', policy: payslips });
// The payslip is gone, so this one is about its member.
defineNotification({ name: 'payslip_withdrawn', kind: 'payslips', policy: peopleIn('payslips').policy });

async function present(viewer, rows) {
  const nameOf = await namesIn(viewer, rows, ['memberId']);
  return rows.map((row) => ({ ...pick(row, HEADING), memberName: nameOf(row.memberId) }));
}

export async function listPublished(viewer, query) {
  const where = allOf(
    { workspaceId: viewer.workspaceId },
    filtersOf(query, ['period', 'memberId']),
    await directory.searched(viewer, query.q),
  );
  const page = await findPage(Payslip, query, { where, attributes: HEADING, order: ['publishedAt', 'DESC'] });
  return { ...page, items: await present(viewer, page.items) };
}

export async function listMissing(viewer, { period = todayFor(viewer).slice(0, 7), ...query }) {
  const served = literal(`(SELECT "memberId" FROM payslips
    WHERE "workspaceId" = ${sequelize.escape(viewer.workspaceId)} AND period = ${sequelize.escape(period)})`);
  const page = await directory.page(viewer, query, { ids: { [Op.notIn]: served } });
  return { ...page, items: page.items.map(presentPerson) };
}

async function findPublished({ workspaceId }, id, transaction) {
  const attributes = [...HEADING, 'workspaceId', 'fileId'];
  const found = await Payslip.findOne({ attributes, where: { id, workspaceId }, transaction, lock: true });
  if (!found) throw notFound();
  return found;
}

/** Makes the file the record's only one, and gives the columns that hold what was sent. */
async function takeContents(viewer, record, input, transaction) {
  const { currency } = record;
  const tooFine = PAY_FIGURES.find((figure) => !fitsCurrency(input[figure], currency));
  if (tooFine) throw invalid(tooFine, 'invalid.decimals');
  const field = input.fileId ? 'fileId' : 'attachmentId';
  const fileId = input[field] ?? null;
  if (fileId !== record.fileId) {
    if (record.fileId) await detach(holder, [record.id], transaction);
    if (fileId) await attach(viewer, { holder, record, ids: [fileId], field }, transaction);
  }
  const figures = PAY_FIGURES.map((figure) => [figure, inCurrency(input[figure], currency)]);
  return { ...Object.fromEntries(figures), fileId, publishedAt: new Date() };
}

async function tellOf(viewer, event, payslip, transaction) {
  const record = pick(payslip, ['id', 'workspaceId', 'memberId']);
  const { id, memberId, period } = payslip;
  await recordAudit(
    viewer,
    { action: `payslip.${event}`, recordId: id, memberId, details: { period } },
    transaction,
  );
  await retract(payslips, [id], transaction);
  const about = event === 'withdrawn' ? { ...record, id: memberId } : record;
  await notify(
    viewer,
    { type: `payslip_${event}`, record: about, to: [memberId], params: { period } },
    transaction,
  );
  payslips.announce(record, transaction);
}

export async function publishPayslip(viewer, { id, memberId, period, ...input }) {
  const payslip = await createOnce(Payslip, viewer, id, async (record, transaction) => {
    await demandColleagues(viewer, [memberId], 'memberId', transaction);
    const heading = { ...record, memberId, period, currency: viewer.workspace.currency };
    const contents = await takeContents(viewer, heading, input, transaction);
    const published = await insert(Payslip, { ...heading, ...contents }, { transaction });
    await tellOf(viewer, 'published', published, transaction);
    return published;
  });
  return (await present(viewer, [payslip]))[0];
}

/**
 * The earlier file would contradict the new figures, so it goes unless it is named again, as in a repeat.
 * A repeat is written and told like any other: were it recognised by its figures, that would confirm a guess.
 */
export async function replacePayslip(viewer, id, input) {
  const payslip = await transact(async (transaction) => {
    const before = await findPublished(viewer, id, transaction);
    const after = await update(
      Payslip,
      before,
      await takeContents(viewer, before, input, transaction),
      transaction,
    );
    await tellOf(viewer, 'replaced', after, transaction);
    return after;
  });
  return (await present(viewer, [payslip]))[0];
}

export const withdrawPayslip = (viewer, id) =>
  transact(async (transaction) => {
    const payslip = await findPublished(viewer, id, transaction);
    await detach(holder, [id], transaction);
    await Payslip.destroy({ where: { id }, transaction });
    await tellOf(viewer, 'withdrawn', payslip, transaction);
  });

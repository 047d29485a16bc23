// What a publisher does, for any member. Figures go in here, and none comes out.
import { fitsCurrency, inCurrency } from '@cadran/common/money.js';
import { PAY_FIGURES } from '@cadran/common/payslips.js';
import { literal, Op } from 'sequelize';
import { sequelize, transact } from '../../core/database/connection.js';
import { allOf, filtersOf, findPage } from '../../core/database/lists.js';
import { createOnce, insertAll, pick, update } from '../../core/database/records.js';
import { invalid, notFound } from '../../core/errors.js';
import { mapInTurns } from '../../core/turns.js';
import { attach, detach } from '../attachments/service.js';
import { recordAudit } from '../audit/service.js';
import { demandColleagues, namesIn, peopleIn, presentPerson } from '../members/people.js';
import { notifyEach, retract } from '../notifications/service.js';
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

/** The figure, if any, that has more decimals than the currency. */
export const tooFineFor = (currency, input) =>
  PAY_FIGURES.find((figure) => !fitsCurrency(input[figure], currency));

export const contentsOf = (currency, input, fileId = null) => ({
  ...Object.fromEntries(PAY_FIGURES.map((figure) => [figure, inCurrency(input[figure], currency)])),
  fileId,
  publishedAt: new Date(),
});

/** Makes the file the record's only one, and gives the columns that hold what was sent. */
async function takeContents(viewer, record, input, transaction) {
  const tooFine = tooFineFor(record.currency, input);
  if (tooFine) throw invalid(tooFine, 'invalid.decimals');
  const field = input.fileId ? 'fileId' : 'attachmentId';
  const fileId = input[field] ?? null;
  if (fileId !== record.fileId) {
    if (record.fileId) await detach(holder, [record.id], transaction);
    if (fileId) await attach(viewer, { holder, record, ids: [fileId], field }, transaction);
  }
  return contentsOf(record.currency, input, fileId);
}

async function tellOf(viewer, event, rows, transaction) {
  const records = await mapInTurns(rows, (payslip) =>
    pick(payslip, ['id', 'workspaceId', 'memberId', 'period']),
  );
  const entryOf = ({ id, memberId, period }) => ({
    action: `payslip.${event}`,
    recordId: id,
    memberId,
    details: { period },
  });
  const noticeOf = (record) => ({
    type: `payslip_${event}`,
    record: event === 'withdrawn' ? { ...record, id: record.memberId } : record,
    to: record.memberId,
    params: { period: record.period },
  });
  await recordAudit(viewer, records.map(entryOf), transaction);
  if (event !== 'published')
    await retract(
      payslips,
      records.map(({ id }) => id),
      transaction,
    );
  await notifyEach(viewer, records.map(noticeOf), transaction);
  payslips.announceAll(records, transaction);
}

/** Stores new records of one month, which have been checked, and tells their owners. */
export async function publishAll(viewer, rows, transaction) {
  const published = await insertAll(Payslip, rows, { transaction });
  await tellOf(viewer, 'published', published, transaction);
  return published.map((payslip) => pick(payslip, HEADING));
}

export async function membersServed({ workspaceId }, period, transaction) {
  const found = await Payslip.findAll({
    attributes: ['memberId'],
    where: { workspaceId, period },
    transaction,
  });
  return new Set(found.map(({ memberId }) => memberId));
}

export async function publishPayslip(viewer, { id, memberId, period, ...input }) {
  const payslip = await createOnce(Payslip, viewer, id, async (record, transaction) => {
    await demandColleagues(viewer, [memberId], 'memberId', transaction);
    const heading = { ...record, memberId, period, currency: viewer.workspace.currency };
    const contents = await takeContents(viewer, heading, input, transaction);
    return (await publishAll(viewer, [{ ...heading, ...contents }], transaction))[0];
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
    await tellOf(viewer, 'replaced', [after], transaction);
    return after;
  });
  return (await present(viewer, [payslip]))[0];
}

export const withdrawPayslip = (viewer, id) =>
  transact(async (transaction) => {
    const payslip = await findPublished(viewer, id, transaction);
    await detach(holder, [id], transaction);
    await Payslip.destroy({ where: { id }, transaction });
    await tellOf(viewer, 'withdrawn', [payslip], transaction);
  });

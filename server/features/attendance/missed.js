// Telling people of missed clock-outs. A job does it, whichever way the entry came to be missed.
import { MINUTE } from '@cadran/common/time.js';
import { Op } from 'sequelize';
import { transact } from '../../core/database/connection.js';
import { updateAll } from '../../core/database/records.js';
import { findAccount } from '../members/accounts.js';
import { approversOf } from '../members/people.js';
import { notify, retract, settle } from '../notifications/service.js';
import { defineNotification } from '../notifications/types.js';
import { loadWorkspace } from '../workspace/service.js';
import { Entry } from './models.js';
import { entries } from './policy.js';

const about = { kind: 'missed_clock_outs', policy: entries };
const missed = defineNotification({ name: 'clock_out_missed', ...about });
const toReview = defineNotification({ name: 'clock_out_to_review', ...about });

const UNREPORTED = { status: 'missed', missReported: false };
// A phone that was offline all day sends its clock-in past the deadline, with the clock-out just behind.
const TIME_FOR_THE_QUEUE = 2 * MINUTE;

async function report(id, member, transaction) {
  const [entry] = await updateAll(Entry, { id, ...UNREPORTED }, { missReported: true }, transaction);
  if (!entry || !member) return;
  const workspace = await loadWorkspace(entry.workspaceId, transaction);
  const reviewers = await approversOf({ ...member, workspace }, 'attendance', transaction);
  const said = { record: entry, params: { name: member.name, date: entry.date } };
  await notify(null, { ...said, type: missed, to: [member.id] }, transaction);
  await notify(null, { ...said, type: toReview, to: reviewers }, transaction);
}

export async function reportMissed() {
  const where = { ...UNREPORTED, createdAt: { [Op.lte]: new Date(Date.now() - TIME_FOR_THE_QUEUE) } };
  for (const { id, memberId } of await Entry.findAll({ where, order: ['deadline'] })) {
    const member = await findAccount({ id: memberId });
    await transact((transaction) => report(id, member, transaction));
  }
}

/** For a false alarm: the entry is deleted, or a clock-out that was made in time has arrived after all. */
export const takeBackMissed = (entry, transaction) =>
  entry.missReported && retract(entries, [entry.id], transaction);

/** One reviewer has dealt with it, so it no longer waits for the others. */
export const settleMissed = (entry, transaction) =>
  entry.missReported && settle([toReview], entry, transaction);

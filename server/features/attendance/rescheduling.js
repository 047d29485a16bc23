// A shift change may be approved after the hours that it asked for have been started, or worked.
import { rescheduled } from '@cadran/common/attendance/entries.js';
import { Op } from 'sequelize';
import { update } from '../../core/database/records.js';
import { onShiftChange } from '../shifts/changes.js';
import { takeBackMissed } from './missed.js';
import { Entry } from './models.js';
import { placeFor, takeHoursTurn } from './placing.js';
import { entries } from './policy.js';

onShiftChange(async (viewer, { memberId, askedAt, from, to }, transaction) => {
  await takeHoursTurn(memberId, transaction);
  const where = { memberId, clockIn: { [Op.gt]: askedAt } };
  const since = await entries.all(viewer, { where, order: ['clockIn'], transaction, lock: true });
  for (const [index, entry] of since.entries()) {
    const place = await placeFor(viewer, memberId, entry.clockIn, transaction);
    const isCovered = from <= place.date && !(to && place.date > to);
    const changes = isCovered && rescheduled(entry, place, since[index + 1], Date.now());
    if (!changes) continue;
    const isMended = entry.status === 'missed' && changes.status !== 'missed';
    if (isMended) await takeBackMissed(entry, transaction);
    await update(Entry, entry, { ...changes, ...(isMended && { missReported: false }) }, transaction);
    entries.announce(entry, transaction);
  }
});

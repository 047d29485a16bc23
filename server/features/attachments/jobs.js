import { DAY, MINUTE } from '@cadran/common/time.js';
import { literal, Op } from 'sequelize';
import { transact } from '../../core/database/connection.js';
import { allOf } from '../../core/database/lists.js';
import { runtime } from '../../core/runtime.js';
import { holders } from './holders.js';
import { Attachment } from './models.js';
import { discard } from './service.js';
import { removeFiles } from './storage.js';

const ABANDONED_AFTER = 7 * DAY;
// By then no request is still writing to a discarded upload's folder.
const SETTLED_AFTER = 10 * MINUTE;

const untouchedFor = (time) => ({ changedAt: { [Op.lt]: new Date(Date.now() - time) } });

// Under a lock, because once its row is gone the app may send a file again under the same id.
const erase = (id) =>
  transact(async (transaction) => {
    const where = { id, state: 'discarded' };
    if (!(await Attachment.findOne({ where, transaction, lock: true }))) return;
    if (!(await removeFiles(id, transaction))) return;
    await Attachment.destroy({ where: { ...where, ...untouchedFor(SETTLED_AFTER) }, transaction });
  });

/** It goes by rows and never by what is on disk, so a server on the wrong database deletes nothing. */
async function cleanUpAttachments() {
  await discard({ state: ['arriving', 'ready'], ...untouchedFor(ABANDONED_AFTER) });
  for (const { name, policy } of holders.values()) {
    const hasNoRecord = `NOT EXISTS (SELECT FROM "${policy.model.tableName}" WHERE id = attachments."recordId")`;
    await discard(allOf({ holder: name }, literal(hasNoRecord)));
  }
  const discarded = await Attachment.findAll({ attributes: ['id'], where: { state: 'discarded' } });
  for (const { id } of discarded)
    await erase(id).catch((error) => runtime.log.error({ err: error, id }, 'could not remove a file'));
}

export const jobs = [{ name: 'cleanUpAttachments', schedule: '40 * * * *', run: cleanUpAttachments }];

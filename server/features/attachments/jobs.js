import { DAY, MINUTE } from '@cadran/common/time.js';
import { literal, Op } from 'sequelize';
import { allOf } from '../../core/database/lists.js';
import { holders } from './holders.js';
import { Attachment } from './models.js';
import { discard } from './service.js';
import { removeFiles } from './storage.js';

const ABANDONED_AFTER = 7 * DAY;
// By then no request is still writing to a discarded upload's folder.
const SETTLED_AFTER = 10 * MINUTE;

const untouchedFor = (time) => ({ changedAt: { [Op.lt]: new Date(Date.now() - time) } });

/** It goes by rows and never by what is on disk, so a server on the wrong database deletes nothing. */
async function cleanUpAttachments() {
  await discard({ state: ['arriving', 'ready'], ...untouchedFor(ABANDONED_AFTER) });
  for (const { name, policy } of holders.values()) {
    const hasNoRecord = `NOT EXISTS (SELECT FROM "${policy.model.tableName}" WHERE id = attachments."recordId")`;
    await discard(allOf({ holder: name }, literal(hasNoRecord)));
  }
  const where = { state: 'discarded', ...untouchedFor(SETTLED_AFTER) };
  for (const { id } of await Attachment.findAll({ attributes: ['id'], where: { state: 'discarded' } })) {
    await removeFiles(id);
    await Attachment.destroy({ where: { id, ...where } });
  }
}

export const jobs = [{ name: 'cleanUpAttachments', schedule: '40 * * * *', run: cleanUpAttachments }];

import { DAY } from '@cadran/common/time.js';
import { Op } from 'sequelize';
import { mailNextDigest, startDigests } from './digest.js';
import { Notification } from './models.js';

const KEPT_FOR = 90 * DAY;

const forgetOld = () =>
  Notification.destroy({ where: { createdAt: { [Op.lt]: new Date(Date.now() - KEPT_FOR) } } });

export const jobs = [
  mailNextDigest,
  { name: 'startDigests', schedule: '0 * * * *', run: startDigests },
  { name: 'forgetOldNotifications', schedule: '30 3 * * *', run: forgetOld },
];

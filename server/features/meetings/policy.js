import { LIMITS } from '@cadran/common/limits.js';
import { HOUR, ms } from '@cadran/common/time.js';
import { Op } from 'sequelize';
import { definePolicy } from '../../core/access/policy.js';
import { Meeting } from './models.js';

export const meetings = definePolicy({ model: Meeting, module: 'meetings', owners: ['memberIds'] });

export const inviteesOf = ({ memberIds, organiserId }) => memberIds.filter((id) => id !== organiserId);

export const isOver = ({ end }) => ms(end) <= Date.now();

/** No meeting that started before this is still going on, so the index on starts also serves ends. */
export const earliestRunning = () => new Date(Date.now() - LIMITS.meetingHours * HOUR);

export const upcoming = () => ({ start: { [Op.gt]: earliestRunning() }, end: { [Op.gt]: new Date() } });
export const past = () => ({ start: { [Op.lt]: new Date() }, end: { [Op.lte]: new Date() } });

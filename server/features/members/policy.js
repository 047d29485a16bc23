import { definePolicy } from '../../core/access/policy.js';
import { Member } from './models.js';

export const members = definePolicy({ model: Member, module: 'members', owners: ['id'] });

import { createTranslators } from '@cadran/common/i18n/translator.js';
import { approvals } from './approvals.js';
import { attendance } from './attendance.js';
import { auth } from './auth.js';
import { common } from './common.js';
import { home } from './home.js';
import { members } from './members.js';
import { settings } from './settings.js';
import { shifts } from './shifts.js';
import { team } from './team.js';

export const catalogues = [approvals, attendance, auth, common, home, members, settings, shifts, team];

export const translators = createTranslators(catalogues);

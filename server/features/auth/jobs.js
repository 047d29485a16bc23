import { forgetOldCounts } from '../../core/rateLimits.js';
import { mailCode } from './codes.js';
import { forgetIdleSessions } from './sessions.js';

export const sendSignInCode = { name: 'sendSignInCode', run: mailCode };

export const jobs = [
  sendSignInCode,
  { name: 'forgetIdleSessions', schedule: '10 3 * * *', run: forgetIdleSessions },
  { name: 'forgetOldCounts', schedule: '20 * * * *', run: forgetOldCounts },
];

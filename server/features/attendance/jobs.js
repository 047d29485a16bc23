import { markMissed } from './placing.js';

// No answer depends on this job. It is what makes a missed clock-out appear on a screen that is open.
export const jobs = [{ name: 'markMissedEntries', schedule: '* * * * *', run: () => markMissed({}) }];

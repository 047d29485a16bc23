import { reportMissed } from './missed.js';
import { markMissed } from './placing.js';

// No entry's status depends on this job. It brings a missed clock-out to open screens, and notifies of it.
export const jobs = [
  { name: 'markMissedEntries', schedule: '* * * * *', run: () => markMissed({}).then(reportMissed) },
];

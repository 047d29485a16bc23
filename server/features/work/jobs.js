import { remindOfDueDates } from './dueDates.js';
import { mergeTallies } from './tallies.js';

export const jobs = [
  // Some time zones are a quarter of an hour apart.
  { name: 'remindOfDueDates', schedule: '*/15 * * * *', run: remindOfDueDates },
  { name: 'mergeTaskTallies', schedule: '* * * * *', run: mergeTallies },
];

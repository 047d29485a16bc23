import { isSettled } from '@cadran/common/attendance/entries.js';
import { addEndpoints } from './api.js';

const entry = (id) => `/attendance/entries/${id}`;

export const attendanceApi = addEndpoints(
  ['attendance', 'punches', 'shifts', 'members'],
  ({ read, list, write }) => ({
    timesheet: read('/attendance/timesheet'),
    entries: list('/attendance/entries'),
    entry: read(entry),
    missed: list('/attendance/missed'),
    presence: list('/attendance/presence'),
    teamWeeks: list('/attendance/team'),
    addEntry: write('post', '/attendance/entries'),
    changeEntry: write('patch', entry),
    deleteEntry: write('delete', entry),
    reviewEntry: write('post', (id) => `${entry(id)}/review`),
  }),
);

/** A review is refused if the entry was settled meanwhile, as by a clock-out that arrived late. */
export const hoursEndpointFor = (entry) =>
  isSettled(entry) ? attendanceApi.changeEntry : attendanceApi.reviewEntry;

import { addEndpoints } from './api.js';

const shift = (id) => `/shifts/${id}`;

export const shiftsApi = addEndpoints(['shifts', 'members'], ({ list, write }) => ({
  roster: list('/shifts/roster'),
  shifts: list('/shifts'),
  assignShifts: write('post', '/shifts/assign'),
  changeShift: write('patch', shift),
  deleteShift: write('delete', shift),
}));

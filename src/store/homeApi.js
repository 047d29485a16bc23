import { addEndpoints } from './api.js';

export const homeApi = addEndpoints(
  [
    'me',
    'notifications',
    'attendance',
    'shifts',
    'tasks',
    'tickets',
    'meetings',
    'files',
    'projects',
    'payslips',
    'expenses',
    'invoices',
  ],
  ({ read, write }) => ({
    home: read('/home'),
    changePassword: write('put', '/me/password'),
    chooseAddress: write('put', '/me/email'),
  }),
);

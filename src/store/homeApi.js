import { addEndpoints } from './api.js';

export const homeApi = addEndpoints(
  ['me', 'notifications', 'attendance', 'shifts', 'tasks', 'projects'],
  ({ read, write }) => ({
    home: read('/home'),
    changePassword: write('put', '/me/password'),
  }),
);

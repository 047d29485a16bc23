import { addEndpoints } from './api.js';

export const searchApi = addEndpoints(
  ['directory', 'articles', 'tasks', 'projects', 'tickets', 'files'],
  ({ list }) => ({
    search: list('/search'),
  }),
);

import { addEndpoints } from './api.js';

// A change of settings or permissions reaches every app as a change of `me`.
export const administrationApi = {
  ...addEndpoints(['me'], ({ read, write }) => ({
    changeWorkspace: write('patch', '/workspace'),
    permissions: read('/permissions'),
    setPermission: write('put', (id, { role, module }) => `/permissions/${role}/${module}`),
  })),
  ...addEndpoints(['audit'], ({ list }) => ({ audit: list('/audit') })),
};

export const setupApi = addEndpoints(['me', 'members', 'shifts', 'leave'], ({ read }) => ({
  setup: read('/setup'),
}));

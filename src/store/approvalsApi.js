import { addEndpoints } from './api.js';

const PATHS = { correction: '/attendance/corrections', shift_change: '/shift-changes' };

export const approvalsApi = addEndpoints(['attendance', 'shifts'], ({ list, read, write }) => ({
  approvals: list('/approvals'),
  requests: list('/requests'),
  ...Object.fromEntries(
    Object.entries(PATHS).flatMap(([type, path]) => [
      [`get_${type}`, read((id) => `${path}/${id}`)],
      [`ask_${type}`, write('post', path)],
      [`withdraw_${type}`, write('delete', (id) => `${path}/${id}`)],
      [`approve_${type}`, write('post', (id) => `${path}/${id}/approve`)],
      [`reject_${type}`, write('post', (id) => `${path}/${id}/reject`)],
    ]),
  ),
}));

/** The endpoint to `get`, `ask`, `withdraw`, `approve` or `reject` a type of request. */
export const requestEndpoint = (verb, requestType) => approvalsApi[`${verb}_${requestType}`];

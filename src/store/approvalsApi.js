import { REQUESTS } from '../constants/requests.js';
import { addEndpoints } from './api.js';

const TAGS = ['attendance', 'shifts', 'leave', 'expenses'];

export const approvalsApi = addEndpoints(TAGS, ({ list, read, write }) => ({
  approvals: list('/approvals'),
  requests: list('/requests'),
  ...Object.fromEntries(
    Object.entries(REQUESTS).flatMap(([type, { path }]) => [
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

import { decision, mixedRequestList, requestList } from '@cadran/common/schemas/requests.js';
import * as z from 'zod';
import { pageOf } from '../../core/http/replies.js';
import { route } from '../../core/http/routes.js';
import { getRequest, listApprovals, listRequests } from './reading.js';
import { decide, makeRequest, withdrawRequest } from './service.js';
import { requestTypes } from './types.js';

const VERDICTS = { approve: 'approved', reject: 'rejected' };

export const decisionRoutes = (type, { path, noun }) =>
  Object.entries(VERDICTS).map(([verb, status]) =>
    route(`POST ${path}/:id/${verb}`, {
      summary: `Decide to ${verb} a ${noun}`,
      need: `${type.module}.approve`,
      body: decision,
      reply: type.reply,
      handle: (call) => decide(call.viewer, type, call.params.id, { ...call.body, status }),
    }),
  );

/** The routes of one type of request. `noun` names it in their summaries. */
export const requestRoutes = (type, { path, noun, body }) => [
  route(`GET ${path}`, {
    summary: `Requests for a ${noun}, newest first`,
    need: `${type.module}.read`,
    query: requestList,
    reply: pageOf(type.reply),
    handle: ({ viewer, query }) => listRequests(viewer, query, [type]),
  }),
  route(`POST ${path}`, {
    summary: `Ask for a ${noun}`,
    need: `${type.module}.edit`,
    body,
    status: 201,
    reply: type.reply,
    handle: (call) => makeRequest(call.viewer, type, call.body),
  }),
  route(`GET ${path}/:id`, {
    summary: `One request for a ${noun}`,
    need: `${type.module}.read`,
    reply: type.reply,
    handle: ({ viewer, params }) => getRequest(viewer, type, params.id),
  }),
  route(`DELETE ${path}/:id`, {
    summary: `Withdraw one's pending request for a ${noun}`,
    need: `${type.module}.edit`,
    handle: ({ viewer, params }) => withdrawRequest(viewer, type, params.id),
  }),
  ...decisionRoutes(type, { path, noun }),
];

// Features add their types as they load, which is after this file.
const anyRequest = z.lazy(() => z.union([...requestTypes.values()].map((type) => type.reply)));

export const routes = [
  route('GET /approvals', {
    summary: 'Requests of every type that wait for the caller to decide',
    query: mixedRequestList,
    reply: pageOf(anyRequest),
    handle: ({ viewer, query }) => listApprovals(viewer, query),
  }),
  route('GET /requests', {
    summary: 'Requests of every type that the caller sees, newest first',
    query: mixedRequestList,
    reply: pageOf(anyRequest),
    handle: ({ viewer, query }) => listRequests(viewer, query),
  }),
];

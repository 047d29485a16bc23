import * as schemas from '@cadran/common/schemas/payslips.js';
import { pageOf } from '../../core/http/replies.js';
import { route } from '../../core/http/routes.js';
import { person, signInChange } from '../members/replies.js';
import { listMissing, listPublished, publishPayslip, replacePayslip, withdrawPayslip } from './publishing.js';
import { getPayslip, listPayslips } from './reading.js';
import { payslip, payslipInFull, publication } from './replies.js';

export const routes = [
  route('GET /payslips', {
    summary: "One's own payslips, latest period first",
    need: 'payslips.read',
    query: schemas.payslipList,
    reply: pageOf(payslip).extend({ signInChanges: signInChange.array() }),
    handle: ({ viewer, query }) => listPayslips(viewer, query),
  }),
  route('GET /payslips/published', {
    summary: 'For whom and when payslips were published, latest first, without their contents',
    need: 'payslips.edit',
    query: schemas.publishedList,
    reply: pageOf(publication),
    handle: ({ viewer, query }) => listPublished(viewer, query),
  }),
  route('GET /payslips/missing', {
    summary: 'Active members who have no payslip for a period, by default this month',
    need: 'payslips.edit',
    query: schemas.missingList,
    reply: pageOf(person),
    handle: ({ viewer, query }) => listMissing(viewer, query),
  }),
  route('POST /payslips', {
    summary: 'Publish a payslip, which only its member can then read',
    need: 'payslips.edit',
    body: schemas.payslipCreate,
    status: 201,
    reply: publication,
    handle: ({ viewer, body }) => publishPayslip(viewer, body),
  }),
  route('GET /payslips/:id', {
    summary: "One of one's own payslips",
    need: 'payslips.read',
    reply: payslipInFull,
    handle: ({ viewer, params }) => getPayslip(viewer, params.id),
  }),
  route('PATCH /payslips/:id', {
    summary: "Replace all of a payslip's figures, and its file",
    need: 'payslips.edit',
    body: schemas.payslipReplacement,
    reply: publication,
    handle: ({ viewer, params, body }) => replacePayslip(viewer, params.id, body),
  }),
  route('DELETE /payslips/:id', {
    summary: 'Withdraw a payslip',
    need: 'payslips.edit',
    handle: ({ viewer, params }) => withdrawPayslip(viewer, params.id),
  }),
];

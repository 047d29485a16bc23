import { listOf } from '@cadran/common/schemas/fields.js';
import * as schemas from '@cadran/common/schemas/shifts.js';
import { pageOf } from '../../core/http/replies.js';
import { route } from '../../core/http/routes.js';
import { requestRoutes } from '../approvals/routes.js';
import { shiftChanges } from './changes.js';
import { rosterRow, shift } from './replies.js';
import * as shifts from './service.js';

export const routes = [
  route('GET /shifts', {
    summary: 'Shifts, the latest to start first',
    need: 'shifts.read',
    query: schemas.shiftList,
    reply: pageOf(shift),
    handle: ({ viewer, query }) => shifts.listShifts(viewer, query),
  }),
  route('GET /shifts/roster', {
    summary: 'Members with their present and coming shifts',
    need: 'shifts.read',
    query: listOf(),
    reply: pageOf(rosterRow),
    handle: ({ viewer, query }) => shifts.listRoster(viewer, query),
  }),
  route('POST /shifts', {
    summary: "Set a member's shift. It replaces what they had on those dates",
    need: 'shifts.edit',
    body: schemas.shiftCreate,
    status: 201,
    reply: shift,
    handle: ({ viewer, body }) => shifts.createShift(viewer, body),
  }),
  route('POST /shifts/assign', {
    summary: 'Set the same shift for many members, all or none',
    need: 'shifts.edit',
    body: schemas.shiftAssign,
    status: 201,
    reply: pageOf(shift),
    handle: ({ viewer, body }) => shifts.assignShifts(viewer, body),
  }),
  route('GET /shifts/:id', {
    summary: 'One shift',
    need: 'shifts.read',
    reply: shift,
    handle: ({ viewer, params }) => shifts.getShift(viewer, params.id),
  }),
  route('PATCH /shifts/:id', {
    summary: 'Change a shift, or end it with `validTo`',
    need: 'shifts.edit',
    body: schemas.shiftUpdate,
    reply: shift,
    handle: ({ viewer, params, body }) => shifts.updateShift(viewer, params.id, body),
  }),
  route('DELETE /shifts/:id', {
    summary: 'Remove a shift that was set by mistake',
    need: 'shifts.edit',
    handle: ({ viewer, params }) => shifts.deleteShift(viewer, params.id),
  }),
  ...requestRoutes(shiftChanges, {
    path: '/shift-changes',
    noun: 'shift change',
    body: schemas.shiftChangeCreate,
  }),
];

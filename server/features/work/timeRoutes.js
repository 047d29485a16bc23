import { listOf } from '@cadran/common/schemas/fields.js';
import * as schemas from '@cadran/common/schemas/work.js';
import { pageOf } from '../../core/http/replies.js';
import { route } from '../../core/http/routes.js';
import { timeEntry } from './replies.js';
import { addTimeEntry, deleteTimeEntry, listTimeEntries, updateTimeEntry } from './timeEntries.js';
import { startTimer, stopTimer } from './timer.js';

const write = (name, service, declaration) =>
  route(name, {
    need: 'tasks.edit',
    reply: timeEntry,
    handle: ({ viewer, params, body }) => service(viewer, params.id, body),
    ...declaration,
  });

export const timeRoutes = [
  write('POST /tasks/:id/timer/start', startTimer, {
    summary: "Start one's timer on a task, which stops it on any other",
    body: schemas.timerStart,
    status: 201,
  }),
  write('POST /tasks/:id/timer/stop', stopTimer, {
    summary: "Stop one's timer on a task. Safe to repeat",
    need: 'tasks.read',
    body: schemas.timerStop,
  }),
  route('GET /tasks/:id/time-entries', {
    summary: 'The time logged on a task, latest first',
    need: 'tasks.read',
    query: listOf().omit({ q: true }),
    reply: pageOf(timeEntry),
    handle: ({ viewer, params, query }) => listTimeEntries(viewer, params.id, query),
  }),
  write('POST /tasks/:id/time-entries', addTimeEntry, {
    summary: "Log one's time on a task. `minutes` alone end now",
    body: schemas.timeEntryCreate,
    status: 201,
  }),
  write('PATCH /time-entries/:id', updateTimeEntry, {
    summary: "Correct one's own time, or that of someone in one's scope",
    body: schemas.timeEntryUpdate,
  }),
  write('DELETE /time-entries/:id', deleteTimeEntry, { summary: 'Delete a time entry', reply: undefined }),
];

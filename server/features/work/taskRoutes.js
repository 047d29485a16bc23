import { listOf } from '@cadran/common/schemas/fields.js';
import * as schemas from '@cadran/common/schemas/work.js';
import { pageOf } from '../../core/http/replies.js';
import { route } from '../../core/http/routes.js';
import { commentRoutes } from '../comments/routes.js';
import { person } from '../members/replies.js';
import { listAssignees } from './assignees.js';
import { commented } from './news.js';
import { createTask } from './newTasks.js';
import { tasks } from './policy.js';
import { board, task, taskInFull } from './replies.js';
import { deleteTask, updateTask } from './taskChanges.js';
import { getBoard, listTasks } from './taskLists.js';
import { getTask } from './taskReading.js';

export const commentTarget = { name: 'task', path: '/tasks', policy: tasks, notification: commented };

export const taskRoutes = [
  route('GET /tasks', {
    summary: 'Tasks and subtasks by status: open ones by due date and priority, done ones latest first',
    need: 'tasks.read',
    query: schemas.taskList,
    reply: pageOf(task),
    handle: ({ viewer, query }) => listTasks(viewer, query),
  }),
  route('GET /tasks/board', {
    summary: 'The count and first page of each status. A cursor goes on in `GET /tasks?status=`',
    need: 'tasks.read',
    query: schemas.boardQuery,
    reply: board,
    handle: ({ viewer, query }) => getBoard(viewer, query),
  }),
  route('GET /tasks/assignees', {
    summary: 'The members to whom the caller may give a task',
    need: 'tasks.read',
    query: listOf(),
    reply: pageOf(person),
    handle: ({ viewer, query }) => listAssignees(viewer, query),
  }),
  route('POST /tasks', {
    summary: "Add a task. With no assignee it is one's own, and a subtask its parent's assignee's",
    need: 'tasks.edit',
    body: schemas.taskCreate,
    status: 201,
    reply: taskInFull,
    handle: ({ viewer, body }) => createTask(viewer, body),
  }),
  route('GET /tasks/:id', {
    summary: 'One task',
    need: 'tasks.read',
    reply: taskInFull,
    handle: ({ viewer, params }) => getTask(viewer, params.id),
  }),
  route('PATCH /tasks/:id', {
    summary: 'Change the fields given, and no others',
    need: 'tasks.edit',
    body: schemas.taskUpdate,
    reply: taskInFull,
    handle: ({ viewer, params, body }) => updateTask(viewer, params.id, body),
  }),
  route('DELETE /tasks/:id', {
    summary: 'Delete a task with its subtasks, time and comments',
    need: 'tasks.edit',
    handle: ({ viewer, params }) => deleteTask(viewer, params.id),
  }),
  ...commentRoutes(commentTarget),
];

import { addEndpoints } from './api.js';

export const taskUrl = (id) => `/tasks/${id}`;
const project = (id) => `/projects/${id}`;
const timeEntries = (id) => `${taskUrl(id)}/time-entries`;
const timeEntry = (id) => `/time-entries/${id}`;

export const workApi = addEndpoints(['tasks', 'projects'], ({ read, list, write }) => ({
  board: read('/tasks/board'),
  tasks: list('/tasks'),
  task: read(taskUrl),
  assignees: list('/tasks/assignees'),
  changeTask: write('patch', taskUrl),
  deleteTask: write('delete', taskUrl),
  timeEntries: list(timeEntries),
  addTimeEntry: write('post', timeEntries),
  changeTimeEntry: write('patch', timeEntry),
  deleteTimeEntry: write('delete', timeEntry),
  projects: list('/projects'),
  project: read(project),
  addProject: write('post', '/projects'),
  changeProject: write('patch', project),
  deleteProject: write('delete', project),
}));

import { projectCreate, projectList, projectUpdate } from '@cadran/common/schemas/work.js';
import { pageOf } from '../../core/http/replies.js';
import { route } from '../../core/http/routes.js';
import { createProject, deleteProject, getProject, listProjects, updateProject } from './projects.js';
import { project, projectInFull } from './replies.js';

export const projectRoutes = [
  route('GET /projects', {
    summary: 'Projects by name',
    need: 'projects.read',
    query: projectList,
    reply: pageOf(project),
    handle: ({ viewer, query }) => listProjects(viewer, query),
  }),
  route('POST /projects', {
    summary: "Add a project. Its amounts are in the workspace's currency",
    need: 'projects.edit',
    body: projectCreate,
    status: 201,
    reply: projectInFull,
    handle: ({ viewer, body }) => createProject(viewer, body),
  }),
  route('GET /projects/:id', {
    summary: 'One project',
    need: 'projects.read',
    reply: projectInFull,
    handle: ({ viewer, params }) => getProject(viewer, params.id),
  }),
  route('PATCH /projects/:id', {
    summary: 'Change the fields given, and no others',
    need: 'projects.edit',
    body: projectUpdate,
    reply: projectInFull,
    handle: ({ viewer, params, body }) => updateProject(viewer, params.id, body),
  }),
  route('DELETE /projects/:id', {
    summary: 'Delete a project that has no tasks',
    need: 'projects.edit',
    handle: ({ viewer, params }) => deleteProject(viewer, params.id),
  }),
];

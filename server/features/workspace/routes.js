import { permissionCell, permissionUpdate, workspaceUpdate } from '@cadran/common/schemas/workspace.js';
import { pageOf } from '../../core/http/replies.js';
import { route } from '../../core/http/routes.js';
import { permission, workspaceInFull } from './replies.js';
import { listPermissions, presentInFull, setPermission, updateWorkspace } from './service.js';

export const routes = [
  route('GET /workspace', {
    summary: "The workspace's settings",
    reply: workspaceInFull,
    handle: ({ viewer }) => presentInFull(viewer.workspace),
  }),
  route('PATCH /workspace', {
    summary: "Change the workspace's settings",
    need: 'workspace.edit',
    body: workspaceUpdate,
    reply: workspaceInFull,
    handle: ({ viewer, body }) => updateWorkspace(viewer, body),
  }),
  route('GET /permissions', {
    summary: 'The whole permission matrix',
    need: 'workspace.read',
    reply: pageOf(permission),
    handle: ({ viewer }) => listPermissions(viewer),
  }),
  route('PUT /permissions/:role/:module', {
    summary: 'Change one cell of the matrix, with effect at once',
    need: 'workspace.edit',
    params: permissionCell,
    body: permissionUpdate,
    reply: permission,
    handle: ({ viewer, params, body }) => setPermission(viewer, params, body),
  }),
];

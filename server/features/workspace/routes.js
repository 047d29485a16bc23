import { permissionCell, permissionUpdate, workspaceUpdate } from '@cadran/common/schemas/workspace.js';
import { pageOf } from '../../core/http/replies.js';
import { route } from '../../core/http/routes.js';
import { permission, workspace } from './replies.js';
import { listPermissions, presentWorkspace, setPermission, updateWorkspace } from './service.js';

export const routes = [
  route('GET /workspace', {
    summary: "The workspace's settings",
    reply: workspace,
    handle: ({ viewer }) => presentWorkspace(viewer.workspace),
  }),
  route('PATCH /workspace', {
    summary: "Change the workspace's settings",
    need: 'workspace.edit',
    body: workspaceUpdate,
    reply: workspace,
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

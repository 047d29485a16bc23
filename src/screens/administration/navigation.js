export const load = () => import('./screens.js');

export const screens = [
  { name: 'Administration', path: 'administration', parents: ['More'] },
  {
    name: 'WorkspaceSettings',
    path: 'administration/settings',
    need: 'workspace.edit',
    menu: { group: 'administration', icon: 'office-building-cog-outline', label: 'workspaceSettings.title' },
  },
  {
    name: 'Permissions',
    path: 'administration/permissions',
    need: 'workspace.edit',
    menu: { group: 'administration', icon: 'shield-account-outline', label: 'permissions.title' },
  },
  {
    name: 'Audit',
    path: 'administration/audit',
    need: 'audit.read',
    menu: { group: 'administration', icon: 'history', label: 'audit.title' },
  },
];

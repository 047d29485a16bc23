export { AdministrationScreen } from './AdministrationScreen.js';
export { AuditScreen } from './AuditScreen.js';
export { PermissionsScreen } from './PermissionsScreen.js';
export { WorkspaceSettingsScreen } from './WorkspaceSettingsScreen.js';

// Which settings of the permission matrix make a difference.
import { SCOPES, startingPermissions } from './permissions.js';

const PRIVATE = ['payslips', 'chat', 'assistant'];
const ONLY_READ = ['directory', 'reports'];
const DECIDED = ['attendance', 'leave', 'expenses'];

export const scopesOf = (module) => (PRIVATE.includes(module) ? ['none', 'own'] : SCOPES);

/** Nobody decides on their own requests, so approving takes a wider scope. */
export const rightsOf = (module, scope) =>
  [
    scope !== 'none' && !ONLY_READ.includes(module) && 'canEdit',
    ['team', 'all'].includes(scope) && DECIDED.includes(module) && 'canApprove',
  ].filter(Boolean);

/** What a cell comes to, without the settings that have no effect. */
export function inEffect({ module, scope: asked, ...cell }) {
  const scope = scopesOf(module).includes(asked) ? asked : 'own';
  const has = (right) => cell[right] && rightsOf(module, scope).includes(right);
  return { scope, canEdit: has('canEdit'), canApprove: has('canApprove') };
}

const STARTING = startingPermissions();

export const startingCell = ({ role, module }) =>
  STARTING.find((cell) => cell.role === role && cell.module === module);

export const isChanged = (cell) =>
  JSON.stringify(inEffect(cell)) !== JSON.stringify(inEffect(startingCell(cell)));

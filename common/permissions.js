export const ROLES = ['employee', 'manager', 'finance', 'admin'];
export const SCOPES = ['none', 'own', 'team', 'all'];

// One cell for each role, in the order of ROLES: the scope, then E for canEdit and A for canApprove.
const STARTING_MATRIX = {
  attendance: ['own E', 'team E A', 'own E', 'all E A'],
  leave: ['own E', 'team E A', 'own E', 'all E A'],
  tasks: ['own E', 'team E', 'own E', 'all E'],
  tickets: ['own E', 'team E', 'own E', 'all E'],
  projects: ['own', 'team E', 'all', 'all E'],
  expenses: ['own E', 'team E A', 'all E A', 'all E A'],
  invoices: ['none', 'none', 'all E', 'all E'],
  payslips: ['own', 'own', 'own', 'own E'],
  chat: ['own E', 'own E', 'own E', 'own E'],
  files: ['own E', 'own E', 'own E', 'own E'],
  meetings: ['own E', 'own E', 'own E', 'own E'],
  assistant: ['own E', 'own E', 'own E', 'own E'],
  articles: ['all', 'all', 'all', 'all E'],
  directory: ['all', 'all', 'all', 'all E'],
  assets: ['own', 'team', 'own', 'all E'],
  reports: ['own', 'team', 'own', 'all'],
};

export const MODULES = Object.keys(STARTING_MATRIX);

export const startingPermissions = () =>
  MODULES.flatMap((module) =>
    ROLES.map((role, column) => {
      const [scope, ...rights] = STARTING_MATRIX[module][column].split(' ');
      return { role, module, scope, canEdit: rights.includes('E'), canApprove: rights.includes('A') };
    }),
  );

// Every read, event, notification and link follows the scope, so this keeps these three private.
const ownAtMost = (cell) => ({ ...cell, scope: cell.scope === 'none' ? 'none' : 'own' });

/** A role's cells by module, with those that follow from the role and that no setting changes. */
export function permissionsOfRole(role, cells) {
  const permissions = Object.fromEntries(
    cells
      .filter((cell) => cell.role === role)
      .map(({ module, scope, canEdit, canApprove }) => [module, { scope, canEdit, canApprove }]),
  );
  const administered = (otherwise) => ({
    scope: role === 'admin' ? 'all' : otherwise,
    canEdit: role === 'admin',
    canApprove: false,
  });
  return {
    ...permissions,
    payslips: ownAtMost(permissions.payslips),
    chat: ownAtMost(permissions.chat),
    assistant: ownAtMost(permissions.assistant),
    members: administered('none'),
    workspace: administered('none'),
    audit: administered('none'),
    shifts: administered(permissions.attendance.scope),
    notifications: { scope: 'own', canEdit: true, canApprove: false },
  };
}

const ACTIONS = {
  read: () => true,
  oversee: (cell) => cell.scope !== 'own',
  edit: (cell) => cell.canEdit,
  approve: (cell) => cell.canApprove,
  settle: (cell) => cell.canApprove && cell.scope === 'all',
};

// An upload belongs to no module. It is for whoever may write a record that takes files.
export const TAKE_FILES = ['files', 'tickets', 'chat', 'expenses', 'payslips'];

// Nor does the place where requests of every type are listed. Balances go with leave, and are also the administrator's.
const ANY_OF = {
  uploads: TAKE_FILES,
  requests: ['attendance', 'leave', 'expenses'],
  balances: ['leave', 'workspace'],
};

/** Whether permissions meet a need, which is written `module.action`, as in `attendance.approve`. */
export function allows(permissions, need) {
  const [module, action] = need.split('.');
  if (module in ANY_OF) return ANY_OF[module].some((each) => allows(permissions, `${each}.${action}`));
  const cell = permissions[module];
  return cell.scope !== 'none' && ACTIONS[action](cell);
}

import assert from 'node:assert/strict';
import { test } from 'node:test';
import { allows, permissionsOfRole, ROLES, startingPermissions } from '@cadran/common/permissions.js';

const PERSONAL = 'chat files meetings assistant';

const EXPECTED = {
  employee: {
    none: 'invoices',
    own: `attendance leave tasks tickets projects expenses payslips assets reports ${PERSONAL}`,
    all: 'articles directory',
    canEdit: `attendance leave tasks tickets expenses ${PERSONAL}`,
  },
  manager: {
    none: 'invoices',
    own: `payslips ${PERSONAL}`,
    team: 'attendance leave tasks tickets projects expenses assets reports',
    all: 'articles directory',
    canEdit: `attendance leave tasks tickets projects expenses ${PERSONAL}`,
    canApprove: 'attendance leave expenses',
  },
  finance: {
    own: `attendance leave tasks tickets payslips assets reports ${PERSONAL}`,
    all: 'projects expenses invoices articles directory',
    canEdit: `attendance leave tasks tickets expenses invoices ${PERSONAL}`,
    canApprove: 'expenses',
  },
  admin: {
    own: `payslips ${PERSONAL}`,
    all: 'attendance leave tasks tickets projects expenses invoices articles directory assets reports',
    canEdit: `attendance leave tasks tickets projects expenses invoices payslips articles directory assets ${PERSONAL}`,
    canApprove: 'attendance leave expenses',
  },
};

for (const [role, expected] of Object.entries(EXPECTED)) {
  test(`the starting permissions of the role ${role}`, () => {
    const cells = startingPermissions().filter((cell) => cell.role === role);
    for (const trait of ['none', 'own', 'team', 'all', 'canEdit', 'canApprove']) {
      const modules = cells.filter((cell) => cell.scope === trait || cell[trait]).map((cell) => cell.module);
      assert.deepEqual(modules.sort(), expected[trait]?.split(' ').sort() ?? [], trait);
    }
  });
}

const withEveryRight = (role, scope) =>
  permissionsOfRole(
    role,
    startingPermissions().map((cell) => ({ ...cell, scope, canEdit: true, canApprove: true })),
  );

test("members, shifts, settings and the audit log are the administrator's, whatever the matrix says", () => {
  for (const need of ['members.read', 'members.edit', 'shifts.edit', 'workspace.edit', 'audit.read']) {
    for (const scope of ['none', 'all']) {
      assert.deepEqual(
        ROLES.filter((role) => allows(withEveryRight(role, scope), need)),
        ['admin'],
      );
    }
  }
});

test('the scope none allows nothing, and the scope own no overseeing', () => {
  const allowed = (scope) =>
    ['read', 'oversee', 'edit', 'approve'].filter((action) =>
      allows(withEveryRight('manager', scope), `attendance.${action}`),
    );
  assert.deepEqual(allowed('none'), []);
  assert.deepEqual(allowed('own'), ['read', 'edit', 'approve']);
  assert.deepEqual(allowed('team'), ['read', 'oversee', 'edit', 'approve']);
});

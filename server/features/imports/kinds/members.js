import { randomUUID } from 'node:crypto';
import { check } from '@cadran/common/i18n/fieldErrors.js';
import { LEAVE_TYPES } from '@cadran/common/leave/days.js';
import { balanceUpdate } from '@cadran/common/schemas/leave.js';
import { memberCreate } from '@cadran/common/schemas/members.js';
import { folded } from '@cadran/common/text.js';
import * as z from 'zod';
import { mapInTurns } from '../../../core/turns.js';
import { openBalancesAt } from '../../leave/opening.js';
import { enrol, membersByEmail } from '../../members/enrolling.js';
import { NAME_COLUMNS } from './names.js';

export const EMAIL =
  'e-mail address, mail, work e-mail, courriel, adresse e-mail, adresse mail, adresse électronique, mél, e-mail professionnel, e-mail pro';

/** Those who would report to themselves. Nobody who is already a member reports to a newcomer, so only those can. */
function inCycles(newcomers) {
  const [met, cyclic] = [new Set(), new Set()];
  for (let email of newcomers.keys()) {
    const chain = [];
    for (; newcomers.has(email) && !met.has(email); email = newcomers.get(email).manager) {
      met.add(email);
      chain.push(email);
    }
    if (chain.includes(email)) chain.slice(chain.indexOf(email)).forEach((each) => cyclic.add(each));
  }
  return cyclic;
}

/** Filters and reports would take VENTES and Ventes for two departments, so the first spelling stands for both. */
function spellingsOf(people) {
  const written = [...new Set(people.map(({ department = '' }) => department))];
  return new Map(written.reverse().map((department) => [folded(department), department]));
}

export const members = {
  name: 'members',
  need: 'members.edit',
  options: { invite: z.stringbool().optional().describe('With false, nobody is sent an invitation yet.') },
  columns: {
    ...NAME_COLUMNS,
    email: { required: true, type: 'email', also: EMAIL },
    role: {
      required: true,
      type: 'choice',
      also: 'roles',
      choices: {
        employee: 'staff, salarié, salariée',
        manager: 'manageur, manageuse',
        finance: 'finances, finance user',
        admin: 'administratrice',
      },
    },
    department: { also: 'dept, département' },
    manager: {
      type: 'email',
      also: 'manager e-mail, manager’s e-mail, reports to, line manager, e-mail du responsable, responsable hiérarchique',
    },
    annual: {
      type: 'days',
      also: 'annual balance, annual leave balance, congés, congés annuels, CP, solde CP',
    },
    sick: { type: 'days', also: 'sick balance, sick leave balance, maladie, congés maladie' },
    unpaid: { type: 'days', also: 'unpaid balance, unpaid leave balance, sans solde, congés sans solde' },
  },

  async prepare(viewer, { rows }, query, transaction) {
    const known = await membersByEmail(viewer, transaction);
    const newcomers = new Map(
      rows
        .filter(({ email }) => email && !known.has(email))
        .map(({ email, manager }) => [email, { id: randomUUID(), manager }]),
    );
    const cyclic = inCycles(newcomers);
    const spellings = spellingsOf([...known.values(), ...rows]);

    return {
      identify: ({ email }) => ({ key: email, exists: known.has(email) }),
      check({ name, email, role, department = '', manager, ...balances }) {
        const profile = { name, email, role, department: spellings.get(folded(department)) };
        const { data, fields = {} } = check(memberCreate, profile);
        const above = known.get(manager) ?? newcomers.get(manager);
        if (manager && (!above || above.deactivatedAt)) fields.manager = ['imports.problems.manager'];
        if (cyclic.has(email)) fields.manager = ['invalid.managerCycle'];
        for (const [type, days] of Object.entries(balances))
          if (check(balanceUpdate.shape.daysTotal, days).fields) fields[type] = ['imports.problems.days'];
        const member = { ...data, id: newcomers.get(email)?.id, managerId: above?.id ?? null };
        return { fields, data: { ...member, balances } };
      },
    };
  },

  async write(viewer, rows, transaction, { invite = true }) {
    const records = await mapInTurns(rows, ({ balances, ...member }) => member);
    await enrol(viewer, records, { invited: invite }, transaction);
    const opening = rows.flatMap(({ id, balances }) =>
      LEAVE_TYPES.filter((type) => balances[type]).map((type) => ({
        memberId: id,
        type,
        daysTotal: balances[type],
      })),
    );
    await openBalancesAt(opening, transaction);
  },
};

import { literal, Op } from 'sequelize';
import { may, reaches } from '../../core/access/policy.js';
import { forbidden } from '../../core/errors.js';
import { recordAudit } from '../audit/service.js';
import { hasApprover } from '../members/people.js';

/**
 * Whose records of a module the viewer decides on. Nobody decides on their own, unless nobody else may.
 * Ask before opening a transaction: this can take a connection of its own.
 */
export async function authorityOf(viewer, module) {
  const approves = may(viewer, `${module}.approve`);
  const alone = approves && !(await hasApprover(viewer, module));
  const covers = (memberId) =>
    memberId === viewer.id ? alone : approves && reaches(viewer, module, memberId);

  return {
    viewer,
    covers,
    /** Narrows what the module's policy shows to what the viewer decides on. */
    where: approves ? !alone && { memberId: { [Op.ne]: viewer.id } } : literal('false'),

    demand(memberId) {
      if (!covers(memberId)) throw forbidden(approves && memberId === viewer.id ? 'own_decision' : undefined);
    },

    /** Logs a use of this authority, saying so when it was over oneself. */
    log(event, transaction) {
      const details = { ...event.details, ...(event.memberId === viewer.id && { selfDecided: true }) };
      return recordAudit(viewer, { ...event, details }, transaction);
    },
  };
}

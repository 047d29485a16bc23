// With no mail, an administrator replaces a lost password, and could sign in with it. No route hides that they did.
import { DAY, ms } from '@cadran/common/time.js';
import { Op } from 'sequelize';
import { insert, newRecord, update } from '../../core/database/records.js';
import { Member, SignInChange } from './models.js';
import { signInChange } from './replies.js';

const SHOWN_FOR = 30 * DAY;
const AT_HOME_FOR = 7 * DAY;

export async function noteSignInChange(viewer, { before, after }, transaction) {
  const password = after.passwordHash && after.passwordHash !== before.passwordHash;
  const email = after.email !== before.email;
  if (!before.hasSignedIn || after.id === viewer.id || !(password || email)) return;
  const changed = password && email ? 'both' : password ? 'password' : 'email';
  const row = { ...newRecord(viewer), memberId: after.id, byName: viewer.name, changed };
  await insert(SignInChange, row, { transaction });
  await update(Member, after, { signInChangedAt: row.createdAt }, transaction);
}

export const signInChangesOf = (viewer) =>
  SignInChange.findAll({
    attributes: Object.keys(signInChange.shape),
    where: { memberId: viewer.id, createdAt: { [Op.gt]: new Date(Date.now() - SHOWN_FOR) } },
    order: [['createdAt', 'DESC']],
  });

export const signInChangesAtHome = (viewer) =>
  viewer.signInChangedAt && Date.now() - ms(viewer.signInChangedAt) < AT_HOME_FOR
    ? signInChangesOf(viewer)
    : [];

// Whoever sets a member's password or address can sign in as them. So the member is told, in ways that no route undoes.
import { DAY, ms } from '@cadran/common/time.js';
import { Op } from 'sequelize';
import { insert, newRecord, update } from '../../core/database/records.js';
import { enqueue } from '../../core/jobs.js';
import { runtime } from '../../core/runtime.js';
import { Member, SignInChange } from './models.js';
import { signInChange } from './replies.js';

const SHOWN_FOR = 30 * DAY;
const AT_HOME_FOR = 7 * DAY;

export const mailSignInChange = {
  name: 'mailSignInChange',
  async run({ to, locale, changed, words }) {
    const t = runtime.translators[locale];
    const paragraphs = [
      t('mail.signInChange.greeting', words),
      changed !== 'email' && t('mail.signInChange.password', words),
      changed !== 'password' && t('mail.signInChange.email', words),
      t('mail.signInChange.advice'),
    ];
    const text = paragraphs.filter(Boolean).join('\n\n');
    await runtime.mailer.send({ to, subject: t('mail.signInChange.subject', words), text });
  },
};

export async function tellOfSignInChange(viewer, { before, after }, transaction) {
  const password = after.passwordHash && after.passwordHash !== before.passwordHash;
  const email = after.email !== before.email;
  if (!before.hasSignedIn || after.id === viewer.id || !(password || email)) return;
  const changed = password && email ? 'both' : password ? 'password' : 'email';
  const row = { ...newRecord(viewer), memberId: after.id, byName: viewer.name, changed };
  await insert(SignInChange, row, { transaction });
  await update(Member, after, { signInChangedAt: row.createdAt }, transaction);
  if (!runtime.mailer) return;
  const words = { name: before.name, by: viewer.name, email: after.email, workspace: viewer.workspace.name };
  await enqueue(
    mailSignInChange.name,
    { to: before.email, locale: before.locale, changed, words },
    transaction,
  );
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

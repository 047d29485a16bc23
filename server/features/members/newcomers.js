// Ways in for members who have never signed in.
import { randomInt } from 'node:crypto';
import { Op } from 'sequelize';
import { csvOf } from '../../core/csv.js';
import { transact } from '../../core/database/connection.js';
import { pick, updateAll } from '../../core/database/records.js';
import { runtime } from '../../core/runtime.js';
import { recordAudit } from '../audit/service.js';
import { hashPassword } from './accounts.js';
import { invite } from './jobs.js';
import { Member } from './models.js';
import { ACTIVE, BY_NAME, demandColleagues } from './people.js';
import { members } from './policy.js';

const AWAITED = { hasSignedIn: false, ...ACTIVE };

// Read off paper and typed on a phone, so there are no capitals, and no letters that look like digits.
const LETTERS = 'abcdefghjkmnpqrstuvwxyz';
const fourLetters = () => Array.from({ length: 4 }, () => LETTERS[randomInt(LETTERS.length)]).join('');
const randomPassword = () => Array.from({ length: 3 }, fourLetters).join('-');

const audit = (viewer, action, people, transaction) =>
  recordAudit(
    viewer,
    people.map(({ id }) => ({ action, recordId: id, memberId: id })),
    transaction,
  );

export const inviteAgain = (viewer, { memberIds }) =>
  transact(async (transaction) => {
    await demandColleagues(viewer, memberIds, 'memberIds', transaction);
    if (!runtime.mailer) return { count: 0 };
    const awaited = await members.all(viewer, { where: { id: memberIds, ...AWAITED }, transaction });
    await invite(viewer, awaited, transaction);
    await audit(viewer, 'member.invited', awaited, transaction);
    return { count: awaited.length };
  });

async function asSpreadsheet(rows, locale) {
  const t = runtime.translators[locale];
  const columns = [
    { key: 'name', heading: t('firstPasswords.name') },
    { key: 'email', heading: t('firstPasswords.email') },
    { key: 'password', heading: t('firstPasswords.password') },
  ];
  return String(await csvOf({ locale, columns, rows }));
}

export async function giveFirstPasswords(viewer, { memberIds }) {
  const drawn = [];
  // One at a time, which leaves the other threads to those who are signing in.
  for (const { id } of await members.all(viewer, {
    where: { id: memberIds, ...AWAITED },
    order: [BY_NAME, 'id'],
  })) {
    const password = randomPassword();
    drawn.push({ id, password, passwordHash: await hashPassword(password) });
  }
  const items = await transact(async (transaction) => {
    const given = [];
    for (const { id, password, passwordHash } of drawn) {
      const secret = { passwordHash, mustChangePassword: true };
      for (const member of await updateAll(Member, { id, ...AWAITED }, secret, transaction)) {
        given.push({ ...pick(member, ['id', 'name', 'email']), password });
        members.announce(member, transaction);
      }
    }
    await audit(viewer, 'member.password_given', given, transaction);
    return given;
  });
  return { items, csv: await asSpreadsheet(items, viewer.locale) };
}

/** Whether the viewer has an active colleague, of whom `where` is true. */
export async function hasColleague(viewer, where) {
  const others = { ...where, ...ACTIVE, id: { [Op.ne]: viewer.id } };
  return (await members.all(viewer, { where: others, attributes: ['id'], limit: 1 })).length > 0;
}

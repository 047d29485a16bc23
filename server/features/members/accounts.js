// A member as signing in needs them. There is no viewer yet, so no policy applies.
import { hash, verify } from '@node-rs/argon2';
import { batchedById } from '../../core/database/batches.js';
import { update, updateAll } from '../../core/database/records.js';
import { Member } from './models.js';
import { ACTIVE } from './people.js';
import { members } from './policy.js';

// Keyboards differ in how they encode the same accented letter.
const normalised = (password) => password.normalize('NFKC');

export const hashPassword = (password) => hash(normalised(password));

export const firstPassword = async (password) =>
  password && { passwordHash: await hashPassword(password), mustChangePassword: true };

/** The active member with this `{ id }` or `{ workspaceId, email }`, or null. A transaction locks them. */
export const findAccount = (where, transaction) =>
  Member.findOne({ where: { ...where, ...ACTIVE }, transaction, lock: transaction?.LOCK.NO_KEY_UPDATE });

export const accountById = batchedById(Member, ACTIVE);

export async function findByPassword(where, password) {
  const member = await findAccount(where);
  if (member?.passwordHash) return (await verify(member.passwordHash, normalised(password))) ? member : null;
  // An unknown address takes as long to refuse as a wrong password.
  await hashPassword(password);
  return null;
}

export const withSignInsEnded = (member) => ({ signInEpoch: member.signInEpoch + 1 });

/** `codeEmail` is where a code was mailed for the one sign-in that outlives the change. */
export function storeOwnPassword(member, { passwordHash, codeEmail }, transaction) {
  const proof = codeEmail === member.email && { provenEmail: codeEmail };
  const changes = { passwordHash, mustChangePassword: false, ...proof, ...withSignInsEnded(member) };
  return update(Member, member, changes, transaction);
}

export const storeLocale = (member, locale, transaction) => update(Member, member, { locale }, transaction);

/** Gives false if their address or password has changed since it was checked, as an administrator may until now. */
export async function storeFirstSignIn({ id, email, passwordHash, locale }, deviceLocale) {
  // With no password, a code was the only way in.
  const changes = {
    hasSignedIn: true,
    locale: locale ?? deviceLocale,
    ...(!passwordHash && { provenEmail: email }),
  };
  const [stored] = await updateAll(Member, { id, email, passwordHash }, changes);
  if (stored) await members.announce(stored);
  return Boolean(stored);
}

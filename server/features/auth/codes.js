import { LIMITS } from '@cadran/common/limits.js';
import { MINUTE, ms } from '@cadran/common/time.js';
import { sameSecret, signature } from '../../core/access/tokens.js';
import { transact } from '../../core/database/connection.js';
import { updateAll } from '../../core/database/records.js';
import { runtime } from '../../core/runtime.js';
import { findAccount } from '../members/accounts.js';
import { SignInCode } from './models.js';

const LIFE = LIMITS.codeMinutes * MINUTE;
const TRIES = 5;

// The seed is random. With the address and the epoch in it, a code dies when either changes.
function digitsOf({ seed }, { email, signInEpoch }) {
  const number = signature('sign-in code', seed, email, signInEpoch).readUIntBE(0, 6);
  return String(number % 10 ** LIMITS.codeDigits).padStart(LIMITS.codeDigits, '0');
}

const isLive = (code) => code?.triesLeft > 0 && Date.now() - ms(code.requestedAt) < LIFE;

/** Runs `work(member, their code, transaction)` with the member locked. Gives null for an unknown address. */
const withCodeOf = (account, work) =>
  transact(async (transaction) => {
    const member = await findAccount(account, transaction);
    return member && work(member, await SignInCode.findByPk(member.id, { transaction }), transaction);
  });

/** Stores and mails the code of one request. A second run mails the same code, and revives none. */
export async function mailCode({ account, workspace, locale, seed, requestedAt }) {
  const issued = await withCodeOf(account, async (member, current, transaction) => {
    if (current?.seed === seed) return { member, code: current };
    if (current && ms(current.requestedAt) > ms(requestedAt)) return null;
    const code = { memberId: member.id, seed, requestedAt, triesLeft: TRIES };
    await SignInCode.upsert(code, { transaction });
    return { member, code };
  });
  if (!isLive(issued?.code)) return;

  const { member, code } = issued;
  const t = runtime.translators[member.locale ?? locale];
  const words = { name: member.name, workspace, code: digitsOf(code, member), minutes: LIFE / MINUTE };
  await runtime.mailer.send({
    to: member.email,
    subject: t('mail.code.subject', words),
    text: t('mail.code.body', words),
  });
}

/** Gives the member if the code is theirs and live, and uses it up. */
export const redeemCode = (account, given) =>
  withCodeOf(account, async (member, code, transaction) => {
    if (!isLive(code)) return null;
    const right = sameSecret(given, digitsOf(code, member));
    await updateAll(
      SignInCode,
      { memberId: member.id },
      { triesLeft: right ? 0 : code.triesLeft - 1 },
      transaction,
    );
    return right ? member : null;
  });

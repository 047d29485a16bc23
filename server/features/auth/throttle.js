import { count, demandRoom, limitOn } from '../../core/rateLimits.js';

const MOST = { failuresFromOnePlace: 10, failuresOnAccount: 50, failuresFromAddress: 300, codesMailed: 5 };

const limit = (name, ...about) => limitOn([name, ...about], MOST[name], 'too_many_attempts');

/** Runs `attempt`, which gives a member or nothing. Only failures count: a whole office shares one address. */
export async function throttled({ workspaceId, email, ip }, attempt) {
  const limits = [
    limit('failuresFromOnePlace', workspaceId, email, ip),
    limit('failuresOnAccount', workspaceId, email),
    limit('failuresFromAddress', ip),
  ];
  await demandRoom(limits);
  const member = await attempt();
  // Guesses sent all at once have all passed the first check, so a right one is checked again.
  if (member) await demandRoom(limits);
  else for (const each of limits) await count(each);
  return member;
}

export const countMailedCode = ({ workspaceId, email }) => count(limit('codesMailed', workspaceId, email));

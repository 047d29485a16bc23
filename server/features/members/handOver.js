import { may } from '../../core/access/policy.js';
import { ApiError, invalid } from '../../core/errors.js';
import { recordAudit } from '../audit/service.js';
import { notify } from '../notifications/service.js';
import { defineNotification } from '../notifications/types.js';
import { directory } from './directory.js';
import { holdings, wordsOfHolding } from './holdings.js';
import { accessOf } from './people.js';
import { members } from './policy.js';

const handedOver = defineNotification({ name: 'handed_over', kind: 'assignments', policy: directory });

export async function listHoldings(viewer, id) {
  const leaver = await members.find(viewer, id);
  const items = await Promise.all(
    holdings.map(async ({ name, count, handOver }) => ({
      ...{ name, count: await count(leaver), handsOver: Boolean(handOver) },
      ...wordsOfHolding(viewer, name),
    })),
  );
  const held = items.filter(({ count }) => count > 0);
  return { items: held.sort((a, b) => b.handsOver - a.handsOver || b.count - a.count), nextCursor: null };
}

async function heirOf(viewer, leaver, heirId, transaction) {
  const [heir] = await accessOf(viewer.workspace, [heirId], transaction);
  if (!heir || heirId === leaver.id) throw invalid('heirId', 'invalid.member');
  return heir;
}

function demandFit(viewer, heir, { name, need }) {
  if (!need || may(heir, need)) return;
  throw new ApiError(422, 'invalid', { fields: { heirId: ['invalid.heir', wordsOfHolding(viewer, name)] } });
}

/** Hands what a leaver holds to the colleague `heirId`, if there is one, and ends what nobody takes. */
export async function settleHoldings(viewer, leaver, heirId, transaction) {
  const heir = heirId && (await heirOf(viewer, leaver, heirId, transaction));
  const held = {};
  for (const holding of holdings.filter(({ handOver, end }) => (heir && handOver) || end)) {
    const count = await holding.count(leaver, transaction);
    if (count === 0) continue;
    if (heir && holding.handOver) {
      demandFit(viewer, heir, holding);
      await holding.handOver(viewer, leaver, heir, transaction);
      const given = count - (await holding.count(leaver, transaction));
      if (given > 0) held[holding.name] = given;
    } else await holding.end?.(viewer, leaver, transaction);
  }
  if (Object.keys(held).length === 0) return;
  const { id, name } = leaver;
  const event = { action: 'member.handed_over', recordId: id, memberId: id, details: { heirId, held } };
  await recordAudit(viewer, event, transaction);
  await notify(viewer, { type: handedOver, record: leaver, to: [heirId], params: { name } }, transaction);
}

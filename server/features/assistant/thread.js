// A member's questions and their answers, which nobody else sees.
import { DAY, HOUR, ms } from '@cadran/common/time.js';
import { Op } from 'sequelize';
import { definePolicy } from '../../core/access/policy.js';
import { pick } from '../../core/database/records.js';
import { stillSeen } from './grounds.js';
import { Exchange } from './models.js';
import { firstWithin, withinBytes } from './notes.js';

const KEPT = 30 * DAY;
// An answer rests on all that those before it rested on, so the thread has to break off now and then.
const SILENCE = 8 * HOUR;
const REMEMBERED = 8;
const LATEST = ['createdAt', 'DESC'];

export const exchanges = definePolicy({ model: Exchange, module: 'assistant', owners: ['createdById'] });

export async function presentExchanges(viewer, rows) {
  const isSeen = await stillSeen(viewer, rows);
  return rows.map((row) => {
    const { answer = null, sources = [], proposedAction = null } = isSeen(row) ? row : {};
    return {
      ...pick(row, ['id', 'prompt', 'createdAt']),
      ...{ memberId: row.createdById, answer, sources },
      proposedAction: proposedAction && { ...proposedAction, recordId: row.confirmedAt && row.recordId },
    };
  });
}

export async function listThread(viewer, query) {
  const page = await exchanges.page(viewer, query, { order: LATEST });
  return { ...page, items: await presentExchanges(viewer, page.items) };
}

export const getExchange = async (viewer, id) =>
  (await presentExchanges(viewer, [await exchanges.find(viewer, id)]))[0];

export async function clearThread(viewer) {
  await Exchange.destroy({ where: exchanges.where(viewer) });
  exchanges.announce({ id: viewer.id, workspaceId: viewer.workspaceId, createdById: viewer.id });
}

/** What was answered, with any proposal in the words that the model knows. */
function recalled({ answer, proposedAction: proposed, confirmedAt }) {
  const spelt = (key, value) =>
    typeof value === 'string' && Object.hasOwn(proposed.names, value) ? proposed.names[value] : value;
  return proposed
    ? `${answer}\n(${confirmedAt ? 'Created' : 'Proposed'} ${proposed.type}: ${JSON.stringify(proposed.fields, spelt)})`
    : answer;
}

/** As much of the thread as fits, as `messages`, and the `grounds` of that. */
export async function recall(viewer, room) {
  const rows = await exchanges.all(viewer, { order: [LATEST], limit: REMEMBERED });
  const end = rows.findIndex(
    (row, index) => ms(rows[index - 1]?.createdAt ?? Date.now()) - ms(row.createdAt) > SILENCE,
  );
  const sitting = end < 0 ? rows : rows.slice(0, end);
  const turns = sitting.filter(await stillSeen(viewer, sitting)).map((row) => ({
    grounds: row.grounds,
    texts: [withinBytes(row.prompt, room * 0.3), withinBytes(recalled(row), room * 0.65)],
  }));
  const kept = firstWithin(room, turns, ({ texts }) => texts).toReversed();
  return {
    messages: kept.flatMap(({ texts }) =>
      texts.map((content, index) => ({ role: index ? 'assistant' : 'user', content })),
    ),
    grounds: kept.flatMap(({ grounds }) => grounds),
  };
}

const forgetOldAnswers = {
  name: 'forgetOldAnswers',
  schedule: '40 3 * * *',
  run: () => Exchange.destroy({ where: { createdAt: { [Op.lt]: new Date(Date.now() - KEPT) } } }),
};

export const jobs = [forgetOldAnswers];

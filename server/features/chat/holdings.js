import { Op } from 'sequelize';
import { updateAll } from '../../core/database/records.js';
import { defineHolding } from '../members/holdings.js';
import { takeOut } from './conversations.js';
import { Conversation } from './models.js';
import { conversations } from './policy.js';

const runBy = ({ id }, ...alsoIn) => ({
  kind: 'channel',
  createdById: id,
  memberIds: { [Op.contains]: [id, ...alsoIn] },
});

defineHolding({
  name: 'channels',
  count: (leaver, transaction) => Conversation.count({ where: runBy(leaver), transaction }),
  // Nobody is let into a conversation this way. Those that the heir isn't in are run by all their members.
  async handOver(viewer, leaver, heir, transaction) {
    for (const channel of await updateAll(
      Conversation,
      runBy(leaver, heir.id),
      { createdById: heir.id },
      transaction,
    ))
      conversations.announce(channel, transaction);
  },
});

const joinedBy = ({ id, workspaceId }) => ({
  workspaceId,
  kind: 'channel',
  memberIds: { [Op.contains]: [id], [Op.ne]: [id] },
});

// Its members couldn't see that a leaver was still there, to read it all on returning. One that is theirs alone stays so.
defineHolding({
  name: 'channelSeats',
  count: (leaver, transaction) => Conversation.count({ where: joinedBy(leaver), transaction }),
  async end(viewer, leaver, transaction) {
    const lock = transaction.LOCK.NO_KEY_UPDATE;
    for (const room of await Conversation.findAll({
      where: joinedBy(leaver),
      order: ['id'],
      transaction,
      lock,
    }))
      await takeOut(leaver, room, transaction);
  },
});

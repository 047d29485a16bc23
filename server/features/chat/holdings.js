import { Op } from 'sequelize';
import { updateAll } from '../../core/database/records.js';
import { defineHolding } from '../members/holdings.js';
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

import { defineHolding } from '../members/holdings.js';
import { Asset } from './models.js';
import { moveAssets } from './service.js';

async function handOver(viewer, leaver, heir, transaction) {
  const held = await Asset.findAll({
    where: { assignedTo: leaver.id },
    order: ['id'],
    lock: true,
    transaction,
  });
  await moveAssets(viewer, held, heir.id, transaction);
}

defineHolding({
  name: 'assets',
  count: (leaver, transaction) => Asset.count({ where: { assignedTo: leaver.id }, transaction }),
  handOver,
});

import { defineHolding } from '../members/holdings.js';
import { requestTypes } from './types.js';

defineHolding({
  name: 'requests',
  async count({ id: memberId }, transaction) {
    let count = 0;
    for (const { model, waiting } of requestTypes.values())
      count += await model.count({ where: { memberId, status: waiting }, transaction });
    return count;
  },
});

import DataLoader from 'dataloader';
import { indexBy } from './records.js';

/**
 * Lets calls that come in the same turn of the event loop share one query, as when a whole office clocks in.
 * `run(inputs)` gives a result for each. Nothing is cached, and a lone call waits for no other.
 */
export function batched(run) {
  const loader = new DataLoader(run, { cache: false, maxBatchSize: 200, batchScheduleFn: setImmediate });
  return (input) => loader.load(input);
}

/** Gives a function that finds a row of `model` by its id in that way, or else null. */
export const batchedById = (model, where) =>
  batched(async (ids) => {
    const rowsWith = indexBy(await model.findAll({ where: { ...where, id: ids } }), 'id');
    return ids.map((id) => rowsWith(id)[0] ?? null);
  });

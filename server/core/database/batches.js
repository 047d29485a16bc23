import DataLoader from 'dataloader';

/**
 * Lets calls that come in the same turn of the event loop share one query, as when a whole office clocks in.
 * `run(inputs)` gives a result for each. Nothing is cached, and a lone call waits for no other.
 */
export function batched(run) {
  const loader = new DataLoader(run, { cache: false, maxBatchSize: 200, batchScheduleFn: setImmediate });
  return (input) => loader.load(input);
}

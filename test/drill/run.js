import { inspect, parseArgs } from 'node:util';
import { SECOND } from '@cadran/common/time.js';
import { runDrill } from './drill.js';

const options = { seed: { type: 'string', default: '1' }, rounds: { type: 'string', default: '5' } };
const { values } = parseArgs({ options });
const [seed, rounds] = [Number(values.seed), Number(values.rounds)];
if (![seed, rounds].every((number) => Number.isInteger(number) && number > 0))
  throw new Error('--seed and --rounds take whole numbers, from 1');

const say = (line) => process.stdout.write(`${process.uptime().toFixed().padStart(4)} s  ${line}\n`);

say(`Starting three servers and six apps, with seed ${seed}`);
const totals = await runDrill({
  ...{ seed, say, rounds, repeats: 2, servers: 3, employees: 4 },
  pause: 1.2 * SECOND,
  patience: 100 * SECOND,
});
say(`The drill has passed: ${inspect(totals)}`);

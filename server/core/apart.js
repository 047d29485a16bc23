// Reads what members send in other processes. A thread would not do: it can't be stopped in native code, and one
// large allocation past its heap's limit ends the whole server.
import { fork } from 'node:child_process';
import { once } from 'node:events';
import path from 'node:path';
import { MIB } from '@cadran/common/limits.js';
import { SECOND } from '@cadran/common/time.js';

const PROGRAM = path.join(import.meta.dirname, 'apartProcess.js');
const OPTIONS = {
  env: {},
  execArgv: ['--max-old-space-size=256'],
  stdio: 'ignore',
  serialization: 'advanced',
};
const KEPT = { atMost: 2, for: 15 * SECOND, upTo: 150 * MIB };

/** The work took more memory or time than it may, or crashed its process. */
export class TooCostly extends Error {}

// Each with the timer that ends it, oldest first.
const idle = new Map();

function take(child) {
  clearTimeout(idle.get(child));
  idle.delete(child);
  return child;
}

const retire = (child) => take(child).kill('SIGKILL');

function processFor(module) {
  const kept = [...idle.keys()].find((child) => child.connected && child.spawnargs.includes(module));
  return kept ? take(kept) : fork(PROGRAM, [module], OPTIONS);
}

function keep(child) {
  if (idle.size === KEPT.atMost) retire([...idle.keys()][0]);
  idle.set(child, setTimeout(retire, KEPT.for, child).unref());
  child.unref();
  child.channel?.unref();
}

/**
 * Gives what the default export of `module`, a URL, makes of `input`, unless `signal` aborts first or the process
 * outgrows `memory`, in bytes. The caller limits how many run at once.
 */
export async function runApart(module, input, { signal, memory = 400 * MIB }) {
  if (signal.aborted) throw new TooCostly('no time left');
  const child = processFor(module);
  const over = new AbortController();
  const whileWorking = { signal: over.signal };
  signal.addEventListener('abort', () => child.kill('SIGKILL'), whileWorking);
  child.ref();
  // A failure to send also shows as the end of the process.
  child.send?.({ input, memory }, () => {});

  const [{ output, error, resident }] = await Promise.race([
    once(child, 'message', whileWorking),
    once(child, 'exit', whileWorking).then(([code, cause]) => {
      throw new TooCostly(`ended with ${cause ?? code}`);
    }),
  ]).finally(() => over.abort());
  if (resident < KEPT.upTo) keep(child);
  else child.kill('SIGKILL');
  if (error) throw error;
  return output;
}

// The shipped server as a process of its own, with little memory to spare.
import assert from 'node:assert/strict';
import { execFile } from 'node:child_process';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { after, test } from 'node:test';
import { setTimeout } from 'node:timers/promises';
import { promisify } from 'node:util';
import { apiClient } from './api.js';
import { newInstallation } from './shipped.js';

const HEAP_MIB = 256;

/** Of a process and its children, in MiB. V8's cap sees neither buffers, nor native code, nor children. */
async function residentMemory(pid) {
  const { stdout } = await promisify(execFile)('ps', ['-A', '-o', 'pid=,ppid=,rss=']);
  return [...stdout.matchAll(/(\d+) +(\d+) +(\d+)/g)]
    .filter(([, own, parent]) => [own, parent].includes(String(pid)))
    .reduce((sum, [, , , kibibytes]) => sum + kibibytes / 1024, 0);
}

/**
 * Gives the `server`, its `admin`, and `testWithin(mebibytes, name, work)`: a test during which the server has to
 * keep answering, log no error and stay within that much memory.
 */
export async function cappedServer() {
  const DATA_DIR = await mkdtemp(path.join(tmpdir(), 'cadran-test-'));
  const { server, founder } = await newInstallation({
    DATA_DIR,
    NODE_OPTIONS: `--max-old-space-size=${HEAP_MIB}`,
  });
  after(() => rm(DATA_DIR, { recursive: true, force: true }));
  const api = apiClient(server);
  const admin = { ...(await api.signIn(founder)), api };

  const testWithin = (mebibytes, name, work) =>
    test(name, async (t) => {
      const logged = server.output.stdout.length;
      let [isOver, peak, longestWait] = [false, 0, 0];
      async function watch() {
        while (!isOver) {
          const asked = performance.now();
          const answered = api.get('/health').then(() => performance.now() - asked);
          const [memory, wait] = await Promise.all([residentMemory(server.pid), answered, setTimeout(100)]);
          [peak, longestWait] = [Math.max(peak, memory), Math.max(longestWait, wait)];
        }
      }
      const outcomes = await Promise.allSettled([work().finally(() => (isOver = true)), watch()]);
      t.diagnostic(`${Math.round(peak)} MiB at most, and others waited up to ${Math.round(longestWait)} ms`);
      assert.equal(server.output.stderr, '');
      assert.deepEqual(server.output.stdout.slice(logged).match(/^{"level":[56]0.*/gm), null);
      for (const { reason } of outcomes) if (reason) throw reason;
      assert.ok(peak > 0 && peak < mebibytes, `The server took ${Math.round(peak)} MiB`);
    });

  /** Runs `refuse`, which gives a message, in each language, and holds the messages to these patterns. */
  async function inBothLanguages(refuse, en, fr) {
    for (const [locale, pattern] of Object.entries({ fr, en })) {
      await api.patch('/me', { locale });
      assert.match(await refuse(), pattern);
    }
  }

  return { server, admin, testWithin, inBothLanguages };
}

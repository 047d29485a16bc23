import { spawn } from 'node:child_process';
import { once } from 'node:events';
import path from 'node:path';

const ROOT = path.resolve(import.meta.dirname, '../..');

export function launch(script, { args = [], env, input, timeout }) {
  // Away from the root, and with no inherited environment, a developer's own settings can't reach it.
  const child = spawn(process.execPath, [path.join(ROOT, script), ...args], {
    cwd: import.meta.dirname,
    env,
    timeout,
  });
  const output = { stdout: '', stderr: '' };
  for (const stream of Object.keys(output)) {
    child[stream].setEncoding('utf8').on('data', (text) => (output[stream] += text));
  }
  child.stdin.end(input);
  return { child, output, ended: once(child, 'close').then(([code]) => ({ code, ...output })) };
}

/** Runs one of the project's scripts with `{ args, env, input }`, and gives `{ code, stdout, stderr }`. */
export const runScript = (script, options) => launch(script, { timeout: 60_000, ...options }).ended;

/** The shipped server as a process of its own. A test server's `env` makes it a second one on that database. */
export async function spawnServer(env) {
  const { child, output, ended } = launch('server/index.js', { env: { PORT: '0', ...env } });
  const giveUp = setTimeout(() => child.kill('SIGKILL'), 120_000);
  const port = await new Promise((resolve, reject) => {
    child.stdout.on('data', function look() {
      const [, found] = output.stdout.match(/"port":(\d+),"msg":"listening"/) ?? [];
      if (!found) return;
      child.stdout.off('data', look);
      resolve(found);
    });
    ended.then(({ stderr }) => reject(new Error(`The server did not start: ${stderr}`)));
  }).finally(() => clearTimeout(giveUp));

  function stop(signal = 'SIGTERM') {
    child.kill(signal);
    return ended;
  }
  return { url: `http://127.0.0.1:${port}`, port: Number(port), pid: child.pid, output, ended, stop };
}

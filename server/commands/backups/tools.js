import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { text } from 'node:stream/consumers';
import { StartError } from '../../core/errors.js';
import { runtime } from '../../core/runtime.js';
import { nullIfMissing } from './copying.js';

/** DATABASE_URL as libpq takes it, and apart from it the password, since anyone can read a command line. */
function connection() {
  const url = new URL(runtime.config.databaseUrl);
  const query = url.searchParams;
  const password = query.get('password') ?? decodeURIComponent(url.password);
  url.password = '';
  query.delete('password');
  // These two are the Node driver's own.
  query.delete('uselibpqcompat');
  if (query.get('sslmode') === 'no-verify') query.set('sslmode', 'require');
  url.search = url.search.replaceAll('+', '%20');
  return { address: url.href, password };
}

export const toDatabase = () => ['--no-password', `--dbname=${connection().address}`];

/** Starts one of PostgreSQL's programs. Gives its `stdin` and `stdout`, and `ended`, which rejects if it fails. */
export function startTool(name, args, signal) {
  const { password } = connection();
  const child = spawn(name, args, {
    signal,
    env: { ...process.env, ...(password && { PGPASSWORD: password }) },
  });
  // It stops reading only when it fails, and then says why.
  child.stdin.on('error', () => null);

  async function wait() {
    const [[code, killedBy], complaint] = await Promise.all([once(child, 'close'), text(child.stderr)]);
    if (code === 0) return;
    signal.throwIfAborted();
    throw new StartError(`${name} failed (${killedBy ?? code}).\n${complaint.trim()}`);
  }
  return { stdin: child.stdin, stdout: child.stdout, ended: wait() };
}

async function versionOf(name, signal) {
  const { stdout, ended } = startTool(name, ['--version'], signal);
  const [said] = await Promise.all([text(stdout), ended]);
  return Number(said.match(/\d+/));
}

/** Refuses programs that are missing, or older than the server. */
export async function demandTools(names, query, signal) {
  const [{ server_version_num: number }] = await query('SHOW server_version_num');
  const needed = Math.floor(number / 10_000);
  for (const name of names) {
    const found = await versionOf(name, signal).catch(nullIfMissing);
    if (found >= needed) continue;
    throw new StartError(
      `${name} is ${found ? `version ${found}` : 'not on PATH'}, and the server is PostgreSQL ${needed}. ` +
        `Install that version's client programs: on Debian, postgresql-client-${needed}.`,
    );
  }
}

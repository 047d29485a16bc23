import assert from 'node:assert/strict';
import fs from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { after } from 'node:test';
import pg from 'pg';
import { scratchDatabase } from './database.js';
import { launch } from './process.js';
import { randomSecret } from './server.js';
import { until } from './until.js';
import { sha256 } from './uploads.js';

const scratch = fs.mkdtempSync(path.join(tmpdir(), 'cadran-test-'));
after(() => fs.rmSync(scratch, { recursive: true }));

export const newFolder = () => fs.mkdtempSync(path.join(scratch, 'with space '));

/** Starts `backup` or `restore` with a server's settings. Gives `{ child, ended }`. */
export const start = (command, { env }, args, settings) =>
  launch(`server/commands/${command}.js`, {
    ...{ args, timeout: 120_000 },
    env: { PATH: process.env.PATH, ...env, ...settings },
  });

export async function succeeds({ ended }) {
  const { code, stdout, stderr } = await ended;
  assert.deepEqual({ code, stderr }, { code: 0, stderr: '' });
  return stdout;
}

export async function fails({ ended }, reason) {
  const { code, stderr } = await ended;
  assert.match(stderr, reason);
  assert.doesNotMatch(stderr, /^\s+at /m);
  assert.equal(code, 1);
}

/** Takes a backup, and gives its folder. */
export const backUp = async (server, dir = newFolder(), ...options) =>
  (await succeeds(start('backup', server, [dir, ...options]))).match(/ in (.+)/)[1];

/** An empty database and a DATA_DIR that doesn't exist. If the tests can make roles, a plain one of its own owns it. */
export async function emptyTarget(t, server) {
  const { url, sql, drop } = await scratchDatabase();
  const address = new URL(url);
  const [name, password] = [address.pathname.slice(1), `${randomSecret()}/#@ %`];
  const makesRoles = (await sql('SHOW is_superuser'))[0].is_superuser === 'on';
  t.after(() => drop().then(() => makesRoles && server.sql(`DROP ROLE ${name}`)));
  if (makesRoles) {
    await sql(`CREATE ROLE ${name} LOGIN PASSWORD '${password}'; ALTER DATABASE ${name} OWNER TO ${name}`);
    Object.assign(address, { username: name, password: encodeURIComponent(password) });
  }
  return {
    sql,
    env: { ...server.env, DATABASE_URL: address.href, DATA_DIR: path.join(newFolder(), 'data') },
  };
}

/** Settings under which `script` stands in for one of PostgreSQL's programs. It can call the real one. */
export function withTool(name, script, folder = newFolder()) {
  fs.writeFileSync(path.join(folder, name), `#!/bin/sh\nPATH="\${PATH#*:}"\n${script}`, { mode: 0o700 });
  return { PATH: `${folder}:${process.env.PATH}` };
}

/** Starts a backup, and holds it up as it calls pg_dump with `args`. Gives `resume` too. */
export async function pausedBackup(t, server, dir) {
  const folder = newFolder();
  const note = path.join(folder, 'arguments');
  const script = `[ "$1" = --version ] || echo "$@" > '${note}'
    while [ -e '${note}' ]; do sleep 0.05; done; exec pg_dump "$@"`;
  const running = start('backup', server, [dir], withTool('pg_dump', script, folder));
  const resume = () => fs.rmSync(note, { force: true });
  t.after(resume);
  return {
    ...running,
    resume,
    args: await until(() => fs.existsSync(note) && fs.readFileSync(note, 'utf8')),
  };
}

/** The SHA-256 of each file under a folder, by its path there. */
export const everyFile = (folder) =>
  Object.fromEntries(
    fs
      .readdirSync(folder, { recursive: true })
      .filter((name) => fs.statSync(path.join(folder, name)).isFile())
      .map((name) => [name, sha256(fs.readFileSync(path.join(folder, name)))]),
  );

/** The rows of each table of each schema, now or in an exported `snapshot`. */
export async function everyTable({ env }, snapshot) {
  const client = new pg.Client(env.DATABASE_URL);
  await client.connect();
  try {
    await client.query('BEGIN ISOLATION LEVEL REPEATABLE READ');
    if (snapshot) await client.query(`SET TRANSACTION SNAPSHOT '${snapshot}'`);
    const tables = {};
    const listed = await client.query('SELECT relid::regclass::text AS name FROM pg_stat_user_tables');
    for (const { name } of listed.rows) {
      const { rows } = await client.query(`SELECT to_json(t)::text AS row FROM ${name} t ORDER BY 1`);
      tables[name] = rows.map(({ row }) => row);
    }
    return tables;
  } finally {
    await client.end();
  }
}

import assert from 'node:assert/strict';
import fs from 'node:fs';
import path from 'node:path';
import { test } from 'node:test';
import { pathOf } from '../../server/features/attachments/storage.js';
import {
  backUp,
  emptyTarget,
  everyFile,
  everyTable,
  fails,
  newFolder,
  pausedBackup,
  start,
  succeeds,
  withTool,
} from '../support/backups.js';
import { createCompany } from '../support/company.js';
import { spawnServer } from '../support/process.js';
import { serverForFile } from '../support/server.js';
import { upload } from '../support/uploads.js';

const server = await serverForFile({ mail: false });
const { admin } = await createCompany(server);
const [plan, notes] = [await upload(admin, 'Plan.txt', 'Plan'), await upload(admin, 'Notes.txt', 'Notes')];
const sound = await backUp(server);

const copyOf = (folder, { id }) => path.join(folder, 'files', `${id}.original`);

/** A copy of the sound backup, in a folder of its own, after `spoil(folder, manifest)`. */
function spoilt(spoil) {
  const folder = path.join(newFolder(), path.basename(sound));
  fs.cpSync(sound, folder, { recursive: true });
  const manifest = JSON.parse(fs.readFileSync(path.join(folder, 'manifest.json')));
  spoil(folder, manifest);
  fs.writeFileSync(path.join(folder, 'manifest.json'), JSON.stringify(manifest));
  return folder;
}

test('a backup shares the sound files of the last, overwrites none, and keeps as many as asked', async () => {
  const first = spoilt((folder) => fs.writeFileSync(copyOf(folder, notes), 'Rotes'));
  const [dir, before] = [path.dirname(first), everyFile(first)];
  for (const name of ['2020-01-01T03-15-00-000Z', 'Holiday photos']) fs.mkdirSync(path.join(dir, name));

  // As npm runs it.
  await succeeds(
    start('backup', server, [path.basename(dir), '--keep', '2'], { INIT_CWD: path.dirname(dir) }),
  );
  const [kept, second, ...others] = fs
    .readdirSync(dir)
    .sort()
    .map((name) => path.join(dir, name));
  assert.deepEqual([kept, everyFile(first), others], [first, before, [path.join(dir, 'Holiday photos')]]);
  assert.equal(fs.statSync(copyOf(second, plan)).ino, fs.statSync(copyOf(first, plan)).ino);
  assert.equal(fs.readFileSync(copyOf(second, notes), 'utf8'), 'Notes');
});

test('one that was killed is never restored, and one that fails leaves nothing', async (t) => {
  const dir = newFolder();
  const killed = await pausedBackup(t, server, dir);
  killed.child.kill('SIGKILL');
  await killed.ended;
  assert.match(String(fs.readdirSync(dir)), /Z\.unfinished$/);
  await fails(start('restore', server, [dir]), /no finished backup/);

  const fullDisk = withTool(
    'pg_dump',
    '[ "$1" = --version ] && exec pg_dump "$1"; echo No space left >&2; false',
  );
  await fails(start('backup', server, [dir], fullDisk), /No space left/);
  assert.deepEqual(fs.readdirSync(dir), []);
});

test('a file that the server has lost fails the backup, which still saves the rest and removes none', async (t) => {
  const dir = path.dirname(spoilt((folder) => fs.rmSync(copyOf(folder, plan))));
  fs.writeFileSync(pathOf(plan.id), 'Pl');
  t.after(() => fs.writeFileSync(pathOf(plan.id), 'Plan'));
  await fails(start('backup', server, [dir, '--keep', '1']), new RegExp(`lacks 1 .+${plan.id}`));

  const [, latest] = fs.readdirSync(dir).sort();
  assert.deepEqual(fs.readdirSync(path.join(dir, latest, 'files')), [`${notes.id}.original`]);
  await fails(start('restore', server, [dir]), /lacks some files.+\.incomplete/);
});

test('a lost file that the last backup holds is saved again, and the backup still tells of it', async (t) => {
  const dir = path.dirname(spoilt(() => null));
  fs.rmSync(pathOf(plan.id));
  t.after(() => fs.writeFileSync(pathOf(plan.id), 'Plan'));
  await fails(start('backup', server, [dir]), new RegExp(`lacks 1 .+${plan.id}.+is whole`, 's'));
  assert.equal(fs.readFileSync(copyOf(path.join(dir, fs.readdirSync(dir).sort()[1]), plan), 'utf8'), 'Plan');
});

test('a pg_dump that is missing or too old is explained', async () => {
  const old = withTool('pg_dump', 'echo "pg_dump (PostgreSQL) 13.4"');
  await Promise.all([
    fails(start('backup', server, [newFolder()], { PATH: newFolder() }), /not on PATH.+postgresql-client/),
    fails(start('backup', server, [newFolder()], old), /version 13.+postgresql-client/),
  ]);
});

test('a restore that refuses or fails changes nothing', async (t) => {
  const target = await emptyTarget(t, server);
  const running = await spawnServer(target.env);
  await Promise.all([
    fails(start('restore', target, [sound]), /server is running/),
    fails(start('backup', target, [newFolder()]), /no workspace/),
  ]).finally(running.stop);
  const before = await everyTable(target);

  const dumpIn = (folder) => path.join(folder, 'database.dump');
  const cases = {
    'a database in use': [/database is not empty/, sound, { DATABASE_URL: server.env.DATABASE_URL }],
    'a DATA_DIR in use': [/attachments is not empty/, sound, { DATA_DIR: server.env.DATA_DIR }],
    'a dump cut short': [/damaged.+dump/, spoilt((folder) => fs.truncateSync(dumpIn(folder), 9999))],
    'a changed file': [
      /damaged.+original/,
      spoilt((folder) => fs.writeFileSync(copyOf(folder, plan), 'Flan')),
    ],
    'a missing file': [/damaged.+original/, spoilt((folder) => fs.rmSync(copyOf(folder, plan)))],
    'a path for a name': [/damaged.+manifest/, spoilt((_, { files }) => (files[0].part = '../elsewhere'))],
    'a later version': [/later version/, spoilt((_, { migrations }) => migrations.push('999-later.sql'))],
    'more than the disk holds': [/too full/, spoilt((_, { files }) => (files[0].size = 2 ** 52))],
    'pg_restore failing at the end': [
      /pg_restore failed/,
      sound,
      withTool('pg_restore', 'pg_restore "$@"; [ "$1" = --version ]'),
    ],
    'PostgreSQL refusing a statement': [
      /psql failed/,
      sound,
      withTool('pg_restore', '[ "$1" = --version ] || echo "SELECT 1 / 0;"; exec pg_restore "$@"'),
    ],
  };
  const files = everyFile(server.env.DATA_DIR);
  for (const [name, [reason, folder, settings]] of Object.entries(cases)) {
    await t.test(name, async () => {
      await fails(start('restore', target, [folder], settings), reason);
      assert.deepEqual([await everyTable(target), everyFile(server.env.DATA_DIR)], [before, files]);
      assert.equal(fs.existsSync(target.env.DATA_DIR), false);
    });
  }
});

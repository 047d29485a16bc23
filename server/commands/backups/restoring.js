import fs from 'node:fs/promises';
import path from 'node:path';
import { takeTurn } from '../../core/database/connection.js';
import { knownMigrations } from '../../core/database/migrate.js';
import { StartError } from '../../core/errors.js';
import { pathOf, root, syncFolder } from '../../features/attachments/storage.js';
import { atLength } from './command.js';
import { copy, demandRoomIn, forEach, measure, nullIfMissing } from './copying.js';
import { damaged, dumpIn, fileIn, fromLaterVersion, readManifest } from './folders.js';
import { demandEmpty, load } from './target.js';
import { demandTools } from './tools.js';

async function onDisk() {
  const names = (await fs.readdir(root()).catch(nullIfMissing)) ?? [];
  return names.filter((name) => name !== 'lost+found').map((name) => path.join(root(), name));
}

async function demandSound(file, expected, reading) {
  if ((await reading.catch(nullIfMissing))?.sha256 !== expected.sha256) throw damaged(file);
}

async function restoreFiles(folder, files, signal) {
  const bytes = files.reduce((sum, { size }) => sum + size, 0);
  await demandRoomIn(root(), bytes);
  const written = new Set([root(), path.dirname(root())]);
  await forEach(files, async (file) => {
    const [from, to] = [fileIn(folder, file), pathOf(file.id, file.part)];
    const home = path.dirname(to);
    await fs.mkdir(home, { recursive: true });
    written.add(home).add(path.dirname(home));
    await demandSound(from, file, copy(from, to, { signal }));
  });
  await forEach(written, syncFolder);
}

/** Fills an empty database and DATA_DIR, or leaves both as they were. Gives the backup's manifest. */
export async function restoreBackup(folder, signal) {
  const manifest = await readManifest(folder);
  const known = await knownMigrations();
  if (manifest.migrations.some((name) => !known.includes(name))) throw fromLaterVersion();
  const dump = dumpIn(folder);

  return atLength(async (query, transaction) => {
    await demandTools(['pg_restore', 'psql'], query, signal);
    // A server that starts meanwhile waits for this turn, as does another restore.
    await takeTurn('migrations', transaction);
    // Apart, since a table that this transaction had read could not be dropped.
    const clearing = await atLength(demandEmpty);
    if ((await onDisk()).length > 0)
      throw new StartError(
        `${root()} is not empty, and a restore overwrites nothing. Move it away, or set another DATA_DIR.`,
      );
    await demandSound(dump, manifest.database, measure(dump, { signal }));

    const made = await fs.mkdir(root(), { recursive: true });
    let commit;
    try {
      await restoreFiles(folder, manifest.files, signal);
      commit = await load(dump, clearing, signal);
    } catch (error) {
      for (const each of made ? [made] : await onDisk()) await fs.rm(each, { recursive: true });
      throw error;
    }
    // A commit that gets no answer may have worked, so the files stay.
    await commit().catch(({ message }) => {
      throw new StartError(`${message}\nIf the database is still empty, remove ${root()} and restore again.`);
    });
    return manifest;
  });
}

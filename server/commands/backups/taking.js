import { existsSync } from 'node:fs';
import fs from 'node:fs/promises';
import { StartError } from '../../core/errors.js';
import { storedFiles } from '../../features/attachments/service.js';
import { holdFiles, pathOf } from '../../features/attachments/storage.js';
import { atLength } from './command.js';
import { copy, demandRoomIn, forEach, measure, nullIfMissing } from './copying.js';
import { addBackup, dumpIn, fileIn, finishedIn, readManifest } from './folders.js';
import { demandTools, startTool, toDatabase } from './tools.js';

// Restoring these would revive sign-ins that have ended since. And a device that has to sign in again drops its
// copies, which may be ahead of the backup, while it keeps its queue.
const SIGN_INS = ['sessions', 'sign_in_codes', 'devices'];

// An empty server's nightly backup must not become the latest, nor push real ones out.
async function demandWorkspace(query) {
  const [{ migrated }] = await query("SELECT to_regclass('workspaces') IS NOT NULL AS migrated");
  if (!migrated || (await query('SELECT FROM workspaces LIMIT 1')).length === 0)
    throw new StartError(
      'This database holds no workspace, so there is nothing to back up. Check DATABASE_URL.',
    );
}

/** Dumps the database as it is at one instant. Gives its `migrations`, and the files that it has `stored`, by then. */
const dumpDatabase = (file, signal) =>
  atLength(async (query, transaction) => {
    await query('SET TRANSACTION ISOLATION LEVEL REPEATABLE READ');
    // A table that a migration rewrote after the snapshot would be dumped as empty.
    await query('LOCK TABLE migrations IN SHARE MODE');
    const [{ snapshot, migrations }] = await query(
      'SELECT pg_export_snapshot() AS snapshot, ARRAY(SELECT name FROM migrations ORDER BY 1) AS migrations',
    );
    const stored = await storedFiles(transaction);
    const options = ['--format=custom', `--snapshot=${snapshot}`, `--file=${file}`];
    const leftOut = SIGN_INS.map((table) => `--exclude-table-data=${table}`);
    await startTool('pg_dump', [...toDatabase(), ...options, ...leftOut], signal).ended;
    return { migrations, stored };
  });

const identityOf = ({ id, part, createdAt }) => `${id} ${part} ${createdAt}`;

/**
 * A finished upload never changes, so backups share one copy of it through hard links. Gives `share(file, to)`,
 * which gives nothing unless the last backup's copy is still sound and this disk can link it.
 */
async function sharingWithLast(dir, signal) {
  const [last] = await finishedIn(dir);
  const manifest = last && (await readManifest(last).catch(() => null));
  const kept = new Map(manifest?.files.map((file) => [identityOf(file), file]));

  async function share(file, to) {
    const earlier = kept.get(identityOf(file));
    if (!earlier || file.underWay || earlier.size < file.size) return null;
    const content = await measure(fileIn(last, file), { signal });
    if (content.sha256 !== earlier.sha256) return null;
    await fs.link(fileIn(last, file), to);
    return content;
  }
  return (file, to) => share(file, to).catch(() => null);
}

/** Gives nothing if DATA_DIR lacks the file, or part of it. */
async function copyStored({ id, part, size }, to, signal) {
  const content = await copy(pathOf(id, part), to, { signal, length: size }).catch(nullIfMissing);
  return content?.size >= (size ?? 1) ? content : fs.rm(to);
}

/** Adds a backup to `dir`, and gives `{ folder, manifest }`, and the files that are `lacking` in DATA_DIR. */
export const takeBackup = (dir, signal) =>
  atLength(async (query, transaction) => {
    await demandTools(['pg_dump'], query, signal);
    // Apart, so that no table stays locked while files are copied.
    await atLength(demandWorkspace);
    // Before the snapshot, so that all which it names stays on disk.
    await holdFiles(transaction);
    const share = await sharingWithLast(dir, signal);

    const lacking = [];
    const backup = await addBackup(dir, async (folder) => {
      await demandRoomIn(dir, 1);
      const { migrations, stored } = await dumpDatabase(dumpIn(folder), signal);
      const database = await measure(dumpIn(folder), { signal });
      const [files, missing] = [[], []];
      await forEach(stored, async (file) => {
        const { id, part, createdAt, size = 1, underWay } = file;
        let content = await share(file, fileIn(folder, file));
        if (content && !existsSync(pathOf(id, part))) lacking.push(pathOf(id, part));
        if (!content) await demandRoomIn(dir, size);
        content ??= await copyStored(file, fileIn(folder, file), signal);
        if (content) files.push({ id, part, createdAt, ...content });
        // An upload that has lost its bytes starts again.
        else if (!underWay) missing.push(pathOf(id, part));
      });
      // This fails if the connection was lost meanwhile, and with it the hold.
      await query('SELECT');
      return { migrations, database, missing, files };
    });
    return { ...backup, lacking: [...backup.manifest.missing, ...lacking] };
  });

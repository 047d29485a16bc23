// A backup is a folder named after its time. It gets that name last, once all of it is on disk.
import { existsSync } from 'node:fs';
import fs from 'node:fs/promises';
import path from 'node:path';
import * as z from 'zod';
import { StartError } from '../../core/errors.js';
import { syncFolder } from '../../features/attachments/storage.js';

const FORMAT = 1;
const UNFINISHED = '.unfinished';
const INCOMPLETE = '.incomplete';
const NAME = /^\d{4}-\d\d-\d\dT\d\d-\d\d-\d\d-\d{3}Z(\.\w+)?$/;

const content = { size: z.int().min(0), sha256: z.hash('sha256') };
const manifestShape = z.strictObject({
  format: z.literal(FORMAT),
  takenAt: z.iso.datetime(),
  migrations: z.array(z.string()),
  database: z.strictObject(content),
  missing: z.array(z.string()),
  files: z.array(
    z.strictObject({ id: z.guid(), part: z.string().regex(/^\w+$/), createdAt: z.string(), ...content }),
  ),
});

const manifestIn = (folder) => path.join(folder, 'manifest.json');
const filesIn = (folder) => path.join(folder, 'files');
export const dumpIn = (folder) => path.join(folder, 'database.dump');
export const fileIn = (folder, { id, part }) => path.join(filesIn(folder), `${id}.${part}`);

export const damaged = (file) =>
  new StartError(`This backup is damaged: ${file} is missing or has changed. Restore another.`);
export const fromLaterVersion = () =>
  new StartError('A later version of Cadran took this backup. Restore it with that version.');

const remove = (folder) => fs.rm(folder, { recursive: true, force: true });

/** The backups in `dir` whose names have one of these endings, latest first. */
async function backupsIn(dir, ...endings) {
  const names = existsSync(dir) ? await fs.readdir(dir) : [];
  return names
    .filter((name) => NAME.test(name) && endings.includes(path.extname(name)))
    .sort()
    .reverse()
    .map((name) => path.join(dir, name));
}

export const finishedIn = (dir) => backupsIn(dir, '', INCOMPLETE);

export async function readManifest(folder) {
  const file = manifestIn(folder);
  const read = await fs
    .readFile(file, 'utf8')
    .then(JSON.parse)
    .catch((error) => (error.code === 'EACCES' ? Promise.reject(error) : null));
  if (read?.format > FORMAT) throw fromLaterVersion();
  if (!manifestShape.safeParse(read).success) throw damaged(file);
  return read;
}

/** Has `fill(folder)` write a backup and give its manifest. Gives `{ folder, manifest }`. */
export async function addBackup(dir, fill) {
  for (const leftOver of await backupsIn(dir, UNFINISHED)) await remove(leftOver);
  const takenAt = new Date().toISOString();
  const whole = path.join(dir, takenAt.replace(/[:.]/g, '-'));
  const draft = whole + UNFINISHED;
  await fs.mkdir(filesIn(draft), { recursive: true });
  try {
    const manifest = { format: FORMAT, takenAt, ...(await fill(draft)) };
    await fs.writeFile(manifestIn(draft), JSON.stringify(manifest), { flush: true });
    await Promise.all([filesIn(draft), draft].map(syncFolder));
    const folder = manifest.missing.length > 0 ? whole + INCOMPLETE : whole;
    await fs.rename(draft, folder);
    await syncFolder(dir);
    return { folder, manifest };
  } finally {
    await remove(draft);
  }
}

/** Leaves `count` backups. `latest` is one of them even if the clock has gone back. */
export async function removeOlder(latest, count) {
  const others = (await finishedIn(path.dirname(latest))).filter((folder) => folder !== latest);
  for (const folder of others.slice(count - 1)) {
    const going = path.format({ ...path.parse(folder), base: undefined, ext: UNFINISHED });
    await fs.rename(folder, going);
    await remove(going);
  }
}

/** `dir` if it is a backup, or else the latest in it. */
export async function chooseBackup(dir) {
  if (dir.endsWith(UNFINISHED)) throw new StartError(`${dir} was cut short. Restore another backup.`);
  if ([manifestIn(dir), dumpIn(dir)].some(existsSync)) return dir;
  const [latest] = await finishedIn(dir);
  if (!latest) throw new StartError(`There is no finished backup in ${dir}`);
  if (latest.endsWith(INCOMPLETE))
    throw new StartError(`The latest backup lacks some files. Name an earlier one, or this one: ${latest}`);
  return latest;
}

import { StartError } from '../core/errors.js';
import { describe, runCommand } from './backups/command.js';
import { removeOlder } from './backups/folders.js';
import { takeBackup } from './backups/taking.js';

const USAGE = `Usage: npm run backup -- DIR [--keep N]
Adds a backup to the folder DIR. With --keep, it then removes all but the latest N.`;

await runCommand({ usage: USAGE, options: { keep: { type: 'string' } } }, async ({ dir, keep, signal }) => {
  if (keep !== undefined && !/^[1-9]\d*$/.test(keep))
    throw new StartError(`--keep takes a number, from 1 up.\n${USAGE}`);

  const { folder, manifest } = await takeBackup(dir, signal);
  const { missing } = manifest;
  if (missing.length > 0)
    throw new StartError(
      `DATA_DIR lacks ${missing.length} of the files that the database names, such as ${missing[0]}\n` +
        `Check DATA_DIR. All the rest is saved in ${folder}, whose manifest.json lists them.`,
    );
  if (keep) await removeOlder(folder, Number(keep));
  return `Backed up ${describe(manifest)} in ${folder}`;
});

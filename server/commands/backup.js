import { StartError } from '../core/errors.js';
import { describe, runCommand } from './backups/command.js';
import { removeOlder } from './backups/folders.js';
import { takeBackup } from './backups/taking.js';

const USAGE = `Usage: npm run backup -- DIR [--keep N]
Adds a backup to the folder DIR. With --keep, it then removes all but the latest N.`;

await runCommand({ usage: USAGE, options: { keep: { type: 'string' } } }, async ({ dir, keep, signal }) => {
  if (keep !== undefined && !/^[1-9]\d*$/.test(keep))
    throw new StartError(`--keep takes a number, from 1 up.\n${USAGE}`);

  const { folder, manifest, lacking } = await takeBackup(dir, signal);
  const saved =
    manifest.missing.length > 0
      ? `All the rest is saved in ${folder}, whose manifest.json lists what isn't.`
      : `The last backup had them, so ${folder} is whole.`;
  if (lacking.length > 0)
    throw new StartError(
      `DATA_DIR lacks ${lacking.length} of the files that the database names, such as ${lacking[0]}\nCheck DATA_DIR. ${saved}`,
    );
  if (keep) await removeOlder(folder, Number(keep));
  return `Backed up ${describe(manifest)} in ${folder}`;
});

import { describe, runCommand } from './backups/command.js';
import { chooseBackup } from './backups/folders.js';
import { restoreBackup } from './backups/restoring.js';

const USAGE = `Usage: npm run restore -- DIR
Restores the backup DIR, or the latest one in it, into an empty database and DATA_DIR.`;

await runCommand({ usage: USAGE }, async ({ dir, signal }) => {
  const folder = await chooseBackup(dir);
  const manifest = await restoreBackup(folder, signal);
  const { length: lost } = manifest.missing;
  return [
    `Restored ${describe(manifest)} from ${folder}`,
    ...(lost > 0 ? [`Files that were already missing when it was taken: ${lost}.`] : []),
    `Everyone must sign in again. Passwords, permissions and leavers are as they were at ${manifest.takenAt},`,
    'so go through "After a restore" in docs/backups.md.',
  ].join('\n');
});

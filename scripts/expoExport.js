import { execFileSync } from 'node:child_process';
import { createRequire } from 'node:module';
import path from 'node:path';

export const ROOT = path.resolve(import.meta.dirname, '..');

/** Runs `expo export` on the shipped entry, with no call to any outside host. */
export function expoExport(...options) {
  const cli = createRequire(import.meta.url).resolve('expo/bin/cli');
  const env = { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', EXPO_NO_DOTENV: '1' };
  execFileSync(process.execPath, [cli, 'export', ...options], { cwd: ROOT, env, stdio: 'inherit' });
}

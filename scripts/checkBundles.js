// Exports the shipped entry for each platform, and reads in the source maps what went into it.
import { mkdtempSync, readdirSync, readFileSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { expoExport } from './expoExport.js';

const TOOLING = ['dev/', 'test/', 'bench/', 'scripts/', 'server/'];
const PHONE = 'src/platform/phone/';
const BROWSER = 'src/platform/browser/';
const ADAPTERS = {
  android: { own: PHONE, foreign: BROWSER },
  ios: { own: PHONE, foreign: BROWSER },
  web: { own: BROWSER, foreign: PHONE },
};

/** The files behind every script in a folder, from the project's root. */
const sourcesIn = (folder) =>
  readdirSync(folder)
    .filter((file) => file.endsWith('.js'))
    .flatMap((file) => JSON.parse(readFileSync(path.join(folder, `${file}.map`), 'utf8')).sources)
    .map((source) => source.replace(/^\//, ''));

function faultsIn(sources, { own, foreign }) {
  // Were the maps to name files in some other way, a search for strays alone would pass.
  const expected = ['index.js', 'App.js', 'common/time.js', `${own}index.js`];
  const isStray = (source) => [...TOOLING, foreign].some((folder) => source.startsWith(folder));
  return [
    ...expected.filter((file) => !sources.includes(file)).map((file) => `lacks ${file}`),
    ...sources.filter(isStray).map((file) => `holds ${file}`),
  ];
}

const output = mkdtempSync(path.join(tmpdir(), 'cadran-bundles-'));
try {
  // Hermes's compiler has no build for Linux on Arm.
  expoExport('--platform', 'all', '--source-maps', '--no-bytecode', '--output-dir', output);
  for (const [platform, adapters] of Object.entries(ADAPTERS)) {
    const sources = sourcesIn(path.join(output, '_expo/static/js', platform));
    const faults = faultsIn(sources, adapters);
    for (const fault of faults) console.error(`The ${platform} bundle ${fault}.`);
    if (faults.length > 0) process.exitCode = 1;
    else console.log(`The ${platform} bundle has ${sources.length} modules, and none that shouldn't ship.`);
  }
} finally {
  rmSync(output, { recursive: true });
}

import { parseArgs } from 'node:util';
import { StartError } from '../server/core/errors.js';
import { runEntry } from '../server/core/process.js';
import { eraseData, prepareDatabase } from './database.js';
import { isListening } from './processes.js';
import { runExpo, runServer } from './programs.js';
import { readPorts } from './settings.js';
import { welcome } from './welcome.js';

function readOptions() {
  try {
    return parseArgs({ options: { reset: { type: 'boolean' } } }).values;
  } catch (error) {
    throw new StartError(`${error.message}\nUsage: npm run dev [-- --reset]`);
  }
}

async function demandFree({ api, app }) {
  if (api === app) throw new StartError(`PORT and APP_PORT are both ${api}. Give each a port of its own.`);
  for (const [setting, port] of Object.entries({ PORT: api, APP_PORT: app })) {
    if (await isListening(port)) {
      throw new StartError(
        `Port ${port} is taken, perhaps by another "npm run dev". Stop that program, or use another port:\n\n` +
          `  ${setting}=${port + 1} npm run dev`,
      );
    }
  }
}

await runEntry(async () => {
  const { reset } = readOptions();
  const ports = readPorts();
  await demandFree(ports);
  if (reset) await eraseData();
  await prepareDatabase();

  let ending = false;
  async function end(failure) {
    if (ending) return;
    ending = true;
    if (failure) console.error(failure);
    await Promise.all(programs.map((program) => program.stop()));
    process.exit(failure ? 1 : 0);
  }

  const programs = [
    runServer(ports, () => end('The server has ended, so Expo is stopped too.')),
    runExpo(ports, () => end('Expo has ended, so the server is stopped too.')),
  ];
  for (const signal of ['SIGINT', 'SIGTERM', 'SIGHUP']) process.on(signal, () => end());

  const started = await Promise.all(programs.map((program) => program.ready));
  if (started.every(Boolean) && !ending) console.log(welcome(ports));
});

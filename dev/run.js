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

const firstFree = async (port, not) =>
  port === not || (await isListening(port)) ? firstFree(port + 1, not) : port;

async function demandFree(ports) {
  const api = await firstFree(ports.api);
  const app = await firstFree(ports.app, api);
  if (api === ports.api && app === ports.app) return;
  throw new StartError(
    `Port ${api === ports.api ? ports.app : ports.api} is taken, perhaps by another "npm run dev". ` +
      `Stop that program, or type:\n\n  PORT=${api} APP_PORT=${app} npm run dev`,
  );
}

// npm passes a signal on to the shell that it started, and Debian's dies without passing it further.
function endWithNpm() {
  const parent = process.ppid;
  setInterval(() => process.ppid === parent || process.kill(process.pid), 250).unref();
}

await runEntry(async () => {
  if (process.env.npm_lifecycle_event) endWithNpm();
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

import { after } from 'node:test';
import { scratchDatabase } from './database.js';
import { zoneAtMidday } from './midday.js';
import { runScript, spawnServer } from './process.js';
import { randomSecret } from './server.js';

/** Runs `workspace:create`, and gives its founder's credentials. */
export async function foundIn(env) {
  const founder = { workspace: 'Forge Dupré', email: 'ada@example.com', password: randomSecret() };
  const options = {
    name: founder.workspace,
    currency: 'EUR',
    'time-zone': zoneAtMidday(),
    'admin-name': 'Ada Dupré',
    'admin-email': founder.email,
  };
  const args = [...Object.entries(options).map(([name, value]) => `--${name}=${value}`), '--password-stdin'];
  await runScript('server/commands/createWorkspace.js', { env, args, input: founder.password });
  return founder;
}

/** The shipped `server` on a database in which only `workspace:create` has run, and its `founder`'s credentials. */
export async function newInstallation(settings) {
  const database = await scratchDatabase();
  const env = { DATABASE_URL: database.url, SECRET_KEY: randomSecret(), ...settings };
  const founder = await foundIn(env);
  const server = await spawnServer(env);
  after(() => server.stop().then(database.drop));
  return { server: { ...server, env }, founder };
}

import { createTranslators } from '@cadran/common/i18n/translator.js';
import { prepareTokens } from './core/access/tokens.js';
import { setViewerLoaders } from './core/access/viewers.js';
import { closeDatabase, openDatabase } from './core/database/connection.js';
import { migrate } from './core/database/migrate.js';
import { startBus } from './core/events/bus.js';
import { flushEvents } from './core/events/publish.js';
import { serveSockets } from './core/events/sockets.js';
import { createHttpServer, listen } from './core/http/server.js';
import { migrateJobs, startJobs } from './core/jobs.js';
import { createLog } from './core/log.js';
import { runtime } from './core/runtime.js';
import { loadViewer } from './features/auth/viewer.js';
import { calls, catalogues, jobs, routes } from './features/index.js';
import { loadWorkspace } from './features/workspace/service.js';

/** Opens and migrates the database, after which services can be called. Gives the function that closes it. */
export async function openServices({
  config,
  mailer = null,
  model = null,
  log = createLog(config.logLevel),
}) {
  Object.assign(runtime, { config, mailer, model, log, translators: createTranslators(catalogues) });
  prepareTokens();
  setViewerLoaders({ loadWorkspace, loadViewer });
  await openDatabase(config.databaseUrl);
  await migrate();
  await migrateJobs();
  return closeDatabase;
}

/** Starts the server from what it is handed: `config`, and optionally a `mailer`, `model`, `log` and `middleware`. */
export async function startServer({ middleware = [], ...handed }) {
  const closeServices = await openServices(handed);
  const server = createHttpServer(routes, middleware);
  const stopBus = await startBus();
  const stopJobs = await startJobs(jobs);
  const closeSockets = serveSockets(server, calls);
  const stopListening = await listen(server, handed.config);

  const { port } = server.address();
  runtime.log.info({ host: handed.config.host, port }, 'listening');

  async function stop() {
    closeSockets();
    await Promise.all([stopListening(), stopJobs()]);
    await flushEvents();
    await stopBus();
    await closeServices();
    runtime.log.info('stopped');
  }

  return { port, stop };
}

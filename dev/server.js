// The server as development runs it: on the demo company, with a mailbox in place of a mail server.
import cors from 'cors';
import pretty from 'pino-pretty';
import { startServer } from '../server/app.js';
import { createLog } from '../server/core/log.js';
import { createModel } from '../server/core/model.js';
import { runEntry, stopOnSignal } from '../server/core/process.js';
import { prepareDatabase } from './database.js';
import { createMailbox } from './mailbox.js';
import { scriptedModel } from './model.js';
import { configFor, DATABASE, readPorts } from './settings.js';

// Expo serves the app from a port of its own, which a browser counts as another origin.
const allowAppOn = (port) =>
  cors((req, answer) =>
    answer(null, {
      origin: req.headers.origin === `http://${req.hostname}:${port}`,
      credentials: true,
      exposedHeaders: ['Retry-After'],
      maxAge: 3600,
    }),
  );

const terminal = () =>
  pretty({
    sync: true,
    translateTime: 'SYS:HH:MM:ss',
    ignore: 'method,path,status,ms,memberId,host,port',
    messageFormat: ({ msg, method, path, status, ms }) =>
      method ? `${status} ${method} ${path} ${ms} ms` : `server: ${msg}`,
  });

await runEntry(async () => {
  const config = configFor(DATABASE);
  await prepareDatabase();
  const { mailer, page } = createMailbox(config.dataDir);
  const server = await startServer({
    config,
    mailer,
    model: createModel(config) ?? scriptedModel,
    log: createLog(config.logLevel, terminal()),
    middleware: [allowAppOn(readPorts().app), page],
  });
  stopOnSignal(server.stop);
});

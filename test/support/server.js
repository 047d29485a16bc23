import { randomBytes } from 'node:crypto';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { after } from 'node:test';
import { startServer } from '../../server/app.js';
import { readConfig } from '../../server/core/config.js';
import { createLog } from '../../server/core/log.js';
import { createSmtpMailer } from '../../server/core/mail.js';
import { createModel } from '../../server/core/model.js';
import { scratchDatabase } from './database.js';
import { startMailbox } from './mailbox.js';
import { startModel } from './model.js';

export const randomSecret = () => randomBytes(24).toString('base64url');

/**
 * The real server in this process, on a scratch database. A process holds one server at a time.
 * `settings` adds to its environment, and `mail: false` or `model: false` leaves it without that server.
 */
export async function startTestServer({ settings, mail = true, model: hasModel = true, middleware } = {}) {
  const database = await scratchDatabase();
  const mailbox = mail ? await startMailbox() : null;
  const model = hasModel ? await startModel() : null;
  const dataDir = await mkdtemp(path.join(tmpdir(), 'cadran-test-'));
  const env = {
    DATABASE_URL: database.url,
    SECRET_KEY: randomSecret(),
    PORT: '0',
    DATA_DIR: dataDir,
    SMTP_URL: mailbox?.url,
    ...model?.settings,
    ...settings,
  };
  const config = readConfig(env);
  const logs = [];
  const log = createLog('debug', { write: (line) => logs.push(JSON.parse(line)) });
  const release = () =>
    Promise.all([
      mailbox?.stop(),
      model?.stop(),
      database.drop(),
      rm(dataDir, { recursive: true, force: true }),
    ]);
  try {
    const handed = { config, log, middleware, mailer: createSmtpMailer(config), model: createModel(config) };
    const { port, stop } = await startServer(handed);
    const url = `http://127.0.0.1:${port}`;
    return { url, port, env, logs, mailbox, model, sql: database.sql, stop: () => stop().finally(release) };
  } catch (error) {
    await release();
    throw error;
  }
}

/** A server for all the tests of a file, which stops after the last. */
export async function serverForFile(options) {
  const server = await startTestServer(options);
  after(server.stop);
  return server;
}

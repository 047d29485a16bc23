import { startServer } from './app.js';
import { environment, readConfig } from './core/config.js';
import { createSmtpMailer } from './core/mail.js';
import { createModel } from './core/model.js';
import { runEntry, stopOnSignal } from './core/process.js';

await runEntry(async () => {
  const config = readConfig(environment());
  const server = await startServer({ config, mailer: createSmtpMailer(config), model: createModel(config) });
  stopOnSignal(server.stop);
});

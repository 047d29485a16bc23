import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { openServices } from '../../server/app.js';
import { readConfig } from '../../server/core/config.js';
import { times } from '../support/assertions.js';
import { channel } from '../support/chat.js';
import { createCompany } from '../support/company.js';
import { scratchDatabase } from '../support/database.js';
import { lineTo } from '../support/line.js';
import { startMailbox } from '../support/mailbox.js';
import { zoneAtMidday } from '../support/midday.js';
import { startModel } from '../support/model.js';
import { openProxy } from '../support/proxy.js';
import { randomSecret } from '../support/server.js';
import { giveTask } from '../support/work.js';
import { startFleet } from './fleet.js';

async function staff(env, entrance, size) {
  const close = await openServices({ config: readConfig(env) });
  const company = await createCompany(entrance, { timeZone: zoneAtMidday() }).finally(close);
  const { admin, manager, report, hire } = company;
  const employees = [report, ...(await Promise.all(times(size - 1, () => hire({ managerId: manager.id }))))];
  for (const employee of employees) employee.task = await giveTask(manager, employee, 'Fit the lobby');
  return { admin, manager, employees, room: await channel(manager, [admin, ...employees]) };
}

/** Servers behind a proxy, all that they depend on, and a company. `t.after` is given what ends each. */
export async function openSite(t, { servers, employees }) {
  const database = await scratchDatabase();
  t.after(database.drop);
  const dataDir = await mkdtemp(path.join(tmpdir(), 'cadran-drill-'));
  t.after(() => rm(dataDir, { recursive: true, force: true }));
  const [mailbox, model] = [await startMailbox(), await startModel()];
  const [mailLine, modelLine] = [await lineTo(mailbox.url), await lineTo(model.settings.ASSISTANT_URL)];
  for (const end of [mailbox.stop, model.stop, mailLine.close, modelLine.close]) t.after(end);

  const env = {
    ...model.settings,
    DATABASE_URL: database.url,
    SECRET_KEY: randomSecret(),
    DATA_DIR: dataDir,
    SMTP_URL: mailLine.address,
    ASSISTANT_URL: modelLine.address,
  };
  const fleet = await startFleet(t, env, servers);
  const proxy = await openProxy(fleet.ports);
  t.after(proxy.close);
  const { sql } = database;
  const company = await staff(env, { url: proxy.url, sql }, employees);
  return { sql, fleet, proxy, mailbox, mailLine, modelLine, ...company };
}

import assert from 'node:assert/strict';
import { randomBytes, randomUUID } from 'node:crypto';
import fs from 'node:fs';
import path from 'node:path';
import { after, test } from 'node:test';
import { setTimeout as sleep } from 'node:timers/promises';
import { withServices } from '../../dev/database.js';
import { COMPANY, emailOf, LOGINS, PASSWORD } from '../../dev/demo/company.js';
import { seedDemo } from '../../dev/demo/index.js';
import { readConfig } from '../../server/core/config.js';
import { pathOf } from '../../server/features/attachments/storage.js';
import { sendMessage } from '../../src/store/chat/taps.js';
import { apiClient, refused } from '../support/api.js';
import {
  backUp,
  emptyTarget,
  everyFile,
  everyTable,
  newFolder,
  pausedBackup,
  start,
  succeeds,
} from '../support/backups.js';
import { bodiesOf, channel, say, shownOn } from '../support/chat.js';
import { createCompany } from '../support/company.js';
import { scratchDatabase } from '../support/database.js';
import { openDevice } from '../support/device.js';
import { runJob } from '../support/jobs.js';
import { spawnServer } from '../support/process.js';
import { randomSecret, serverForFile } from '../support/server.js';
import { until } from '../support/until.js';
import { DOT_PNG, download, sendChunk, upload } from '../support/uploads.js';

const { url, sql, drop } = await scratchDatabase();
const settings = { DATABASE_URL: url, SECRET_KEY: randomSecret(), DATA_DIR: newFolder() };
await withServices(readConfig(settings), () => seedDemo(Date.parse('2026-11-04T10:00:00Z')));
const server = { ...(await serverForFile({ settings, mail: false })), sql };
after(drop);

async function signedIn(at, who) {
  const api = apiClient(at);
  return { ...(await api.signIn({ workspace: COMPANY.name, email: emailOf(who), password: PASSWORD })), api };
}

test('a phone that is ahead of the backup signs in again, follows the server back and sends its queue', async (t) => {
  const { manager, report, outsider } = await createCompany(server);
  const talk = await channel(manager, [report]);
  const phone = await openDevice(t, server);
  await phone.signIn(report);
  await say(manager, talk, 'Kept');
  const folder = await backUp(server);

  await outsider.api.post('/auth/logout');
  await say(manager, talk, 'Lost');
  await until(() => shownOn(phone, talk).length === 2, 'both messages');
  await phone.tap();
  await phone.drained();
  phone.line.cut();
  await phone.tap();
  await phone.dispatch(sendMessage(randomUUID(), talk.id, { body: 'Queued' }));

  const target = await emptyTarget(t, server);
  await succeeds(start('restore', target, [folder]));
  const restored = await spawnServer(target.env);
  try {
    await refused(apiClient(restored, { tokens: outsider.api.tokens }).get('/me'), 401);

    // It takes the number and the version that the phone knows as "Lost".
    const api = apiClient(restored);
    await api.signIn(manager.credentials);
    await say({ api }, talk, 'In its place');

    phone.intercept = (config, pass) => (config.baseURL = restored.url) && pass();
    phone.wake();
    await until(() => phone.state().session.expiredEmail, 'the sign-in to end');
    await phone.signIn(report);
    await until(() => shownOn(phone, talk).at(-1)?.seq === 3, 'the queued message');
    assert.deepEqual(bodiesOf(shownOn(phone, talk)), ['Kept', 'In its place', 'Queued']);

    const stranded = await until(() => phone.state().outbox.find(({ state }) => state === 'failed'));
    assert.equal(stranded.url, '/attendance/clock-out');
  } finally {
    await restored.stop();
  }
});

test('a busy server is restored as it was at one instant, under another role, name and key', async (t) => {
  const admin = await signedIn(server, LOGINS.at(-1));
  const talk = await channel(admin, [], { name: 'Backups' });
  await server.sql("SELECT graphile_worker.add_job('sendInvitation', run_at := now() + interval '1 day')");
  const [photo, cancelled, deleted] = [
    await upload(admin, 'Lobby.png', DOT_PNG),
    await upload(admin, 'Cancelled.txt', 'Cancelled meanwhile'),
    await upload(admin, 'Deleted.txt', 'Deleted meanwhile'),
  ];
  const message = await say(admin, talk, 'Zeppelin', { attachmentIds: [deleted.id] });
  const halfway = await admin.api.post('/uploads', { name: 'Halves.txt', size: 10 });
  await sendChunk(admin, halfway.id, 0, 'First');
  const filesBefore = everyFile(server.env.DATA_DIR);

  let isBusy = true;
  t.after(() => (isBusy = false));
  const writing = (async () => {
    while (isBusy) {
      await say(admin, talk, 'More', { attachmentIds: [(await upload(admin, 'More', randomBytes(999))).id] });
      await admin.api.post('/tickets', { title: 'More' });
      await sleep(20);
    }
  })();

  const dir = newFolder();
  const backup = await pausedBackup(t, server, dir);
  await admin.api.delete(`/uploads/${cancelled.id}`);
  await admin.api.delete(`/messages/${message.id}`);
  await sendChunk(admin, halfway.id, 5, ' lost');
  await runJob('cleanUpAttachments');
  const tables = await everyTable(server, backup.args.match(/--snapshot=(\S+)/)[1]);
  backup.resume();
  await succeeds(backup);
  isBusy = false;
  await writing;

  const target = await emptyTarget(t, server);
  target.env.SECRET_KEY = randomSecret();
  await (await spawnServer(target.env)).stop();
  await succeeds(start('restore', target, [dir]));

  await t.test('every table is the same, but for the sign-ins', async () => {
    assert.ok(tables['graphile_worker._private_jobs'].length > 0 && tables.payslips.length > 0);
    assert.deepEqual(await everyTable(target), { ...tables, sessions: [], sign_in_codes: [], devices: [] });
  });

  await t.test('so are the indexes, constraints and triggers', async () => {
    const ask = `SELECT indexdef FROM pg_indexes UNION ALL SELECT conname FROM pg_constraint
      UNION ALL SELECT pg_get_triggerdef(oid) FROM pg_trigger WHERE NOT tgisinternal ORDER BY 1`;
    assert.deepEqual(await target.sql(ask), await server.sql(ask));
  });

  await t.test('so is every file that the tables name', () => {
    const named = tables.attachments
      .map((row) => JSON.parse(row))
      .filter(({ state, received }) => state !== 'discarded' && received > 0);
    const expected = Object.entries({ ...everyFile(server.env.DATA_DIR), ...filesBefore }).filter(([file]) =>
      named.some(({ id }) => file.includes(id)),
    );
    assert.ok(expected.length > named.length);
    assert.deepEqual(everyFile(target.env.DATA_DIR), Object.fromEntries(expected));
  });

  await t.test('what was deleted meanwhile leaves the server afterwards', async () => {
    await runJob('cleanUpAttachments');
    for (const { id } of [cancelled, deleted]) assert.equal(fs.existsSync(pathOf(id)), false);
  });

  await t.test('only its owner can read the backup', () => {
    for (const name of fs.readdirSync(dir, { recursive: true }))
      assert.equal(fs.statSync(path.join(dir, name)).mode & 0o077, 0, name);
  });

  await t.test('the restored server serves, searches, numbers and resumes uploads', async (use) => {
    const restored = await spawnServer(target.env);
    use.after(() => restored.stop());
    const again = await signedIn(restored, LOGINS.at(-1));
    const fetched = async ({ id }, link = 'url') =>
      download(restored, (await again.api.get(`/attachments/${id}`))[link]);

    assert.equal(String((await fetched(deleted)).bytes), 'Deleted meanwhile');
    assert.equal((await fetched(photo, 'thumbnailUrl')).status, 200);
    assert.equal((await sendChunk(again, halfway.id, 5, ' half')).status, 200);
    assert.equal(String((await fetched(halfway)).bytes), 'First half');
    assert.ok(JSON.stringify(await again.api.get('/search', { q: 'zeppelin' })).includes(message.id));
    assert.equal((await again.api.post('/tickets', { title: 'After' })).status, 'open');
  });

  await t.test('its plain owner can back it up, with no password in a command line', async (use) => {
    const next = await pausedBackup(use, target, newFolder());
    next.resume();
    await succeeds(next);
    assert.equal(new URL(next.args.match(/--dbname=(\S+)/)[1]).password, '');
  });
});

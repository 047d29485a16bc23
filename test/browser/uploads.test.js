import assert from 'node:assert/strict';
import { randomBytes } from 'node:crypto';
import fs from 'node:fs/promises';
import path from 'node:path';
import { test } from 'node:test';
import { LIMITS, MIB } from '@cadran/common/limits.js';
import { assertHas } from '../support/assertions.js';
import { openAppAs } from '../support/browser.js';
import { createCompany } from '../support/company.js';
import { isUpright, portrait, PORTRAIT_HEIC, tellsLocation } from '../support/photos.js';
import { serverForFile } from '../support/server.js';
import { until } from '../support/until.js';
import { download, sha256, upload } from '../support/uploads.js';

let onChunk;
async function watchChunks(req, res, next) {
  if (req.path.endsWith('/chunk')) await onChunk?.(Number(req.query.offset));
  next();
}

const server = await serverForFile({ mail: false, middleware: [watchChunks] });
const company = await createCompany(server);

const fileOf = (name, content, mimeType = 'application/octet-stream') => ({
  name,
  mimeType,
  buffer: Buffer.from(content),
});
const FILM = fileOf('Visite d’été.bin', randomBytes(4 * MIB));

async function openAt(t, address) {
  onChunk = null;
  const member = await company.hire();
  const app = await openAppAs(t, server, member);
  await app.open(address);
  return { member, app };
}

async function choose(app, source, files) {
  const chooser = app.page.waitForEvent('filechooser');
  await app.tap(source);
  await (await chooser).setFiles(files);
}

async function addToDrive(app, files, source = 'Choose files') {
  await app.tap('Add files or a folder');
  await choose(app, source, files);
}

async function driveOf({ api }, count) {
  await until(async () => (await api.get('/files')).items.length === count, 'the files');
  const { items } = await api.get('/files');
  return Promise.all(
    items.map(async ({ attachment }) => ({ ...attachment, ...(await download(server, attachment.url)) })),
  );
}

async function countKeptFiles() {
  return new Promise((resolve) => {
    const opening = indexedDB.open('cadran-uploads');
    // Looking must not create the database before the app does.
    opening.onupgradeneeded = () => opening.transaction.abort();
    opening.onerror = () => resolve(0);
    opening.onsuccess = ({ target }) => {
      target.result.transaction('files').objectStore('files').count().onsuccess = (counted) =>
        resolve(counted.target.result);
    };
  });
}

const keepsFiles = (app, count) => until(async () => (await app.page.evaluate(countKeptFiles)) === count);

test('an upload goes on from where it was after a lost network and a reload, on another screen', async (t) => {
  const { member, app } = await openAt(t, 'files');
  onChunk = (offset) => offset > 0 && app.cutOff();
  await addToDrive(app, FILM);
  await app.sees('Waiting for the network');
  await app.open();
  await app.sees('Offline · 1 item waiting');
  await app.page.getByRole('progressbar', { name: 'Uploading files' }).waitFor();

  const offsets = [];
  onChunk = (offset) => offsets.push(offset);
  app.reconnect();
  const [film] = await driveOf(member, 1);
  assert.deepEqual([film.name, sha256(film.bytes), offsets[0] > 0], [FILM.name, sha256(FILM.buffer), true]);
  await keepsFiles(app, 0);
});

test('a second tab shows the progress, sends nothing twice, and takes over when the first closes', async (t) => {
  const { member, app } = await openAt(t, 'files');
  const tab = await app.anotherTab();
  await tab.open('files');
  const offsets = [];
  onChunk = (offset) => offsets.push(offset) === 2 && new Promise(() => null);
  await addToDrive(tab, FILM);
  await app.sees('256 KB of 4 MB');
  await until(() => offsets.length === 2);
  await tab.page.close();

  assert.equal(sha256((await driveOf(member, 1))[0].bytes), sha256(FILM.buffer));
  assert.deepEqual(offsets.slice(0, 3), [0, MIB / 4, MIB / 4]);
});

test('a file that the browser has no room to keep is still sent, by the tab that has it', async (t) => {
  const { member, app } = await openAt(t, 'files');
  await (await app.anotherTab()).open('files');
  await app.page.evaluate(() => {
    IDBObjectStore.prototype.put = () => {
      throw new DOMException('No room', 'QuotaExceededError');
    };
  });
  onChunk = (offset) => offset > 0 && app.cutOff();
  await addToDrive(app, FILM);
  await app.sees('Waiting for the network');
  onChunk = null;
  app.reconnect();
  assert.equal(sha256((await driveOf(member, 1))[0].bytes), sha256(FILM.buffer));
});

test('photos from any picker arrive without their location, and a large one smaller and upright', async (t) => {
  const { member, app } = await openAt(t, 'files');
  const large = await portrait({ width: 2400, height: 3200, grain: true });
  await addToDrive(
    app,
    [fileOf('A.jpg', large, 'image/jpeg'), fileOf('B.heic', PORTRAIT_HEIC)],
    'Photos and videos',
  );
  await addToDrive(app, [
    fileOf('C.heic', Buffer.concat([PORTRAIT_HEIC], MIB), 'image/heic'),
    fileOf('D', await portrait()),
  ]);

  const photos = await driveOf(member, 4);
  for (const { name, bytes } of photos) assert.equal(await tellsLocation(bytes), false, name);
  assertHas(photos[0], { name: 'A.jpg', width: 2121, height: 2828 });
  assert.ok(photos[0].size < large.length / 2 && (await isUpright(photos[0].bytes)));
  const countShown = (images) => images.filter((image) => image.naturalHeight > image.naturalWidth).length;
  await until(async () => (await app.page.locator('img[src$="/thumbnail"]').evaluateAll(countShown)) === 4);
  await keepsFiles(app, 0);
});

test("a ticket's draft keeps its files, also when another is refused for its size", async (t) => {
  const { member, app } = await openAt(t, 'tickets/new');
  const huge = path.join(server.env.DATA_DIR, 'Disc.iso');
  await fs.writeFile(huge, '');
  await fs.truncate(huge, LIMITS.uploadBytes + 1);

  await app.fill({ Title: 'The lift is stuck' });
  await choose(app, 'Choose files', [FILM, fileOf('Wrong.txt', 'Notes'), fileOf('Empty.txt', '')]);
  await choose(app, 'Choose files', huge);
  await app.sees('This file is over the limit of 2 GB.');
  await app.tap('Remove Wrong.txt');
  await app.sees('4 MB · Uploaded');
  await app.page.reload();
  await app.tap('Send ticket');
  await app.sees('A file was not uploaded. Check the attachments, then try again.');
  await app.tap('Remove Disc.iso');
  await app.tap('Send ticket');

  const { id } = await until(async () => (await member.api.get('/tickets')).items[0]);
  const { title, attachments } = await member.api.get(`/tickets/${id}`);
  assert.deepEqual(
    [title, ...attachments.map(({ name }) => name)],
    ['The lift is stuck', FILM.name, 'Empty.txt'],
  );
  await keepsFiles(app, 0);
});

test('a refusal shows on every screen, where it can be tried again', async (t) => {
  const { member, app } = await openAt(t, 'files');
  const full = t.mock.method(fs, 'statfs', async () => ({ bsize: 1, blocks: 1e12, bavail: 0 }));
  app.expectRefusal(507);
  await addToDrive(app, FILM);
  await app.sees('The server has no room left for this file. Tell your administrator.');
  full.mock.restore();
  await app.open();
  await app.tap('1 file was not uploaded');
  await app.tap('Try again');
  await driveOf(member, 1);
  await app.stopsSeeing('1 file was not uploaded');
});

test('an upload can be cancelled, and signing out warns of the others and clears them', async (t) => {
  const { app } = await openAt(t, 'files');
  await app.button('Add files or a folder').last().waitFor();
  await app.cutOff();
  await addToDrive(app, [FILM, fileOf('Notes.txt', 'Notes')]);
  await keepsFiles(app, 2);
  await app.tap('Cancel the upload of Notes.txt');
  await keepsFiles(app, 1);
  await app.open('settings');
  await app.tap('Sign out');
  await app.sees('1 item is only on this device. Signing out deletes it.');
  await app.tap('Sign out anyway');
  await keepsFiles(app, 0);
});

test('opening the link of an uploaded page only downloads it', async (t) => {
  const { member, app } = await openAt(t, '');
  const { url } = await upload(member, 'Été.html', '<script>localStorage.ran = 1</script>');
  const saved = app.page.waitForEvent('download');
  await app.page.evaluate((address) => location.assign(address), url);
  assert.equal((await saved).suggestedFilename(), 'Été.html');
  assert.equal(await app.page.evaluate(() => localStorage.ran), undefined);
});

import assert from 'node:assert/strict';
import { buffer } from 'node:stream/consumers';
import { test } from 'node:test';
import sharp from 'sharp';
import { openAppAs } from '../support/browser.js';
import { createCompany } from '../support/company.js';
import { containerOf, documentOf, pdfOf, workbookOf } from '../support/documents.js';
import { serverForFile } from '../support/server.js';
import { until } from '../support/until.js';
import { upload } from '../support/uploads.js';
import { recordVideo } from '../support/video.js';

const traffic = { fileBytes: 0, refusesPages: false };

function watch(req, res, next) {
  if (traffic.refusesPages && req.path.startsWith('/previews/')) return res.sendStatus(404);
  if (req.path.endsWith('/file'))
    res.on('close', () => (traffic.fileBytes += Number(res.get('content-length'))));
  return next();
}

const server = await serverForFile({ middleware: [watch] });
const { admin } = await createCompany(server);

async function openViewer(t, options) {
  const app = await openAppAs(t, server, admin, options);
  async function view(name, bytes) {
    const file = await upload(admin, name, await bytes);
    await app.open(`attachments/${file.id}`);
    return file;
  }
  const refetch = () =>
    Promise.all([
      app.page.waitForResponse(/\/attachments\//),
      app.page.evaluate("dispatchEvent(new Event('online'))"),
    ]);
  return { ...app, view, refetch, frame: app.page.frameLocator('iframe') };
}

async function goToPage(frame, number) {
  await frame.getByRole('textbox', { name: 'Page' }).fill(String(number));
  await frame.getByRole('textbox', { name: 'Page' }).press('Enter');
}

test('a long PDF loads only the pages in view, redraws when zoomed, and keeps its place', async (t) => {
  const { frame, ...app } = await openViewer(t);
  const { size } = await app.view('Manual.pdf', pdfOf({ pages: 200, weight: 60_000 }));
  await frame.getByText('Leaf 1', { exact: true }).waitFor();
  t.diagnostic(`${traffic.fileBytes} of ${size} bytes were sent`);
  assert.ok(traffic.fileBytes < size / 4);

  await frame.getByRole('button', { name: 'Zoom in' }).click();
  await until(() =>
    frame
      .locator('canvas')
      .first()
      .evaluate(({ width }) => width > 550),
  );

  await app.cutOff();
  await Promise.all([app.page.waitForEvent('requestfailed'), goToPage(frame, 150)]);
  app.reconnect();
  await app.refetch();
  await frame.getByText('Leaf 150').waitFor();
});

test('a workbook shows merged cells, and its tab survives a change of theme', async (t) => {
  const { frame, page, view } = await openViewer(t);
  const fill = (book) => {
    const sheet = book.addWorksheet('Budget');
    sheet.addRows([['<img src=x>'], ['Paint', 1200.5]]);
    sheet.mergeCells('A1:B1');
    book.addWorksheet('Notes').addRow(['Ask Hélène']);
  };
  await view('Budget.xlsx', workbookOf(fill));
  assert.equal(await frame.getByRole('cell', { name: '<img src=x>' }).getAttribute('colspan'), '2');
  await frame.getByRole('tab', { name: 'Notes' }).click();
  await page.emulateMedia({ colorScheme: 'dark' });
  const ink = () => frame.getByText('Ask Hélène').evaluate((cell) => getComputedStyle(cell).color);
  await until(async () => (await ink()) === 'rgb(232, 232, 232)');
});

test('a Word file is cut off from the app, and only its web links open, once they have been read', async (t) => {
  const { frame, page, ...app } = await openViewer(t);
  const address = new URL('/app/settings', page.url()).href;
  await app.view(
    'Letter.docx',
    documentOf('<b>Dear all', { Run: 'javascript:document.write(1)', Site: address }),
  );
  assert.equal(await frame.getByText('<b>Dear all').evaluate(() => window.origin), 'null');

  await frame.getByText('Run').click();
  await frame.getByText('Site').click();
  await app.sees(address);
  const [tab] = await Promise.all([page.context().waitForEvent('page'), app.tap('Open')]);
  await tab.waitForURL(address);
  assert.equal(await tab.evaluate('window.opener'), null);
  assert.ok(await frame.getByText('<b>Dear all').isVisible());
});

test('an address in a description opens beside the app', async (t) => {
  const { page, open } = await openViewer(t);
  const address = new URL('/app/settings', page.url()).href;
  const task = await admin.api.post('/tasks', {
    title: 'Read',
    description: `See (${address}), not ftp://a.example.`,
  });
  await open(`tasks/${task.id}`);
  const [tab] = await Promise.all([
    page.context().waitForEvent('page'),
    page.getByRole('link', { name: '://' }).click(),
  ]);
  await tab.waitForURL(address);
  assert.match(page.url(), /tasks/);
});

test('a picture zooms by double tap and by pinch', async (t) => {
  const { frame, page, view } = await openViewer(t, { hasTouch: true, isMobile: true });
  const create = { width: 1600, height: 1600, channels: 3, background: 'teal' };
  await view('Wall.png', sharp({ create }).png().toBuffer());
  const picture = frame.getByRole('img', { name: 'Wall.png' });
  const reaches = (wanted) => until(async () => (await picture.evaluate(({ width }) => width)) === wanted);
  await picture.hover();
  await reaches(390);

  const input = await page.context().newCDPSession(page);
  const timestamp = Date.now() / 1000;
  const touch = (type, ...xs) =>
    input.send('Input.dispatchTouchEvent', {
      type,
      timestamp,
      touchPoints: xs.map((x, id) => ({ x, y: 450, id })),
    });
  await touch('touchStart', 170, 220);
  await touch('touchMove', 120, 270);
  await touch('touchEnd');
  await reaches(390 * 3);

  for (const x of [200, 202]) await touch('touchStart', x).then(() => touch('touchEnd'));
  await reaches(390);
});

test('a video seeks, and stays where it is through a refetch', async (t) => {
  const { page, view, refetch } = await openViewer(t);
  await view('Leak.webm', page.evaluate(recordVideo));
  const video = page.locator('video');
  await until(() => video.evaluate(({ readyState }) => readyState >= 2));
  await video.evaluate((player) => {
    player.pause();
    player.currentTime = 0.5;
    return new Promise((resolve) => (player.onseeked = () => resolve()));
  });
  await refetch();
  assert.equal(await video.evaluate(({ currentTime }) => currentTime), 0.5);
});

test('a file that cannot be shown says why, and can be downloaded', async (t) => {
  const app = await openViewer(t);
  for (const [name, bytes, why] of [
    ['Paie été.pdf', await pdfOf({ userPassword: 'secret' }), /locked with a password/],
    ['Torn.pdf', (await pdfOf()).subarray(0, 200), /is damaged/],
    ['Old.xls', containerOf('Workbook'), /old Word or Excel format/],
    ['Film.avi', Buffer.from('RIFF\0\0\0\0AVI LIST\0\0\0\0'), /cannot play its format/],
  ]) {
    await app.view(name, bytes);
    await app.sees(why);
    const [saved] = await Promise.all([app.page.waitForEvent('download'), app.tap('Download')]);
    assert.deepEqual(
      [saved.suggestedFilename(), await buffer(await saved.createReadStream())],
      [name, bytes],
    );
  }
});

test('a dead link, a lost network and a file that has gone each say so', async (t) => {
  const { frame, ...app } = await openViewer(t);
  app.expectRefusal(404);
  app.expectProblem(/frame-ancestors/);
  traffic.refusesPages = true;
  const { id } = await app.view('Notes.txt', 'Door code');
  await app.sees(/link to this file has expired/);
  traffic.refusesPages = false;
  await app.tap('Try again');
  await frame.getByText('Door code').waitFor();

  await app.cutOff();
  await app.page.reload();
  await app.sees(/server cannot be reached/);
  app.reconnect();
  await app.refetch();
  await frame.getByText('Door code').waitFor();

  await admin.api.delete(`/uploads/${id}`);
  await app.refetch();
  await app.sees('Not available');
  assert.equal(await app.page.locator('iframe').count(), 0);
});

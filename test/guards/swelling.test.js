// Input within its limits that would cost far more memory or time than its size suggests.
import assert from 'node:assert/strict';
import { MIB } from '@cadran/common/limits.js';
import pLimit from 'p-limit';
import { refused } from '../support/api.js';
import { times } from '../support/assertions.js';
import { gif, gzipOfBlanks, heic, jpeg, png, svg, swollen, tiff, webp } from '../support/bombs.js';
import { cappedServer } from '../support/capped.js';
import { channel, say } from '../support/chat.js';
import { documentOf, rawWorkbookOf } from '../support/documents.js';
import { until } from '../support/until.js';
import { DOT_PNG, upload } from '../support/uploads.js';
import { sendWire, startRequest } from '../support/wire.js';

const { server, admin, testWithin } = await cappedServer();
const { api } = admin;

const posting = (path, more) => ({
  method: 'POST',
  path,
  headers: { authorization: `Bearer ${api.tokens.accessToken}`, 'content-type': 'application/json', ...more },
});
const post = async (path, bytes, more) => sendWire(server, { ...posting(path, more), bytes: await bytes });
// Enough to keep both of the server's converters busy, and few enough that none waits too long on a slow machine.
const inTurn = pLimit(4);
const imported = async (bytes) => (await inTurn(post, '/assets/import', bytes)).status;
const publish = (body) => api.post('/articles', { title: 'Rules', category: 'Work', body });

async function previewed(name, bytes) {
  const { previewUrl } = await upload(admin, name, await bytes);
  const { kind, reason } = await inTurn(api.get, `${previewUrl}/content`);
  return reason ?? kind;
}

/** Runs them all at once. Each is `[outcome, expected]`. */
const expectAll = async (...cases) =>
  assert.deepEqual(
    await Promise.all(cases.map(([outcome]) => outcome)),
    cases.map(([, expected]) => expected),
  );

testWithin(400, 'many bodies that unpack to 900 MB are refused', async () => {
  const bytes = gzipOfBlanks(900);
  const send = async () => (await post('/auth/login', bytes, { 'content-encoding': 'gzip' })).status;
  await expectAll(...times(30, () => [send(), 413]));
});

testWithin(400, 'many imports at once are not all held in memory', async () => {
  const bytes = Buffer.alloc(10 * MIB);
  const unfinished = times(100, () => startRequest(server, posting('/assets/import')).on('error', () => {}));
  let taken = 0;
  for (const request of unfinished) request.write(bytes, () => (taken += 1));
  await until(() => taken >= 3);
  for (const request of unfinished) request.socket.resetAndDestroy();
  assert.equal(await imported('name\nLathe'), 200);
});

const HEADING = '<worksheet><row><c t="inlineStr"><is><t>name</t></is></c></row>';
const book = (rows = '') => rawWorkbookOf(['A', 'a.xml', `${HEADING}${rows}</worksheet>`]);

testWithin(1100, 'Word, Excel and CSV files that swell are refused, whatever size they declare', async () => {
  const word = (size) => swollen(documentOf('Dear all'), 'word/document.xml', size);
  const sheet = (size) =>
    swollen(book(), 'xl/a.xml', {
      start: `${HEADING}<row><c t="inlineStr"><is><t>`,
      end: '</t></is></c></row></worksheet>',
      filler: 'a',
      ...size,
    });
  const [vast, lying] = [{ mebibytes: 4000 }, { mebibytes: 4000, declared: 1000 }];
  const oneTextInEveryRow = swollen(
    book('<row><c t="s"><v>0</v></c></row>'.repeat(2000)),
    'xl/sharedStrings.xml',
    { start: '<sst><si><t>', end: '</t></si></sst>', filler: 'a', mebibytes: 1 },
  );
  await expectAll(
    [previewed('a.docx', word(vast)), 'tooLarge'],
    [previewed('a.docx', word(lying)), 'damaged'],
    [previewed('a.docx', swollen(documentOf('Dear all'), '[Content_Types].xml', lying)), 'damaged'],
    [previewed('a.xlsx', sheet(vast)), 'tooLarge'],
    [previewed('a.xlsx', sheet(lying)), 'damaged'],
    [previewed('a.xlsx', sheet({ mebibytes: 200 })), 'tooComplex'],
    [previewed('a.xlsx', book('<row><c r="ZZZZZZ2"/></row>')), 'damaged'],
    [imported(sheet(vast)), 413],
    [imported(sheet(lying)), 422],
    [imported(sheet({ mebibytes: 200 })), 413],
    [imported(oneTextInEveryRow), 413],
    [imported('name\n'.padEnd(10 * MIB, ',')), 413],
    [previewed('a.xlsx', book()), 'sheet'],
  );
});

testWithin(1100, 'text that is slow to normalise, parse or index is refused', async () => {
  const piled = (count) => `a${'\u0301\u0316'.repeat(count / 2)}`;
  await refused(api.post('/uploads', { name: piled(500_000), size: 1 }), 422, 'name');
  await refused(publish(piled(199_000)), 422, 'body');
  await refused(publish(`a${'&#x301;&#x316;'.repeat(14_000)}`), 422, 'body');
  assert.equal(await imported(`name\n${piled(500_000)}`), 422);
  assert.equal((await api.post('/tasks', { title: piled(30) })).title, piled(30));

  await refused(publish(`${'>'.repeat(99)}a\n${'b\n'.repeat(99_000)}`), 422, 'body');
  // Each of these characters is indexed as several letters, and each word in both languages.
  const word = (n) => `${n.toString(2).padStart(20, '1').replaceAll('1', 'Ⅷ').replaceAll('0', 'Ⅻ')}ing`;
  await refused(publish(times(8000, (n) => word(2 ** 14 + n)).join(' ')), 422);
});

testWithin(1500, 'an image that swells is kept as a plain file, which is no avatar', async () => {
  // All but the last three are within the limit on pixels.
  const bombs = [
    png(10_900, { interlaced: true }),
    jpeg(10_900),
    webp(10_900),
    gif(10_900, 2),
    svg(2400, 100),
    tiff(30_000),
    png(30_000),
    heic(20_000),
  ];
  const files = await Promise.all(bombs.map((bytes) => upload(admin, 'Picture', bytes)));
  assert.deepEqual(
    files.map(({ mime, width }) => width ?? mime),
    ['png', 'jpeg', 'webp', 'gif', 'svg+xml', 'tiff', 'png', 'heic'].map((type) => `image/${type}`),
  );
  const [attachmentId, receiptId, ...attachmentIds] = files.map(({ id }) => id);
  await refused(api.post('/me/photo', { attachmentId }), 422, 'attachmentId');
  const date = new Date(Date.now() - 2 * 86_400_000).toISOString().slice(0, 10);
  const { receipt } = await api.post('/expenses', {
    amount: '9',
    currency: 'EUR',
    category: 'meals',
    date,
    receiptId,
  });
  const { attachments } = await say(admin, await channel(admin, []), '', { attachmentIds });
  for (const { previewUrl } of [receipt, ...attachments])
    assert.equal((await api.get(`${previewUrl}/content`)).reason, 'unreadableImage');
  assert.equal((await upload(admin, 'Dot.png', DOT_PNG)).width, 1);
});

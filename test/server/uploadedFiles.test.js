import assert from 'node:assert/strict';
import { test } from 'node:test';
import { parse } from 'content-disposition';
import sharp from 'sharp';
import { assertHas } from '../support/assertions.js';
import { createCompany } from '../support/company.js';
import { isUpright, portrait, PORTRAIT_HEIC, tellsLocation } from '../support/photos.js';
import { serverForFile } from '../support/server.js';
import { DOT_PNG, download, upload } from '../support/uploads.js';

const server = await serverForFile({ mail: false });
const { report: member } = await createCompany(server);

const bytesAt = async (link) => (await download(server, link)).bytes;
const padded = (hex) => Buffer.concat([Buffer.from(hex, 'hex')], 512);
const OLD_OFFICE = padded('d0cf11e0a1b11ae1');
const WORD = 'application/vnd.openxmlformats-officedocument.wordprocessingml.document';
const ROWS = 'Prénom;Été\r\nHélène;12,5\r\n';
const svg = (side) =>
  `<svg xmlns="http://www.w3.org/2000/svg" width="${side}" height="${side}"><script>alert(1)</script></svg>`;

test('the type comes from the content, and the name only chooses among look-alikes', async () => {
  for (const [name, content, mime] of [
    ['Dot.pdf', DOT_PNG, 'image/png'],
    ['Letter.jpg', '%PDF-1.4\n', 'application/pdf'],
    ['Page.png', '\n<!DOCTYPE html><p>Hello', 'text/html'],
    ['Logo.txt', `<?xml version="1.0"?>${svg(4)}`, 'image/svg+xml'],
    ['Program.csv', padded('4d5a'), 'application/x-msdownload'],
    ['Noise.pdf', padded('0102030405'), 'application/octet-stream'],
    ['Old.XLS', OLD_OFFICE, 'application/vnd.ms-excel'],
    ['Locked.docx', OLD_OFFICE, WORD],
    ['Cut.docx', padded('504b0304'), WORD],
    ['Words.docx', 'Only words', 'text/plain'],
    ['Cars.csv', 'BMW;12\n', 'text/csv'],
    ['Unicode.csv', `\ufeff${ROWS}`, 'text/csv'],
    ['Windows.csv', Buffer.from(`${ROWS}\x80`, 'latin1'), 'text/csv'],
    ['Wide.csv', Buffer.from(`\ufeff${ROWS}`, 'utf16le'), 'text/csv'],
    ['Unmarked.txt', Buffer.from(ROWS, 'utf16le').swap16(), 'text/plain'],
    ['Notes', '会議は三時です', 'text/plain'],
  ]) {
    assertHas(await upload(member, name, content), { name, mime });
  }
});

test('no page, drawing or script is served as something that a browser runs', async () => {
  for (const [name, content, type] of [
    ['Page.html', '<script>alert(1)</script>', 'application/octet-stream'],
    ['Logo.svg', svg(4), 'application/octet-stream'],
    ['Feed.xml', '<?xml version="1.0"?><feed/>', 'application/octet-stream'],
    ['Script.js', 'alert(1)', 'text/plain'],
  ]) {
    const { headers } = await download(server, (await upload(member, name, content)).url);
    assertHas(Object.fromEntries(headers), {
      'content-type': type,
      'content-security-policy': "sandbox; default-src 'none'",
      'x-content-type-options': 'nosniff',
    });
    assert.equal(parse(headers.get('content-disposition')).type, 'attachment');
  }
});

test('a name keeps its accents and symbols, and never becomes a path', async () => {
  for (const [given, kept = given] of [
    ['Congés d’été 100% "n°1"; #2 🌞.txt'],
    ['a%20b.txt'],
    ['e\u0301te\u0301.txt', 'été.txt'],
    ['../..\\secret.txt', '.._.._secret.txt'],
    ['..', '_'],
    ['a\r\nb\u202etxt.exe', 'a b_txt.exe'],
  ]) {
    const { name, url } = await upload(member, given, 'Notes');
    const { parameters } = parse((await download(server, url)).headers.get('content-disposition'));
    assert.deepEqual([name, parameters.filename], [kept, kept]);
  }
});

test('a download gives the range that is asked for', async () => {
  const { url } = await upload(member, 'Digits.txt', '0123456789');
  const part = await download(server, url, { range: 'bytes=2-4' });
  assert.deepEqual(
    [part.status, part.headers.get('content-range'), String(part.bytes)],
    [206, 'bytes 2-4/10', '234'],
  );
  const past = await download(server, url, { range: 'bytes=10-' });
  assert.deepEqual([past.status, past.headers.get('content-range')], [416, 'bytes */10']);
  assert.match(past.headers.get('content-type'), /json/);
});

for (const [what, mime, make] of [
  ['a portrait with an EXIF rotation', 'image/jpeg', portrait],
  ['a receipt photographed as HEIC', 'image/heic', () => PORTRAIT_HEIC],
]) {
  test(`${what} shows upright on every device, in its thumbnail too`, async () => {
    const bytes = await make();
    const attachment = await upload(member, 'Photo', bytes);
    assertHas(attachment, { mime, width: 60, height: 80 });
    assert.deepEqual(await bytesAt(attachment.url), bytes);
    for (const shown of await Promise.all([attachment.imageUrl, attachment.thumbnailUrl].map(bytesAt))) {
      const { format } = await sharp(shown).metadata();
      assert.deepEqual([format, await isUpright(shown), await tellsLocation(shown)], ['webp', true, false]);
    }
  });
}

test('a large photo has a smaller copy and a thumbnail, and an animation still moves', async () => {
  const large = await upload(member, 'Large.jpg', await portrait({ width: 3000, height: 4000 }));
  assertHas(await sharp(await bytesAt(large.imageUrl)).metadata(), { width: 2121, height: 2828 });
  assertHas(await sharp(await bytesAt(large.thumbnailUrl)).metadata(), { width: 360, height: 480 });

  const frames = ['red', 'blue'].map((background) => ({
    create: { width: 8, height: 6, channels: 3, background },
  }));
  const moving = await upload(
    member,
    'Blink.gif',
    await sharp(frames, { join: { animated: true } })
      .gif()
      .toBuffer(),
  );
  assertHas(moving, { width: 8, height: 6 });
  assertHas(await sharp(await bytesAt(moving.imageUrl)).metadata(), { width: 8, height: 6, pages: 2 });
});

test('a damaged or boundless image is kept as a file, with no picture', async () => {
  for (const content of [(await portrait()).subarray(0, 300), PORTRAIT_HEIC.subarray(0, 200), svg(20_000)]) {
    const attachment = await upload(member, 'Picture', content);
    assert.match(attachment.mime, /^image\//);
    assertHas(attachment, { width: null, thumbnailUrl: null, imageUrl: null });
    assert.equal((await download(server, `${attachment.url}/thumbnail`)).status, 404);
    assert.deepEqual(await bytesAt(attachment.url), Buffer.from(content));
  }
});

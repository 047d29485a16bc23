import assert from 'node:assert/strict';
import { test } from 'node:test';
import { LIMITS } from '@cadran/common/limits.js';
import { content } from '../../server/features/previews/replies.js';
import { createCompany } from '../support/company.js';
import { containerOf, declaring, documentOf, pdfOf, rawWorkbookOf, zipOf } from '../support/documents.js';
import { serverForFile } from '../support/server.js';
import { DOT_PNG, download, upload } from '../support/uploads.js';

const server = await serverForFile();
const company = await createCompany(server);
const { admin } = company;

async function preview(name, bytes, member = admin) {
  const { previewUrl } = await upload(member, name, await bytes);
  return content.parse(await member.api.get(`${previewUrl}/content`));
}

const letter = await documentOf('Dear all '.repeat(1000));
const sheetOf = (xml) => rawWorkbookOf(['A', 'worksheets/a.xml', xml]);
const bomb = async (zip) => declaring(await zip, LIMITS.previewUnpackedBytes + 1);

for (const [what, name, make, expected] of [
  ['a PDF with no extension', 'scan', pdfOf, 'pdf'],
  ['a Word file', 'Letter.docx', () => letter, 'word'],
  ['a picture named as a PDF', 'Dot.pdf', () => DOT_PNG, 'image'],
  ['a web page', 'a.html', () => '<html><script>alert(1)</script>', 'text'],
  ['half a Word file', 'a.docx', () => letter.subarray(0, 500), 'damaged'],
  ['another zip named as a Word file', 'a.docx', () => zipOf({ a: 'a' }), 'damaged'],
  ['a workbook of broken XML', 'a.xlsx', () => sheetOf('<worksheet><row></c>'), 'damaged'],
  ['a sheet that stops short', 'a.xlsx', () => sheetOf('<worksheet><row><c><v>1</v></c></row>'), 'damaged'],
  ['half a picture', 'a.png', () => DOT_PNG.subarray(0, 66), 'unreadableImage'],
  ['a workbook with a password', 'a.xlsx', () => containerOf('EncryptedPackage'), 'locked'],
  ['an old workbook', 'a.xls', () => containerOf('Workbook'), 'old'],
  ['an old Word file with a new name', 'a.docx', () => containerOf('WordDocument'), 'old'],
  ['an archive', 'a.zip', () => zipOf({ a: 'a' }), 'unsupported'],
  ['a Word file past 300 MB unpacked', 'a.docx', () => bomb(letter), 'tooLarge'],
  ['a workbook past 300 MB unpacked', 'a.xlsx', () => bomb(sheetOf('<worksheet/>')), 'tooLarge'],
  ['a Word file past 50 MB', 'a.docx', () => Buffer.concat([letter], LIMITS.previewBytes + 1), 'tooLarge'],
  ['a zip that unpacks to more than it declares', 'a.docx', () => declaring(letter, 10), 'damaged'],
]) {
  test(`${what} comes out as ${expected}`, async () => {
    const { kind, reason } = await preview(name, make());
    assert.equal(reason ?? kind, expected);
  });
}

test("a refusal is in the member's language", async () => {
  const member = await company.hire();
  await member.api.patch('/me', { locale: 'fr' });
  const { notes } = await preview('a.docx', containerOf('EncryptedPackage'), member);
  assert.match(notes[0], /protégé par un mot de passe/);
});

test('a file that exhausts its thread is refused, and the next one is shown', async () => {
  const { previewUrl } = await upload(admin, 'a.xlsx', await sheetOf(`<row>${'<c/>'.repeat(5e6)}</row>`));
  assert.equal((await admin.api.get(`${previewUrl}/content`)).reason, 'tooComplex');
  assert.equal((await preview('a.txt', 'Fine')).text, 'Fine');
});

test('the page is sandboxed, reaches no other host and holds nothing of the file', async () => {
  const { previewUrl } = await upload(admin, '<b>Secret.txt', 'Secret');
  const { headers, bytes } = await download(server, previewUrl);
  const policy = headers.get('content-security-policy');
  assert.match(policy, /^sandbox allow-scripts; default-src 'none';/);
  assert.doesNotMatch(policy, /\*|https?:|script-src[^;]*'unsafe/);
  assert.doesNotMatch(String(bytes), /Secret/);
});

test('every part of a preview ends with the sign-in, and no log holds its link', async () => {
  const member = await company.hire();
  const { previewUrl } = await upload(member, 'a.txt', 'Mine');
  const statuses = () =>
    Promise.all(
      ['', '/content', '/file'].map(async (part) => (await download(server, previewUrl + part)).status),
    );
  assert.deepEqual(await statuses(), [200, 200, 200]);
  await admin.api.post(`/members/${member.id}/deactivate`);
  assert.deepEqual(await statuses(), [404, 404, 404]);
  assert.ok(!JSON.stringify(server.logs).includes(previewUrl.slice(-32)));
});

test('fonts, character maps and decoders come from this server, and nothing outside their folders', async () => {
  const statusOf = async (path) => (await download(server, `/preview-assets/${path}`)).status;
  for (const path of ['fonts/FoxitSymbol.pfb', 'cmaps/UniJIS-UTF16-H.bcmap', 'wasm/openjpeg.wasm'])
    assert.equal(await statusOf(path), 200, path);
  for (const path of ['page/..%2Froutes.js', 'viewer/images', 'page/%00', 'convert/worker.js'])
    assert.equal(await statusOf(path), 404, path);
});

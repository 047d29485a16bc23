import assert from 'node:assert/strict';
import { test } from 'node:test';
import { DAY } from '@cadran/common/time.js';
import { everyItem, refused } from '../support/api.js';
import { outcomesOf, times } from '../support/assertions.js';
import { setClock } from '../support/clock.js';
import { createCompany } from '../support/company.js';
import {
  addFile,
  addFolder,
  binItem,
  binOf,
  moveItem,
  namesIn,
  readItem,
  restoreItem,
} from '../support/drive.js';
import { runJob } from '../support/jobs.js';
import { serverForFile } from '../support/server.js';
import { download, upload } from '../support/uploads.js';

setClock('2027-03-01T09:00:00Z');
const server = await serverForFile({ mail: false });
const { hire, admin } = await createCompany(server);

test('folders come first, then names in the order that people count in, page after page', async () => {
  const member = await hire();
  for (const name of ['week 10.txt', 'Été.txt', 'Week 2.txt', 'abc.txt']) await addFile(member, name);
  for (const name of ['Zinc', 'élan']) await addFolder(member, name);
  const { items } = await everyItem(member.api, '/files', { limit: 2 });
  assert.deepEqual(
    items.map(({ name }) => name),
    ['élan', 'Zinc', 'abc.txt', 'Été.txt', 'Week 2.txt', 'week 10.txt'],
  );
});

test("a search goes beneath a folder whatever the accents, and finds nothing of another's, even for an administrator", async () => {
  const member = await hire();
  const [top, other] = [await addFolder(member, 'Sites'), await addFolder(member, 'Other')];
  const file = await addFile(member, 'Façade 100%.txt', await addFolder(member, 'Lyon', top));
  await addFile(member, 'facade.txt', other);
  assert.deepEqual(await namesIn(member, top, 'FACADE'), ['Façade 100%.txt']);
  assert.deepEqual(await namesIn(member, null, '%'), ['Façade 100%.txt']);
  assert.deepEqual(
    (await readItem(member, file)).path.map(({ name }) => name),
    ['Sites', 'Lyon'],
  );
  assert.deepEqual(await namesIn(admin, null, 'facade'), []);
});

test('files of one name are all kept, numbered, while a second folder of a name is refused', async () => {
  const member = await hire();
  await Promise.all(times(3, () => addFile(member, 'Plan.txt')));
  assert.deepEqual((await namesIn(member)).sort(), ['Plan (2).txt', 'Plan (3).txt', 'Plan.txt']);
  assert.deepEqual(await outcomesOf([addFolder(member, 'Plans'), addFolder(member, 'PLANS')]), {
    ok: 1,
    name_taken: 1,
  });
  await addFolder(member, 'Été');
  await refused(addFolder(member, 'Été'.normalize('NFD')), 409);
  assert.equal((await addFolder(member, 'a/\u202efdp.exe')).name, 'a/_fdp.exe');
  const long = `${'é'.repeat(251)}.txt`;
  for (const name of [long, `${'é'.repeat(247)} (2).txt`])
    assert.equal((await addFile(member, long)).name, name);
});

test('a renamed file is saved under its new name, and an upload becomes one file only', async () => {
  const member = await hire();
  const { id, attachmentId } = await addFile(member, 'Draft.txt');
  const { attachment } = await member.api.patch(`/files/${id}`, { name: 'Final.txt' });
  assert.match((await download(server, attachment.url)).headers.get('content-disposition'), /Final\.txt/);
  for (const other of [attachmentId, (await upload(admin, 'Hers.txt', 'Notes')).id])
    await refused(member.api.post('/files', { kind: 'file', attachmentId: other }), 422, 'attachmentId');
  await refused(addFolder(member, 'Inside a file', { id }), 422, 'parentId');
});

test('no move makes a loop, even two at once', async () => {
  const member = await hire();
  const [a, b] = [await addFolder(member, 'A'), await addFolder(member, 'B')];
  await refused(moveItem(member, a, a), 422, 'parentId');
  assert.deepEqual(await outcomesOf([moveItem(member, a, b), moveItem(member, b, a)]), { ok: 1, invalid: 1 });
  assert.equal((await namesIn(member)).length, 1);
});

test('folders go 32 deep, by making or by moving', async () => {
  const member = await hire();
  const chain = [];
  while (chain.length < 32) chain.push(await addFolder(member, 'Level', chain.at(-1)));
  await addFile(member, 'Deepest.txt', chain.at(-1));
  assert.match((await refused(addFolder(member, 'Level', chain.at(-1)), 422)).fields.parentId, /32/);
  await refused(moveItem(member, chain[0], await addFolder(member, 'Above')), 422, 'parentId');
  assert.deepEqual(await namesIn(member), ['Above', 'Level']);
});

test('a folder comes back from the bin with what it held then, beside a namesake made since', async () => {
  const member = await hire();
  const folder = await addFolder(member, 'Plans');
  await addFile(member, 'Kept.txt', folder);
  await binItem(member, await addFile(member, 'Binned first.txt', folder));
  await binItem(member, folder);
  assert.deepEqual([await namesIn(member), await namesIn(member, null, 'kept')], [[], []]);
  await refused(addFile(member, 'Late.txt', folder), 422, 'parentId');

  await addFolder(member, 'Plans');
  assert.equal((await restoreItem(member, folder)).name, 'Plans (2)');
  assert.deepEqual(
    [await namesIn(member, folder), await binOf(member)],
    [['Kept.txt'], ['Binned first.txt']],
  );
});

test('a file whose folder is in the bin is restored to the folder above', async () => {
  const member = await hire();
  const folder = await addFolder(member, 'Lyon', await addFolder(member, 'Sites'));
  const file = await addFile(member, 'Plan.txt', folder);
  for (const item of [file, folder]) await binItem(member, item);
  assert.equal((await restoreItem(member, file)).parentName, 'Sites');
  await member.api.delete(`/files/bin/${folder.id}`);
  assert.equal((await download(server, file.attachment.url)).status, 200);
  await refused(member.api.delete(`/files/bin/${file.id}`), 403);
});

test('the bin keeps an item for 30 days, and then its bytes go too', async () => {
  const member = await hire();
  const folder = await addFolder(member, 'Plans');
  const file = await addFile(member, 'Plan.txt', folder);
  await binItem(member, folder);
  for (const [wait, left] of [
    [30 * DAY - 1, ['Plans']],
    [1, []],
  ]) {
    setClock(Date.now() + wait);
    await Promise.all([runJob('emptyOldBins'), runJob('emptyOldBins')]);
    assert.deepEqual(await binOf(member), left);
  }
  await refused(member.api.get(`/attachments/${file.attachmentId}`), 404);
  assert.deepEqual(
    await server.sql("SELECT FROM attachments WHERE id = $1 AND state = 'attached'", [file.attachmentId]),
    [],
  );
});

test('a list of folders says which hold others, leaving out files and the bin', async () => {
  const member = await hire();
  await addFolder(member, 'Lyon', await addFolder(member, 'Sites'));
  await addFile(member, 'March.txt', await addFolder(member, 'Rotas'));
  await binItem(member, await addFolder(member, '2019', await addFolder(member, 'Archives')));
  const { items } = await member.api.get('/files', { kind: 'folder' });
  assert.deepEqual(Object.fromEntries(items.map(({ name, hasFolders }) => [name, hasFolders])), {
    Archives: false,
    Rotas: false,
    Sites: true,
  });
});

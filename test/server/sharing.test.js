import assert from 'node:assert/strict';
import { test } from 'node:test';
import { refused } from '../support/api.js';
import { assertHas } from '../support/assertions.js';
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
  share,
  unshare,
} from '../support/drive.js';
import { toldTo } from '../support/notifications.js';
import { serverForFile } from '../support/server.js';
import { openSocket } from '../support/socket.js';
import { download } from '../support/uploads.js';

const server = await serverForFile({ mail: false });

/** The owner has Private/Lyon/Plans/Roof.txt, and shares Lyon with the guest. */
async function sharedFolder(rights) {
  const company = await createCompany(server);
  const { report: owner, outsider: guest } = company;
  const top = await addFolder(owner, 'Private');
  const lyon = await addFolder(owner, 'Lyon', top);
  const plans = await addFolder(owner, 'Plans', lyon);
  const roof = await addFile(owner, 'Roof.txt', plans);
  await share(owner, lyon, guest, rights);
  const { url } = (await readItem(guest, roof)).attachment;
  const linkStatus = async () => (await download(server, url)).status;
  return { ...company, owner, guest, top, lyon, plans, roof, linkStatus };
}

test('a share gives all that is or comes beneath the folder, and nothing of what is above', async () => {
  const { owner, guest, manager, top, lyon, plans, roof } = await sharedFolder();
  await addFile(owner, 'Later.txt', plans);
  await share(owner, plans, guest);
  assert.deepEqual(
    [await namesIn(guest), await namesIn(guest, plans)],
    [['Lyon'], ['Later.txt', 'Roof.txt']],
  );
  assert.deepEqual(await toldTo(guest), ['Hélène Roux shared a folder with you']);
  const seen = [
    await readItem(guest, lyon),
    await readItem(guest, roof),
    await guest.api.get('/files', { q: 'o' }),
  ];
  assert.doesNotMatch(JSON.stringify(seen), new RegExp(`Private|${top.id}`));
  await refused(readItem(manager, roof), 404);
  assert.deepEqual(
    (await readItem(owner, plans)).shares.map(({ memberName, through }) => [memberName, through?.name]),
    [
      [guest.name, undefined],
      [guest.name, 'Lyon'],
    ],
  );
});

const ENDINGS = [
  ['the share is withdrawn', 'lyon', ({ owner, guest, lyon }) => unshare(owner, lyon, guest)],
  ['the file is moved out', 'plans', ({ owner, plans, top }) => moveItem(owner, plans, top)],
  ['a folder above is put in the bin', 'top', ({ owner, top }) => binItem(owner, top)],
];

for (const [how, changed, end] of ENDINGS) {
  test(`a link that a colleague already holds stops working when ${how}`, async () => {
    const scene = await sharedFolder({ canEdit: true });
    const socket = await openSocket(scene.guest.api);
    assert.equal(await scene.linkStatus(), 200);
    await end(scene);
    assert.equal(await scene.linkStatus(), 404);
    assert.deepEqual([await namesIn(scene.guest, null, 'roof'), await binOf(scene.guest)], [[], []]);
    await socket.hears('files', scene[changed].id);
  });
}

test('a share to view changes nothing', async () => {
  const { guest, finance, lyon, roof } = await sharedFolder();
  const attempts = [
    () => addFile(guest, 'Mine.txt', lyon),
    () => guest.api.patch(`/files/${roof.id}`, { name: 'Mine.txt' }),
    () => moveItem(guest, roof, lyon),
    () => binItem(guest, roof),
    () => share(guest, lyon, finance),
  ];
  for (const attempt of attempts) await refused(attempt(), 403);
});

test("a share to edit changes what the folder holds, which stays its owner's", async () => {
  const { owner, guest, finance, top, lyon, plans, roof } = await sharedFolder({ canEdit: true });
  const added = await addFile(guest, 'Walls.txt', plans);
  await moveItem(guest, roof, lyon);
  await binItem(guest, roof);
  assert.deepEqual([await binOf(guest), await binOf(owner)], [['Roof.txt'], ['Roof.txt']]);
  await refused(guest.api.delete(`/files/bin/${roof.id}`), 403);
  await restoreItem(guest, roof);

  await refused(moveItem(guest, roof, null), 403, 'leaves_its_owner');
  await refused(moveItem(guest, roof, top), 422);
  await refused(binItem(guest, lyon), 403);
  await refused(share(guest, plans, finance), 403);
  await binItem(guest, roof);
  await unshare(owner, lyon, guest);
  await refused(readItem(guest, added), 404);
  assert.deepEqual(
    [await binOf(guest), await toldTo(guest), await namesIn(owner, plans)],
    [[], [], ['Walls.txt']],
  );
});

test("a folder moved into a colleague's becomes theirs, without the shares that it had", async () => {
  const { owner, guest, finance, lyon } = await sharedFolder({ canEdit: true });
  const folder = await addFolder(guest, 'Plans');
  const file = await addFile(guest, 'Cellar.txt', folder);
  await share(guest, folder, finance);
  await moveItem(guest, folder, lyon);
  assertHas(await readItem(owner, file), { ownerId: owner.id, parentName: 'Plans (2)' });
  await refused(readItem(finance, file), 404);
});

test('what was put in the bin out of a folder is neither given away nor erased with it', async () => {
  const { owner, guest, lyon, plans, roof } = await sharedFolder({ canEdit: true });
  const handover = await addFolder(guest, 'Handover');
  await binItem(guest, await addFile(guest, 'Salary.txt', handover));
  await moveItem(guest, handover, lyon);
  for (const item of [roof, plans]) await binItem(owner, item);
  await owner.api.delete(`/files/bin/${plans.id}`);
  assert.deepEqual([await binOf(owner), await binOf(guest)], [['Roof.txt'], ['Salary.txt']]);
  assert.equal((await restoreItem(owner, roof)).parentName, 'Lyon');
});

test('what an editor put in the bin is out of their reach while the shared folder is there too', async () => {
  const { owner, guest, lyon, roof, linkStatus } = await sharedFolder({ canEdit: true });
  await binItem(guest, roof);
  await binItem(owner, lyon);
  assert.equal(await linkStatus(), 404);
  await refused(restoreItem(guest, roof), 404);
  await restoreItem(owner, lyon);
  assert.deepEqual(await binOf(guest), ['Roof.txt']);
});

test('an administrator publishes a folder for all to view, newcomers too, but not for a role without files', async () => {
  const { admin, report, finance, hire } = await createCompany(server);
  const rival = await createCompany(server);
  const folder = await addFolder(admin, 'Handbook');
  const file = await addFile(admin, 'Rules.txt', folder);
  await refused(report.api.put(`/files/${(await addFolder(report, 'Mine')).id}/publication`), 403);
  await admin.api.put('/permissions/finance/files', { scope: 'none' });
  const socket = await openSocket(report.api);
  assertHas(await admin.api.put(`/files/${folder.id}/publication`), { published: true, sharedWith: [] });

  await socket.hears('files', folder.id);
  assertHas(await addFolder(admin, 'Pay', folder), { published: false, seenByAll: true });
  assert.deepEqual([await namesIn(await hire()), await namesIn(rival.admin)], [['Handbook'], []]);
  await refused(addFile(report, 'Mine.txt', folder), 403);
  await refused(finance.api.get(`/attachments/${file.attachmentId}`), 404);
  const { url } = (await readItem(report, file)).attachment;
  await refused(report.api.delete(`/files/${folder.id}/publication`), 403);
  await (await hire({ role: 'admin' })).api.delete(`/files/${folder.id}/publication`);
  assert.equal((await download(server, url)).status, 404);
});

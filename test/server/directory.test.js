import assert from 'node:assert/strict';
import { test } from 'node:test';
import { idsOf, refused } from '../support/api.js';
import { assertHas } from '../support/assertions.js';
import { createCompany } from '../support/company.js';
import { serverForFile } from '../support/server.js';
import { DOT_PNG, download, upload } from '../support/uploads.js';

const server = await serverForFile({ mail: false });

const setPhoto = async (member, content = DOT_PNG) =>
  member.api.post('/me/photo', { attachmentId: (await upload(member, 'Me.png', content)).id });

test('the directory is searched whatever the accents, and filtered by department', async () => {
  const { admin, manager, report, outsider } = await createCompany(server);
  assert.deepEqual(idsOf(await outsider.api.get('/directory', { q: 'HELENE' })), [report.id]);
  assert.deepEqual(idsOf(await outsider.api.get('/directory', { department: 'Workshop' })), [
    report.id,
    manager.id,
  ]);
  await admin.api.post(`/members/${outsider.id}/deactivate`);
  assert.deepEqual(await report.api.get('/directory/departments'), { departments: ['Accounts', 'Workshop'] });
  assertHas(await report.api.get(`/directory/${outsider.id}`), {
    active: false,
    can: { message: false, changePhoto: false },
  });
});

test('a profile names the manager and the reports that its viewer may see', async () => {
  const { admin, manager, report, outsider } = await createCompany(server);
  assert.equal((await outsider.api.get(`/directory/${report.id}`)).manager.name, 'Marc Morel');
  assert.deepEqual(idsOf({ items: (await outsider.api.get(`/directory/${manager.id}`)).reports }), [
    report.id,
  ]);

  await setPhoto(manager);
  const { avatarUrl } = await report.api.get(`/directory/${manager.id}`);
  await admin.api.put('/permissions/employee/directory', { scope: 'own', canEdit: false, canApprove: false });
  assertHas(await report.api.get(`/directory/${report.id}`), { manager: null });
  await refused(report.api.get(`/directory/${manager.id}`), 404);
  assert.equal((await download(server, avatarUrl)).status, 404);
});

test('a photo is replaced or removed for everyone, and a file that is no picture changes nothing', async () => {
  const { manager, report } = await createCompany(server);
  const shown = async () => (await manager.api.get(`/directory/${report.id}`)).avatarUrl;
  await setPhoto(report);
  const first = await shown();
  for (const content of ['Not a picture', DOT_PNG.subarray(0, 45)])
    await refused(setPhoto(report, content), 422, 'attachmentId');
  assert.equal((await download(server, first)).headers.get('content-type'), 'image/webp');

  assert.equal((await setPhoto(report)).avatarUrl, (await report.api.get('/me')).avatarUrl);
  assert.equal((await download(server, first)).status, 404);
  await report.api.delete('/me/photo');
  assert.equal(await shown(), null);
});

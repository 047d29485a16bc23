import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import { ROLES, SCOPES } from '@cadran/common/permissions.js';
import { refused } from '../support/api.js';
import { PAY, publishPayslip, uploadPdf } from '../support/billing.js';
import { createCompany, grantEverywhere } from '../support/company.js';
import { everyRow } from '../support/database.js';
import { fieldsOf, inputFor, isId, send, withValue } from '../support/inputs.js';
import { serverForFile } from '../support/server.js';
import { openSocket } from '../support/socket.js';
import { until } from '../support/until.js';
import { download, sendChunk } from '../support/uploads.js';
import { readingRoutes } from '../support/world.js';

const server = await serverForFile({ mail: false });

const FILE_NAME = 'Confidential.pdf';
const CONTENTS = new RegExp([...Object.values(PAY), FILE_NAME].join('|').replaceAll('.', '[.,]'));

const assertKeepsSecret = (told, what) => assert.doesNotMatch(JSON.stringify(told) ?? '', CONTENTS, what);

/** What every reading route answers, asked plainly and then with each of these ids wherever one fits. */
async function readEverything(member, ids) {
  const answers = [];
  for (const route of readingRoutes) {
    const plain = await inputFor(route, member, () => ids[0]);
    const aimed = fieldsOf(route)
      .filter(({ field }) => isId(field))
      .flatMap((slot) => ids.map((id) => withValue(plain, slot, id)));
    for (const { body } of await Promise.all([plain, ...aimed].map((input) => send(member, route, input))))
      answers.push({ route: route.name, text: JSON.stringify(body) ?? '' });
  }
  return answers;
}

const routesTelling = (answers, pattern) =>
  [...new Set(answers.filter(({ text }) => text.match(pattern)).map(({ route }) => route))].sort();

for (const role of ROLES) {
  for (const scope of SCOPES) {
    test(`${role} with every right in the scope ${scope} learns nothing of a report's payslip`, async () => {
      const company = await createCompany(server);
      const publisher = role === 'finance' ? company.admin : company.finance;
      const reader = await company.hire({ role });
      const owner = await company.hire({ role: publisher.role, managerId: reader.id });
      await company.admin.api.put(`/permissions/${publisher.role}/payslips`, { canEdit: true });
      await grantEverywhere(company, role, { scope, canEdit: true, canApprove: true });
      const [theirs, owners] = [await openSocket(reader.api), await openSocket(owner.api)];

      const file = await uploadPdf(publisher, FILE_NAME);
      const { id } = await publishPayslip(publisher, owner);
      await publisher.api.patch(`/payslips/${id}`, { ...PAY, attachmentId: file.id });
      const [notification] = (await owner.api.get('/notifications')).items;
      const answers = await readEverything(reader, [id, file.id, owner.id, notification.id]);

      assert.deepEqual(routesTelling(answers, CONTENTS), []);
      assert.deepEqual(routesTelling(answers, `${file.id}|${notification.id}`), []);
      const listing = [role === 'admin' && 'GET /audit', scope !== 'none' && 'GET /payslips/published'];
      assert.deepEqual(routesTelling(answers, id), listing.filter(Boolean));

      await owners.hears('payslips', id);
      await until(() => owners.frames.some(({ data }) => data.id === notification.id));
      // The answer to a closing comes after every frame that was sent before it.
      theirs.ws.close();
      await theirs.closed();
      assert.doesNotMatch(JSON.stringify(theirs.frames), new RegExp(`payslip|${id}`));
      assertKeepsSecret(owners.frames, "the owner's own notifications");
    });
  }
}

test('the same reading, by the owner, does find the payslip', async () => {
  const { admin, report } = await createCompany(server);
  const attachmentId = (await uploadPdf(admin, FILE_NAME)).id;
  const { id } = await publishPayslip(admin, report, { attachmentId });
  const answers = await readEverything(report, [id, attachmentId]);
  assert.deepEqual(routesTelling(answers, CONTENTS), [
    'GET /attachments/:id',
    'GET /payslips',
    'GET /payslips/:id',
  ]);
});

test('whoever published a payslip cannot read it or its file back', async () => {
  const company = await createCompany(server);
  const { admin, report } = company;
  await grantEverywhere(company, 'admin', { scope: 'all', canEdit: true, canApprove: true });
  const file = await uploadPdf(admin, FILE_NAME);
  const links = [file.url, ...['', '/content', '/file'].map((part) => file.previewUrl + part)];
  const statuses = () => Promise.all(links.map(async (link) => (await download(server, link)).status));
  const id = randomUUID();
  assert.deepEqual(await statuses(), [200, 200, 200, 200]);

  const publish = () => publishPayslip(admin, report, { id, attachmentId: file.id });
  for (const write of [
    publish,
    publish,
    () => admin.api.patch(`/payslips/${id}`, PAY),
    () => admin.api.delete(`/payslips/${id}`),
  ]) {
    assertKeepsSecret(await write(), 'the reply to a write');
    assert.deepEqual(await statuses(), [404, 404, 404, 404]);
    assert.deepEqual(routesTelling(await readEverything(admin, [id, file.id, report.id]), CONTENTS), []);
    assert.equal((await sendChunk(admin, file.id, file.size, '')).status, 404);
    await refused(admin.api.post('/uploads', { id: file.id, name: 'Again', size: file.size }), 404);
    await refused(admin.api.post('/tickets', { title: 'Mine', attachmentIds: [file.id] }), 422);
    await refused(publishPayslip(admin, admin, { attachmentId: file.id }), 422, 'attachmentId');
  }
});

test('a replacement can neither test a guess nor hand the payslip to someone else', async () => {
  const { admin, report } = await createCompany(server);
  const { id } = await publishPayslip(admin, report);
  const guess = async (net) => (await refused(admin.api.patch(`/payslips/${id}`, { net }), 422)).fields;
  assert.deepEqual(await guess(PAY.net), await guess('1.00'));
  assert.equal(
    (await admin.api.patch(`/payslips/${id}`, { ...PAY, memberId: admin.id })).memberId,
    report.id,
  );
});

test('no figure reaches the log when a query fails, nor any table but its own', async () => {
  const { admin, report } = await createCompany(server);
  // Each makes PostgreSQL quote the row: the first in the error's detail, the second in its message.
  for (const rule of ['gross < 0', 'gross::text::integer > 0']) {
    await server.sql(`ALTER TABLE payslips ADD CONSTRAINT broken CHECK (${rule}) NOT VALID`);
    assertKeepsSecret(await refused(publishPayslip(admin, report), 500), 'the refusal');
    await server.sql('ALTER TABLE payslips DROP CONSTRAINT broken');
  }
  await admin.api.request('POST', '/payslips', { raw: JSON.stringify(PAY).slice(0, -1) });
  await publishPayslip(admin, report);

  assert.deepEqual(
    server.logs.flatMap(({ err }) => err?.code ?? []),
    ['23514', '22P02'],
  );
  assertKeepsSecret(server.logs, 'the log');
  assertKeepsSecret(
    (await everyRow(server)).filter((row) => !/^(payslips|attachments) /.test(row)),
    'other tables',
  );
});

import assert from 'node:assert/strict';
import { test } from 'node:test';
import { everyItem, idsOf, refused } from '../support/api.js';
import { assertHas, outcomesOf, times } from '../support/assertions.js';
import { PAY, publishPayslip, uploadPdf } from '../support/billing.js';
import { createCompany } from '../support/company.js';
import { serverForFile } from '../support/server.js';
import { DOT_PNG, download, upload } from '../support/uploads.js';

const server = await serverForFile({ mail: false });

const RAISED = { gross: '5000', deductions: '1000', tax: '500.5', net: '3499.5' };
const inboxOf = async ({ api }) =>
  (await api.get('/notifications')).items.map(({ title, body }) => `${title}. ${body}`);

test('a member reads their payslips by period, with the breakdown and the PDF', async () => {
  const { admin, report } = await createCompany(server);
  const { id } = await publishPayslip(admin, report, { attachmentId: (await uploadPdf(admin)).id });
  for (const period of ['2026-11', '2027-02']) await publishPayslip(admin, report, { period });

  const { items } = await everyItem(report.api, '/payslips', { limit: 2 });
  assert.deepEqual(
    items.map(({ period }) => period),
    ['2027-02', '2027-01', '2026-11'],
  );
  const payslip = await report.api.get(`/payslips/${id}`);
  assertHas(payslip, { ...PAY, currency: 'EUR', fileId: payslip.attachment.id });
  assert.equal((await download(server, payslip.attachment.url)).status, 200);
});

test('a payslip that is wrong in any way is refused, and its file can be used again', async () => {
  const [{ admin, report, outsider }, rival] = [await createCompany(server), await createCompany(server)];
  const attachmentId = (await uploadPdf(admin)).id;
  await admin.api.post(`/members/${outsider.id}/deactivate`);
  await publishPayslip(admin, report, { period: '2026-12' });
  for (const [fields, status, field] of [
    [{ net: '3366.44' }, 422, 'net'],
    [{ gross: '1', deductions: '2', tax: '0', net: '-1' }, 422, 'net'],
    [{ gross: '4817.531', net: '3366.431' }, 422, 'gross'],
    [{ period: '2027-13' }, 422, 'period'],
    [{ period: '2026-12' }, 409, 'period'],
    [{ memberId: rival.report.id }, 422, 'memberId'],
    [{ memberId: outsider.id }, 422, 'memberId'],
    [{ attachmentId: (await upload(admin, 'Pay.pdf', DOT_PNG)).id }, 422, 'attachmentId'],
    [{ attachmentId: (await uploadPdf(report)).id }, 422, 'attachmentId'],
  ])
    await refused(publishPayslip(admin, report, { attachmentId, ...fields }), status, field);
  await publishPayslip(admin, report, { attachmentId });
  assert.equal((await report.api.get('/payslips')).items.length, 2);
});

test('its owner is told when a payslip is published, replaced and withdrawn', async () => {
  const { admin, report } = await createCompany(server);
  const { id } = await publishPayslip(admin, report, { attachmentId: (await uploadPdf(admin)).id });
  const read = () => report.api.get(`/payslips/${id}`);
  const first = await read();
  assert.deepEqual(await inboxOf(report), ['Your payslip is ready. For January 2027']);

  await refused(
    admin.api.patch(`/payslips/${id}`, { ...RAISED, attachmentId: (await uploadPdf(report)).id }),
    422,
    'attachmentId',
  );
  assert.deepEqual(await read(), first);
  await admin.api.patch(`/payslips/${id}`, {
    ...RAISED,
    attachmentId: (await uploadPdf(admin, 'New.pdf')).id,
  });
  const second = await read();
  assert.deepEqual([second.net, second.attachment.name], ['3499.50', 'New.pdf']);
  assert.equal((await download(server, first.attachment.url)).status, 404);
  assert.deepEqual(await inboxOf(report), ['Your payslip has been corrected. For January 2027']);

  await admin.api.delete(`/payslips/${id}`);
  await refused(read(), 404);
  assert.equal((await download(server, second.attachment.url)).status, 404);
  await report.api.patch('/me', { locale: 'fr' });
  assert.deepEqual(await inboxOf(report), ['Votre bulletin de paie a été retiré. Pour janvier 2027']);
});

test('a replacement without a file leaves none that would contradict it', async () => {
  const { admin, report } = await createCompany(server);
  const { id } = await publishPayslip(admin, report, { attachmentId: (await uploadPdf(admin)).id });
  await admin.api.patch(`/payslips/${id}`, RAISED);
  assertHas(await report.api.get(`/payslips/${id}`), { fileId: null, attachment: null });
});

test('a publisher lists member, period and date, within their workspace', async () => {
  const [{ admin, report, manager }, rival] = [await createCompany(server), await createCompany(server)];
  const january = await publishPayslip(admin, report);
  const february = await publishPayslip(admin, manager, { period: '2027-02' });
  const listed = (query) => admin.api.get('/payslips/published', query);

  assert.deepEqual(Object.keys(january), [
    'id',
    'memberId',
    'period',
    'currency',
    'publishedAt',
    'memberName',
  ]);
  assert.deepEqual((await listed({ q: 'helene' })).items, [january]);
  assert.deepEqual(idsOf(await listed({ period: '2027-02' })), [february.id]);
  await refused(manager.api.get('/payslips/published'), 403);
  assert.deepEqual(idsOf(await rival.admin.api.get('/payslips/published')), []);
  await refused(rival.admin.api.patch(`/payslips/${january.id}`, PAY), 404);
  await refused(rival.admin.api.delete(`/payslips/${january.id}`), 404);
});

test('a month that is published twice at once makes one payslip', async () => {
  const { admin, report } = await createCompany(server);
  assert.deepEqual(await outcomesOf(times(8, () => publishPayslip(admin, report))), {
    ok: 1,
    payslip_exists: 7,
  });
});

test('a repeated replacement keeps its PDF, and leaves the same trace whether or not its figures are the same', async () => {
  const { admin, report } = await createCompany(server);
  const { id } = await publishPayslip(admin, report);
  const attachmentId = (await uploadPdf(admin)).id;
  for (const figures of [PAY, PAY, RAISED])
    await admin.api.patch(`/payslips/${id}`, { ...figures, attachmentId });
  const { net, attachment } = await report.api.get(`/payslips/${id}`);
  assert.deepEqual([net, (await download(server, attachment.url)).status], ['3499.50', 200]);
  assert.equal((await admin.api.get('/audit', { action: 'payslip.replaced' })).items.length, 3);
});

test('a PDF can be given as `fileId`', async () => {
  const { admin, report } = await createCompany(server);
  const [fileId, attachmentId] = [(await uploadPdf(admin)).id, (await uploadPdf(admin)).id];
  await refused(publishPayslip(admin, report, { fileId, attachmentId }), 422, 'fileId');
  const { id } = await publishPayslip(admin, report, { fileId });
  assert.equal((await report.api.get(`/payslips/${id}`)).attachment.id, fileId);
});

test("a replacement keeps the payslip's currency", async () => {
  const { admin, report } = await createCompany(server);
  const { id } = await publishPayslip(admin, report);
  await admin.api.patch('/workspace', { currency: 'JPY' });
  await admin.api.patch(`/payslips/${id}`, RAISED);
  assertHas(await report.api.get(`/payslips/${id}`), { currency: 'EUR', net: '3499.50' });
});

test('a publisher sees which active members lack a payslip for a month', async () => {
  const { admin, report, manager, finance, outsider } = await createCompany(server);
  await admin.api.post(`/members/${outsider.id}/deactivate`);
  await publishPayslip(admin, report);
  await publishPayslip(admin, manager, { period: '2027-02' });
  assert.deepEqual(idsOf(await admin.api.get('/payslips/missing', { period: '2027-01' })), [
    admin.id,
    finance.id,
    manager.id,
  ]);
});

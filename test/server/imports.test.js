import assert from 'node:assert/strict';
import { AsyncLocalStorage } from 'node:async_hooks';
import { test } from 'node:test';
import pg from 'pg';
import { refused } from '../support/api.js';
import { assertHas, times } from '../support/assertions.js';
import { PAY, publishPayslip } from '../support/billing.js';
import { createCompany } from '../support/company.js';
import { importAs, previewAs, problemsIn, sheetOf } from '../support/imports.js';
import { jobsDone } from '../support/jobs.js';
import { inboxOf, pushedTo, toldTo } from '../support/notifications.js';
import { serverForFile } from '../support/server.js';
import { openSocket } from '../support/socket.js';
import { until } from '../support/until.js';

const request = new AsyncLocalStorage();
const server = await serverForFile({ middleware: [(req, res, next) => request.run(req.url, next)] });

const fileOf = (...lines) => lines.join('\n');
const MEMBERS = 'name,email,role,department,manager,annual';
const PAYSLIPS = 'email,gross,deductions,tax,net,month';

test('members get their manager, balances and invitation, once however often the file is sent', async () => {
  const { admin, manager } = await createCompany(server);
  const file = fileOf(
    MEMBERS,
    'Ann,ann@one.example,employee,Sales,bob@one.example,12.5',
    `Bob,bob@one.example,manager,,${manager.email},`,
  );
  assertHas(await previewAs(admin, 'members', file), { created: 2, skipped: 0, invalid: 0 });
  const outcomes = await Promise.all(times(3, () => importAs(admin, 'members', file)));
  assert.deepEqual(outcomes.map(({ created, skipped }) => `${created} ${skipped}`).sort(), [
    '0 2',
    '0 2',
    '2 0',
  ]);

  const [ann, bob] = (await admin.api.get('/members', { q: 'one.example' })).items;
  assertHas(ann, { department: 'Sales', managerId: bob.id, role: 'employee' });
  const totalsOf = async ({ api }, { id }) =>
    (await api.get('/leave/balances', { memberId: id })).items.map(({ daysTotal }) => daysTotal);
  assert.deepEqual(await totalsOf(admin, ann), ['12.50', '10.00', '30.00']);
  assert.deepEqual(await totalsOf(manager, bob), ['25.00', '10.00', '30.00']);
  await jobsDone(server);
  assert.equal(server.mailbox.unread.filter(({ to }) => to[0].endsWith('@one.example')).length, 2);
  const { items } = await admin.api.get('/audit', { action: 'members.imported' });
  assert.deepEqual(
    items.map(({ details }) => details),
    [{ created: 2, skipped: 0 }],
  );
});

test('invitations can wait, and a first name may have its own column', async () => {
  const { admin } = await createCompany(server);
  assertHas(
    await importAs(admin, 'members', fileOf('Nom;Prénom;Mail;Rôle', 'Roy;Cy;cy@two.example;finance'), {
      invite: false,
    }),
    { created: 1 },
  );
  await jobsDone(server);
  assertHas((await admin.api.get('/members', { q: 'two.example' })).items[0], { name: 'Cy Roy' });
  assert.ok(!server.mailbox.unread.some(({ to }) => to.includes('cy@two.example')));
});

test('one wrong row keeps every row out', async () => {
  const [{ admin, outsider }, rival] = [await createCompany(server), await createCompany(server)];
  await admin.api.post(`/members/${outsider.id}/deactivate`);
  const file = fileOf(
    MEMBERS,
    'Fine,a@x.example,employee,,b@x.example',
    'Loop,b@x.example,manager,,c@x.example',
    'Loop,c@x.example,manager,,b@x.example',
    'Self,d@x.example,manager,,d@x.example',
    `Left,e@x.example,employee,,${outsider.email}`,
    `Abroad,f@x.example,employee,,${rival.manager.email}`,
    'Typos,nobody,boss,,,1000',
    'Again,A@x.example,employee',
  );
  assert.deepEqual(problemsIn(await previewAs(admin, 'members', file)), [
    ...times(5, (index) => `${index + 3} manager`),
    '8 email',
    '8 role',
    '8 annual',
    '9 row',
  ]);
  const { fields } = await refused(importAs(admin, 'members', file), 422, 'import_rows');
  assert.equal(fields['8.role'], 'Line 8: Choose one of: Employee, Manager, Finance, Administrator.');
  assert.deepEqual((await admin.api.get('/members', { q: 'x.example' })).items, []);
});

test('assets with no serial number are not imported twice, even after changing hands', async () => {
  const { admin, manager, report } = await createCompany(server);
  const file = fileOf(
    'name,serial,holder,since',
    `Laptop,ab-1,${report.email},2024-03-15`,
    ...times(2, () => `Chair,,${report.email}`),
  );
  assertHas(await importAs(admin, 'assets', file), { created: 3 });
  assert.deepEqual(
    (await inboxOf(report)).items.map(({ body }) => body),
    ['3 items'],
  );
  const [chair, , laptop] = (await report.api.get('/assets')).items;
  assert.equal(laptop.assignedAt, '2024-03-14T23:00:00.000Z');

  await admin.api.patch(`/assets/${chair.id}`, { assignedTo: manager.id });
  assertHas(await importAs(admin, 'assets', fileOf(file.toUpperCase(), `Chair,,${report.email}`)), {
    created: 1,
    skipped: 3,
  });
});

test('an asset that has changed hands answers for one row, in an old file or an updated one', async () => {
  const { admin, manager, report } = await createCompany(server);
  const stools = (...holders) =>
    importAs(
      admin,
      'assets',
      fileOf('name,holder', ...holders.map((holder) => `Stool,${holder?.email ?? ''}`)),
    );
  await stools(report, null);
  for (const { id, assignedTo } of (await admin.api.get('/assets')).items)
    await admin.api.patch(`/assets/${id}`, { assignedTo: assignedTo ? manager.id : report.id });

  assertHas(await stools(report, null), { created: 0 });
  assertHas(await stools(report, manager), { created: 0 });
  assertHas(await stools(manager, report, null), { created: 1, skipped: 2 });
  assertHas(await stools(manager, report, null), { created: 0 });
});

test("assets are imported within the importer's scope", async () => {
  const { admin, manager, report, outsider } = await createCompany(server);
  const file = fileOf('name,holder', `Saw,${report.email}`, `Saw,${outsider.email}`, 'Saw');
  await refused(previewAs(manager, 'assets', file), 403);
  await admin.api.put('/permissions/manager/assets', { canEdit: true });
  assert.deepEqual(problemsIn(await previewAs(manager, 'assets', file)), ['3 assignedTo', '4 assignedTo']);
  await importAs(admin, 'assets', file);
  assertHas(await previewAs(manager, 'assets', file), { skipped: 1, invalid: 2 });
});

test('payslips follow the rules of a single one', async () => {
  const { admin, manager, report, finance } = await createCompany(server);
  const file = fileOf(
    PAYSLIPS,
    `${report.email},9,1,1,8`,
    `${manager.email},0.001,0,0,0.001`,
    `${finance.email},9,1,1,7,2027-02`,
    'who@x.example,9,1,1,7',
  );
  assert.deepEqual(problemsIn(await previewAs(admin, 'payslips', file, { period: '2027-01' })), [
    '2 net',
    '3 gross',
    '4 period',
    '5 email',
  ]);
  await refused(importAs(admin, 'payslips', fileOf(PAYSLIPS, `${report.email},9,1,1,7`)), 422, 'period');
});

test('imported payslips reach their owners, and no reply tells of stored figures', async () => {
  const { admin, manager, report } = await createCompany(server);
  await publishPayslip(admin, report);
  const socket = await openSocket(manager.api);
  const file = fileOf(
    PAYSLIPS,
    `${report.email},9,1,1,7,2027-01`,
    `${manager.email},3000.5,600,200,2200.5,01/2027`,
  );
  const outcome = await importAs(admin, 'payslips', file);
  assertHas(outcome, { created: 1, skipped: 1 });
  assert.ok(!JSON.stringify(outcome).includes(PAY.net));
  assert.doesNotMatch(JSON.stringify(await admin.api.get('/audit')), /2200\.5/);
  assertHas((await report.api.get('/payslips')).items[0], { net: PAY.net });
  assertHas((await manager.api.get('/payslips')).items[0], { period: '2027-01', net: '2200.50' });
  assert.deepEqual(await toldTo(manager), ['Your payslip is ready']);
  assert.equal((await until(() => pushedTo(socket)[0])).body, 'For January 2027');
});

test('a long file takes as many statements as a short one', async (t) => {
  const { admin } = await createCompany(server);
  const { query } = pg.Client.prototype;
  let statements = 0;
  t.mock.method(pg.Client.prototype, 'query', function counted(...given) {
    // Events leave after the commit, in batches, and a new connection sets itself up.
    if (request.getStore()?.includes('/import') && !/pg_notify|pg_type|^SET/.test(given[0].text ?? given[0]))
      statements += 1;
    return query.apply(this, given);
  });

  async function statementsFor(count) {
    const rows = (line) => times(count, (index) => line(`${index}@of${count}.example`));
    await admin.api.get('/me');
    statements = 0;
    await importAs(admin, 'members', fileOf(MEMBERS, ...rows((email) => `A,${email},employee,,,3`)), {
      invite: false,
    });
    await importAs(admin, 'assets', fileOf('name,holder', ...rows((email) => `Badge,${email}`)));
    assertHas(
      await importAs(admin, 'payslips', fileOf(PAYSLIPS, ...rows((email) => `${email},9,1,1,7,2027-01`))),
      { created: count },
    );
    return statements;
  }

  const few = await statementsFor(2);
  assert.ok(few > 0);
  assert.equal(await statementsFor(600), few);
});

test('the heading of a section does not become an asset', async () => {
  const { admin } = await createCompany(server);
  const doubted = async (...lines) =>
    problemsIn(await previewAs(admin, 'assets', fileOf('name,serial', ...lines)));
  assert.deepEqual(await doubted('Laptops,', 'ThinkPad,A1', 'Phones,', 'Pixel,B2'), ['2 row', '4 row']);
  assert.deepEqual(await doubted('ThinkPad,A1', 'FURNITURE,', 'Chair,', 'Tools:,', 'Saw,'), [
    '3 row',
    '5 row',
  ]);
  assert.deepEqual(await doubted('ThinkPad,A1', '', 'Phones,', 'Pixel,B2'), ['4 row']);
  assert.deepEqual(await doubted('Chair,', 'ThinkPad,A1', 'Desk,', 'Lamp,', 'GOPRO,-', 'Pixel,B2'), []);

  const rows = [['Name', 'Serial number'], ['Laptops'], ['ThinkPad', 'A1'], ['Chair']];
  const sheet = await sheetOf(rows, (each) => each.mergeCells('A2:B2'));
  assertHas(await previewAs(admin, 'assets', sheet), { created: 2, invalid: 0 });
});

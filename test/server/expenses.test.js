import assert from 'node:assert/strict';
import { test } from 'node:test';
import { MIB } from '@cadran/common/limits.js';
import { everyItem, idsOf, refused } from '../support/api.js';
import { assertHas } from '../support/assertions.js';
import { askForShift } from '../support/attendance.js';
import { createCompany } from '../support/company.js';
import { actOn, addExpense, approvedExpense, inDays, submitExpense } from '../support/expenses.js';
import { inboxOf, toldTo } from '../support/notifications.js';
import { isUpright, PORTRAIT_HEIC } from '../support/photos.js';
import { serverForFile } from '../support/server.js';
import { openSocket } from '../support/socket.js';
import { DOT_PNG, download, upload } from '../support/uploads.js';

const server = await serverForFile({ mail: false });

const edit = ({ api }, { id }, changes) => api.patch(`/expenses/${id}`, changes);
const read = ({ api }, { id }) => api.get(`/expenses/${id}`);
const receiptOf = async (member, name = 'Till.png', bytes = DOT_PNG) =>
  (await upload(member, name, bytes)).id;
const pdfOf = (size) => Buffer.from('%PDF-1.7\n'.padEnd(size));

test('an expense with a receipt is submitted and approved, and each side is told in their language', async () => {
  const { manager, report } = await createCompany(server);
  await report.api.patch('/me', { locale: 'fr' });
  const draft = await addExpense(report, { amount: '1234.5', receiptId: await receiptOf(report) });
  assertHas(draft, { status: 'draft', amount: '1234.50', recurrence: 'none', nextDate: null });

  const shift = await askForShift(report);
  await actOn(report, draft, 'submit');
  const queue = await manager.api.get('/approvals');
  assert.deepEqual(idsOf(queue), [shift.id, draft.id]);
  assert.equal((await manager.api.get('/home')).pendingApprovals, 2);
  for (const path of ['/approvals', '/requests'])
    assert.deepEqual(idsOf(await manager.api.get(path, { requestType: 'leave,expense' })), [draft.id]);
  await refused(manager.api.get('/approvals', { requestType: 'holiday' }), 422, 'requestType');
  assert.deepEqual((await download(server, queue.items[1].receipt.url)).bytes, DOT_PNG);
  assertHas((await inboxOf(manager)).items[0], {
    title: 'Hélène Roux submitted an expense',
    body: '€1,234.50 on 5 January',
  });

  assertHas(await actOn(manager, draft, 'approve'), { status: 'approved', decidedByName: 'Marc Morel' });
  assertHas((await inboxOf(report)).items[0], {
    title: 'Marc Morel a accepté votre dépense',
    body: '1\u202f234,50\u00a0€ le 5 janvier',
  });
});

test('an amount is over 0, at most 100,000, and no finer than its currency', async () => {
  const { report } = await createCompany(server);
  for (const amount of ['0', '0.00', '-1', '100000.01', '1.005', '1e3', '12,50', 12.5])
    await refused(addExpense(report, { amount }), 422, 'amount');
  for (const [amount, currency, stored] of [
    ['0.01', 'EUR', '0.01'],
    ['100000', 'JPY', '100000'],
    ['1.005', 'kwd', '1.005'],
  ])
    assert.equal((await addExpense(report, { amount, currency })).amount, stored);
  await refused(addExpense(report, { currency: 'ABC' }), 422, 'currency');
  await refused(edit(report, await addExpense(report), { currency: 'JPY' }), 422, 'amount');
});

test('a date lies at most 5 years back and a year ahead', async () => {
  const { report } = await createCompany(server);
  const expense = await addExpense(report, { date: inDays(360) });
  await edit(report, expense, { date: inDays(-1820) });
  assert.match((await refused(addExpense(report, { date: inDays(370) }), 422)).fields.date, /a year ahead/);
  assert.match(
    (await refused(edit(report, expense, { date: inDays(-1830) }), 422)).fields.date,
    /5 years ago/,
  );
});

test("its author's text can be sent as `note`", async () => {
  const { report } = await createCompany(server);
  const expense = await addExpense(report, { note: 'Taxi' });
  assert.equal(expense.reason, 'Taxi');
  assertHas(await edit(report, expense, { note: 'Train' }), { reason: 'Train', note: null });
});

test("a draft is its author's alone, in every route, event and link", async () => {
  const { admin, manager, finance, report } = await createCompany(server);
  const others = [admin, manager, finance];
  const [own, ...sockets] = await Promise.all([report, ...others].map(({ api }) => openSocket(api)));
  const draft = await addExpense(report, { receiptId: await receiptOf(report), reason: 'Secret' });
  await edit(report, draft, { amount: '13' });
  await own.hears('expenses', draft.id);
  assert.deepEqual(idsOf(await report.api.get('/requests')), []);

  for (const other of others) {
    const { api } = other;
    for (const query of [{}, { status: 'draft' }, { memberId: report.id }, { q: 'secret' }]) {
      for (const path of ['/expenses', '/expenses/totals'])
        assert.deepEqual((await api.get(path, query)).items, []);
      assert.doesNotMatch(await api.get('/expenses/export', { status: 'draft', ...query }), /Secret/);
    }
    for (const path of ['/requests', '/approvals', '/notifications'])
      assert.deepEqual(idsOf(await api.get(path)), []);
    for (const verb of ['approve', 'reject', 'submit', 'withdraw'])
      await refused(actOn(other, draft, verb), 404);
    await refused(read(other, draft), 404);
    await refused(edit(other, draft, { amount: '1' }), 404);
    await refused(api.delete(`/expenses/${draft.id}`), 404);
    await refused(api.get(`/attachments/${draft.receiptId}`), 404);
    await refused(api.post('/expenses/export', { expenseIds: [draft.id] }), 422);
  }
  assert.deepEqual(idsOf(await admin.api.get('/audit', { recordId: draft.id })), []);

  const later = await submitExpense(report, { amount: '13' });
  assert.equal((await read(manager, later)).possibleDuplicate, false);
  for (const socket of sockets) {
    await socket.hears('expenses', later.id);
    assert.equal(socket.heard('expenses', draft.id), false);
  }
});

test('a withdrawn expense is a draft again, and what the approver held of it is gone', async () => {
  const { manager, report } = await createCompany(server);
  const sent = await submitExpense(report, { receiptId: await receiptOf(report) });
  const { receipt } = await read(manager, sent);
  await refused(report.api.delete(`/expenses/${sent.id}`), 409, 'expense_submitted');
  assertHas(await actOn(report, sent, 'withdraw'), { status: 'draft', askedAt: null });
  assert.deepEqual(await toldTo(manager), []);
  for (const link of [receipt.url, receipt.thumbnailUrl, receipt.previewUrl])
    assert.equal((await download(server, link)).status, 404);
});

test('an approver who read one amount does not approve another', async () => {
  const { manager, report } = await createCompany(server);
  const seen = await read(manager, await submitExpense(report));
  await refused(edit(report, seen, { amount: '900' }), 409, 'expense_submitted');
  await actOn(report, seen, 'withdraw');
  const { askedAt } = await edit(report, seen, { amount: '900', submit: true });
  await refused(actOn(manager, seen, 'approve', { askedAt: seen.askedAt }), 409, 'request_changed');
  assertHas(await actOn(manager, seen, 'approve', { askedAt }), { status: 'approved', amount: '900.00' });
});

test('a rejected expense is corrected and sent again, and an approved one cannot change', async () => {
  const { admin, manager, report } = await createCompany(server);
  const expense = await submitExpense(report);
  await refused(edit(admin, expense, { amount: '1' }), 403, 'others_expense');
  const { decidedAt } = await actOn(manager, expense, 'reject', { note: 'No receipt' });
  const correction = { amount: '11', receiptId: await receiptOf(report) };
  assertHas(await edit(report, expense, correction), { status: 'draft', note: 'No receipt' });
  assertHas(await actOn(report, expense, 'submit'), { status: 'submitted', note: null, decidedAt: null });
  for (const verb of ['withdraw', 'submit']) await actOn(report, expense, verb);
  assertHas((await admin.api.get('/approvals')).items[0], {
    rejectedByName: 'Marc Morel',
    rejectedAt: decidedAt,
    rejectionNote: 'No receipt',
  });

  await actOn(manager, expense, 'approve');
  for (const changes of [{ amount: '99' }, { receiptId: null }, { reason: 'x' }, { recurrence: 'weekly' }])
    await refused(edit(report, expense, changes), 409, 'expense_approved');
  await refused(report.api.delete(`/expenses/${expense.id}`), 409, 'expense_approved');
  for (const verb of ['submit', 'withdraw']) await refused(actOn(report, expense, verb), 409);
  await refused(actOn(manager, expense, 'reject'), 409, 'already_decided');
  assertHas(await edit(report, expense, { ...correction, submit: true }), {
    status: 'approved',
    amount: '11.00',
  });
});

test("nobody approves their own expense or another team's", async () => {
  const { manager, finance, outsider } = await createCompany(server);
  const [own, theirs] = [await submitExpense(manager), await submitExpense(outsider)];
  assert.deepEqual(idsOf(await manager.api.get('/approvals')), []);
  assert.equal((await manager.api.get('/home')).pendingApprovals, 0);
  await refused(actOn(manager, own, 'approve'), 403, 'own_decision');
  await refused(actOn(manager, theirs, 'approve'), 404);
  assert.deepEqual(idsOf(await finance.api.get('/approvals')), [own.id, theirs.id]);
});

test('a second claim for the same amount and date is pointed out', async () => {
  const { manager, report, outsider } = await createCompany(server);
  await submitExpense(outsider);
  assert.equal((await approvedExpense(report, manager)).possibleDuplicate, false);
  assert.equal((await submitExpense(report, { currency: 'USD' })).possibleDuplicate, false);
  assert.equal((await read(manager, await submitExpense(report))).possibleDuplicate, true);
});

test('a receipt is an image or a PDF of at most 10 MB, by its content, and serves once', async () => {
  const { report, outsider } = await createCompany(server);
  const { receiptId: used } = await addExpense(report, {
    receiptId: await receiptOf(report, 'Hotel.pdf', pdfOf(10 * MIB)),
  });
  const unfit = [
    used,
    await receiptOf(report, 'Hotel.pdf', pdfOf(10 * MIB + 1)),
    await receiptOf(report, 'Till.png', 'Not a picture'),
    await receiptOf(outsider),
  ];
  const draft = await addExpense(report, { receiptId: await receiptOf(report) });
  for (const receiptId of unfit) await refused(edit(report, draft, { receiptId }), 422, 'receiptId');
  assert.equal((await download(server, draft.receipt.url)).status, 200);

  const replaced = await edit(report, draft, { receiptId: await receiptOf(report, 'Better.png') });
  assert.equal(replaced.receipt.name, 'Better.png');
  assert.equal((await download(server, draft.receipt.url)).status, 404);
});

test('a receipt photographed as HEIC reaches the approver upright, in a format that every device shows', async () => {
  const { manager, report } = await createCompany(server);
  await submitExpense(report, { receiptId: await receiptOf(report, 'IMG_1.HEIC', PORTRAIT_HEIC) });
  const [{ receipt }] = (await manager.api.get('/approvals')).items;
  for (const link of [receipt.thumbnailUrl, receipt.imageUrl]) {
    const { headers, bytes } = await download(server, link);
    assert.deepEqual([headers.get('content-type'), await isUpright(bytes)], ['image/webp', true]);
  }
});

test('the administrator changes the categories, and earlier expenses keep theirs', async () => {
  const { admin, finance, report, workspace } = await createCompany(server);
  assert.deepEqual(workspace.expenseCategories, [
    'travel',
    'meals',
    'lodging',
    'supplies',
    'software',
    'other',
  ]);
  const earlier = await addExpense(report);
  const set = ({ api }, expenseCategories) => api.patch('/workspace', { expenseCategories });
  await refused(set(finance, ['Tolls']), 403);
  await refused(set(admin, []), 422, 'expenseCategories');
  assertHas(await set(admin, [' Tolls', 'Déplacement', 'tolls', 'travel']), {
    expenseCategories: ['Tolls', 'travel'],
  });

  await refused(addExpense(report), 422, 'category');
  assertHas(await addExpense(report, { category: 'Tolls' }), { category: 'Tolls' });
  assertHas(await edit(report, earlier, { category: 'meals', amount: '9', submit: true }), {
    category: 'meals',
    status: 'submitted',
  });
});

test('the list runs from the latest date, page after page, and takes filters', async () => {
  const { manager, report } = await createCompany(server);
  const taxi = await submitExpense(report, {
    date: '2027-01-02',
    category: 'travel',
    reason: 'Taxi à l’aéroport',
  });
  const hotel = await approvedExpense(report, manager, {
    date: '2027-01-07',
    amount: '240',
    currency: 'CHF',
  });
  const own = await addExpense(manager, { date: '2027-01-04' });
  for (const [query, expected] of [
    [{}, [hotel, own, taxi]],
    [{ status: 'draft,submitted' }, [own, taxi]],
    [{ memberId: report.id, reimbursed: false }, [hotel, taxi]],
    [{ reimbursed: true }, []],
    [{ from: '2027-01-04', to: '2027-01-04' }, [own]],
    [{ date: '2027-01-02' }, [taxi]],
    [{ category: 'travel' }, [taxi]],
    [{ currency: 'CHF' }, [hotel]],
    [{ q: 'AEROPORT taxi' }, [taxi]],
    [{ q: '240' }, [hotel]],
  ]) {
    const found = await everyItem(manager.api, '/expenses', { ...query, limit: 1 });
    assert.deepEqual(idsOf(found), idsOf({ items: expected }), JSON.stringify(query));
  }
});

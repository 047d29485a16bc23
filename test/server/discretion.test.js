// What a member may not see reaches neither a search nor the model, and an answer goes when its grounds do.
import assert from 'node:assert/strict';
import { test } from 'node:test';
import { MODULES, ROLES } from '@cadran/common/permissions.js';
import { TOPICS } from '../../server/features/assistant/topics/index.js';
import { refused } from '../support/api.js';
import { assertHas, times } from '../support/assertions.js';
import { askForShift, work } from '../support/attendance.js';
import { publishPayslip, sentInvoice } from '../support/billing.js';
import { channel, direct, say } from '../support/chat.js';
import { setClock } from '../support/clock.js';
import { createCompany, giveShift, grantEverywhere } from '../support/company.js';
import { addFile, addFolder, share, unshare } from '../support/drive.js';
import { addExpense, submitExpense } from '../support/expenses.js';
import { ask, confirm, publish } from '../support/knowledge.js';
import { askForLeave } from '../support/leave.js';
import { proposing } from '../support/model.js';
import { serverForFile } from '../support/server.js';

setClock('2027-03-10T18:00:00+01:00');
const server = await serverForFile();
const { model } = server;

// Each record has the word Quokka, which is searched for, and a marker that tells its kind.
const marked = (kind) => `Quokka zz${kind}`;
const FIGURES = {
  payslip: '7777.77',
  attendance: '07:13',
  shift: '05:47',
  leave: '2027-08-17',
  expense: '913.13',
};
const PRIVATE = ['direct', 'channel', 'file', 'folder', 'draft', 'payslip', 'question'];

/** Gives an `owner` a record of every kind, shared at most with a `friend`. */
async function plant(company, owner, friend) {
  const { admin } = company;
  const { api } = owner;
  for (const kind of ['task', 'ticket']) {
    const { id } = await api.post(`/${kind}s`, { title: marked(kind) });
    await api.post(`/${kind}s/${id}/comments`, { body: marked('comment') });
    owner[`${kind}Id`] = id;
  }
  await api.post('/projects', { name: marked('project') });
  await api.post('/meetings', { title: marked('meeting'), start: '2027-03-11T10:00:00Z' });
  await admin.api.post('/assets', { name: marked('asset'), assignedTo: owner.id });
  await publish(owner, marked('article'), marked('article'));
  await sentInvoice(owner, { client: marked('invoice') });
  await submitExpense(owner, { amount: FIGURES.expense });
  await addExpense(owner, { reason: marked('draft') });
  await askForLeave(owner, FIGURES.leave);
  await giveShift(company, owner, FIGURES.shift, '17:00');
  await askForShift(owner, { date: '2027-03-20' });
  await work(owner, `2027-03-09T${FIGURES.attendance}:00+01:00`, '2027-03-09T16:00:00+01:00');
  await publishPayslip(admin, owner, {
    gross: FIGURES.payslip,
    deductions: '0',
    tax: '0',
    net: FIGURES.payslip,
  });
  await addFile(owner, marked('file'), await addFolder(owner, marked('folder')));
  await say(owner, await direct(owner, friend), marked('direct'));
  owner.conversationId = (
    await say(owner, await channel(owner, [friend], { name: marked('channel') }), 'Quokka')
  ).conversationId;
  await ask(owner, marked('question'));
}

/** The kinds of planted record that reach a member or their model, which asks for everything. */
async function kindsReaching(member, owner) {
  const told = [
    await member.api.get('/search', { q: 'quokka', limit: 200 }),
    await member.api.get('/assistant'),
  ];
  const subjects = ['taskId', 'ticketId', 'conversationId'].map((field) => [[], { [field]: owner[field] }]);
  for (const [topics, about] of [...Object.keys(TOPICS).map((topic) => [[topic]]), ...subjects]) {
    const answer = {
      ...proposing('task', 'Look', { people: ['Quokka'], project: 'Quokka' }),
      sources: times(99, Number),
    };
    model.script({ plan: { topics, searches: ['quokka'] }, answer });
    told.push(
      await ask(member, 'Tell me of Quokka', about).catch(({ status }) => assert.equal(status, 404)),
      model.heard(),
    );
  }
  await server.sql('DELETE FROM rate_limits');
  const text = JSON.stringify(told);
  const kinds = [...text.matchAll(/zz([a-z]+)/g)].map(([, kind]) => kind);
  return [
    ...new Set([...kinds, ...Object.keys(FIGURES).filter((kind) => text.includes(FIGURES[kind]))]),
  ].sort();
}

test('a marker in every kind of record reaches its owner, and no role that may not see it', async (t) => {
  const [company, rival] = [await createCompany(server), await createCompany(server)];
  const { admin, hire } = company;
  const owner = await hire({ name: marked('person'), role: 'admin' });
  await plant(company, owner, await hire());
  const reaching = (member) => kindsReaching(member, owner);
  const members = {
    employee: company.outsider,
    manager: company.manager,
    finance: company.finance,
    admin: await hire({ role: 'admin' }),
  };

  const shared = ['article', 'person'];
  const toFinance = [...shared, 'expense', 'invoice', 'project'];
  const toAdmin = [...toFinance, 'comment', 'leave', 'task', 'ticket'];
  assert.deepEqual(
    await reaching(owner),
    [...toAdmin, ...PRIVATE, 'asset', 'attendance', 'meeting', 'shift'].sort(),
  );
  assert.deepEqual(await reaching(rival.admin), []);

  const visible = { employee: shared, manager: shared, finance: toFinance, admin: toAdmin };
  for (const role of ROLES)
    await t.test(`as ${role}`, async () =>
      assert.deepEqual(await reaching(members[role]), visible[role].toSorted()),
    );

  await t.test('with every scope at its widest', async () => {
    await grantEverywhere(company, 'manager', { scope: 'all', canEdit: true, canApprove: true });
    assert.deepEqual(
      (await reaching(members.manager)).filter((kind) => PRIVATE.includes(kind)),
      ['file', 'folder'],
    );
  });

  for (const role of ROLES)
    await t.test(
      `as ${role}, narrowed to their own and then to nothing, whatever they were told before`,
      async () => {
        await grantEverywhere(company, role, { scope: 'own' });
        assert.deepEqual(await reaching(members[role]), []);
        for (const module of MODULES.filter((each) => each !== 'assistant'))
          await admin.api.put(`/permissions/${role}/${module}`, { scope: 'none' });
        assert.deepEqual(await reaching(members[role]), []);
      },
    );
});

test('an employee who searches or asks for a colleague’s ticket gets no hit, no title and no count', async () => {
  const { report, outsider } = await createCompany(server);
  async function told() {
    model.script({
      plan: { topics: ['tickets'], searches: ['harassment', '#1'] },
      answer: { answer: 'None.' },
    });
    await ask(outsider, 'Is there a ticket on harassment?');
    await outsider.api.delete('/assistant');
    return [await outsider.api.get('/search', { q: 'harassment' }), model.heard()];
  }
  const before = await told();
  const { id: ticketId } = await report.api.post('/tickets', { title: 'Harassment by a colleague' });
  assert.deepEqual(await told(), before);
  assert.deepEqual(before[0], { items: [], nextCursor: null, moreOf: [] });
  await refused(ask(outsider, 'Summarise', { ticketId }), 404);
});

test('an answer, and those that follow from it, are hidden and forgotten once its record is out of sight', async () => {
  const { report, outsider } = await createCompany(server);
  const folder = await addFolder(outsider, marked('folder'));
  await share(outsider, folder, report);
  model.script({ plan: { topics: [], searches: ['quokka'] }, answer: { answer: marked('folder') } });
  await ask(report, 'Which folder?');
  model.script({ answer: proposing('task', marked('folder')) });
  const following = await ask(report, 'Make it a task');

  await unshare(outsider, folder, report);
  for (const exchange of (await report.api.get('/assistant')).items)
    assertHas(exchange, { answer: null, sources: [], proposedAction: null });
  await refused(confirm(report, following), 409);
  model.script();
  assert.ok((await ask(report, 'And now?')).answer);
  assert.doesNotMatch(model.heard(), /zzfolder/);
});

test('access that ends while the model is thinking ends for its answer too', async () => {
  const { admin, report, outsider } = await createCompany(server);
  await publish(admin, marked('article'));
  const after = (change) => ({ answer: () => change().then(() => ({ answer: marked('article') })) });
  model.script(after(() => admin.api.post(`/members/${outsider.id}/deactivate`)));
  await refused(ask(outsider, 'Quokka?'), 401);
  model.script(after(() => admin.api.put('/permissions/employee/articles', { scope: 'none' })));
  assert.equal((await ask(report, 'Quokka?')).answer, null);
});

test('deleting a task hides the answers that cite it, and a new subject does not rest on the old', async () => {
  const { admin, report } = await createCompany(server);
  const [cited, other] = await Promise.all(
    ['2027-03-11', '2027-03-12'].map((dueDate) => report.api.post('/tasks', { title: 'Sweep', dueDate })),
  );
  const article = await publish(admin, 'Brooms');
  const answers = async () =>
    (await Promise.all(asked.map(({ id }) => report.api.get(`/assistant/${id}`)))).map(
      ({ answer }) => answer,
    );
  model.script({ plan: { topics: ['tasks'], searches: [] }, answer: { answer: 'Sweep.', sources: [2] } });
  const asked = [await ask(report, 'What is due, and where are the brooms?')];
  model.script({ plan: { topics: [], searches: [], newSubject: true }, answer: { answer: 'Dear Sir' } });
  asked.push(await ask(report, 'Draft a letter'));

  await report.api.delete(`/tasks/${other.id}`);
  assert.deepEqual(await answers(), ['Sweep.', 'Dear Sir']);
  await report.api.delete(`/tasks/${cited.id}`);
  assert.deepEqual(await answers(), [null, 'Dear Sir']);
  await admin.api.delete(`/articles/${article.id}`);
  assert.deepEqual(await answers(), [null, 'Dear Sir']);
});

test('an answer goes with a comment that it drew on', async () => {
  const { manager, report } = await createCompany(server);
  const task = await report.api.post('/tasks', { title: 'Review' });
  const comment = await manager.api.post(`/tasks/${task.id}/comments`, { body: 'His salary is 51,000' });
  model.script({ plan: { topics: [], searches: [] }, answer: { answer: 'He earns 51,000.' } });
  const { id } = await report.api.post('/assistant', { prompt: 'Summarise', taskId: task.id });
  assertHas(await report.api.get(`/assistant/${id}`), { answer: 'He earns 51,000.' });
  await manager.api.delete(`/tasks/comments/${comment.id}`);
  assertHas(await report.api.get(`/assistant/${id}`), { answer: null });
});

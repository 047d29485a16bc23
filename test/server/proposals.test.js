import assert from 'node:assert/strict';
import { test } from 'node:test';
import { dateMeant } from '../../server/features/assistant/dates.js';
import { refused } from '../support/api.js';
import { assertHas, times } from '../support/assertions.js';
import { setClock } from '../support/clock.js';
import { createCompany } from '../support/company.js';
import { everyRow } from '../support/database.js';
import { ask, confirm } from '../support/knowledge.js';
import { proposing } from '../support/model.js';
import { serverForFile } from '../support/server.js';

// Already Wednesday in Paris.
setClock('2027-03-09T23:30:00Z');
const server = await serverForFile();

function propose(member, ...proposal) {
  server.model.script({ answer: proposing(...proposal) });
  return ask(member);
}

test('dates are worked out from words in either language, and never guessed', () => {
  const meant = {
    '2027-03-10': ['today', 'aujourd’hui', 'Wednesday'],
    '2027-03-11': ['tomorrow', 'Demain matin', 'Thursday 2027-03-11', '2027-03-11T00:00:00Z'],
    '2027-03-12': [
      'Friday',
      'by friday',
      'vendredi prochain',
      'après-demain',
      'in 2 days',
      'March 12th',
      'le 12 mars',
    ],
    '2028-01-01': ['1er janvier', '1 January 2028'],
    '2027-03-17': ['next Wednesday', 'in a week', 'dans 7 jours'],
  };
  for (const [date, ways] of Object.entries(meant))
    for (const said of ways) assert.equal(dateMeant(said, '2027-03-10'), date, said);
  for (const said of ['soon', '03/04/2027', '2027-02-30', 'last Friday'])
    assert.equal(dateMeant(said, '2027-03-10'), undefined);
});

test('a proposal has its people, project and date resolved, and writes nothing until it is confirmed', async () => {
  const { manager, report } = await createCompany(server);
  const project = await manager.api.post('/projects', { name: 'Hôtel du Parc' });
  const written = async () =>
    (await everyRow(server)).filter((row) => !/^(assistant_requests|rate_limits) /.test(row));
  const before = await written();
  const said = {
    people: ['helene'],
    due: 'tomorrow',
    project: 'hotel',
    priority: 'high',
    description: 'Two coils.',
  };
  const exchange = await propose(manager, 'task', 'Order wire', said);
  const fields = {
    ...{ title: 'Order wire', description: 'Two coils.', priority: 'high' },
    ...{ assigneeId: report.id, dueDate: '2027-03-11', projectId: project.id },
  };
  assertHas(exchange.proposedAction, { type: 'task', fields, doubts: {}, recordId: null });
  assert.deepEqual(await written(), before);

  const task = await confirm(manager, exchange);
  assertHas(await report.api.get(`/tasks/${task.id}`), { ...fields, createdById: manager.id });
  assert.equal((await report.api.get('/notifications')).items[0].type, 'task_assigned');
});

for (const [type, field] of Object.entries({ task: 'title', ticket: 'title', project: 'name' })) {
  test(`a ${type} is created once however often it is confirmed, with the member’s changes`, async () => {
    const { manager } = await createCompany(server);
    const exchange = await propose(manager, type, 'Lobby');
    await refused(confirm(manager, exchange, { [field]: ' ' }), 422, field);
    const records = await Promise.all(times(12, () => confirm(manager, exchange, { [field]: 'Hall' })));
    records.push(await confirm(manager, exchange, { [field]: 'Too late' }));
    const { items } = await manager.api.get(`/${type}s`);
    assert.deepEqual(
      items.map((item) => item[field]),
      ['Hall'],
    );
    assert.deepEqual([...new Set(records.map(({ id }) => id))], [items[0].id]);
    const { proposedAction } = await manager.api.get(`/assistant/${exchange.id}`);
    assert.deepEqual([proposedAction.recordId, proposedAction.fields[field]], [items[0].id, 'Hall']);
  });
}

test('confirming again does not bring back a task that has been deleted', async () => {
  const { report } = await createCompany(server);
  const exchange = await propose(report, 'task', 'Sweep');
  await report.api.delete(`/tasks/${(await confirm(report, exchange)).id}`);
  await refused(confirm(report, exchange), 404);
  assert.deepEqual((await report.api.get('/tasks')).items, []);
});

test('what is ambiguous, unknown or out of reach is left out, and the card says so', async () => {
  const { admin, report, outsider, hire } = await createCompany(server);
  await hire({ name: 'Hélène Vidal' });
  await admin.api.post('/projects', { name: 'Merger' });
  const { proposedAction: task } = await propose(admin, 'task', 'x'.repeat(300), {
    people: ['Hélène'],
    due: 'soon',
  });
  assertHas(task.fields, { title: `${'x'.repeat(254)}…`, assigneeId: admin.id, dueDate: null });
  assert.deepEqual(task.doubts, {
    assigneeId: 'More than one is called “Hélène”. Choose the right one.',
    dueDate: '“soon” could not be used, and was left out.',
  });

  const { proposedAction: ticket } = await propose(admin, 'ticket', 'Leak', { people: ['Omar'] });
  assert.deepEqual(Object.values(ticket.doubts), ['“Omar” could not be used, and was left out.']);
  const { proposedAction: late } = await propose(admin, 'task', 'Sweep', { due: '2024-01-15' });
  assert.deepEqual(late.doubts, { dueDate: 'This due date has already passed.' });

  const own = await propose(report, 'task', 'Sweep', { people: ['Omar'], project: 'Merger' });
  assertHas(own.proposedAction.fields, { assigneeId: report.id, projectId: null });
  assert.deepEqual(Object.keys(own.proposedAction.doubts).sort(), ['assigneeId', 'projectId']);
  await refused(confirm(report, own, { assigneeId: outsider.id }), 422, 'assigneeId');
  await refused(confirm(report, own, { budget: '5' }), 422, 'budget');

  for (const [budget, meant] of Object.entries({
    '12 000,50': '12000.50',
    '12,000': null,
    '€5,000.00': '5000.00',
    '5000 USD': null,
    1.234: null,
    lots: null,
  })) {
    const { fields, doubts } = (await propose(admin, 'project', 'Hall', { people: ['Omar', 'me'], budget }))
      .proposedAction;
    assert.deepEqual(
      [fields.budget, fields.memberIds, 'budget' in doubts],
      [meant, [admin.id, outsider.id], !meant],
    );
  }
});

test('it takes the ordinary permission, when proposing and again when confirming', async () => {
  const { admin, report } = await createCompany(server);
  const forbidden = await propose(report, 'project', 'Mine');
  assertHas(forbidden, {
    proposedAction: null,
    answer: 'Your role does not allow creating this, so I cannot prepare it.',
  });
  await refused(confirm(report, forbidden), 409, 'nothing_proposed');

  const exchange = await propose(report, 'task', 'Sweep');
  await refused(confirm(admin, exchange), 404);
  await admin.api.put('/permissions/employee/tasks', { canEdit: false });
  await refused(confirm(report, exchange), 403);
});

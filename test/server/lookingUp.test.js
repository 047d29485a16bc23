// What the assistant is given for the searches that it asks for.
import assert from 'node:assert/strict';
import { test } from 'node:test';
import { times } from '../support/assertions.js';
import { channel, say } from '../support/chat.js';
import { createCompany } from '../support/company.js';
import { ask, publish } from '../support/knowledge.js';
import { serverForFile } from '../support/server.js';

const server = await serverForFile();
const { admin, report } = await createCompany(server);

async function notesFor(prompt, ...searches) {
  server.model.script({ plan: { topics: [], searches, newSubject: true } });
  await ask(admin, prompt);
  return server.model.requests.at(-1).messages.at(-1).content;
}

test('the article with the very title is read, and each cell of a table keeps its heading', async () => {
  for (const title of ['Pet policy', 'Privacy policy'])
    await publish(admin, title, 'This policy is a policy.');
  await publish(admin, 'IT policy', 'Grade|Car|Phone\n-|-|-\nJunior| |20');
  assert.match(await notesFor('What is our IT policy?', 'IT policy'), /Grade: Junior · Phone: 20\n/);
});

test('in a long article the rare word counts for more than the common ones', async () => {
  const common = 'How many days do we work? Five days; leave early on Friday.\n\n'.repeat(300);
  await publish(admin, 'Handbook', `${common}## Bereavement\n\nFour, paid.\n\n${common}`);
  assert.match(await notesFor('How many days of bereavement leave do I get?', 'bereavement'), /Four, paid\./);
});

test('a message comes whole with its replies, a ticket with its comments, and a person with their tasks', async () => {
  const talk = await channel(admin, [report]);
  await say(admin, talk, `About the brass fittings. ${'It is a long story. '.repeat(12)}Dupont or Martin?`);
  await say(report, talk, 'Dupont.');
  const { id } = await report.api.post('/tickets', { title: 'Brass press jams' });
  await admin.api.post(`/tickets/${id}/comments`, { body: 'A mechanic is coming.' });
  await report.api.post('/tasks', { title: 'Polish the shades' });
  const notes = await notesFor('Any news?', 'brass', 'Hélène');
  for (const given of [
    /Dupont or Martin\?\n.*Hélène Roux: Dupont\./,
    /A mechanic is coming/,
    /Polish the shades/,
  ])
    assert.match(notes, given);
});

test('it is told when a search found more than it is given', async () => {
  const add = (count) => Promise.all(times(count, () => admin.api.post('/tasks', { title: 'Quokka' })));
  await add(12);
  const all = await notesFor('Count them', 'quokka');
  assert.deepEqual([all.match(/Quokka/g).length, all.includes('There are more')], [12, false]);
  await add(4);
  assert.match(await notesFor('Count them', 'quokka'), /There are more/);
});

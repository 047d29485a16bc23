import { company, launch, sees, server, signIn, tap, type } from './support/phone.js';

test('a proposed ticket is edited in its own form, and raised by confirming it', async () => {
  const { api } = await signIn(company.outsider);
  server.model.script({
    answer: { answer: 'Here it is.', proposal: { type: 'ticket', title: 'Cold office' } },
  });
  launch('assistant');
  await type('Ask the assistant', 'Raise a ticket about the cold');
  await tap('Ask');
  await sees('Cold office');
  await tap('Edit');
  await type('Title', 'No heating upstairs');
  expect((await api.get('/tickets')).items).toEqual([]);
  await tap('Confirm');
  await sees('Open the ticket');
  expect((await api.get('/tickets')).items).toMatchObject([{ title: 'No heating upstairs' }]);
});

import assert from 'node:assert/strict';
import { test } from 'node:test';
import { openAppAs } from '../support/browser.js';
import { createCompany } from '../support/company.js';
import { serverForFile } from '../support/server.js';
import { DOT_PNG } from '../support/uploads.js';

const server = await serverForFile({ mail: false });

test('acceptance 7: an employee with the scope own opens Tickets and sees only their own', async (t) => {
  const { admin, report, outsider } = await createCompany(server);
  const raise = ({ api }, title) => api.post('/tickets', { title });
  await raise(report, 'Raised by her');
  await admin.api.patch(`/tickets/${(await raise(outsider, 'Assigned to her')).id}`, {
    assigneeId: report.id,
  });
  const hidden = await raise(outsider, 'A private matter');

  const app = await openAppAs(t, server, report);
  await app.choose('More', 'tab');
  await app.tap('Tickets');
  await app.sees('Raised by her');
  const cards = await app.page.getByRole('button', { name: /^#\d/ }).allInnerTexts();
  assert.deepEqual(
    cards.map((card) => card.slice(0, 2)),
    ['#2', '#1'],
  );
  await app.fill({ 'Words or a number': 'private' });
  await app.sees('No match');
  app.expectRefusal(404);
  await app.open(`tickets/${hidden.id}`);
  await app.sees('Not available');
});

test('a ticket with a photo goes from its reporter to resolution, each hearing of the other', async (t) => {
  const { admin, report } = await createCompany(server);
  const [reporter, handler] = [await openAppAs(t, server, report), await openAppAs(t, server, admin)];
  await reporter.open('tickets');
  await reporter.tap('New ticket');
  await reporter.fill({ Title: 'No heating' });
  await reporter.choose('Urgent');
  const choosing = reporter.page.waitForEvent('filechooser');
  await reporter.page.getByRole('group', { name: 'Attachments' }).getByRole('button').first().click();
  await (await choosing).setFiles({ name: 'Chaudière.png', mimeType: 'image/png', buffer: DOT_PNG });
  await reporter.sees(/^Chaudière/);
  await reporter.tap('Send ticket');
  await reporter.choose(/^#1 .*Alice Aubert/, 'button');

  await handler.choose(/1 unread/, 'button');
  await handler.text('Hélène Roux raised ticket #1').first().click();
  await handler.sees(/^Chaudière/);
  await handler.button('Start work').dblclick();
  await reporter.sees('Work started');
  await handler.fill({ 'Write a comment': 'It was a fuse' });
  await handler.tap('Send the comment');
  await reporter.sees('It was a fuse');
  await handler.tap('Resolve');
  await reporter.button('Reopen').waitFor();
  await reporter.tap('Close ticket');
  await handler.sees('Closed');
  const steps = await handler.page.getByRole('listitem').allInnerTexts();
  assert.deepEqual(
    steps.map((step) => step.match(/[A-Z].*/)[0]),
    ['Raised', 'Assigned to Alice Aubert', 'Work started', 'Resolved', 'Closed'],
  );
});

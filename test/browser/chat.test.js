import assert from 'node:assert/strict';
import { test } from 'node:test';
import { MINUTE } from '@cadran/common/time.js';
import { assertHas } from '../support/assertions.js';
import { bodiesOf, channel, direct, historyFor, say } from '../support/chat.js';
import { openChatAs } from '../support/chatting.js';
import { createCompany } from '../support/company.js';
import { toldTo } from '../support/notifications.js';
import { serverForFile } from '../support/server.js';
import { until } from '../support/until.js';
import { DOT_PNG } from '../support/uploads.js';

const server = await serverForFile({ mail: false });

test('acceptance 8: with the network off a message shows as pending, outlasts a reload, and goes once it is back', async (t) => {
  const { manager, report } = await createCompany(server);
  const talk = await direct(manager, report);
  await say(manager, talk, 'Where are you?');
  const app = await openChatAs(t, server, report, talk);
  await until(
    async () =>
      /threads.*Where are you/.test(await app.page.evaluate('Object.values(localStorage).join("\\n")')),
    'the thread to be saved',
  );
  await app.cutOff();
  await app.attach('Choose files', {
    name: 'Meter.txt',
    mimeType: 'text/plain',
    buffer: Buffer.from('4711'),
  });
  await app.write('In the basement');
  await app.write('Back soon');
  await app.fill({ Message: 'And also' });
  await app.page.reload();
  await app.sees('Where are you?');
  await app.hasTick('Back soon', 'Waiting to be sent');
  assert.equal(await app.field('Message').inputValue(), 'And also');

  app.reconnect();
  await app.hasTick('Back soon', 'Sent');
  const history = await historyFor(manager, talk);
  assert.deepEqual(bodiesOf(history), ['Where are you?', 'In the basement', 'Back soon']);
  assert.equal(history[1].attachments[0].name, 'Meter.txt');
});

test('acceptance 9: typing @helene offers both Hélènes, and the mention opens and tells the one picked', async (t) => {
  const { manager, report, hire } = await createCompany(server);
  const namesake = await hire({ name: report.name, department: 'Shipping' });
  const app = await openChatAs(t, server, manager, await channel(manager, [report, namesake]));
  await app.field('Message').pressSequentially('Thanks @helene');
  await app.page.getByRole('button', { name: /Hélène Roux.*Workshop/ }).waitFor();
  await app.choose(/Hélène Roux.*Shipping/, 'button');
  await app.page.keyboard.press('Enter');
  await app.hasTick('Thanks', 'Sent');

  await app.choose('@Hélène Roux', 'link');
  await app.sees(namesake.email);
  assert.deepEqual(
    [await toldTo(namesake), await toldTo(report)],
    [['Marc Morel mentioned you in Workshop'], []],
  );
});

test('a refused message stays with its reason until it is discarded, even once its channel has gone', async (t) => {
  const { admin, manager, report, outsider } = await createCompany(server);
  const [talk, team] = [await direct(report, outsider), await channel(manager, [report])];
  const app = await openChatAs(t, server, report, talk);
  app.expectRefusal('40[49]');
  await app.write('Hello');
  await app.hasTick('Hello', 'Sent');
  await app.cutOff();
  await app.write('Lunch?');
  await app.open(`chat/${team.id}`);
  await app.write('My long report');
  await admin.api.post(`/members/${outsider.id}/deactivate`);
  await manager.api.patch(`/conversations/${team.id}`, { removeMemberIds: [report.id] });

  app.reconnect();
  await app.open('chat');
  await app.sees('Your message was not sent');
  await app.sees('My long report');
  await app.row('Omar Oudin').click();
  await app.sees('Not sent. This person is no longer in the workspace.');
  await app.message('Lunch?').getByRole('button', { name: 'Discard' }).click();
  await app.message('Lunch?').waitFor({ state: 'detached' });
});

test('a denied camera or microphone is explained', async (t) => {
  const { manager, report } = await createCompany(server);
  const app = await openChatAs(t, server, report, await direct(report, manager), {
    permissions: ['clipboard-read'],
  });
  for (const [button, device] of [
    ['Take a photo', 'camera'],
    ['Record a voice note', 'microphone'],
  ]) {
    await app.tap(button);
    await app.sees(`Cadran cannot use the ${device}`);
    await app.tap('Close');
  }
});

test('a voice note that is cancelled is not sent, and one left running stops at five minutes', async (t) => {
  const { manager, report } = await createCompany(server);
  const talk = await direct(report, manager);
  const app = await openChatAs(t, server, report, talk);
  await app.tap('Record a voice note');
  await app.sees('0:01');
  await app.tap('Discard the voice note');
  await app.tap('Record a voice note');
  await app.sees('0:01');
  await app.page.evaluate(`{ const { now } = Date; Date.now = () => now() + ${5 * MINUTE}; 0 }`);
  await app.sees('Stopped at the limit');
  await app.sees('5:00');
  await app.tap('Send');
  await app.hasTick('Voice note', 'Sent');
  const [{ attachments }, ...others] = await historyFor(manager, talk);
  assertHas({ ...attachments[0], others }, { durationSec: 300, mime: 'audio/mp4', others: [] });
});

test('the directory finds a colleague, whose profile leads to their manager and to a conversation', async (t) => {
  const { report, outsider } = await createCompany(server);
  const app = await openChatAs(t, server, outsider);
  await app.open('directory');
  await app.tap('Department');
  await app.choose('Workshop');
  await app.stopsSeeing('Fanny Faure');
  await app.fill({ 'Name or department': 'helene' });
  await app.stopsSeeing('Marc Morel');
  await app.row('Hélène Roux').click();
  await app.row('Marc Morel').click();
  await app.sees('Direct reports');
  await app.tap('Back');
  await app.sees('Reports to');
  await app.tap('Message');
  await app.write('Hello');
  await app.hasTick('Hello', 'Sent');
  assert.deepEqual(await toldTo(report), ['Message from Omar Oudin']);
});

test('a member changes their own photo', async (t) => {
  const { manager, report } = await createCompany(server);
  const app = await openChatAs(t, server, report);
  await app.choose('More', 'tab');
  await app.row('Hélène Roux').click();
  await app.tap('Add a photo');
  const [chooser] = await Promise.all([app.page.waitForEvent('filechooser'), app.tap('Choose a photo')]);
  await chooser.setFiles({ name: 'Me.png', mimeType: 'image/png', buffer: DOT_PNG });
  await app.sees('Change the photo');
  await until(
    () =>
      app.page
        .locator('img[src*=thumbnail]')
        .last()
        .evaluate((image) => image.naturalWidth),
    'the photo',
  );
  assert.ok((await manager.api.get(`/directory/${report.id}`)).avatarUrl);
});

test('a recording that is left joins the draft, which two tabs share until either sends it', async (t) => {
  const { manager, report } = await createCompany(server);
  const talk = await direct(report, manager);
  const app = await openChatAs(t, server, report, talk);
  await app.tap('Record a voice note');
  await app.sees('0:02');
  await app.tap('Back');
  await app.choose('Chat', 'tab');
  await app.row('Marc Morel.*Draft').click();
  await app.field('Message').pressSequentially('For  today');
  for (let left = ' today'.length; left > 0; left -= 1) await app.page.keyboard.press('ArrowLeft');
  await app.page.keyboard.type('@marc');
  await app.choose(/^Marc Morel Manager/, 'button');
  await app.page.keyboard.type('only');

  const other = await app.anotherTab();
  await other.open(`chat/${talk.id}`);
  assert.equal(await other.field('Message').inputValue(), 'For @Marc Morel only today');
  await other.tap('Send');
  await app.hasTick('Voice note', 'Sent');
  await until(async () => (await app.field('Message').inputValue()) === '', 'the draft to go');
});

test('a double tap on Send records nothing, and an edit starts at the end of its text and outlasts a reload', async (t) => {
  const { manager, report } = await createCompany(server);
  const app = await openChatAs(t, server, report, await direct(report, manager));
  await app.fill({ Message: 'At six' });
  await app.button('Send').dblclick();
  await app.hasTick('At six', 'Sent');
  assert.equal(await app.page.getByRole('timer').count(), 0);

  await app.act('At six', 'Edit');
  await app.page.locator('textarea:focus').waitFor();
  await app.page.keyboard.type(' sharp');
  await app.page.reload();
  await app.tap('Save');
  await app.message('At six sharp').waitFor();
});

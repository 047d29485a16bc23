// One talk between two browsers, each on a server process of its own. Every step builds on those before.
import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { openChatAs } from '../support/chatting.js';
import { createCompany } from '../support/company.js';
import { spawnServer } from '../support/process.js';
import { startTestServer } from '../support/server.js';
import { until } from '../support/until.js';
import { recordVideo } from '../support/video.js';

const server = await startTestServer({ mail: false });
const second = await spawnServer(server.env);
after(() => second.stop().finally(server.stop));

const CODE = `const total = ${'price + '.repeat(20)}0;`;

test('two colleagues talk across two servers', async (t) => {
  const { manager, report } = await createCompany(server);
  const [marc, helene] = await Promise.all([openChatAs(t, server, manager), openChatAs(t, second, report)]);

  await t.test('a direct message brings a banner, a badge and an unread count', async () => {
    await helene.sees('No conversations yet');
    await marc.tap('Start a conversation');
    await marc.tap('New message');
    await marc.choose(/Hélène Roux/, 'checkbox');
    await marc.write('Got a minute?');
    await marc.hasTick('Got a minute?', 'Sent');
    await helene.sees('Message from Marc Morel');
    await helene.page.getByRole('tab', { name: 'Chat, 1 unread message' }).waitFor();
    await helene.row('Marc Morel.*Got a minute\\? 1 unread message').click();
    for (const divider of ['Today', 'New messages']) await helene.sees(divider);
  });

  await t.test('reading shows as a tick, and says who', async () => {
    await marc.hasTick('Got a minute?', 'Read');
    await marc.act('Got a minute?', 'Who has read it');
    await marc.page.getByRole('dialog').getByText('Hélène Roux').waitFor();
    await marc.tap('Close');
  });

  await t.test('typing shows, and a reply quotes and leads to its original, with no banner', async () => {
    await helene.act('Got a minute?', 'Reply');
    await helene.field('Message').pressSequentially('Yes, tow');
    await marc.sees('Typing…');
    await helene.tap('Send');
    await marc
      .message('Yes, tow')
      .getByRole('button', { name: /Got a minute/ })
      .click();
    await marc.page.locator('[aria-current=true]', { hasText: 'Got a minute?' }).waitFor();
    await helene.hasTick('Yes, tow', 'Read');
    assert.equal(await marc.text('Message from Hélène Roux').count(), 0);
  });

  await t.test('reactions, edits and deletions reach the other side', async () => {
    await helene.act('Yes, tow', 'Edit');
    await helene.fill({ Message: 'Yes, two' });
    await helene.tap('Save');
    await marc
      .message('Yes, two')
      .getByText(/^Edited/)
      .waitFor();
    await marc.act('Yes, two', 'React with 👍');
    await helene.choose('👍 from 1 person', 'checkbox');
    await marc.page.getByRole('checkbox', { name: '👍 from 2 people' }).waitFor();
    await marc.act('Yes, two', 'Who reacted');
    await marc.page.getByRole('dialog').getByText('Hélène Roux').waitFor();
    await marc.tap('Close');
    await marc.act('Got a minute?', 'Delete');
    await marc.tap('Delete');
    await helene.stopsSeeing('Got a minute?');
    assert.equal(await helene.text('This message was deleted').count(), 2);
  });

  await t.test('a channel is created, found, joined, renamed and muted', async () => {
    await marc.open('chat/new');
    await marc.fill({ 'Channel name': 'Lamps' });
    await marc.choose('Open to everyone', 'switch');
    await marc.tap('Create');
    await marc.sees('No messages yet');
    await helene.tap('Back');
    await helene.tap('Start a conversation');
    await helene.tap('Browse open channels');
    await helene.tap('Join Lamps');
    await helene.tap('Details');
    await helene.choose('Mute', 'switch');
    await until(
      async () => (await report.api.get('/conversations')).items[0].muted,
      'the channel to be muted',
    );
    await helene.tap('Back');
    await marc.tap('Details');
    await marc.tap('Rename the channel');
    await marc.fill({ 'Channel name': 'Lighting' });
    await marc.tap('Save');
    await helene.page.getByRole('heading', { name: 'Lighting' }).waitFor();
    await marc.tap('Back');
  });

  await t.test('code scrolls sideways and is copied; other marks stay as typed', async () => {
    await marc.write(`<b>2*3*4</b> __init__ \`\`\`js\n${CODE}\n\`\`\``);
    await helene.sees('<b>2*3*4</b> __init__');
    const { width, height } = await helene.page.getByRole('code').boundingBox();
    assert.ok(width > 800 && height < 30, `The code takes ${width} by ${height}`);
    await helene.tap('Copy the code');
    assert.equal(await helene.copied(/^const/), CODE);
  });

  await t.test(
    'a link is opened and copied, a link to a message leads to it, and a mention to a profile',
    async () => {
      const address = new URL('/health', helene.page.url()).href;
      await marc.write(`See ${address}.`);
      const [tab] = await Promise.all([
        helene.page.context().waitForEvent('page'),
        helene.choose(address, 'link'),
      ]);
      await tab.waitForURL(address);
      await tab.close();
      await helene.act('See http', `Copy ${address.slice('http://'.length)}`);
      assert.equal(await helene.copied(/health/), address);

      await helene.act('__init__', 'Copy a link to this message');
      const link = await helene.copied(/seq=/);
      await helene.fill({ Message: `${link} @marc` });
      await helene.choose(/^Marc Morel Manager/, 'button');
      await helene.tap('Send');
      await marc.choose(link, 'link');
      await marc.page.locator('[aria-current=true]', { hasText: '__init__' }).waitFor();
      await helene.choose('@Marc Morel', 'link');
      await helene.sees(manager.email);
      await helene.tap('Back');
    },
  );

  await t.test('a file and a video open in the viewer', async () => {
    await marc.attach('Choose files', {
      name: 'Sizes.txt',
      mimeType: 'text/plain',
      buffer: Buffer.from('40 cm'),
    });
    const buffer = Buffer.from(await marc.page.evaluate(recordVideo));
    await marc.attach('Photos and videos', { name: 'Bench.webm', mimeType: 'video/webm', buffer });
    await marc.tap('Send');
    await helene.row('Sizes.txt').click();
    await helene.page.frameLocator('iframe').getByText('40 cm').waitFor();
    await helene.tap('Back');
    await helene.row('Bench.webm').click();
    await until(
      () => helene.page.locator('video').evaluate(({ readyState }) => readyState >= 2),
      'the video',
    );
    await helene.tap('Back');
  });

  await t.test('a photo is taken, and a voice note recorded and played', async () => {
    for (const button of ['Take a photo', 'Take the photo']) await helene.tap(button);
    await helene.sees('Take again');
    await helene.tap('Send');
    await until(
      () =>
        marc
          .row('Photo .*jpg')
          .locator('img')
          .last()
          .evaluate((image) => image.naturalWidth),
      'the photo',
    );

    await helene.tap('Record a voice note');
    await helene.sees('0:03');
    await helene.tap('Send');
    await marc.tap('Play the voice note');
    await marc.sees(/^0:0[12] \/ 0:\d\d$/);
    await marc.button('Play the voice note').waitFor();
  });

  await t.test('members are added and removed, and leave', async () => {
    for (const app of [marc, helene]) app.expectRefusal(404);
    await marc.tap('Details');
    await marc.tap('Add members');
    await marc.choose(/Omar Oudin/, 'checkbox');
    await marc.tap('Done (1)');
    await marc.button('Remove Omar Oudin').waitFor();
    await marc.tap('Remove Hélène Roux');
    await marc.tap('Remove');
    await helene.sees('Not available');
    await marc.tap('Leave the channel');
    await marc.tap('Leave');
    await marc.row('Hélène Roux.*Yes, two').waitFor();
    await marc.stopsSeeing('Lighting');
  });
});

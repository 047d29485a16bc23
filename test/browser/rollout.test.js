import { after, test } from 'node:test';
import { apiClient } from '../support/api.js';
import { times } from '../support/assertions.js';
import { openApp, openAppAs } from '../support/browser.js';
import { startMailbox } from '../support/mailbox.js';
import { newInstallation } from '../support/shipped.js';
import { until } from '../support/until.js';

const mailbox = await startMailbox();
const { server, founder } = await newInstallation({
  SMTP_URL: mailbox.url,
  PUBLIC_URL: 'https://cadran.example.com',
});
after(mailbox.stop);

const STAFF = [
  'Personnel 2027;;;;',
  'Nom;E-mail;Rôle;Service;Responsable',
  'Noé Nouveau;noe@example.com;Employé;Forge;zoe@example.com',
  ...times(198, (n) => `Salarié ${n};s${n}@example.com;employé;Atelier ${n % 6};zoe@example.com`),
  'Zoé Zeller;zoe@example.com;Responsable;Direction;',
];

test('from an empty database an administrator sets up 200 members, and one finds it all from the invitation', async (t) => {
  const api = apiClient(server);
  await api.signIn(founder);
  await api.post('/projects', { name: 'New furnace' });

  const admin = await openAppAs(t, server, { credentials: founder });
  await admin.tap(/^Set up your workspace/);
  await admin.tap(/^Add your people/);
  const choosing = admin.page.waitForEvent('filechooser');
  await admin.tap('Choose a file');
  const buffer = Buffer.from(STAFF.join('\r\n'), 'latin1');
  await (await choosing).setFiles({ name: 'Personnel.csv', mimeType: 'text/csv', buffer });
  await admin.tap('Import 200 rows');
  await admin.sees('200 members added');
  await admin.tap('Done');
  await admin.sees('Noé Nouveau');
  await admin.tap('Back');

  await admin.tap(/^Give them shifts/);
  await admin.choose('Whole company');
  await admin.sees(/and 198 others$/);
  await admin.fill({ 'Start time': '08:00', 'End time': '16:00' });
  for (const weekday of ['Sat', 'Sun']) await admin.choose(weekday, 'checkbox');
  await admin.tap('Save');
  await admin.sees('Shift set for 201 members');

  await admin.tap('Permissions');
  await admin.tap(/^Projects/);
  await admin.choose(/^Everyone’s/);
  await admin.tap('Save');
  await admin.sees('Changed');
  await admin.tap('Back');

  await admin.tap('Knowledge base');
  await admin.tap('New article');
  await admin.fill({ Title: 'Safety first', Category: 'Forge', Text: 'Wear **gloves**.' });
  await admin.tap('Publish');
  await admin.sees('Article published');

  await admin.open('administration');
  await admin.tap('Assets');
  await admin.tap('New asset');
  await admin.fill({ Name: 'Anvil' });
  await admin.tap('Save');
  await admin.text('Anvil').click();
  await admin.tap('Assign');
  await admin.fill({ 'Name or department': 'noe' });
  await admin.choose(/Noé Nouveau/, 'checkbox');
  await until(async () => (await api.get('/assets')).items[0].assignedTo);

  const member = await openApp(t, server);
  const [link] = (await mailbox.next('noe@example.com')).text.match(/(?<=cadran\.example\.com\/app\/)\S+/);
  await until(() => mailbox.unread.length === 199, 'the other invitations');
  await member.open(link);
  await member.tap('E-mail me a code');
  await member.fill({ '6-digit code': await mailbox.nextCode('noe@example.com') });
  await member.tap('Sign in');
  await member.tap('Not now');
  await member.sees('08:00 – 16:00');
  await member.choose('More', 'tab');
  const finds = { Projects: 'New furnace', 'Knowledge base': 'Wear gloves.', 'My assets': 'Anvil' };
  for (const [screen, text] of Object.entries(finds)) {
    await member.tap(screen);
    await member.sees(text);
    await member.tap('Back');
  }
  await member.tap(/^Noé Nouveau/);
  await member.sees('Zoé Zeller');
});

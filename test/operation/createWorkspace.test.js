import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { apiClient } from '../support/api.js';
import { assertHas } from '../support/assertions.js';
import { scratchDatabase } from '../support/database.js';
import { startMailbox } from '../support/mailbox.js';
import { runScript, spawnServer } from '../support/process.js';
import { randomSecret } from '../support/server.js';
import { until } from '../support/until.js';

const database = await scratchDatabase();
after(database.drop);

const settings = { DATABASE_URL: database.url, SECRET_KEY: randomSecret() };
const [email, password] = ['alice@example.com', ` ${randomSecret()} `];
const USUAL = {
  currency: 'eur',
  'time-zone': 'europe/paris',
  'admin-name': 'Alice',
  'admin-email': 'Alice@Example.com',
};

function create(options, { input = `${password}\n`, env = settings } = {}) {
  const args = Object.entries({ ...USUAL, ...options }).flatMap(([option, value]) => [`--${option}`, value]);
  if (input) args.push('--password-stdin');
  return runScript('server/commands/createWorkspace.js', { args, env, input });
}

async function shippedServer(t, env) {
  const server = await spawnServer(env);
  t.after(() => server.stop());
  return apiClient(server);
}

test('on an empty database it makes a workspace whose administrator signs in and clocks in', async (t) => {
  const { code, stdout } = await create({ name: 'Atelier Lumière' });
  assert.equal(code, 0);
  assert.equal(
    stdout,
    'Created the workspace "Atelier Lumière". Sign in as alice@example.com with the password.\n',
  );

  const api = await shippedServer(t, settings);
  const admin = await api.signIn({ workspace: 'atelier-lumiere', email, password });
  assertHas(admin, { role: 'admin', mustChangePassword: false });
  assertHas(admin.workspace, { currency: 'EUR', timeZone: 'Europe/Paris', firstWeekday: 1 });
  assertHas(await api.post('/attendance/clock-in'), { status: 'open' });

  assertHas(await create({ name: 'ATELIER LUMIERE' }), {
    code: 1,
    stderr: 'Another workspace on this server has that name.\n',
  });
});

test('with a mail server the administrator needs no password, and signs in by code', async (t) => {
  const mailbox = await startMailbox();
  t.after(mailbox.stop);
  const env = { ...settings, SMTP_URL: mailbox.url };
  assert.match((await create({ name: 'Forge' }, { input: '', env })).stdout, /with a mailed code/);
  const api = await shippedServer(t, env);
  await api.post('/auth/otp', { workspace: 'Forge', email });
  assertHas(await api.signIn({ workspace: 'Forge', email, code: await mailbox.nextCode(email) }), {
    role: 'admin',
  });
});

test('the operator gives a way back in to an only administrator, on a running server', async (t) => {
  await create({ name: 'Tannery' });
  const api = await shippedServer(t, settings);
  await api.signIn({ workspace: 'Tannery', email, password });
  const first = randomSecret();
  const recover = (address) =>
    runScript('server/commands/recoverMember.js', {
      args: ['--workspace=tannery', `--email=${address}`, '--password-stdin'],
      env: settings,
      input: first,
    });

  assertHas(await recover('nobody@example.com'), {
    code: 1,
    stderr: 'No active member of this workspace has that e-mail address.\n',
  });
  assertHas(await recover(email), { code: 0 });
  await until(() =>
    api.get('/me').then(
      () => false,
      ({ status }) => status === 401,
    ),
  );
  assertHas(await api.signIn({ workspace: 'Tannery', email, password: first }), { mustChangePassword: true });
  assertHas((await api.get('/audit')).items[0], { action: 'member.recovered', memberName: 'Alice' });
});

test('a missing or wrong option is named, with the usage', async () => {
  const attempts = {
    '--name': create({}),
    '--time-zone': create({ name: 'Mill', 'time-zone': 'Paris' }),
    '--colour': create({ name: 'Mill', colour: 'blue' }),
    '--password-stdin': create({ name: 'Mill' }, { input: '' }),
  };
  for (const [option, attempt] of Object.entries(attempts)) {
    const { code, stderr } = await attempt;
    assert.equal(code, 1);
    assert.match(stderr, new RegExp(`^.*${option}.*\nUsage:`));
  }
});

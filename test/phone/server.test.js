import AsyncStorage from '@react-native-async-storage/async-storage';
import { screen, waitFor } from '@testing-library/react-native';
import { keychain } from './support/keychain.js';
import {
  company,
  enterWorkspace,
  launch,
  network,
  sees,
  seesHeading,
  server,
  signIn,
  tap,
} from './support/phone.js';

const inPlainStorage = async () =>
  JSON.stringify(await AsyncStorage.multiGet(await AsyncStorage.getAllKeys()));

const replyTo = (path) =>
  waitFor(() => JSON.parse(network.exchanges.find(({ url }) => url.endsWith(path)).reply));

describe('the server’s address', () => {
  test.each([
    ['http://cadran.example', /only talks to a server over https/],
    ['http://localhost.example', /only talks to a server over https/],
    ['http://localhost@cadran.example', /only talks to a server over https/],
    ['ftp://cadran.example', /^Enter an address/],
    ['our server', /^Enter an address/],
  ])('%s is refused, and nothing is sent there', async (typed, why) => {
    launch();
    await enterWorkspace(typed);
    await sees(why);
    expect(network.attempts).toEqual([]);
  });

  test.each([
    [' Cadran.Example ', 'https://cadran.example'],
    ['HTTPS://cadran.example:8443/app/sign-in?x=1', 'https://cadran.example:8443'],
    ['http://Localhost:3000', 'http://localhost:3000'],
  ])('“%s” means %s, and stays in its field when nothing answers', async (typed, origin) => {
    network.down = true;
    launch();
    await enterWorkspace(typed);
    await sees(/cannot be reached/);
    expect(network.attempts.map((url) => url.split('?')[0])).toEqual([`${origin}/workspaces/check`]);
    expect(screen.getByLabelText('Server address')).toHaveDisplayValue(typed);
  });

  test('is remembered, and can be changed', async () => {
    launch();
    await enterWorkspace();
    await seesHeading('Sign in');

    launch();
    await tap('Change');
    expect(await screen.findByLabelText('Server address')).toHaveDisplayValue(server.url);
    network.down = true;
    await enterWorkspace('elsewhere.example');
    await sees(/cannot be reached/);
    expect(network.attempts.at(-1)).toMatch(/^https:\/\/elsewhere\.example\//);
  });
});

test('the refresh token is in the keychain alone, outlasts a restart, and goes with signing out', async () => {
  await signIn(company.finance);
  const first = await replyTo('/auth/login');
  expect([...keychain.values()]).toEqual([expect.stringContaining(first.refreshToken)]);

  launch('settings');
  const second = await replyTo('/auth/refresh');
  await waitFor(() => expect([...keychain.values()]).toEqual([expect.stringContaining(second.refreshToken)]));
  const stored = await inPlainStorage();
  expect(stored).toContain(company.finance.email);
  for (const { accessToken, refreshToken } of [first, second]) {
    expect(stored).not.toContain(refreshToken);
    expect(stored).not.toContain(accessToken);
  }

  await tap('Sign out');
  await seesHeading('Sign in');
  expect(keychain.size).toBe(0);
  await waitFor(async () => expect(await inPlainStorage()).not.toContain(company.finance.id));
});

import { screen } from '@testing-library/react-native';
import { Provider } from 'react-redux';
import {
  company,
  enterPassword,
  enterWorkspace,
  launch,
  sees,
  server,
  signIn,
  tap,
} from './support/phone.js';

// Another origin, though it is the same test server.
const ELSEWHERE = server.url.includes('localhost')
  ? server.url.replace('localhost', '127.0.0.1')
  : server.url.replace('127.0.0.1', 'localhost');

const linkTo = (address) =>
  `join?server=${encodeURIComponent(address)}&workspace=Forge+Dupr%C3%A9&email=ines%40example.com`;
const session = () => screen.UNSAFE_getByType(Provider).props.store.getState().session;

test('a link fills in the server, the workspace and the address, and offers only a code', async () => {
  launch(linkTo(server.url));
  for (const text of ['Join Forge Dupré', new URL(server.url).host, 'ines@example.com', 'E-mail me a code'])
    await sees(text);
  expect(screen.queryByLabelText('Password')).toBeNull();
});

test("after a link to another server, a password still goes to the device's own", async () => {
  launch();
  await enterWorkspace();
  await sees(company.workspace.name);
  launch(linkTo(ELSEWHERE));
  await tap('Sign in another way');
  await enterPassword(company.report.credentials);
  await sees('This week');
  expect(session().server).toBe(server.url);
});

test('a link switches no device that is signed in', async () => {
  await signIn(company.report);
  launch(linkTo(ELSEWHERE));
  await sees(/^This invitation is for another account/);
  expect(session()).toMatchObject({ server: server.url, codeRequest: null, me: { id: company.report.id } });
});

test('a link that was cut short says so', async () => {
  launch('join?workspace=Forge');
  await sees(/^This invitation link is incomplete/);
  expect(session().codeRequest).toBeNull();
});

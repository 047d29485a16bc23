// The shipped app with the phone's adapters, and what someone holding it does.
import { fireEvent, render, screen } from '@testing-library/react-native';
import axios from 'axios';
import { Profiler } from 'react';
import { Linking } from 'react-native';
import { App } from '../../../App.js';
import { platform } from '../../../src/platform/phone/index.js';
import { complaints } from './complaints.js';

export const { outside } = globalThis;
export const { server, company } = outside;

/** No request gets through while it is `down`. It lists the `attempts`, and the `exchanges` that did. */
export const network = {};
beforeEach(() => void Object.assign(network, { down: false, attempts: [], exchanges: [] }));

async function adapter(config) {
  const url = axios.getUri(config);
  network.attempts.push(url);
  if (network.down || !url.startsWith(`${server.url}/`)) throw new Error('Network Error');
  const response = await outside.fetch(url, {
    method: config.method.toUpperCase(),
    headers: config.headers.toJSON(),
    body: config.data,
  });
  const reply = await response.text();
  network.exchanges.push({ url, reply });
  return { config, status: response.status, data: reply, headers: Object.fromEntries(response.headers) };
}

// A phone refuses text that is outside a `Text`. The test renderer lets it pass.
function reportBareText(nodes) {
  for (const node of [nodes ?? []].flat()) {
    if (typeof node === 'string') complaints.push(`“${node}” is outside a Text`);
    else if (node.type !== 'Text') reportBareText(node.children);
  }
}

/** Starts the app, by a link if there is an `address`. It finds whatever the last run left on the device. */
export function launch(address) {
  if (!screen.isDetached) screen.unmount();
  Linking.getInitialURL.mockResolvedValue(address === undefined ? null : `cadran://${address}`);
  render(
    <Profiler id="app" onRender={() => screen.isDetached || reportBareText(screen.toJSON())}>
      <App platform={platform} adapter={adapter} WebSocket={outside.WebSocket} />
    </Profiler>,
  );
}

export const sees = (text) => screen.findByText(text);
export const seesHeading = (name) => screen.findByRole('heading', { name });
export const type = async (label, text) => fireEvent.changeText(await screen.findByLabelText(label), text);
export const tap = async (name) =>
  fireEvent.press(await screen.findByRole('button', { name, disabled: false }));

export async function enterWorkspace(address = server.url) {
  await type('Server address', address);
  await type('Workspace name', company.workspace.name);
  await tap('Continue');
}

export async function enterPassword({ email, password }) {
  await type('E-mail address', email);
  await type('Password', password);
  await tap('Sign in');
}

/** From a first start to Home. */
export async function signIn(member) {
  launch();
  await enterWorkspace();
  await enterPassword(member.credentials);
  await seesHeading('This week');
  return member;
}

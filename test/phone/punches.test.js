import NetInfo from '@react-native-community/netinfo';
import { act, waitFor } from '@testing-library/react-native';
import ExpoLocation from 'expo-location/build/ExpoLocation';
import { AppState } from 'react-native';
import { company, network, sees, signIn, tap } from './support/phone.js';

// With retries put off, only what a test does can send the queue.
jest.mock('../../src/utils/backoff.js', () => ({ backoff: () => 3_600_000 }));

const at = (latitude, longitude) => async () => ({ coords: { latitude, longitude } });
const yes = async () => ({ granted: true });
const no = async () => ({ granted: false });
const never = () => new Promise(() => {});
const NOWHERE = { lat: null, lng: null };

function setLocation({ allowed = no, answer = no, recent = async () => null, fix = never }) {
  ExpoLocation.getForegroundPermissionsAsync.mockImplementation(allowed);
  ExpoLocation.requestForegroundPermissionsAsync.mockImplementation(answer);
  ExpoLocation.getLastKnownPositionAsync.mockImplementation(recent);
  ExpoLocation.getCurrentPositionAsync.mockImplementation(fix);
}

const entriesOf = async ({ api }) => (await api.get('/attendance/entries')).items;
const hasOneEntry = (member, fields) =>
  waitFor(async () => expect(await entriesOf(member)).toMatchObject([fields]));

test.each([
  ['granted', { answer: yes, fix: at(48.8566, 2.3522) }, { lat: 48.8566, lng: 2.3522 }],
  [
    'granted before, without asking again',
    { allowed: yes, answer: never, fix: at(0, 0) },
    { lat: 0, lng: 0 },
  ],
  [
    'known a moment ago, and slow to fix',
    { answer: yes, recent: at(45.5, -73.6) },
    { lat: 45.5, lng: -73.6 },
  ],
  ['denied', { answer: no, fix: at(48.8566, 2.3522) }, NOWHERE],
  ['asked for and never answered', { answer: never }, NOWHERE],
  ['granted but never found', { answer: yes, fix: never }, NOWHERE],
  ['switched off', { answer: yes, fix: () => Promise.reject(new Error('Services are disabled')) }, NOWHERE],
])('a clock-in is recorded with location %s', async (_, device, place) => {
  setLocation(device);
  const member = await signIn(await company.hire());
  await tap('Clock in');
  await sees('Clock out');
  await hasOneEntry(member, { status: 'open', ...place });
});

const reportNetwork = (state) => NetInfo.addEventListener.mock.calls.forEach(([listener]) => listener(state));

function comeToFront() {
  for (const [event, listener] of AppState.addEventListener.mock.calls) {
    if (event === 'change') listener('active');
  }
}

test.each([
  ['the app comes to the front', comeToFront],
  ['the phone finds a network', () => reportNetwork({ type: 'wifi', isConnected: true })],
])('queued punches leave when %s', async (_, wake) => {
  setLocation({ answer: no });
  const member = await signIn(await company.hire());
  network.down = true;
  reportNetwork({ type: 'none', isConnected: false });
  await tap('Clock in');
  await tap('Clock out');
  await sees('Offline · 2 items waiting');
  expect(await entriesOf(member)).toHaveLength(0);

  network.down = false;
  act(wake);
  await hasOneEntry(member, { status: 'closed' });
});

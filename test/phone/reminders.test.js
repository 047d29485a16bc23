import { addDays, dateIn, instantAt } from '@cadran/common/time.js';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { AndroidImportance } from 'expo-notifications';
import NativeHandler from 'expo-notifications/build/NotificationsHandlerModule';
import NativePush from 'expo-notifications/build/PushTokenManager';
import { AppState, DeviceEventEmitter, Linking, Platform } from 'react-native';
import { reminders } from '../../src/platform/phone/reminders.js';
import { notifier } from './support/notifier.js';
import { company, launch, sees, seesHeading, signIn, tap } from './support/phone.js';

const { timeZone } = company.workspace;
const DATE = addDays(dateIn(Date.now(), timeZone), 3);
const NAME = 'Clock-in and clock-out reminders';
const onAndroid = Platform.OS === 'android';

async function signInWithOneShift() {
  const member = await company.hire();
  const shift = {
    start: '09:00',
    end: '17:00',
    weekdays: [1, 2, 3, 4, 5, 6, 7],
    validFrom: DATE,
    validTo: DATE,
  };
  await company.admin.api.post('/shifts', { memberId: member.id, ...shift });
  await signIn(member);
}

async function openSettings() {
  await signInWithOneShift();
  launch(company.screens.Settings);
  return screen.findByRole('switch', { name: new RegExp(NAME) });
}

const holds = (count) => waitFor(() => expect(notifier.waiting.size).toBe(count));
const isGone = (text) => waitFor(() => expect(screen.queryByText(text) === null).toBe(true));

// `tap` would wait for the button's work, which lasts until the member is back.
const leaveBy = async (name) => void fireEvent.press(await screen.findByRole('button', { name }));
const comeBack = () =>
  AppState.addEventListener.mock.calls.forEach(
    ([event, listener]) => event === 'change' && listener('active'),
  );

test('the phone asks only once the offer is accepted, and then holds the reminder, with no push token', async () => {
  await signInWithOneShift();
  await tap('Clock in');
  await tap('Clock out');
  expect(notifier.prompts).toBe(0);

  await tap('Remind me');
  await holds(1);
  expect([...notifier.waiting.values()]).toMatchObject([
    {
      content: { title: 'Remember to clock in', body: 'Your shift starts at 09:00.' },
      trigger: { type: 'date', timestamp: +instantAt(DATE, '08:55', timeZone), channelId: 'reminders' },
    },
  ]);
  expect([...notifier.channels.values()].map(({ name }) => name)).toEqual(onAndroid ? [NAME] : []);
  expect(NativePush.getDevicePushTokenAsync).not.toHaveBeenCalled();
  await isGone('Remind me');
});

test.each([
  ['No thanks', 0],
  ['Remind me', 1],
])('the offer leaves after “%s” and no permission', async (answer, prompts) => {
  notifier.answer = false;
  await signInWithOneShift();
  await tap(answer);
  await isGone('No thanks');
  expect([notifier.prompts, notifier.waiting.size]).toEqual([prompts, 0]);
});

test('a delivered reminder is dismissed by its punch', async () => {
  notifier.granted = true;
  await signIn(await company.hire());
  await tap('Clock in');
  await holds(1);
  Object.assign(notifier, { delivered: notifier.waiting, waiting: new Map() });
  await tap('Clock out');
  await waitFor(() => expect(notifier.delivered.size).toBe(0));
});

test('a reminder shows over the open app, and a tap on it leads to the clock button', async () => {
  notifier.granted = true;
  await openSettings();
  await holds(1);
  const notification = { request: [...notifier.waiting.values()][0] };
  DeviceEventEmitter.emit('onHandleNotification', { id: 'due', notification });
  const banner = expect.objectContaining({ shouldShowBanner: true });
  await waitFor(() => expect(NativeHandler.handleNotificationAsync).toHaveBeenCalledWith('due', banner));

  act(() => DeviceEventEmitter.emit('onDidReceiveNotificationResponse', { notification }));
  await seesHeading('This week');
  await isGone(NAME);
});

test("Settings explains a denial, leads to the system's settings, and turns reminders off", async () => {
  notifier.prompts = 2;
  const toggle = await openSettings();
  await sees(/does not allow notifications/);
  Linking.openSettings.mockResolvedValue();
  await leaveBy('Open the phone’s settings');
  expect(Linking.openSettings).toHaveBeenCalled();

  notifier.granted = true;
  comeBack();
  await holds(1);
  await isGone(/does not allow notifications/);
  fireEvent.press(toggle);
  await holds(0);
});

if (onAndroid) {
  test('a channel that its owner has switched off counts as a denial', async () => {
    notifier.granted = true;
    notifier.channels.set('reminders', { importance: AndroidImportance.NONE });
    await openSettings();
    await sees('Open the phone’s settings');
    expect(notifier.waiting.size).toBe(0);
  });

  test('reminders are set again once exact alarms may have been allowed', async () => {
    notifier.granted = true;
    jest.replaceProperty(reminders, 'mayBeLate', true);
    Linking.sendIntent.mockResolvedValue();
    await openSettings();
    await leaveBy(/Get them on time/);
    expect(Linking.sendIntent).toHaveBeenCalledWith('android.settings.REQUEST_SCHEDULE_EXACT_ALARM');
    await holds(1);
    const [inexact] = notifier.waiting.values();
    comeBack();
    await waitFor(() => expect(notifier.waiting.get(inexact.identifier)).not.toBe(inexact));
    expect([...notifier.waiting.values()]).toEqual([inexact]);
  });
}

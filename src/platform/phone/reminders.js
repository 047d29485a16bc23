// Local notifications only. Nothing here asks for a push token, which is what would reach an outside host.
import * as Notifications from 'expo-notifications';
import { AppState, Linking, Platform } from 'react-native';

const CHANNEL = 'reminders';
const PREFIX = 'reminder-';
const ANDROID_14 = 34;
const isAndroid = Platform.OS === 'android';

// Without this, a reminder that falls due while the app is open is dropped.
Notifications.setNotificationHandler({
  handleNotification: async () => ({
    shouldShowBanner: true,
    shouldShowList: true,
    shouldPlaySound: true,
    shouldSetBadge: false,
  }),
});

const isChannelOff = async () =>
  isAndroid &&
  (await Notifications.getNotificationChannelAsync(CHANNEL))?.importance ===
    Notifications.AndroidImportance.NONE;

const backInFront = () =>
  new Promise((resolve) => {
    const watching = AppState.addEventListener('change', (state) => {
      if (state === 'active') resolve(watching.remove());
    });
  });

export const reminders = {
  // Android 13 calls the permission denied before it was ever asked for, so its `status` tells nothing.
  async permission() {
    const { granted, canAskAgain } = await Notifications.getPermissionsAsync();
    if (!granted) return canAskAgain ? 'askable' : 'denied';
    return (await isChannelOff()) ? 'denied' : 'granted';
  },

  ask: () =>
    Notifications.requestPermissionsAsync({ ios: { allowAlert: true, allowSound: true }, android: {} }),
  openSettings: () => Linking.openSettings().then(backInFront),

  // From Android 14, an alarm may ring an hour late until the member allows exact ones.
  mayBeLate: isAndroid && Platform.Version >= ANDROID_14,
  openAlarmSettings: () =>
    Linking.sendIntent('android.settings.REQUEST_SCHEDULE_EXACT_ALARM').then(backInFront),

  onTap(listener) {
    const watching = Notifications.addNotificationResponseReceivedListener(listener);
    return () => watching.remove();
  },

  async name(name) {
    const importance = Notifications.AndroidImportance.HIGH;
    if (isAndroid) await Notifications.setNotificationChannelAsync(CHANNEL, { name, importance });
  },

  async list() {
    // In this order, one that is delivered meanwhile is in both lists, and not in neither.
    const waiting = await Notifications.getAllScheduledNotificationsAsync();
    const delivered = await Notifications.getPresentedNotificationsAsync();
    return [...waiting, ...delivered.map(({ request }) => request)]
      .filter(({ identifier }) => identifier.startsWith(PREFIX))
      .map(({ identifier }) => identifier.slice(PREFIX.length));
  },

  add: ({ id, at, title, body }) =>
    Notifications.scheduleNotificationAsync({
      identifier: PREFIX + id,
      content: { title, body, sound: true },
      trigger: { type: Notifications.SchedulableTriggerInputTypes.DATE, date: at, channelId: CHANNEL },
    }),

  async remove(id) {
    await Notifications.cancelScheduledNotificationAsync(PREFIX + id);
    await Notifications.dismissNotificationAsync(PREFIX + id);
  },
};

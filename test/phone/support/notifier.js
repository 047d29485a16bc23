import { Platform } from 'react-native';

/** The phone's notifications. `answer` is what its owner says to the prompt. */
export const notifier = {};

export const resetNotifier = () =>
  Object.assign(notifier, {
    granted: false,
    answer: true,
    prompts: 0,
    waiting: new Map(),
    delivered: new Map(),
    channels: new Map(),
  });

// iOS shows its prompt once, and Android twice.
const permission = () => ({
  granted: notifier.granted,
  canAskAgain: notifier.granted || notifier.prompts < Platform.select({ ios: 1, android: 2 }),
});

/** What lies beneath expo-notifications, whose own checks of triggers still run. */
export const nativeModule = {
  getPermissionsAsync: async () => permission(),
  async requestPermissionsAsync() {
    Object.assign(notifier, { granted: notifier.answer, prompts: notifier.prompts + 1 });
    return permission();
  },
  getNotificationChannelAsync: async (id) => notifier.channels.get(id) ?? null,
  // Only its owner changes the importance of a channel that exists.
  setNotificationChannelAsync: async (id, channel) =>
    void notifier.channels.set(id, { ...channel, ...notifier.channels.get(id), name: channel.name }),
  scheduleNotificationAsync: async (identifier, content, trigger) =>
    void notifier.waiting.set(identifier, { identifier, content, trigger }),
  getAllScheduledNotificationsAsync: async () => [...notifier.waiting.values()],
  cancelScheduledNotificationAsync: async (identifier) => void notifier.waiting.delete(identifier),
  getPresentedNotificationsAsync: async () =>
    [...notifier.delivered.values()].map((request) => ({ request })),
  dismissNotificationAsync: async (identifier) => void notifier.delivered.delete(identifier),
};

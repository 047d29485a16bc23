/** A PushChannel with no vendor: its token is made up, and it delivers from the socket while the app is open. */
export const localPushChannel =
  (platform) =>
  ({ request, onFrame }) => ({
    async register() {
      const pushId = `local-${Math.random().toString(36).slice(2)}`;
      await request({ method: 'post', url: '/devices', data: { pushId, platform } });
      return pushId;
    },
    onNotification: (listener) => onFrame(({ type, data }) => type === 'notification' && listener(data)),
  });

/**
 * A way for notifications to reach this device. The app works without one.
 *
 * @typedef {object} PushChannel
 * @property {() => Promise<string>} register Makes the device known through `POST /devices`, and gives its token.
 * @property {(listener: Function) => Function} onNotification Calls the listener with each notification as it
 *   arrives, in the form that `GET /notifications` lists. Gives the undo.
 *
 * An entry hands in `openPushChannel({ request, onFrame })`, which gives one for each sign-in. `request(config)`
 * calls the server as the member. `onFrame(listener)` hears the sign-in's socket, and gives the undo.
 */

/** Listens to a channel and registers it. After a failure, `retry` registers it again. */
export function followPushChannel(channel, listener) {
  let registration = null;
  const retry = () => (registration ??= channel.register().catch(() => (registration = null)));
  retry();
  return { retry, close: channel.onNotification(listener) };
}

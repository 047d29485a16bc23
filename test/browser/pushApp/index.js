// The shipped app, handed the local PushChannel. What the channel delivers is also kept in `window.pushed`.
import { App } from '../../../App.js';
import { localPushChannel } from '../../../dev/pushChannel.js';
import { launch } from '../../../src/platform/index.js';

window.pushed = [];

function openPushChannel(signIn) {
  const channel = localPushChannel('web')(signIn);
  channel.onNotification((notification) => window.pushed.push(notification));
  return channel;
}

launch(({ platform }) => <App {...{ platform, openPushChannel }} />);

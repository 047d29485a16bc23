// Jest compiles a .js file as it would the app's. This one is left to Node, which is what runs the server.
import PhoneEnvironment from '@react-native/jest-preset/jest/react-native-env.js';
import { WebSocket } from 'ws';

// On a phone, an error that nobody listens for is followed by `close` and throws nothing.
class PhoneSocket extends WebSocket {
  constructor(url) {
    super(url);
    this.on('error', () => null);
  }
}

// Compiling the app can block this process for longer than an idle connection is kept, and the server would then close
// it under the next request.
function keepNoConnection(req, res, next) {
  res.set('Connection', 'close');
  next();
}

/** Gives each file of tests a real server, and as `outside` whatever isn't on the phone. */
export default class extends PhoneEnvironment {
  async setup() {
    await super.setup();
    const { startTestServer } = await import('../../support/server.js');
    const { createShowcase } = await import('../../support/showcase.js');
    this.server = await startTestServer({ middleware: [keepNoConnection] });
    this.global.outside = {
      server: this.server,
      company: await createShowcase(this.server),
      fetch,
      WebSocket: PhoneSocket,
      // Within a test, `process.env` is a copy.
      setDeviceZone: (zone) => (process.env.TZ = zone),
    };
  }

  async teardown() {
    await this.server?.stop();
    await super.teardown();
  }
}

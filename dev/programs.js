// The two programs of `npm run dev`. Each gives `{ ready, stop }`, and calls `onDeath` if it ends by itself.
import { fileURLToPath } from 'node:url';
import { watch } from 'chokidar';
import { launch, ROOT } from './processes.js';

// An editor or Git writes several files in a row.
const SETTLE_MS = 150;

export function runServer(ports, onDeath) {
  let server;
  let timer;
  let stopped = false;

  function start({ afterChange }) {
    server = launch(['dev/server.js'], { stdio: ['ignore', 'inherit', 'inherit'] });
    const { child, exited } = server;
    const listening = server.listensOn(ports.api);
    Promise.all([listening, exited]).then(([started]) => {
      if (child.killed) return;
      // A file that is saved half-written shouldn't cost the app its bundler.
      if (afterChange && !started)
        console.error('The server did not start. It tries again at the next change.');
      else onDeath();
    });
    return listening;
  }

  async function restart(file) {
    console.log(`${file} changed. Restarting the server…`);
    await server.stop();
    if (!stopped) start({ afterChange: true });
  }

  const ready = start({ afterChange: false });
  let restarts = ready;
  const watcher = watch(['server', 'common'], { cwd: ROOT, ignored: /node_modules/, ignoreInitial: true });
  watcher.on('all', (event, file) => {
    clearTimeout(timer);
    timer = setTimeout(() => (restarts = restarts.then(() => restart(file))), SETTLE_MS);
  });

  function stop() {
    stopped = true;
    return Promise.all([watcher.close(), server.stop()]);
  }

  return { ready, stop };
}

export function runExpo(ports, onDeath) {
  const cli = fileURLToPath(import.meta.resolve('expo/bin/cli'));
  const expo = launch([cli, 'start', 'dev', '--port', ports.app], {
    // Given a terminal, Expo takes it over, and its menu pushes the test logins out of sight.
    stdio: ['ignore', 'pipe', 'inherit'],
    env: {
      ...process.env,
      EXPO_PUBLIC_API_PORT: ports.api,
      EXPO_OFFLINE: '1',
      EXPO_NO_TELEMETRY: '1',
      // Otherwise it downloads the DevTools application.
      EXPO_UNSTABLE_HEADLESS: '1',
    },
  });
  expo.child.stdout.pipe(process.stdout);
  expo.exited.then(() => expo.child.killed || onDeath());
  // Its port is no sign: Expo opens it for a moment beforehand, to see whether it is free.
  const ready = new Promise((resolve) => {
    expo.child.stdout.on('data', (text) => text.includes(`:${ports.app}`) && resolve(true));
  });
  return { ready, stop: expo.stop };
}

import { randomUUID } from 'node:crypto';
import { openEntryAt } from '@cadran/common/attendance/entries.js';
import axios from 'axios';
import { WebSocket as NodeSocket } from 'ws';
import { closeAccount, restore } from '../../src/store/account.js';
import { createStore } from '../../src/store/index.js';
import { countWaiting } from '../../src/store/outbox.js';
import { clockIn, clockOut, withPunches } from '../../src/store/punches.js';
import { HOME_KEY } from '../../src/store/saved.js';
import { chooseWorkspace, signIn } from '../../src/store/signIn.js';
import { openLine } from './line.js';
import { until } from './until.js';

// On a device an error that nobody listens for is followed by `close` and nothing more. In Node it throws.
class WebSocket extends NodeSocket {
  constructor(url) {
    super(url).on('error', () => null);
  }
}

function memoryStorage(values, limits) {
  const sizeWith = (key, value) => [...new Map(values).set(key, value).values()].join('').length;
  return {
    getAllKeys: async () => [...values.keys()],
    getItem: async (key) => values.get(key) ?? null,
    removeItem: async (key) => void values.delete(key),
    async setItem(key, value) {
      if (sizeWith(key, value) > limits.room) throw new Error('The disk is full');
      values.set(key, value);
    },
  };
}

function memoryFiles(kept, memberId, compress) {
  const keyOf = (name) => `${memberId}/${name}`;
  async function image(from, to) {
    return kept.set(keyOf(to), await compress(kept.get(keyOf(from)))).get(keyOf(to)).length;
  }
  return {
    keep: async (name, bytes) => void kept.set(keyOf(name), bytes),
    read: async (name, offset, length) => Buffer.copyBytesFrom(kept.get(keyOf(name)), offset, length),
    remove: async (name) => void kept.delete(keyOf(name)),
    clear: async () => kept.forEach((bytes, key) => key.startsWith(memberId) && kept.delete(key)),
    alone: (id, work) => work(),
    compress: compress ? { image } : {},
  };
}

/**
 * The app's real store, with no screens, on a device that lasts for the test `t`.
 * Set `room` to fill its disk, and `intercept(config, pass)` to stand between it and the network.
 */
export async function openDevice(
  t,
  server,
  { languages = ['en'], reminders, openPushChannel, compress, Socket } = {},
) {
  const line = await openLine(server);
  const [stored, secrets, files, wakers] = [new Map(), new Map(), new Map(), new Set()];
  let store;
  let socket;

  class OwnSocket extends WebSocket {
    constructor(url) {
      socket = super(url);
    }
  }

  const platform = {
    reminders,
    uploads: { openFiles: (memberId) => memoryFiles(files, memberId, compress) },
    credentials: {
      read: async (id) => secrets.get(id),
      write: async (id, credential) => void secrets.set(id, credential),
      remove: async (id) => void secrets.delete(id),
    },
    onWake: (listener) => wakers.add(listener) && (() => wakers.delete(listener)),
  };

  function adapter(config) {
    device.requests.push(`${config.method.toUpperCase()} ${config.url}`);
    return device.intercept(config, () => axios.getAdapter('http')(config));
  }

  const device = {
    line,
    stored,
    secrets,
    files,
    requests: [],
    room: Infinity,
    intercept: (config, pass) => pass(),
    state: () => store.getState(),
    dispatch: (action) => store.dispatch(action),
    watch: (look) => store.subscribe(() => look(store.getState())),
    wake: () => wakers.forEach((listener) => listener()),
    home: () => device.state().saved.find(({ key }) => key === HOME_KEY)?.data,
    connected: () => until(() => socket?.readyState === WebSocket.OPEN, 'the socket to open'),
    drained: () => until(() => countWaiting(device.state()) === 0, 'the outbox to empty'),

    async restart() {
      store?.dispatch(closeAccount());
      store = createStore({
        platform,
        WebSocket: Socket ?? OwnSocket,
        openPushChannel,
        adapter,
        storage: memoryStorage(stored, device),
        deviceLanguages: languages,
      });
      await store.dispatch(restore());
    },

    async signIn({ credentials: { workspace, ...proof } }) {
      await store.dispatch(chooseWorkspace({ server: line.url, name: workspace }));
      await store.dispatch(signIn(proof));
      await until(device.home, 'Home');
    },

    reconnect() {
      line.mend();
      device.wake();
    },

    /** The entries that Home shows. */
    entries() {
      const { attendance, asOf, me } = device.home();
      return withPunches({ ...attendance, asOf }, device.state().outbox, me.workspace.timeZone).entries;
    },

    /** Taps the clock button. */
    tap(locate = async () => null) {
      const open = openEntryAt(device.entries(), Date.now());
      return store.dispatch(open ? clockOut(randomUUID(), open.id) : clockIn(randomUUID(), locate));
    },
  };

  t.after(() => {
    store.dispatch(closeAccount());
    line.close();
  });
  await device.restart();
  return device;
}

import assert from 'node:assert/strict';
import { test } from 'node:test';
import { SECOND } from '@cadran/common/time.js';
import { openSocket } from '../../src/services/socket.js';
import { memorySocket } from '../support/memorySocket.js';

async function connect(t) {
  t.mock.timers.enable({ apis: ['setTimeout'] });
  const far = memorySocket();
  const [onFrame, onGap, onFirstOpen] = [t.mock.fn(), t.mock.fn(), t.mock.fn()];
  const client = { token: async () => 'token' };
  const socket = openSocket({
    server: 'https://cadran.example',
    client,
    WebSocket: far.Socket,
    onFrame,
    onGap,
    onFirstOpen,
  });
  t.after(socket.close);

  async function pass(seconds) {
    for (let left = seconds; left >= 0; left -= 1) {
      await new Promise(setImmediate);
      if (left > 0) t.mock.timers.tick(SECOND);
    }
  }
  await pass(0);
  return { far, socket, pass, gaps: () => onGap.mock.callCount() };
}

test('a quiet link that answers its pings is kept', async (t) => {
  const { far, pass, gaps } = await connect(t);
  far.on('ping', () => queueMicrotask(() => far.tell('pong', {})));
  await pass(300);
  assert.deepEqual([far.links.length, gaps()], [1, 0]);
});

test('a link that has died in silence is replaced, and the app catches up', async (t) => {
  const { far, socket, pass, gaps } = await connect(t);
  await pass(37);
  assert.deepEqual(
    far.links.map(({ isClosed }) => isClosed),
    [true, undefined],
  );
  assert.deepEqual([socket.isOpen(), gaps()], [true, 2]);
});

test('coming back to the app checks the link at once', async (t) => {
  const { far, socket, pass } = await connect(t);
  socket.hurry();
  await pass(12);
  assert.equal(far.links.length, 2);
});

test('a question ends with its answer, its own error, or as unreachable', async (t) => {
  const { far, socket, pass } = await connect(t);
  const ask = (id) =>
    socket.ask('message.send', { id }, ({ type, data }) => type === 'message.new' && data.id === id);
  const outcomes = Promise.allSettled(['answered', 'refused', 'ignored'].map(ask));
  far.tell('error', { id: 'refused', status: 403 });
  far.tell('message.new', { id: 'answered' });
  await pass(10);
  assert.deepEqual(
    (await outcomes).map(({ value, reason }) => value?.id ?? reason.status),
    ['answered', 403, 0],
  );
});

import assert from 'node:assert/strict';
import { once } from 'node:events';
import { Agent, createServer, request } from 'node:http';
import { text } from 'node:stream/consumers';
import { test } from 'node:test';
import { listen } from '../../server/core/http/server.js';

test("a stopping server answers a write on a proxy's idle connection, and says that it is the last", async (t) => {
  t.mock.method(performance, 'now', () => 0);
  const server = createServer((req, res) => res.end('Saved'));
  const stop = await listen(server, { host: '127.0.0.1', port: 0, stopSeconds: 60, trustProxy: 1 });
  const proxy = { host: '127.0.0.1', port: server.address().port, agent: new Agent({ keepAlive: true }) };
  async function write() {
    const [reply] = await once(request({ ...proxy, method: 'POST' }).end(), 'response');
    return [await text(reply), reply.headers.connection];
  }

  assert.deepEqual(await write(), ['Saved', 'keep-alive']);
  const stopped = stop();
  assert.deepEqual(await write(), ['Saved', 'close']);
  await stopped;
});

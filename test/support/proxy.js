import { once } from 'node:events';
import { createServer, request } from 'node:http';
import { connect } from 'node:net';

/**
 * A plain proxy on loopback, which gives each request and each socket to the next of `ports()` and retries nothing.
 * `served` lists the ports that it chose. While it `losesReplies`, servers do the work and callers are hung up on.
 */
export async function openProxy(ports) {
  const links = new Set();
  const proxy = { served: [], losesReplies: false };

  function next() {
    proxy.served.push(ports()[proxy.served.length % ports().length]);
    return { host: '127.0.0.1', port: proxy.served.at(-1) };
  }

  const server = createServer((req, res) => {
    const { method, url: path, headers } = req;
    const onward = request({ ...next(), method, path, headers, agent: false }, (reply) => {
      if (proxy.losesReplies) return res.destroy();
      return reply.on('error', () => res.destroy()).pipe(res.writeHead(reply.statusCode, reply.headers));
    });
    onward.on('error', () => (res.headersSent ? res.destroy() : res.writeHead(502).end('Bad gateway')));
    res.on('close', () => onward.destroy() && req.unpipe().resume());
    req.pipe(onward);
  });

  server.on('upgrade', ({ url, headers }, near) => {
    const far = connect(next());
    const lines = Object.entries(headers).map(([name, value]) => `${name}: ${value}`);
    far.write([`GET ${url} HTTP/1.1`, ...lines, '\r\n'].join('\r\n'));
    far.on('data', (bytes) => (proxy.losesReplies ? near.destroy() : near.write(bytes)));
    far.on('error', () => near.destroy()).on('end', () => near.end());
    near.on('error', () => null).on('close', () => far.destroy());
    near.pipe(far);
  });
  server.on('connection', (link) => links.add(link.on('close', () => links.delete(link))));
  server.keepAliveTimeout = 0;
  await once(server.listen(0, '127.0.0.1'), 'listening');

  const { port } = server.address();
  const close = () => server.close() && links.forEach((link) => link.destroy());
  return Object.assign(proxy, { url: `http://127.0.0.1:${port}`, port, close });
}

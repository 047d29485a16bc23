import { once } from 'node:events';
import { connect, createServer } from 'node:net';

/** The network on the way to a server, as a relay on loopback that can be cut and mended. */
export async function openLine({ port, host = '127.0.0.1' }) {
  const links = new Set();
  const fars = new WeakSet();
  const silent = new WeakSet();
  let isCut = false;

  const relay = createServer({ noDelay: true }, (near) => {
    if (isCut) return near.destroy();
    const far = connect({ port, host, noDelay: true });
    fars.add(far);
    for (const [from, to] of [
      [near, far],
      [far, near],
    ]) {
      links.add(from);
      from
        .on('error', () => silent.has(from) || to.destroy())
        .on('close', () => links.delete(from))
        .pipe(to);
    }
    return undefined;
  });
  await once(relay.listen(0, '127.0.0.1').unref(), 'listening');

  function cut() {
    isCut = true;
    links.forEach((link) => link.destroy());
  }

  return {
    url: `http://127.0.0.1:${relay.address().port}`,
    cut,
    /** What is sent over the links that are open still arrives, and nothing comes back. */
    loseReplies: () => links.forEach((link) => fars.has(link) && link.unpipe().resume()),
    /** The links that are open carry nothing from now on, not even the news that one end has closed. */
    silence: () => links.forEach((link) => silent.add(link.unpipe().resume())),
    mend: () => (isCut = false),
    close: () => relay.close() && cut(),
  };
}

/** A line to the service at a URL. Its `address` is that URL by way of the line. */
export async function lineTo(url) {
  const address = new URL(url);
  const line = await openLine({ host: address.hostname, port: address.port || 5432 });
  address.host = new URL(line.url).host;
  return { ...line, address: address.href };
}

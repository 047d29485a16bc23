import { once } from 'node:events';
import { connect, createServer } from 'node:net';

/** The network on the way to a server, as a relay on loopback that can be cut and mended. */
export async function openLine({ port, host = '127.0.0.1' }) {
  const links = new Set();
  const fars = new WeakSet();
  let isCut = false;

  const relay = createServer((near) => {
    if (isCut) return near.destroy();
    const far = connect(port, host);
    fars.add(far);
    for (const [from, to] of [
      [near, far],
      [far, near],
    ]) {
      links.add(from);
      from
        .on('error', () => to.destroy())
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
    mend: () => (isCut = false),
    close: () => relay.close() && cut(),
  };
}

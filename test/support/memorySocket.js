import { EventEmitter } from 'node:events';

/**
 * An in-memory stand-in for the server's end of the socket. Hand its `Socket` to the app. It emits what the app
 * sends, under the frame's type, and `tell(type, data)` sends a frame to the app. `links` has each one opened.
 */
export function memorySocket() {
  const far = new EventEmitter();
  const links = [];

  class Socket {
    constructor() {
      links.push(this);
      queueMicrotask(() => this.onopen?.());
    }

    send(text) {
      const { type, data } = JSON.parse(text);
      far.emit(type, data);
    }

    close() {
      this.isClosed = true;
    }
  }

  const tell = (type, data) => links.at(-1).onmessage?.({ data: JSON.stringify({ type, data }) });
  return Object.assign(far, { Socket, links, tell });
}

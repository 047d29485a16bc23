const THIS_DEVICE = ['localhost', '127.0.0.1', '[::1]'];

/** The origin of a server's address as someone types or pastes it, or null. */
export function originOf(typed) {
  const address = typed.trim();
  try {
    const url = new URL(address.includes('://') ? address : `https://${address}`);
    return /^https?:$/.test(url.protocol) ? url.origin : null;
  } catch {
    return null;
  }
}

/** Whether a password can be sent there without anyone on the way reading it. */
export function isPrivateLine(origin) {
  const { protocol, hostname } = new URL(origin);
  return protocol === 'https:' || THIS_DEVICE.includes(hostname);
}

export const holders = new Map();

/**
 * Declares a kind of record that holds attachments. One is visible exactly when `policy.shows` shows its record.
 * `accepts`, as in common/uploads.js, narrows the types and the size that it takes.
 */
export function defineHolder({ name, policy, accepts }) {
  holders.set(name, { name, policy, accepts });
  return holders.get(name);
}

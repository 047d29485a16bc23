import { sees } from '../access/policy.js';

const wholeWorkspace = (workspaceId, module) => `${workspaceId} ${module}`;

const keysOf = (viewer) => [
  viewer.id,
  viewer.workspaceId,
  ...viewer.reportIds,
  ...Object.keys(viewer.permissions)
    .filter((module) => viewer.permissions[module].scope === 'all')
    .map((module) => wholeWorkspace(viewer.workspaceId, module)),
];

/** Finds the sockets that an event is for, without going through all that are open. */
export function createAudience() {
  const viewers = new Map();
  const watching = new Map();

  function leave(socket) {
    if (!viewers.has(socket)) return;
    for (const key of keysOf(viewers.get(socket))) {
      watching.get(key).delete(socket);
      if (watching.get(key).size === 0) watching.delete(key);
    }
    viewers.delete(socket);
  }

  function join(socket, viewer) {
    leave(socket);
    viewers.set(socket, viewer);
    for (const key of keysOf(viewer)) watching.set(key, (watching.get(key) ?? new Set()).add(socket));
  }

  function of(event) {
    const found = new Set();
    for (const key of [wholeWorkspace(event.workspaceId, event.module), ...event.ownerIds])
      for (const socket of watching.get(key) ?? []) if (sees(viewers.get(socket), event)) found.add(socket);
    return found;
  }

  return { join, leave, of };
}

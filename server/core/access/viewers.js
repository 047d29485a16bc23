// A viewer is a signed-in member with their workspace, permissions and direct reports.
import { EventEmitter } from 'node:events';
import { LRUCache } from 'lru-cache';
import { bus, isListening, notify } from '../events/bus.js';

const cache = new LRUCache({ max: 50_000 });
let loaders;

/** Emits `dropped` with `{ workspaceId, memberIds? }` once the cache has let go of those viewers. */
export const viewerChanges = new EventEmitter();

/** Takes `loadWorkspace(id)` and `loadViewer(claims, workspace)`, which gives null for an ended sign-in. */
export function setViewerLoaders(given) {
  loaders = given;
}

// The promise is what is kept, so a load that a change overtakes is dropped like a finished one.
function cached(key, about, load) {
  if (!isListening()) return load();
  if (!cache.has(key)) {
    const promise = load();
    cache.set(key, { about, promise });
    promise.catch(() => cache.delete(key));
  }
  return cache.get(key).promise;
}

export function viewerFor(claims) {
  const { workspaceId, sessionId } = claims;
  return cached(sessionId, claims, async () => {
    const workspace = await cached(workspaceId, { workspaceId }, () => loaders.loadWorkspace(workspaceId));
    return loaders.loadViewer(claims, workspace);
  });
}

export const concerns = ({ workspaceId, memberIds }, claims) =>
  claims.workspaceId === workspaceId && (!memberIds || memberIds.includes(claims.memberId));

function drop(change) {
  const stale = [...cache.entries()].filter(([, { about }]) => concerns(change, about));
  for (const [key] of stale) cache.delete(key);
  viewerChanges.emit('dropped', change);
}

/** Makes every server reload these members' viewers, or without `memberIds` the whole workspace's. */
export async function accessChanged(change, transaction) {
  await notify('access', change, transaction);
  transaction.afterCommit(() => drop(change));
}

bus.on('access', (change, { ours }) => ours || drop(change));
bus.on('lost', () => cache.clear());

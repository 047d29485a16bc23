import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { connect } from 'node:net';
import path from 'node:path';
import { setTimeout as sleep } from 'node:timers/promises';
import { SECOND } from '@cadran/common/time.js';

export const ROOT = path.resolve(import.meta.dirname, '..');

const PATIENCE = 5 * SECOND;
const POLL_MS = 10;

export async function isListening(port) {
  const socket = connect(port, 'localhost');
  const answered = await once(socket, 'connect').then(Boolean, () => false);
  socket.destroy();
  return answered;
}

/** Runs Node with `args` from the project's root. */
export function launch(args, options) {
  const child = spawn(process.execPath, args, { cwd: ROOT, ...options });
  const exited = once(child, 'exit');

  /** Gives true once it listens, or false if it ends first. */
  async function listensOn(port) {
    while (child.exitCode === null && child.signalCode === null) {
      if (await isListening(port)) return true;
      await sleep(POLL_MS);
    }
    return false;
  }

  async function stop() {
    const timer = setTimeout(() => child.kill('SIGKILL'), PATIENCE);
    child.kill();
    await exited;
    clearTimeout(timer);
  }

  return { child, listensOn, exited, stop };
}

// The program that apart.js runs. Its second thread keeps watch, since the first may be busy for good.
import { isMainThread, Worker, workerData } from 'node:worker_threads';

const LOOK_EVERY = 10;

const die = () => process.kill(process.pid, 'SIGKILL');

function work(module) {
  const most = new Uint32Array(new SharedArrayBuffer(4)).fill(-1);
  new Worker(import.meta.filename, { execArgv: [], workerData: { most, server: process.ppid } });
  // A signal to the server's whole group must let it finish the requests under way.
  for (const signal of ['SIGINT', 'SIGTERM']) process.on(signal, () => {});
  process.on('disconnect', die);
  process.on('message', async ({ input, memory }) => {
    Atomics.store(most, 0, memory);
    try {
      const output = await (await import(module)).default(input);
      process.send({ output, resident: process.memoryUsage.rss() });
    } catch (error) {
      process.send({ error });
    }
  });
  if (!process.connected) die();
}

function watch({ most, server }) {
  if (process.memoryUsage.rss() > Atomics.load(most, 0) || process.ppid !== server) die();
}

if (isMainThread) work(process.argv[2]);
else setInterval(watch, LOOK_EVERY, workerData);

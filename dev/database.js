import { rm } from 'node:fs/promises';
import { openServices } from '../server/app.js';
import { flushEvents } from '../server/core/events/publish.js';
import { seedDemo } from './demo/index.js';
import { dropDatabase, ensureDatabase, hasDatabase, renameDatabase } from './postgres.js';
import { configFor, DATA_DIR, DATABASE } from './settings.js';

const UNFINISHED = `${DATABASE}_unfinished`;

/** Calls the server's services with no server running. */
export async function withServices(config, work) {
  const close = await openServices({ config });
  try {
    return await work();
  } finally {
    await flushEvents();
    await close();
  }
}

/** The database gets its name only once the company is whole, so an interrupted seed just starts again. */
export async function prepareDatabase() {
  if (await hasDatabase(DATABASE)) return;
  console.log('Creating the demo company…');
  await dropDatabase(UNFINISHED);
  await ensureDatabase(UNFINISHED);
  await withServices(configFor(UNFINISHED), seedDemo);
  await renameDatabase(UNFINISHED, DATABASE);
}

export async function eraseData() {
  await dropDatabase(DATABASE);
  await rm(DATA_DIR, { recursive: true, force: true });
}

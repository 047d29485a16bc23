// How servers that share a database talk to each other: PostgreSQL's LISTEN and NOTIFY.
import { randomUUID } from 'node:crypto';
import { EventEmitter } from 'node:events';
import { SECOND } from '@cadran/common/time.js';
import pg from 'pg';
import { runPrepared } from '../database/connection.js';
import { runtime } from '../runtime.js';

const CHANNEL = 'cadran';
const CHECK_EVERY = 2 * SECOND;
const PATIENCE = 5 * SECOND;
const SENDER = randomUUID();

/** Emits each message under its topic, with `{ ours }`, and `lost` when messages may have been missed. */
export const bus = new EventEmitter();

let listener = null;

export const isListening = () => listener !== null;

/** A NOTIFY within a transaction makes commits queue, so pass one only where it can't be done without. */
export const notify = (topic, data, transaction) =>
  runPrepared(
    'SELECT pg_notify($1, $2)',
    [CHANNEL, JSON.stringify({ topic, data, sender: SENDER })],
    transaction,
  );

function lose(client, error) {
  if (listener === client) {
    listener = null;
    if (error) runtime.log.warn({ err: error }, 'lost the event listener');
    bus.emit('lost');
  }
  return client.end();
}

// Any client of the database can notify the channel, and an error here would end the process.
function hear({ payload }) {
  try {
    const { topic, data, sender } = JSON.parse(payload);
    bus.emit(topic, data, { ours: sender === SENDER });
  } catch (error) {
    runtime.log.error({ err: error }, 'could not handle an event');
  }
}

async function connect() {
  const client = new pg.Client({
    connectionString: runtime.config.databaseUrl,
    application_name: 'cadran listener',
    connectionTimeoutMillis: PATIENCE,
    query_timeout: PATIENCE,
  });
  client.on('error', (error) => lose(client, error));
  client.on('notification', hear);
  try {
    await client.connect();
    await client.query(`LISTEN ${CHANNEL}`);
    listener = client;
  } catch (error) {
    runtime.log.warn({ err: error }, 'could not listen for events');
    await client.end();
  }
}

// A link that dies in silence is only noticed by using it.
const probe = (client) => client.query('SELECT 1').catch((error) => lose(client, error));

/** Listens, and reconnects for as long as it takes. Gives the function that stops it. */
export async function startBus() {
  await connect();
  let checking = null;
  const timer = setInterval(() => {
    checking ??= (listener ? probe(listener) : connect()).then(() => (checking = null));
  }, CHECK_EVERY);

  return async () => {
    clearInterval(timer);
    await checking;
    if (listener) await lose(listener);
  };
}

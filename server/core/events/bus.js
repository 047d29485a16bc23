// How servers that share a database talk to each other: PostgreSQL's LISTEN and NOTIFY.
import { randomUUID } from 'node:crypto';
import { EventEmitter } from 'node:events';
import { SECOND } from '@cadran/common/time.js';
import { runPrepared } from '../database/connection.js';
import { Link, links } from '../database/link.js';
import { runtime } from '../runtime.js';

const CHANNEL = 'cadran';
const CHECK_EVERY = 2 * SECOND;
const PATIENCE = 5 * SECOND;
const SENDER = randomUUID();
const GONE_AFTER_CHECKS = 3;
const NOTIFY = 'SELECT pg_notify($1, $2)';
// Later versions look for this name before they migrate.
const LISTENER_NAME = 'cadran listener';

/** Gives a row for each server that runs on this database. */
export const RUNNING_SERVERS = `SELECT FROM pg_stat_activity
  WHERE datname = current_database() AND application_name = '${LISTENER_NAME}'`;

/**
 * Emits each message under its topic, with `{ ours }`. It emits `lost` when messages may have gone unheard, and `gap`
 * when some server may have stored a change and not told of it.
 */
export const bus = new EventEmitter();

// For each server, how many checks have passed since it was heard.
const silences = new Map();
let listener = null;
let gapsOwed = 0;

/** Says that this server has failed to tell of a change. All hear of it as soon as the database can be reached. */
export const reportGap = () => void (gapsOwed += 1);

links.on('unanswered', reportGap);

const envelope = (topic, data) => [CHANNEL, JSON.stringify({ topic, data, sender: SENDER })];

export const isListening = () => listener !== null;

/** A NOTIFY within a transaction makes commits queue, so pass one only where it can't be done without. */
export const notify = (topic, data, transaction) => runPrepared(NOTIFY, envelope(topic, data), transaction);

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
    silences.set(sender, 0);
    bus.emit(topic, data, { sender, ours: sender === SENDER });
  } catch (error) {
    runtime.log.error({ err: error }, 'could not handle an event');
  }
}

async function connect() {
  const client = new Link({
    connectionString: runtime.config.databaseUrl,
    application_name: LISTENER_NAME,
    query_timeout: PATIENCE,
  });
  client.on('error', (error) => lose(client, error));
  client.on('notification', hear);
  try {
    await client.connect();
    await client.query(`LISTEN ${CHANNEL}`);
    listener = client;
    await beat(client);
  } catch (error) {
    runtime.log.warn({ err: error }, 'could not listen for events');
    await client.end();
  }
}

// Tells the others that this server lives. A link that dies in silence is also only noticed by using it.
async function beat(client, { isLast } = {}) {
  const gaps = gapsOwed;
  try {
    await client.query(NOTIFY, envelope('beat', { gaps, isLast }));
    gapsOwed -= gaps;
  } catch (error) {
    await lose(client, error);
  }
}

bus.on('beat', ({ gaps, isLast }, { sender }) => {
  if (isLast) silences.delete(sender);
  if (gaps > 0) bus.emit('gap');
});

// A server that is killed takes with it the events of its last commits.
async function probe(client) {
  await beat(client);
  for (const [sender, checks] of silences) {
    if (checks < GONE_AFTER_CHECKS) silences.set(sender, checks + 1);
    else if (silences.delete(sender)) bus.emit('gap');
  }
}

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
    if (listener) await beat(listener, { isLast: true });
    if (listener) await lose(listener);
  };
}

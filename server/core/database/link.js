// A network can lose a connection and tell neither end. A time-out can't tell that from a long report or migration,
// so PostgreSQL is asked whether it is still working on what has had no answer.
import { EventEmitter } from 'node:events';
import { SECOND } from '@cadran/common/time.js';
import pg from 'pg';

const ASK_AFTER = 4 * SECOND;
const PATIENCE = 5 * SECOND;

// These make PostgreSQL let go of the locks, and then of the connections, of a server that has vanished.
const GREETING = `SELECT pg_backend_pid() AS pid, set_config('idle_in_transaction_session_timeout', '15s', false),
  set_config('tcp_keepalives_idle', '30', false), set_config('tcp_keepalives_interval', '5', false),
  set_config('tcp_user_timeout', '60s', false)`;

const AT_WORK = `SELECT FROM pg_stat_activity
  WHERE pid = $1 AND (wait_event_type IS DISTINCT FROM 'Client' OR state_change > now() - interval '2s')`;

const open = new Set();
const losses = new WeakSet();

/** Whether an error is that of a statement that PostgreSQL never answered. */
export const isLoss = (error) => losses.has(error);

/** Emits `unanswered` when a connection is lost during a statement, which may or may not have taken effect. */
export const links = new EventEmitter();

/** Connections seldom go silent alone, and each that lies unused in a pool would hold up a request. */
const dropIdleLinks = () => open.forEach((link) => link.isIdle() && link.drop());

async function isAtWork(config, pid) {
  const client = new pg.Client(config).on('error', () => null);
  try {
    await client.connect();
    return (await client.query({ text: AT_WORK, values: [pid], query_timeout: PATIENCE })).rowCount > 0;
  } catch (error) {
    // A refusal, as for too many connections, says nothing against the statement.
    return error instanceof pg.DatabaseError;
  } finally {
    client.end();
  }
}

/** The `pg.Client` of every connection that the server keeps. */
export class Link extends pg.Client {
  #config;
  #pid = 0;
  #readWhenIdle;

  constructor(given) {
    const keepAlive = { keepAlive: true, keepAliveInitialDelayMillis: 30 * SECOND };
    const config = { ...given, ...keepAlive, connectionTimeoutMillis: PATIENCE };
    super(config);
    this.#config = config;
    // Pools only listen once it is open. An error also fails the statement that it interrupts.
    this.on('error', () => null);
    this.on('end', () => open.delete(this) && !this.readyForQuery && links.emit('unanswered'));
  }

  connect(callback) {
    const opening = this.#open();
    return callback ? void opening.then(() => callback(null, this), callback) : opening;
  }

  query(...given) {
    return super.query(...given)?.catch((error) => {
      if (!error.severity) losses.add(error);
      throw error;
    });
  }

  isIdle() {
    return this.readyForQuery && this.#readWhenIdle === this.connection.stream.bytesRead;
  }

  drop() {
    this.connection.stream.destroy(new Error('The database has gone silent'));
  }

  async #open() {
    await super.connect();
    this.connection.stream.setTimeout(ASK_AFTER).on('timeout', () => this.#check());
    const { rows } = await this.query(GREETING).catch((error) =>
      this.end().then(() => Promise.reject(error)),
    );
    this.#pid = rows[0].pid;
    open.add(this);
  }

  async #check() {
    const { stream } = this.connection;
    if (stream.writableEnded) return this.drop();
    const { bytesRead } = stream;
    if (this.readyForQuery) return void (this.#readWhenIdle = bytesRead);
    const isAlive = (await isAtWork(this.#config, this.#pid)) || stream.bytesRead > bytesRead;
    if (isAlive || stream.destroyed) return stream.setTimeout(ASK_AFTER);
    this.drop();
    return dropIdleLinks();
  }
}

/** One that sends the statements that start together in one write, and PostgreSQL runs them in that order. */
export class PipelinedLink extends Link {
  constructor(given) {
    super({ ...given, pipeline: true });
  }

  query(...given) {
    const { stream } = this.connection;
    stream.cork();
    process.nextTick(() => stream.uncork());
    return super.query(...given);
  }
}

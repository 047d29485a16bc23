import path from 'node:path';
import { parseArgs } from 'node:util';
import { MIB } from '@cadran/common/limits.js';
import { BaseError as SequelizeError } from 'sequelize';
import { environment, readConfig } from '../../core/config.js';
import { closeDatabase, openDatabase, runPrepared, transact } from '../../core/database/connection.js';
import { StartError } from '../../core/errors.js';
import { runEntry } from '../../core/process.js';
import { runtime } from '../../core/runtime.js';

function readArguments({ usage, options }) {
  try {
    const { values, positionals } = parseArgs({ options, allowPositionals: true });
    if (positionals.length !== 1 || !positionals[0]) throw new Error('Name one folder.');
    // npm runs a script from the project's root, and says in INIT_CWD where the command was typed.
    return { ...values, dir: path.resolve(process.env.INIT_CWD ?? '', positionals[0]) };
  } catch (error) {
    throw new StartError(`${error.message}\n${usage}`);
  }
}

function explained(error, signal) {
  if (error instanceof StartError) return error;
  if (signal.aborted) return new StartError('Stopped before the end. Nothing was kept.');
  if (error instanceof SequelizeError) return new StartError(`PostgreSQL failed: ${error.message}`);
  return error.syscall ? new StartError(`The disk refused: ${error.message}`) : error;
}

/** Runs `work({ dir, signal, ...options })` with the database open but not migrated, and prints what it gives. */
export const runCommand = (syntax, work) =>
  runEntry(async () => {
    const given = readArguments(syntax);
    runtime.config = readConfig(environment());
    process.umask(0o077);
    await openDatabase(runtime.config.databaseUrl);
    const stop = new AbortController();
    for (const name of ['SIGINT', 'SIGTERM', 'SIGHUP']) process.on(name, () => stop.abort());
    try {
      process.stdout.write(`${await work({ ...given, signal: stop.signal })}\n`);
    } catch (error) {
      throw explained(error, stop.signal);
    } finally {
      await closeDatabase();
    }
  });

/** Runs `work(query, transaction)` in a transaction that may last for hours, whatever the database's time-outs. */
export const atLength = (work) =>
  transact(async (transaction) => {
    const query = (text) => runPrepared(text, undefined, transaction, { planAnew: true });
    await query('SET LOCAL idle_in_transaction_session_timeout = 0');
    await query('SET LOCAL statement_timeout = 0');
    return work(query, transaction);
  });

export function describe({ database, files }) {
  const bytes = files.reduce((sum, { size }) => sum + size, database.size);
  return `the database and ${files.length} ${files.length === 1 ? 'file' : 'files'} (${Math.ceil(bytes / MIB)} MiB)`;
}

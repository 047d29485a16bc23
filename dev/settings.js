// Of the environment and .env, development reads only PostgreSQL's server, two ports and the assistant's model.
// So a real company's key, files and mail server are never used with the test logins.
import path from 'node:path';
import { environment, readConfig } from '../server/core/config.js';
import { StartError } from '../server/core/errors.js';
import { databaseUrl } from './postgres.js';

export const DATABASE = 'dev';
export const DATA_DIR = path.join(import.meta.dirname, 'data');

function portFrom(setting, usual) {
  const port = Number(environment()[setting] || usual);
  if (Number.isInteger(port) && port >= 1 && port <= 65535) return port;
  throw new StartError(`${setting} must be a port number, such as ${usual}.`);
}

export const readPorts = () => ({ api: portFrom('PORT', 3000), app: portFrom('APP_PORT', 8081) });

export const configFor = (database) =>
  readConfig({
    ...Object.fromEntries(Object.entries(environment()).filter(([name]) => name.startsWith('ASSISTANT_'))),
    DATABASE_URL: databaseUrl(database),
    SECRET_KEY: 'a key for development, which protects nothing',
    // A phone on the same network has to reach it.
    HOST: '0.0.0.0',
    PORT: String(readPorts().api),
    DATA_DIR,
  });

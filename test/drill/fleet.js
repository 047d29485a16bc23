import { lineTo } from '../support/line.js';
import { spawnServer } from '../support/process.js';

/** The shipped server on a line of its own to the database, started again when it ends, as by a service manager. */
async function supervise(env, fleet) {
  const line = await lineTo(env.DATABASE_URL);
  const unit = { line };
  let stopping = false;

  async function start() {
    const server = await spawnServer({ ...env, DATABASE_URL: line.address });
    fleet.outputs.push(server.output);
    unit.server = server;
    server.ended.then(({ code, stderr }) => {
      if (!server.wasKilled) fleet.crashes.push(`A server ended by itself, with code ${code}: ${stderr}`);
      if (!stopping) unit.ready = start().catch((error) => fleet.crashes.push(error.message));
    });
  }

  unit.kill = async () => {
    await unit.ready;
    await Object.assign(unit.server, { wasKilled: true }).stop('SIGKILL');
  };
  unit.stop = () => {
    stopping = true;
    return unit.kill().finally(line.close);
  };
  await start();
  return unit;
}

/** `crashes` tells of each server that ended or failed to start by itself, and `outputs` holds what all have logged. */
export async function startFleet(t, env, size) {
  const fleet = { units: [], crashes: [], outputs: [] };
  while (fleet.units.length < size) {
    fleet.units.push(await supervise(env, fleet));
    t.after(fleet.units.at(-1).stop);
  }
  return Object.assign(fleet, {
    ports: () => fleet.units.map(({ server }) => server.port),
    ready: () => Promise.all(fleet.units.map(({ ready }) => ready)),
  });
}

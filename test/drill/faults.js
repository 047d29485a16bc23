// Each fault takes the drill, and `{ unit, person, lasting }`: the server, the member and the time drawn for it.
import { setTimeout as sleep } from 'node:timers/promises';

const END_CONNECTIONS = `SELECT pg_terminate_backend(pid) FROM pg_stat_activity
  WHERE datname = current_database() AND usename = current_user AND pid <> pg_backend_pid()`;

// A server that has no database at its start ends on purpose, so these wait until none is starting.
const onceStarted = (strike) => (drill, drawn) =>
  drill.site.fleet.ready().then(() => strike(drill.site, drawn));

// Other faults strike meanwhile.
function takeAway(line, time) {
  line.cut();
  setTimeout(line.mend, time);
}

export const FAULTS = {
  'kill a server': (drill, { unit }) => unit.kill(),
  'kill every server': ({ site }) => Promise.all(site.fleet.units.map((unit) => unit.kill())),

  // PostgreSQL is not told, so its transactions stay open and keep their locks.
  'cut the power of a server': onceStarted((site, { unit }) => {
    unit.line.silence();
    return unit.kill();
  }),

  'end every database connection': onceStarted((site) => site.sql(END_CONNECTIONS)),
  'silence every database connection': onceStarted(({ fleet }) =>
    fleet.units.forEach(({ line }) => line.silence()),
  ),
  "lose the database's replies": onceStarted((site, { unit }) => unit.line.loseReplies()),

  'take the database away': onceStarted(async ({ fleet }, { lasting }) => {
    for (const { line } of fleet.units) line.cut();
    await sleep(lasting);
    for (const { line } of fleet.units) line.mend();
  }),

  async "lose the servers' replies"({ site: { proxy } }, { lasting }) {
    proxy.losesReplies = true;
    await sleep(lasting);
    proxy.losesReplies = false;
  },

  'restart an app': (drill, { person }) => person.restartApp(),
  'take mail away': ({ site }, { lasting }) => takeAway(site.mailLine, 6 * lasting),
  'take the model away': ({ site }, { lasting }) => takeAway(site.modelLine, 3 * lasting),
};

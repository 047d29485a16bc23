import { moveClock } from '../support/clock.js';
import { serverForFile } from '../support/server.js';
import { createShowcase } from '../support/showcase.js';
import { typedOn } from './checks.js';

// The tours measure text, so they always take place on the same day: one whose name is among the longest.
// It is behind PostgreSQL's clock, so scheduled jobs come due as they usually do.
const LONGEST_DAY = '2026-09-30T12:20:00Z';

/** A `server` and its showcase on that day. `lead` is how far its clock is from the real one. */
export async function setStage(found) {
  const lead = Date.parse(LONGEST_DAY) - Date.now();
  moveClock(lead);
  const server = await serverForFile({ settings: { PUBLIC_URL: 'https://cadran.example.com' } });
  return { ...(await createShowcase(server, found)), server, lead, typed: await typedOn(server) };
}

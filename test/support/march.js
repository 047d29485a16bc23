import { march } from './attendance.js';
import { setClock } from './clock.js';
import { createCompany } from './company.js';
import { serverForFile } from './server.js';

setClock(march(1, '08:00'));
const server = await serverForFile({ mail: false });

/** A new company, with the clock back on Monday 1 March. */
export function onMarchFirst() {
  setClock(march(1, '08:00'));
  return createCompany(server);
}

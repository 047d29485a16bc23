import { networkInterfaces } from 'node:os';
import { renderUnicodeCompact } from 'uqr';
import { COMPANY, emailOf, LOGINS, PASSWORD, PEOPLE } from './demo/company.js';

// Containers, virtual machines and VPNs have addresses that a phone can't reach.
const VIRTUAL = /^(docker|br-|bridge|veth|virbr|vmnet|vboxnet|u?tun|tailscale|wg)/i;

const networkAddress = () =>
  Object.entries(networkInterfaces())
    .flatMap(([name, addresses]) => (VIRTUAL.test(name) ? [] : addresses))
    .find(({ family, internal }) => family === 'IPv4' && !internal)?.address;

const row = (label, text) => `  ${label.padEnd(11)}${text}`;

/** Where to go and how to sign in. */
export function welcome(ports) {
  const host = networkAddress();
  const phone = host && `exp://${host}:${ports.app}`;
  return [
    phone ? `\n${renderUnicodeCompact(phone, { border: 2 }).replace(/^/gm, '  ')}\n` : '',
    'Cadran is running.',
    row('Browser', `http://localhost:${ports.app}`),
    row('Phone', phone ? `${phone} in Expo Go, on the same network, or scan the code` : 'no network found'),
    row('Mailbox', `http://localhost:${ports.api}/mailbox`),
    row('API', `http://localhost:${ports.api}/openapi.json`),
    '',
    'Test logins',
    row('Workspace', COMPANY.name),
    row('Password', PASSWORD),
    ...LOGINS.map((who) => row(PEOPLE[who].role, `${emailOf(who).padEnd(26)}${PEOPLE[who].name}`)),
    '',
    'Ctrl-C stops everything. "npm run dev -- --reset" makes the demo company afresh, dated from today.',
    '',
  ].join('\n');
}

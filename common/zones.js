// Zones come from this package and not from Intl, whose edition differs between Node, browsers and phones.
// Its main entry would read every zone at the start, where a company needs one.
import packed from 'moment-timezone/data/packed/latest.json' with { type: 'json' };
import moment from 'moment-timezone/moment-timezone.js';

const nameIn = (zone) => zone.slice(0, zone.indexOf('|'));
const unpacked = {};

function unpack(name) {
  const link = packed.links.find((each) => each.endsWith(`|${name}`));
  return new moment.tz.Zone(packed.zones.find((zone) => nameIn(zone) === (link ? nameIn(link) : name)));
}

export const rulesOf = (name) => (unpacked[name] ??= unpack(name));

/** The zones that countries use, without their older names. */
export const zonesInUse = () => [
  ...new Set(packed.countries.flatMap((country) => country.split('|')[1].split(' ').sort())),
  'UTC',
];

/** A zone's name as it is properly written, or nothing if there is no such zone. */
export const zoneNamed = (name) =>
  [...packed.zones.map(nameIn), ...packed.links.map((link) => link.split('|')[1])].find(
    (zone) => zone.toLowerCase() === name.toLowerCase(),
  );

import assert from 'node:assert/strict';
import { test } from 'node:test';
import { rulesOf, zoneNamed, zonesInUse } from '@cadran/common/zones.js';
import moment from 'moment-timezone';

test('every zone, by any of its names, has the rules that the whole library gives it', () => {
  for (const name of moment.tz.names()) {
    assert.equal(zoneNamed(name.toUpperCase()), name);
    const [ours, theirs] = [rulesOf(name), moment.tz.zone(name)];
    assert.deepEqual([ours.untils, ours.offsets], [theirs.untils, theirs.offsets], name);
  }
  assert.equal(zoneNamed('Europe/Atlantis'), undefined);
});

test('the zones on offer are those of countries, and UTC', () => {
  const ofCountries = moment.tz.countries().flatMap((code) => moment.tz.zonesForCountry(code));
  assert.deepEqual(new Set(zonesInUse()), new Set([...ofCountries, 'UTC']));
});

import assert from 'node:assert/strict';
import { test } from 'node:test';
import { AUDIT_ACTIONS } from '@cadran/common/audit.js';
import { LOCALES } from '@cadran/common/i18n/translator.js';
import { formatsFor } from '../../src/i18n/formats.js';
import { translators } from '../../src/i18n/index.js';
import { AUDIT_FIELDS, describeEvent, SAID_ELSEWHERE } from '../../src/screens/administration/auditWords.js';
import { everyItem } from '../support/api.js';
import { setClock } from '../support/clock.js';
import { createCompany } from '../support/company.js';
import { NOW } from '../support/inputs.js';
import { serverForFile } from '../support/server.js';
import { closedRoutes, worldOf } from '../support/world.js';

setClock(NOW);
const server = await serverForFile({ mail: false });
const company = await createCompany(server);
const { admin, manager, report, outsider, workspace } = company;
const world = worldOf(company);
for (const route of closedRoutes.filter(({ method }) => method !== 'get')) await world.perform(route, report);
await admin.api.post(`/members/${manager.id}/deactivate`, { heirId: outsider.id });
const { items: events } = await everyItem(admin.api, '/audit', { limit: 200 });

const RAW =
  /\[missing|\[object|undefined|NaN|\bnull\b|\btrue\b|\d{4}-\d\d|[0-9a-f]{8}-[0-9a-f]{4}|\b[a-z]+_[a-z]+\b/;
// The made-up names, notes, addresses and serial numbers hold ids.
const TYPED = /Of [\da-f-]+|\S+@example\.com|^(Serial number|Numéro de série).*/gm;

const wordsFor = (event, language) =>
  describeEvent(event, { t: translators[language], format: formatsFor(language, workspace), language });

test('every action that a route records is listed in common/audit.js', () => {
  const recorded = [...new Set(events.map(({ action }) => action))];
  assert.ok(recorded.length > 30);
  assert.deepEqual(
    recorded.filter((action) => !AUDIT_ACTIONS.includes(action)),
    [],
  );
});

test('every detail that is recorded is one of AUDIT_FIELDS, in auditWords.js', () => {
  const unworded = events.flatMap(({ action, details: { before, after, ...facts } }) =>
    [
      ...Object.keys({ ...before, ...after }),
      ...Object.keys(facts).filter((field) => !SAID_ELSEWHERE.includes(field)),
    ]
      .filter((field) => !(field in AUDIT_FIELDS))
      .map((field) => `${action} ${field}`),
  );
  assert.deepEqual([...new Set(unworded)], []);
});

test('every event reads with no id, code or raw date, in each language', () => {
  for (const language of LOCALES) {
    for (const event of events) {
      const { sentence, lines } = wordsFor(event, language);
      assert.doesNotMatch([sentence, ...lines].join('\n').replace(TYPED, ''), RAW);
    }
  }
  assert.deepEqual(
    wordsFor(
      events.find(({ action }) => action === 'member.handed_over'),
      'en',
    ),
    {
      sentence: 'Alice Aubert handed over what Marc Morel held',
      lines: ['Taken over by: Omar Oudin', 'Direct reports: 1'],
    },
  );
});

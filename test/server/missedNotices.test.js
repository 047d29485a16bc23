import assert from 'node:assert/strict';
import { test } from 'node:test';
import { clockInAt, clockOutAt, march, queued } from '../support/attendance.js';
import { setClock } from '../support/clock.js';
import { createCompany, giveShift } from '../support/company.js';
import { runJob } from '../support/jobs.js';
import { inboxOf, toldTo, unreadOf } from '../support/notifications.js';
import { serverForFile } from '../support/server.js';

setClock(march(1, '08:00'));
const server = await serverForFile({ mail: false });

async function nineToFive() {
  setClock(march(1, '08:00'));
  const company = await createCompany(server);
  await giveShift(company, company.report, '09:00', '17:00');
  return company;
}

function sweepAt(instant) {
  setClock(instant);
  return Promise.all([runJob('markMissedEntries'), runJob('markMissedEntries')]);
}

test('a missed clock-out is told once to the member and their manager, until it is reviewed', async () => {
  const { admin, manager, report } = await nineToFive();
  const { id } = await clockInAt(report, march(1, '09:00'));
  await sweepAt(march(1, '20:59'));
  assert.deepEqual(await toldTo(report), []);

  await sweepAt(march(1, '21:00'));
  await sweepAt(march(1, '21:01'));
  assert.deepEqual(await Promise.all([report, manager, admin].map(toldTo)), [
    ['You did not clock out'],
    ['Hélène Roux did not clock out'],
    [],
  ]);
  assert.match((await inboxOf(manager)).items[0].body, /of 1 March /);
  await manager.api.patch('/me', { locale: 'fr' });
  assert.match((await inboxOf(manager)).items[0].body, /du 1er mars /);

  await admin.api.post(`/attendance/entries/${id}/review`, { absent: true });
  assert.deepEqual([await unreadOf(manager), await unreadOf(report)], [0, 1]);
});

test('an offline clock-out that was made in time takes the alarm back', async () => {
  const { manager, report } = await nineToFive();
  const entry = await clockInAt(report, march(1, '09:00'));
  await sweepAt(march(1, '21:00'));
  assert.equal(await unreadOf(manager), 1);
  await clockOutAt(report, entry, march(1, '22:00'), queued(march(1, '17:00')));
  await sweepAt(march(1, '22:01'));
  assert.deepEqual([await toldTo(report), await toldTo(manager)], [[], []]);
});

test('a clock-in that arrives past its deadline raises no alarm while its clock-out may be just behind', async () => {
  const { report } = await nineToFive();
  await clockInAt(report, march(1, '22:00'), queued(march(1, '09:00')));
  await sweepAt(march(1, '22:01'));
  assert.equal(await unreadOf(report), 0);
  await sweepAt(march(1, '22:02'));
  assert.equal(await unreadOf(report), 1);
});

test('a clock-out made past the deadline leaves the entry to be reviewed', async () => {
  const { manager, report } = await nineToFive();
  await clockOutAt(report, await clockInAt(report, march(1, '09:00')), march(1, '22:00'));
  await sweepAt(march(1, '22:01'));
  assert.deepEqual(await toldTo(manager), ['Hélène Roux did not clock out']);
});

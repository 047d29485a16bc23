import assert from 'node:assert/strict';
import { text } from 'node:stream/consumers';
import { test } from 'node:test';
import { iso, MINUTE } from '@cadran/common/time.js';
import { openAppAs } from '../support/browser.js';
import { createCompany } from '../support/company.js';
import { serverForFile } from '../support/server.js';

const server = await serverForFile({ mail: false });

test('a meeting is called from another time zone, moved to today, declined, cancelled and exported', async (t) => {
  const { manager, report } = await createCompany(server);
  const organiser = await openAppAs(t, server, manager, { timezoneId: 'America/Toronto' });
  const invitee = await openAppAs(t, server, report);
  await organiser.open('meetings');
  await organiser.sees('No meetings ahead');
  await organiser.tap('New meeting');
  await organiser.fill({ Title: 'Planning', Date: '2098-07-01', 'Start time': '10:00', Place: 'Showroom' });
  await organiser.tap('Invitees');
  await organiser.choose(/Hélène Roux/, 'checkbox');
  await organiser.choose(/^Done/, 'button');
  await organiser.tap('Create meeting');
  await organiser.sees('10:00 – 11:00');
  const [{ id, start }] = (await report.api.get('/meetings')).items;
  assert.equal(start, '2098-07-01T08:00:00.000Z');
  await invitee.open(`meetings/${id}/edit`);
  await invitee.sees('You cannot change this');
  await invitee.open();

  await manager.api.patch(`/meetings/${id}`, {
    start: iso(Date.now() - MINUTE),
    end: iso(Date.now() + 30 * MINUTE),
  });
  await invitee.sees('Today’s meetings');
  await invitee.text('Planning').click();
  await invitee.choose('Can’t attend');
  await organiser.sees('1 can’t attend');

  await organiser.tap('Cancel meeting');
  await organiser.sees('Cancel this meeting?');
  await organiser.tap('Cancel meeting');
  await invitee.sees('Cancelled');
  const downloading = invitee.page.waitForEvent('download');
  await invitee.tap('Export to my calendar');
  const file = await downloading;
  assert.match(file.suggestedFilename(), /^meeting-.*\.ics$/);
  assert.match(await text(await file.createReadStream()), /^BEGIN:VCALENDAR.*STATUS:CANCELLED/s);
});

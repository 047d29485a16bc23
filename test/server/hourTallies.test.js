import assert from 'node:assert/strict';
import { test } from 'node:test';
import { setClock } from '../support/clock.js';
import { createCompany } from '../support/company.js';
import { serverForFile } from '../support/server.js';

setClock('2027-03-10T12:00:00Z');
const server = await serverForFile({ mail: false, model: false });
const { admin, manager, report, outsider } = await createCompany(server);

const at = (day, time) => `2027-03-0${day}T${time}:00Z`;
const add = ({ id: memberId }, day, end) =>
  admin.api.post('/attendance/entries', {
    memberId,
    clockIn: at(day, '08:00'),
    clockOut: at(day, end),
    reason: 'Paper',
  });

// A page of one leaves the total to the tallies.
const totalFor = async ({ api }, query) =>
  (await api.get('/attendance/entries', { limit: 1, ...query })).totalHours;
const totals = () => Promise.all([report, manager, admin].map((viewer) => totalFor(viewer)));

test('the total over all dates follows every change of hours, within the scope', async () => {
  const [first, second] = [
    await add(report, 1, '16:00'),
    await add(report, 2, '12:20'),
    await add(report, 3, '09:00'),
  ];
  await add(outsider, 1, '10:00');
  assert.deepEqual(await totals(), ['13.33', '13.33', '15.33']);

  const punch = (kind, time, more) =>
    report.api.post(`/attendance/${kind}`, { offline: true, deviceTime: at(4, time), ...more });
  await punch('clock-out', '08:30', { entryId: (await punch('clock-in', '08:00')).id });
  await admin.api.patch(`/attendance/entries/${first.id}`, { clockOut: at(1, '15:00') });
  await admin.api.delete(`/attendance/entries/${second.id}`);
  assert.deepEqual(await totals(), ['8.50', '8.50', '10.50']);
  assert.equal(await totalFor(admin, { memberId: report.id }), '8.50');
  assert.equal(await totalFor(admin, { from: '2027-03-03' }), '1.50');
});

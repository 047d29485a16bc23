import assert from 'node:assert/strict';
import { test } from 'node:test';
import { runtime } from '../../server/core/runtime.js';
import { times } from '../support/assertions.js';
import { askForShift, march } from '../support/attendance.js';
import { setClock } from '../support/clock.js';
import { createCompany } from '../support/company.js';
import { jobsDone, runJob } from '../support/jobs.js';
import { serverForFile } from '../support/server.js';

// Later than any test, so that the schedule starts no digest of its own.
setClock(march(9, '03:00'));
const server = await serverForFile({ settings: { PUBLIC_URL: 'https://cadran.example.com' } });

function companyAtDawn(settings) {
  setClock(march(1, '07:00'));
  return createCompany(server, settings);
}

/** Runs the job twice over, and gives all that the member has been mailed so far. */
async function mailedBy(instant, { email }) {
  setClock(instant);
  await Promise.all(times(2, () => runJob('startDigests')));
  await jobsDone(server);
  return server.mailbox.unread.filter(({ to }) => to.includes(email));
}

test('what has stayed unread is mailed once, and a day has one digest', async () => {
  const { manager, report, workspace } = await companyAtDawn();
  await askForShift(report, { reason: 'School run' });
  await askForShift(report, { reason: 'Evening class' });
  const { id: recordId } = await askForShift(report, { reason: 'Already seen' });
  await manager.api.post('/notifications/read', { recordId });
  setClock(march(1, '09:30'));
  await askForShift(report, { reason: 'Just now' });

  const [mail] = await mailedBy(march(1, '10:00'), manager);
  assert.equal(mail.subject, `${workspace.name}: 2 unread notifications`);
  assert.match(
    mail.text,
    /• Hélène Roux asks for a shift change\n {2}Permanently, 10:00 – 18:00 · Evening class/,
  );
  assert.ok(mail.text.includes('https://cadran.example.com/app/notifications'));
  assert.doesNotMatch(mail.text, /Already seen|Just now/);
  assert.equal((await mailedBy(march(1, '18:00'), manager)).length, 1);

  await manager.api.patch('/me', { locale: 'fr' });
  const [, next] = await mailedBy(march(2, '10:00'), manager);
  assert.match(next.subject, /1 notification non lue$/);
  assert.match(next.text, /Just now/);
  assert.equal((await mailedBy(march(3, '10:00'), manager)).length, 2);
});

test("a digest waits for the day in the workspace's zone", async () => {
  const { manager, report } = await companyAtDawn({ timeZone: 'America/Toronto' });
  await askForShift(report);
  assert.deepEqual(await mailedBy('2027-03-01T09:59-05:00', manager), []);
  assert.deepEqual(await mailedBy('2027-03-01T20:00-05:00', manager), []);
  assert.equal((await mailedBy('2027-03-02T10:00-05:00', manager)).length, 1);
});

const REASONS_FOR_NONE = {
  'turned it off': ({ manager }) => manager.api.patch('/notifications/settings', { digest: false }),
  'can no longer see the record': ({ admin, report }) =>
    admin.api.patch(`/members/${report.id}`, { managerId: null }),
  'has left': ({ admin, manager }) => admin.api.post(`/members/${manager.id}/deactivate`),
};

for (const [reason, bringAbout] of Object.entries(REASONS_FOR_NONE)) {
  test(`no digest goes to a member who ${reason}`, async () => {
    const company = await companyAtDawn();
    await Promise.all([askForShift(company.report), askForShift(company.outsider)]);
    await bringAbout(company);
    assert.deepEqual(await mailedBy(march(1, '10:00'), company.manager), []);
    await server.mailbox.next(company.admin.email);
  });
}

test("a digest that fails holds up nobody else's, and goes the next hour", async (t) => {
  const { admin, manager, report, outsider } = await companyAtDawn();
  await Promise.all([askForShift(report), askForShift(outsider)]);
  const [first, last] = [admin, manager].sort((a, b) => (a.id < b.id ? -1 : 1));
  const { send } = runtime.mailer;
  const refusing = t.mock.method(runtime.mailer, 'send', (mail) =>
    mail.to === first.email ? Promise.reject(new Error('Mailbox full')) : send(mail),
  );
  assert.deepEqual(await mailedBy(march(1, '10:00'), first), []);
  await server.mailbox.next(last.email);
  refusing.mock.restore();
  assert.equal((await mailedBy(march(1, '11:00'), first)).length, 1);
});

test("members' text adds no header and no item, and a long digest is cut short", async () => {
  const { manager, report } = await companyAtDawn({ name: 'Atelier\r\nBcc: eve@example.com' });
  await Promise.all(times(21, () => askForShift(report, { reason: 'One\r\n• Two' })));
  const [{ to, subject, text }] = await mailedBy(march(1, '10:00'), manager);
  assert.deepEqual([to, subject], [[manager.email], 'Atelier Bcc: eve@example.com: 21 unread notifications']);
  assert.equal(text.match(/^•/gm).length, 20);
  assert.match(text, /There is more in the app/);
});

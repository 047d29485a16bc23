import assert from 'node:assert/strict';
import { test } from 'node:test';
import { addDays, dateIn } from '@cadran/common/time.js';
import { askForShift } from '../support/attendance.js';
import { publishPayslip } from '../support/billing.js';
import { openAppAs } from '../support/browser.js';
import { createCompany } from '../support/company.js';
import { zoneAtMidday } from '../support/midday.js';
import { serverForFile } from '../support/server.js';
import { until } from '../support/until.js';

const server = await serverForFile();
const { workspace, admin, manager, report } = await createCompany(server, { timeZone: zoneAtMidday() });
const today = dateIn(Date.now(), workspace.timeZone);

// A full Home, on which whatever comes after the tasks is out of view.
for (const daysLate of [5, 4, 3, 2, 1, 0])
  await manager.api.post('/tasks', { title: `Batch ${daysLate}`, dueDate: addDays(today, -daysLate) });
await askForShift(report);
for (const period of ['2020-02', '2020-01']) await publishPayslip(admin, manager, { period });

function isUnderThumb(control) {
  const { x, y, width, height } = control.getBoundingClientRect();
  return control.contains(document.elementFromPoint(x + width / 2, y + height / 2));
}

test('from a cold start on a phone, with no scrolling', async (t) => {
  const app = await openAppAs(t, server, manager);
  const { page } = app;
  await page.addInitScript(() => {
    window.taps = 0;
    window.addEventListener('pointerdown', () => (window.taps += 1), true);
  });

  async function tapsUntil(result, ...controls) {
    await app.open();
    for (const control of controls) {
      await until(() => control.evaluate(isUnderThumb), `${control} to be in view`);
      await control.click();
    }
    await app.sees(result);
    return page.evaluate(() => window.taps);
  }

  await t.test('one tap clocks in', async () => {
    assert.equal(await tapsUntil('Clock out', app.button('Clock in')), 1);
  });

  await t.test('two decide a request', async () => {
    assert.equal(
      await tapsUntil('Request approved', app.button(/^Pending approvals/), app.button('Approve')),
      2,
    );
  });

  await t.test('three open the latest payslip', async () => {
    const way = [page.getByRole('tab', { name: 'More' }), app.button('Payslips'), app.button(/2020/).first()];
    assert.equal(await tapsUntil('Net pay', ...way), 3);
    await app.sees('February 2020');
  });

  // Last, because its offer to undo would cover what the others tap.
  await t.test('one completes a task that is due today', async () => {
    const check = page.getByRole('checkbox', { name: 'Complete “Batch 0”' });
    assert.equal(await tapsUntil('Completed: Batch 0', check), 1);
  });
});

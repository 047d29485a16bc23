import assert from 'node:assert/strict';
import { test } from 'node:test';
import { askForShift } from '../support/attendance.js';
import { openAppAs } from '../support/browser.js';
import { bodiesOf, direct, historyFor, say } from '../support/chat.js';
import { createCompany } from '../support/company.js';
import { serverForFile } from '../support/server.js';
import { until } from '../support/until.js';

const DESK = { width: 1280, height: 800 };

const server = await serverForFile();
const { manager, report } = await createCompany(server);
const talk = await direct(report, manager);
await say(report, talk, 'Is the kiln free?');
await askForShift(report);
await manager.api.post('/tasks', { title: 'Fire the kiln' });

test('at a desk', async (t) => {
  const app = await openAppAs(t, server, manager, { viewport: DESK });
  const { page } = app;
  const { keyboard } = page;
  const inRail = (name) => page.getByRole('navigation').getByRole('button', { name, exact: true });
  const heading = (name) => page.getByRole('heading', { name, level: 1, exact: true });
  const hasFocus = (locator) => locator.and(page.locator(':focus')).waitFor();

  await t.test(
    'the rail stays beside every screen with its counts, and Back and Forward retrace it',
    async () => {
      const visited = ['Leave', 'Projects', 'Tasks', 'More'];
      for (const name of visited) {
        await inRail(name).click();
        await page.waitForURL(`**/app/${name.toLowerCase()}`);
        await inRail(name).and(page.locator('[aria-current=page]')).waitFor();
        await inRail('Approvals · 1').waitFor();
        await inRail('Chat, 1 unread message').waitFor();
      }
      assert.equal(await page.getByRole('tab').count(), 0);
      for (const name of ['Tasks', 'Projects', 'Leave', 'Hello, Marc']) {
        await page.goBack();
        await heading(name).waitFor();
      }
      for (const name of visited) {
        await page.goForward();
        await heading(name).waitFor();
      }
    },
  );

  await t.test('the board shows every column, on a tablet too', async () => {
    await inRail('Tasks').click();
    await app.tap('Show as a board');
    await page.setViewportSize({ width: 768, height: 1024 });
    for (const name of [/^To do/, /^In progress/, /^Done/]) {
      await until(async () => {
        const { x, width } = await page.getByRole('heading', { name }).boundingBox();
        return width > 200 && x + width < 768;
      }, `the column ${name}`);
    }
  });

  await t.test('a resize keeps the screen, its field and the focus, and Enter submits the form', async () => {
    await page.setViewportSize(DESK);
    await inRail('Tickets').click();
    await app.tap('New ticket');
    await app.field('Title').pressSequentially('No ');
    const field = await app.field('Title').elementHandle();
    await page.setViewportSize({ width: 390, height: 844 });
    await page.getByRole('navigation').waitFor({ state: 'detached' });
    await page.setViewportSize(DESK);
    await inRail('Tickets').waitFor();
    assert.ok(await field.evaluate((input) => input === document.activeElement));
    await keyboard.type('heating\n');
    await until(async () => (await manager.api.get('/tickets')).items[0]?.title === 'No heating');
    await heading('Tickets').waitFor();
  });

  await t.test('the focus follows the keyboard into a screen, and back to where it was', async () => {
    await inRail('More').press('Enter');
    await hasFocus(heading('More'));
    await keyboard.press('End');
    await until(
      async () => (await app.text('Account').boundingBox()).y < DESK.height - 100,
      'More to scroll',
    );
    await app.button('Payslips').press('Space');
    await hasFocus(heading('Payslips'));
    await keyboard.press('Shift+Tab');
    await keyboard.press('Shift+Tab');
    // More lies between the two in the page, hidden.
    await hasFocus(inRail('Settings'));
    await keyboard.press('Tab');
    await keyboard.press('Enter');
    await hasFocus(app.button('Payslips'));
    assert.equal(await page.evaluate(() => getComputedStyle(document.activeElement).outlineStyle), 'auto');
  });

  await t.test('a dialog holds the focus, closes on Escape and gives the focus back', async () => {
    await inRail('Files').click();
    const opener = app.button('Add files or a folder').first();
    await opener.press('Enter');
    const buttons = page.getByRole('dialog').getByRole('button');
    await hasFocus(buttons.first());
    await keyboard.press('Shift+Tab');
    await hasFocus(buttons.last());
    await keyboard.press('Tab');
    await hasFocus(buttons.first());
    await app.button('New folder').press('Enter');
    await hasFocus(page.getByRole('dialog').getByRole('textbox'));
    await keyboard.press('Escape');
    await hasFocus(opener);
  });

  await t.test('Enter sends a message, and Shift+Enter breaks its line', async () => {
    await inRail('Chat, 1 unread message').click();
    await app.tap(/Hélène Roux/);
    await app.fill({ Message: 'Yes' });
    await keyboard.press('Shift+Enter');
    await keyboard.type('Go on\n');
    await until(async () => bodiesOf(await historyFor(report, talk)).includes('Yes\nGo on'));
  });
});

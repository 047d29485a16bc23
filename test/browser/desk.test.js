import assert from 'node:assert/strict';
import { test } from 'node:test';
import { askForShift } from '../support/attendance.js';
import { openAppAs } from '../support/browser.js';
import { bodiesOf, direct, historyFor, say } from '../support/chat.js';
import { createCompany } from '../support/company.js';
import { namesIn } from '../support/drive.js';
import { serverForFile } from '../support/server.js';
import { until } from '../support/until.js';

const DESK = { width: 1280, height: 800 };

const server = await serverForFile();
const { admin, manager, report } = await createCompany(server);
const talk = await direct(report, manager);
await say(report, talk, 'Is the kiln free?');
await askForShift(report);
const task = await manager.api.post('/tasks', { title: 'Fire the kiln' });

function hand([how, name]) {
  const data = new DataTransfer();
  data.items.add(new File(['Cone 6'], name, { type: 'text/plain' }));
  dispatchEvent(
    how === 'drop'
      ? new DragEvent(how, { dataTransfer: data })
      : new ClipboardEvent(how, { clipboardData: data }),
  );
}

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

  await t.test('the conversations stay beside the open one, and each keeps its draft', async () => {
    await say(admin, await direct(admin, manager), `See ${new URL(page.url()).origin}/app/tasks/${task.id}`);
    const inPane = (name) => page.getByRole('complementary').getByRole('button', { name });
    await app.fill({ Message: 'At noon' });
    await inPane(admin.name).click();
    await heading(admin.name).waitFor();
    await hasFocus(app.field('Message'));
    await page.getByRole('link').click();
    await heading('Task').waitFor();
    await app.sees('Fire the kiln');
    await app.tap('Back');
    await inPane('Draft: At noon').click();
    await heading(report.name).waitFor();
    assert.equal(await app.field('Message').inputValue(), 'At noon');
  });

  await t.test(
    'a file is pasted into a message or dropped into a folder, and never pasted into one',
    async () => {
      await page.evaluate(hand, ['paste', 'Pasted.txt']);
      await app.sees('Pasted.txt');
      await inRail('Files').click();
      await app.sees('No files yet');
      await page.evaluate(hand, ['paste', 'Private.txt']);
      await page.evaluate(hand, ['drop', 'Dropped.txt']);
      await app.button('Actions for “Dropped.txt”').waitFor();
      assert.deepEqual(await namesIn(manager), ['Dropped.txt']);
    },
  );

  await t.test('a search with no match is cleared, and an empty column takes a new task', async () => {
    await inRail('Tasks').click();
    await app.fill({ 'Search tasks': 'glaze' });
    await app.tap('Clear the search');
    await app.button('Add a task here').first().click();
    await app.fill({ Title: 'Mix the glaze' });
    await keyboard.press('Enter');
    await until(
      async () => (await manager.api.get('/tasks?status=in_progress')).items[0]?.title === 'Mix the glaze',
    );
  });
});

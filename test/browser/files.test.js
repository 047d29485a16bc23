import assert from 'node:assert/strict';
import { test } from 'node:test';
import { openAppAs } from '../support/browser.js';
import { createCompany } from '../support/company.js';
import { addFile, addFolder, namesIn } from '../support/drive.js';
import { serverForFile } from '../support/server.js';

const server = await serverForFile({ mail: false });

async function act(app, name, action) {
  await app.tap(`Actions for “${name}”`);
  await app.tap(action);
}

test('acceptance 12: a folder that is shared with a colleague shows in their Files, until the share is withdrawn', async (t) => {
  const { report, outsider } = await createCompany(server);
  const [owner, guest] = [await openAppAs(t, server, report), await openAppAs(t, server, outsider)];
  for (const app of [owner, guest]) {
    await app.choose('More', 'tab');
    await app.tap('Files');
    await app.sees('No files yet');
  }
  await owner.tap('Add files or a folder');
  await owner.tap('New folder');
  await owner.fill({ Name: 'Été / Summer' });
  await owner.tap('Create');
  await act(owner, 'Été / Summer', 'Share');
  await owner.tap('Add people');
  await owner.choose(outsider.name, 'checkbox');
  await owner.tap('Done (1)');

  await guest.text('Shared by Hélène Roux').click();
  await guest.sees('This folder is empty');
  await addFile(report, 'Rota.txt', (await report.api.get('/files')).items[0]);
  await guest.sees('Rota.txt');
  assert.equal(await guest.button('Add files or a folder').count(), 0);
  await owner.choose('Can edit');
  await guest.button('Actions for “Rota.txt”').waitFor();

  guest.expectRefusal(404);
  await owner.tap('Stop sharing with Omar Oudin');
  await guest.sees('Not available');
  await guest.page.waitForFunction(() => !/Rota|Summer/.test(Object.values(localStorage).join()));
});

test('a file is renamed, moved, found again, put in the bin and restored', async (t) => {
  const { report } = await createCompany(server);
  const lyon = await addFolder(report, 'Lyon', await addFolder(report, 'Sites'));
  await addFile(report, 'Scan.txt');
  const app = await openAppAs(t, server, report);
  await app.open('files');
  await act(app, 'Scan.txt', 'Rename');
  await app.fill({ Name: 'Façade.txt' });
  await app.tap('Save');
  await act(app, 'Façade.txt', 'Move');
  for (const step of ['Sites', 'Lyon', 'Move here'])
    await app.page.getByRole('dialog').getByRole('button', { name: step, exact: true }).click();
  await app.stopsSeeing('Façade.txt');
  await app.fill({ 'Search all files': 'facade' });
  await app.sees('In Lyon');

  await app.open(`files/${lyon.id}`);
  await act(app, 'Façade.txt', 'Put in the bin');
  await app.sees('This folder is empty');
  await app.tap('Sites');
  await app.button('Actions for “Lyon”').waitFor();
  await app.tap('Files');
  await app.tap('Bin');
  await app.tap('Restore');
  await app.sees('Restored to Lyon');
  assert.deepEqual(await namesIn(report, lyon), ['Façade.txt']);
});

test('the folder tree opens from a button on a phone, and stays beside the folders at a desk', async (t) => {
  const { report } = await createCompany(server);
  const lyon = await addFolder(report, 'Lyon', await addFolder(report, 'Sites'));
  await addFile(report, 'Rota.txt', await addFolder(report, 'March', await addFolder(report, 'Rotas')));
  const app = await openAppAs(t, server, report);
  const { page } = app;
  const inTree = (name) =>
    page.getByRole('dialog').or(page.getByRole('complementary')).getByRole('button', { name, exact: true });
  const isChosen = (name) => inTree(name).and(page.locator('[aria-current]')).waitFor();

  await app.open(`files/${lyon.id}`);
  await app.tap('Folders');
  await isChosen('Lyon');
  await inTree('Folders in “Rotas”').click();
  await inTree('March').click();
  await app.sees('Rota.txt');

  await page.setViewportSize({ width: 1280, height: 800 });
  await isChosen('March');
  for (const name of ['Sites', 'Lyon']) await inTree(name).click();
  await app.sees('This folder is empty');
  assert.equal(await inTree('Folders in “Lyon”').count(), 0);
  await addFolder(report, 'Roof', lyon);
  await inTree('Roof').waitFor();
  await inTree('March').click();
  await app.sees('Rota.txt');
  await page.goBack();
  await isChosen('Lyon');
});

import assert from 'node:assert/strict';
import { readFile } from 'node:fs/promises';
import { test } from 'node:test';
import { openAppAs } from '../support/browser.js';
import { createCompany } from '../support/company.js';
import { sheetOf } from '../support/imports.js';
import { serverForFile } from '../support/server.js';

const server = await serverForFile({ mail: false });

async function choose(app, button, name, buffer) {
  const choosing = app.page.waitForEvent('filechooser');
  await app.tap(button);
  await (await choosing).setFiles({ name, mimeType: 'application/octet-stream', buffer });
}

test('equipment is imported once its file is right, then assigned and taken back', async (t) => {
  const { admin, report } = await createCompany(server);
  const [app, holder] = [await openAppAs(t, server, admin), await openAppAs(t, server, report)];

  await app.open('equipment');
  await app.tap('Import assets');
  await app.tap('Download the template');
  const saving = app.page.waitForEvent('download');
  await app.tap('Download');
  assert.match(await readFile(await (await saving).path(), 'utf8'), /^\ufeffName,Serial number,/);

  await choose(
    app,
    'Choose a file',
    'Stock.csv',
    Buffer.from('Nom;Attribué à\r\nÉcran;\r\nClé;who@example.com', 'latin1'),
  );
  await app.sees('Assigned to “who@example.com”: No active member has this e-mail address.');
  assert.deepEqual(await app.page.getByText(/^Line \d+$/).allTextContents(), ['Line 3', 'Line 2']);
  await choose(app, 'Choose another file', 'Stock.xlsx', await sheetOf([['Name'], ['Écran'], ['Clé']]));
  await app.tap('Import 2 rows');
  await app.sees('2 assets added');
  await app.tap('Done');

  await holder.open('equipment/mine');
  await holder.sees('No equipment');
  await app.text('Écran').click();
  await app.tap('Assign');
  await app.choose(/Hélène Roux/, 'checkbox');
  await holder.sees('Alice Aubert assigned you equipment');
  await holder.stopsSeeing('No equipment');
  await app.tap('Take back');
  await app.sees('Hélène Roux has returned it, and it goes back in stock.');
  await app.tap('Take back');
  await holder.sees('No equipment');
});

test('an empty year offers to import holidays, and the import ends on their year', async (t) => {
  const app = await openAppAs(t, server, (await createCompany(server)).admin);
  await app.open('holidays');
  await app.tap(/Import the whole year/);
  await choose(
    app,
    'Choose a file',
    '2099.csv',
    Buffer.from('Name,Date\nLabour Day,01/05/2099\nNoël,25/12/2099'),
  );
  await app.tap('Import 2 rows');
  await app.tap('Done');
  await app.sees('Friday 1 May 2099');
});

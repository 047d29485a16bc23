import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import axe from 'axe-core';
import { translators } from '../../src/i18n/index.js';
import { launchChromium } from '../support/chromium.js';
import { everyCheck } from './checks.js';

const browser = await launchChromium();
after(() => browser.close());

const NARROW = 'width: 40px; overflow: hidden';
const ELLIPSIS = `${NARROW}; white-space: nowrap; text-overflow: ellipsis`;

const FAULTS = {
  'has no name': '<button></button>',
  'is 60 × 43': '<button style="width: 60px; height: 43px">Oui</button>',
  'is inside another control': '<div tabindex="0" style="cursor: pointer"><button>Oui</button></div>',
  "doesn't fit its box": '<p style="height: 8px; background: white">Remboursements</p>',
  'ends in an ellipsis': `<p style="${ELLIPSIS}">Remboursements</p>`,
  'is split': `<p style="${NARROW}; overflow-wrap: break-word">Remboursements</p>`,
  'is cut': '<input placeholder="Remboursements" style="width: 44px">',
  overlaps: '<div>Oui</div><div style="margin-top: -1em">Non</div>',
  'wider than the screen': '<p style="width: 200vw">Oui</p>',
  "axe's color-contrast": '<p style="color: #aaa">Oui</p>',
  'Shows "Cancel"': '<p>Cancel</p>',
  'Shows "on_hold"': '<p>on_hold</p>',
};

test('the checks notice each kind of fault, and let a name end in an ellipsis', async () => {
  const page = await browser.newPage();
  await page.setContent('<!doctype html><html lang="fr"><title>Essai</title>');
  await page.evaluate(axe.source);
  const body = page.locator('body');

  async function faultsOf(html) {
    await body.evaluate((element, inside) => (element.innerHTML = inside), html);
    return (await everyCheck('fr', ['Hélène Roux'])({ page, t: translators.fr }, body)).join('\n');
  }

  assert.equal(await faultsOf(`<p style="${ELLIPSIS}">Hélène Roux</p>`), '');
  for (const [fault, html] of Object.entries(FAULTS)) assert.match(await faultsOf(html), new RegExp(fault));
});

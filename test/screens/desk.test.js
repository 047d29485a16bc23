import assert from 'node:assert/strict';
import { test } from 'node:test';
import { pick } from '../../server/core/database/records.js';
import { everyCheck } from './checks.js';
import { setStage } from './stage.js';
import { tour } from './tour.js';

const stage = await setStage();

// The others are a phone's page beside the same rail.
const WIDE = ['Home', 'More', 'Tasks', 'Chat', 'Conversation', 'Files', 'Folder', 'Reports', 'ImportMembers'];
const STEPS = {
  Tasks: [['tasks.showBoard']],
  Reports: [['reports.changePeriod']],
  ImportMembers: [['imports.choose']],
};

for (const [language, colorScheme] of [
  ['en', 'dark'],
  ['fr', 'light'],
]) {
  test(`the screens that change at a desk are whole and accessible there, in the ${colorScheme} theme`, async (t) => {
    const device = { language, colorScheme, viewport: { width: 1280, height: 800 } };
    const part = { ...stage, screens: pick(stage.screens, WIDE), steps: STEPS };
    const faults = await tour(t, part, device, everyCheck(language, stage.typed));
    assert.ok(faults.length === 0, faults.join('\n'));
  });
}

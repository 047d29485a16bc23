import assert from 'node:assert/strict';
import path from 'node:path';
import { test } from 'node:test';
import { ESLint } from 'eslint';

const eslint = new ESLint({
  cwd: path.resolve(import.meta.dirname, '../..'),
  ruleFilter: ({ ruleId }) => ruleId.startsWith('no-restricted-'),
});

async function isRefused(filePath, code) {
  const [{ messages, fatalErrorCount }] = await eslint.lintText(code, { filePath });
  assert.equal(fatalErrorCount, 0, code);
  return messages.length > 0;
}

const SCREEN = 'src/screens/home/Probe.js';

const IMPORTS = {
  [SCREEN]: {
    refused: [
      '../../../server/app.js',
      '@cadran/server/app.js',
      '../../../dev/app.js',
      '@cadran/dev',
      '../../../test/support/api.js',
    ],
    allowed: ['@cadran/common/time.js', '../../components/Screen.js'],
  },
  'App.js': { refused: ['./dev/app.js', './server/app.js'], allowed: ['./src/store/index.js'] },
  'index.js': { refused: ['./dev/app.js'], allowed: ['./App.js'] },
  'common/probe.js': {
    refused: ['../server/app.js', '../src/store/index.js', '../dev/postgres.js', 'node:fs', 'react-native'],
    allowed: ['./time.js', 'zod'],
  },
  'server/probe.js': {
    refused: ['../src/store/index.js', '../dev/postgres.js', '../bench/run.js'],
    allowed: ['./features/index.js', '@cadran/common/time.js'],
  },
  'server/core/http/probe.js': {
    refused: ['../../features/index.js', '../../../dev/postgres.js'],
    allowed: ['../errors.js'],
  },
  'server/features/shifts/probe.js': {
    refused: [
      '../members/models.js',
      '../attendance/policy.js',
      '../../../src/store/index.js',
      '../../../test/support/api.js',
    ],
    allowed: ['./models.js', '../members/people.js', '../../core/access/policy.js'],
  },
  'dev/probe.js': { refused: [], allowed: ['../server/app.js', '../src/store/index.js'] },
};

for (const [file, { refused, allowed }] of Object.entries(IMPORTS)) {
  test(`ESLint holds the direction of imports in ${file}`, async () => {
    for (const source of [...refused, ...allowed]) {
      for (const code of [`import '${source}';`, `export * from '${source}';`, `import('${source}');`]) {
        assert.equal(await isRefused(file, code), refused.includes(source), code);
      }
    }
  });
}

const refusesOnScreen = (element) => isRefused(SCREEN, `export const Probe = () => ${element};`);

test('ESLint refuses literal text in a screen', async () => {
  for (const element of [
    '<Text>Clock in</Text>',
    '<Text>à</Text>',
    "<Text>{'Clock in'}</Text>",
    '<Text>{`${hours} hours`}</Text>',
    "<>{open ? t('out') : 'Clock in'}</>",
    "<Text>{late && 'Late'}</Text>",
    '<Field label="Reason" />',
    "<Field placeholder={'Reason'} />",
    '<Button accessibilityLabel="Close" />',
  ]) {
    assert.equal(await refusesOnScreen(element), true, element);
  }
});

test('ESLint lets a screen hold translations, signs and names that nobody reads', async () => {
  for (const element of [
    "<Text>{t('home.clockIn')}</Text>",
    '<Text>{from} – {to}</Text>',
    '<Button icon="close" mode="text" />',
  ]) {
    assert.equal(await refusesOnScreen(element), false, element);
  }
});

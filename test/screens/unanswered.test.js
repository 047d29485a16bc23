import assert from 'node:assert/strict';
import { test } from 'node:test';
import { layoutFaults, SKELETON, wordFaults } from './checks.js';
import { axeFaults, contentIn } from './inPage.js';
import { failureIn } from './reads.js';
import { setStage } from './stage.js';
import { enter, openForTour, startReport } from './tour.js';

const stage = await setStage();

const DEVICE = { language: 'fr', colorScheme: 'dark', viewport: { width: 320, height: 568 } };
const OF_THE_STATE = ['errors.notLoaded', 'errors.unreachable', 'common.retry', 'common.offline'];
const UNKNOWN_FIGURE = '–';
// All that these read is an extra: a count, a checklist or a few suggestions.
const WHOLE_WITHOUT_REPLIES = ['More', 'Administration', 'NewArticle', 'SetShift'];

/** Notes in `seen` what a screen shows in a `state`, and whether it owns that something is missing. */
const lookingAt = (name, state, seen) => async (app, front) => {
  const content = await front.evaluate(contentIn);
  const isLoading = (await app.page.locator(SKELETON).count()) > 0;
  const offersRetry = content.includes(app.t('common.retry'));
  seen[name] = { ...seen[name], [state]: { content, isFrank: isLoading || offersRetry } };
  return [
    isLoading && state !== 'loading' && 'Is still loading',
    state === 'offline' && !content.includes(app.t('common.offline')) && "Doesn't say that it is offline",
    ...(await wordFaults(app, front, DEVICE.language, 'errors.notLoaded')),
    ...(await layoutFaults(front, stage.typed)),
    // These states are drawn by the same parts on every screen.
    ...(name === 'Home' ? await app.page.evaluate(axeFaults) : []),
  ].filter(Boolean);
};

/** Without its replies a screen may say less than when it is `full`, if it owns to that, but never anything else. */
function untruths({ t }, name, { content, isFrank }, full) {
  const allowed = [...full, ...OF_THE_STATE.map((key) => t(key)), failureIn(DEVICE.language), UNKNOWN_FIGURE];
  const lacking = full.find((line) => !content.includes(line));
  return [
    ...content.filter((line) => !allowed.includes(line)).map((line) => `Claims "${line}"`),
    lacking && !isFrank && !WHOLE_WITHOUT_REPLIES.includes(name) && `Silently lacks "${lacking}"`,
  ].filter(Boolean);
}

// Finding and pressing are one step, since the app may at any moment try again by itself.
const pressRetry = ({ button, t }) =>
  button(t('common.retry')).evaluateAll(([first]) => Boolean(first) && !first.click());

test('every screen is whole and truthful while loading, failing and offline, and then recovers', async (t) => {
  const { admin, screens } = stage;
  await admin.api.patch('/me', { locale: DEVICE.language });
  const app = await openForTour(t, stage, DEVICE);
  const { reads, page } = app;
  const report = startReport();
  const seen = {};
  const look = (name, state) => report.look(app, `${name}, ${state}`, lookingAt(name, state, seen));

  // No read is answered until every screen has been seen, so the device has saved nothing.
  await reads.hold();
  await enter(app, admin.credentials);
  await report.visitAll(screens, async (name, address) => {
    await reads.hold();
    await app.go(address);
    await look(name, 'loading');
    await reads.fail();
    await look(name, 'failed');
  });

  app.disconnect();
  await page.context().setOffline(true);
  await reads.answer();
  await app.sees(app.t('common.offline'));
  await report.visitAll(screens, async (name, address) => {
    await app.go(address);
    await look(name, 'offline');
  });

  await app.go(screens.Home);
  app.reconnect();
  await page.context().setOffline(false);
  await app.sees(app.t('common.thisWeek'));

  await report.visitAll(screens, async (name, address) => {
    await reads.fail();
    await app.go(address);
    await reads.answer();
    if (!(await pressRetry(app))) await app.go(address);
    await report.look(app, `${name}, tried again`, async () =>
      (await app.button(app.t('common.retry')).count()) > 0 ? ["Doesn't recover"] : [],
    );
    const full = await app.front.evaluate(contentIn);
    for (const [state, shown] of Object.entries(seen[name] ?? {}))
      untruths(app, name, shown, full).forEach(report.note(`${name}, ${state}`));
  });
  assert.ok(report.lines().length === 0, report.lines().join('\n'));
});

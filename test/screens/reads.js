import { messages } from '../../server/core/messages.js';

export const failureIn = (language) => messages[language].errors.internal;

/** Stands between an app and what it reads from the server: `hold` keeps each read waiting, until `fail` or `answer`. */
export function readsOf({ page, expectRefusal }, language) {
  const held = new Map();
  const hold = (route) => held.set(route.request(), route);
  const fail = (route) =>
    route.fulfill({ status: 500, json: { error: { code: 'internal', message: failureIn(language) } } });
  let treat = null;

  async function treatAll(next) {
    const isFirst = !treat;
    treat = next;
    const waiting = [...held.values()];
    held.clear();
    await Promise.all(waiting.map(next));
    if (!isFirst) return;
    expectRefusal(500);
    // On a slow machine, a held read would give up.
    await page.evaluate(() => void Object.defineProperty(XMLHttpRequest.prototype, 'timeout', { set() {} }));
    await page.route(
      ({ pathname }) => !/^\/(app|auth|workspaces)\//.test(pathname),
      (route) => (route.request().method() === 'GET' ? treat(route) : route.continue()),
    );
  }

  return {
    hold: () => treatAll(hold),
    fail: () => treatAll(fail),
    answer: () => treatAll((route) => route.continue()),
    areHeld: () => treat === hold,
    isHeld: (request) => held.has(request),
  };
}

import assert from 'node:assert/strict';
import { after } from 'node:test';
import { launchChromium } from './chromium.js';
import { openLine } from './line.js';

const browser = await launchChromium();
after(() => browser.close());

// Chromium itself logs these as errors. A test has to say that it expects them.
const REFUSAL = (status) => new RegExp(`status of ${status}`);
const NO_NETWORK = /net::ERR_|^WebSocket connection to .* failed/;

/** What a person can do on a page, by the words that they read there. */
function handsOn(page, origin) {
  const shown = (locator) => locator.filter({ visible: true });
  const app = {
    page,
    open: (path = '') => page.goto(`${origin}/app/${path}`),
    button: (name) => page.getByRole('button', { name, exact: true }),
    tap: (name) => app.button(name).last().click(),
    choose: (name, role = 'radio') => page.getByRole(role, { name }).click(),
    field: (label) => shown(page.locator('input, textarea').and(page.getByLabel(label, { exact: true }))),
    text: (text) => shown(page.getByText(text, { exact: true })),
    sees: (text) => app.text(text).first().waitFor(),
    stopsSeeing: (text) => app.text(text).first().waitFor({ state: 'detached' }),

    async fill(fields) {
      for (const [label, value] of Object.entries(fields)) await app.field(label).fill(value);
    },

    async enterWorkspace(name) {
      await app.fill({ 'Workspace name': name });
      await app.tap('Continue');
    },

    async typePassword({ email, password }) {
      await app.fill({ 'E-mail address': email, Password: password });
      await app.tap('Sign in');
    },

    async signIn({ credentials }) {
      await app.open();
      await app.enterWorkspace(credentials.workspace);
      await app.typePassword(credentials);
      await app.sees('This week');
    },
  };
  return app;
}

/**
 * The browser build on a phone-sized page, for the test `t`.
 * The test fails if the page logs an error, throws, or asks anything of another host.
 */
export async function openApp(t, server, options) {
  const line = await openLine(server);
  const context = await browser.newContext({
    viewport: { width: 390, height: 844 },
    locale: 'en-GB',
    ...options,
  });
  const page = await context.newPage();
  const problems = [];
  const expected = [];

  const checkHost = (url) =>
    /^(data|blob):/.test(url) ||
    new URL(url).host === new URL(line.url).host ||
    problems.push(`Asked for ${url}`);
  context.on('console', (message) => message.type() === 'error' && problems.push(message.text()));
  context.on('weberror', (failure) => problems.push(failure.error().stack));
  context.on('request', (request) => checkHost(request.url()));
  page.on('websocket', (socket) => checkHost(socket.url()));

  const unexpected = () => problems.filter((problem) => !expected.some((pattern) => pattern.test(problem)));
  t.after(async () => {
    await context.close();
    line.close();
    assert.deepEqual(unexpected(), []);
  });

  function disconnect() {
    expected.push(NO_NETWORK);
    line.cut();
  }

  return {
    ...handsOn(page, line.url),
    unexpected,
    expectProblem: (pattern) => expected.push(pattern),
    expectRefusal: (status) => expected.push(REFUSAL(status)),
    anotherTab: async () => handsOn(await context.newPage(), line.url),
    disconnect,
    reconnect: line.mend,

    /** Disconnects once the app can start without the network. */
    async cutOff() {
      await page.evaluate(async () => void (await navigator.serviceWorker.ready));
      disconnect();
    },
  };
}

export async function openAppAs(t, server, person, options) {
  const app = await openApp(t, server, options);
  await app.signIn(person);
  return app;
}

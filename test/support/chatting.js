// What a person does in a conversation, in the browser.
import { openAppAs } from './browser.js';
import { until } from './until.js';

const ALLOWED = ['camera', 'microphone', 'clipboard-read', 'clipboard-write'];

/** The app, signed in, on the Chat tab or in a conversation. */
export async function openChatAs(t, server, member, conversation, { permissions = ALLOWED } = {}) {
  const app = await openAppAs(t, server, member, { permissions });
  const { page } = app;
  await app.open(conversation ? `chat/${conversation.id}` : 'chat');

  const chat = {
    ...app,
    messages: page.getByRole('article'),
    message: (text) => chat.messages.filter({ hasText: text }).first(),
    hasTick: (text, name) => chat.message(text).getByRole('img', { name, exact: true }).waitFor(),
    row: (name) => page.getByRole('button', { name: new RegExp(`^${name}`) }),
    copied: (pattern) =>
      until(async () => (await page.evaluate('navigator.clipboard.readText()')).match(pattern)?.input),

    async write(text) {
      await app.fill({ Message: text });
      await app.tap('Send');
    },

    /** Takes a choice in a message's menu. */
    async act(text, choice) {
      await chat
        .message(text)
        .getByRole('button', { name: /^Options/ })
        .click({ position: { x: 20, y: 4 } });
      await app.tap(choice);
    },

    async attach(choice, file) {
      await app.tap('Attach files');
      const [chooser] = await Promise.all([page.waitForEvent('filechooser'), app.tap(choice)]);
      await chooser.setFiles(file);
      await app.sees(file.name);
    },
  };
  return chat;
}

import { appendFileSync, mkdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import escape from 'escape-html';
import { Router } from 'express';

const MOST_SHOWN = 200;

const STYLE = `
  :root { color-scheme: light dark; font: 16px/1.5 system-ui, sans-serif; }
  body { max-width: 42rem; margin: 0 auto; padding: 16px; overflow-wrap: anywhere; }
  h1 { margin: 16px 0 0; font-size: 1.5rem; }
  h2 { margin: 0; font-size: 1rem; }
  p { margin: 0; font-size: 0.875rem; color: light-dark(#5f6368, #c4c4c4); }
  article { margin-top: 16px; padding: 16px; border: 1px solid light-dark(#dadce0, #5f5f5f); border-radius: 12px; }
  pre { margin: 16px 0 0; font: inherit; white-space: pre-wrap; }`;

const when = new Intl.DateTimeFormat('en-GB', { dateStyle: 'medium', timeStyle: 'medium' });

const articleOf = ({ to, subject, text, sentAt }) => `
  <article>
    <h2>${escape(subject)}</h2>
    <p>To ${escape(to)} · ${when.format(sentAt)}</p>
    <pre>${escape(text)}</pre>
  </article>`;

const pageOf = (mails) => `<!doctype html>
<html lang="en">
  <meta charset="utf-8">
  <meta name="viewport" content="width=device-width, initial-scale=1">
  <link rel="icon" href="data:,">
  <title>Mailbox · Cadran</title>
  <style>${STYLE}</style>
  <h1>Mailbox</h1>
  <p>What the development server has mailed, newest first. Reload for new mail.</p>
  ${mails.map(articleOf).join('') || '<article>No mail yet. Ask for a sign-in code, or invite a member.</article>'}
</html>`;

/** A `mailer` that keeps its mail in `folder`, and the middleware of the `page` that shows it at /mailbox. */
export function createMailbox(folder) {
  const file = path.join(folder, 'mailbox.jsonl');
  mkdirSync(folder, { recursive: true });

  async function send({ to, subject, text: words, attachments = [] }) {
    const text = [words, ...attachments.map(({ filename }) => `Attached: ${filename}`)].join('\n\n');
    appendFileSync(file, `${JSON.stringify({ to, subject, text, sentAt: Date.now() })}\n`);
  }

  function newestFirst() {
    const lines = readFileSync(file, { encoding: 'utf8', flag: 'a+' }).split('\n').filter(Boolean);
    return lines
      .slice(-MOST_SHOWN)
      .map((line) => JSON.parse(line))
      .reverse();
  }

  return { mailer: { send }, page: Router().get('/mailbox', (req, res) => res.send(pageOf(newestFirst()))) };
}

import { once } from 'node:events';
import { simpleParser } from 'mailparser';
import { SMTPServer } from 'smtp-server';
import { until } from './until.js';

/** A real SMTP server on loopback. `unread` holds what has come in and `next` hasn't yet given. */
export async function startMailbox() {
  const unread = [];
  const smtp = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    onData(stream, { envelope }, done) {
      const to = envelope.rcptTo.map(({ address }) => address);
      simpleParser(stream).then(({ from, replyTo, subject, text, attachments }) => {
        unread.push({ to, from: from.value[0].address, subject, text, replyTo: replyTo?.text, attachments });
        done();
      }, done);
    },
  });
  // A sender may be killed in the middle of a mail.
  smtp.on('error', () => null);
  await once(smtp.listen(0, '127.0.0.1'), 'listening');

  async function next(address) {
    const mail = await until(() => unread.find(({ to }) => to.includes(address)), `mail to ${address}`);
    return unread.splice(unread.indexOf(mail), 1)[0];
  }

  return {
    url: `smtp://127.0.0.1:${smtp.server.address().port}`,
    unread,
    next,
    nextCode: async (address) => (await next(address)).text.match(/\b\d{6}\b/)[0],
    stop: () => new Promise((resolve) => smtp.close(resolve)),
  };
}

import { SECOND } from '@cadran/common/time.js';

/** A mailer has `send({ to, subject, text, replyTo?, attachments? })`. With no mail server there is none. */
export function createSmtpMailer({ smtpUrl, mailFrom }) {
  if (!smtpUrl) return null;
  const url = new URL(smtpUrl);
  // Left alone, a silent mail server holds a worker, and so a shutdown, for ten minutes.
  for (const option of ['connectionTimeout', 'greetingTimeout', 'socketTimeout']) {
    url.searchParams.set(option, 15 * SECOND);
  }
  let transport;
  return {
    async send(mail) {
      const { createTransport } = await import('nodemailer');
      return (transport ??= createTransport(url.href, { from: mailFrom })).sendMail(mail);
    },
  };
}

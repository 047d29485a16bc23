import { SECOND } from '@cadran/common/time.js';

/**
 * A mailer has `send({ to, subject, text, replyTo?, attachments? })`, and may have `hasReturned()`, which is true once
 * after each outage. With no mail server there is none.
 */
export function createSmtpMailer({ smtpUrl, mailFrom }) {
  if (!smtpUrl) return null;
  const url = new URL(smtpUrl);
  // Left alone, a silent mail server holds a worker, and so a shutdown, for ten minutes.
  for (const option of ['connectionTimeout', 'greetingTimeout', 'socketTimeout']) {
    url.searchParams.set(option, 15 * SECOND);
  }
  let opening;
  const transport = () =>
    (opening ??= import('nodemailer').then(({ createTransport }) =>
      createTransport(url.href, { from: mailFrom }),
    ));

  // A wrong password counts as an answer, because trying it again and again could lock the account.
  const answers = async () => (await transport()).verify().catch(({ code }) => code === 'EAUTH');

  // It may have been away, or its settings wrong, before this process started.
  let wasAway = true;

  return {
    async send(mail) {
      try {
        return await (await transport()).sendMail(mail);
      } catch (error) {
        wasAway ||= !(await answers());
        throw error;
      }
    },

    async hasReturned() {
      if (!wasAway || !(await answers())) return false;
      wasAway = false;
      return true;
    },
  };
}

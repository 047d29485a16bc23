import { enqueueAll } from '../../core/jobs.js';
import { runtime } from '../../core/runtime.js';
import { findAccount } from './accounts.js';

// They hold no secret: the code that is then mailed is the proof.
const linksTo = (server, account) => ({
  browser: `${server}/app/join?${new URLSearchParams(account)}`,
  phone: `cadran://join?${new URLSearchParams({ server, ...account })}`,
});

const sendInvitation = {
  name: 'sendInvitation',
  async run({ memberId, locale, inviter, workspace }) {
    const member = await findAccount({ id: memberId });
    if (!member) return;
    const t = runtime.translators[member.locale ?? locale];
    const { publicUrl } = runtime.config;
    const { name, email } = member;
    const address = publicUrl ?? t('mail.invitation.askForAddress', { inviter });
    const paragraphs = [
      t('mail.invitation.body', { name, inviter, workspace }),
      publicUrl && t('mail.invitation.links', linksTo(publicUrl, { workspace, email })),
      t('mail.invitation.details', { workspace, email, address }),
    ];
    await runtime.mailer.send({
      to: email,
      subject: t('mail.invitation.subject', { workspace }),
      text: paragraphs.filter(Boolean).join('\n\n'),
    });
  },
};

export async function invite(viewer, members, transaction) {
  if (!runtime.mailer) return;
  const from = { locale: viewer.locale, inviter: viewer.name, workspace: viewer.workspace.name };
  const payloads = members.map(({ id }) => ({ memberId: id, ...from }));
  await enqueueAll(sendInvitation.name, payloads, transaction);
}

export const jobs = [sendInvitation];

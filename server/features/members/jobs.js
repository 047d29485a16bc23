import { enqueueAll } from '../../core/jobs.js';
import { runtime } from '../../core/runtime.js';
import { findAccount } from './accounts.js';
import { mailSignInChange } from './signInChanges.js';

const sendInvitation = {
  name: 'sendInvitation',
  async run({ memberId, locale, inviter, workspace }) {
    const member = await findAccount({ id: memberId });
    if (!member) return;
    const t = runtime.translators[member.locale ?? locale];
    const { publicUrl } = runtime.config;
    const words = { name: member.name, email: member.email, inviter, workspace, address: publicUrl };
    await runtime.mailer.send({
      to: member.email,
      subject: t('mail.invitation.subject', words),
      text: [t('mail.invitation.body', words), publicUrl && t('mail.invitation.address', words)].join('\n'),
    });
  },
};

export async function invite(viewer, members, transaction) {
  if (!runtime.mailer) return;
  const from = { locale: viewer.locale, inviter: viewer.name, workspace: viewer.workspace.name };
  const payloads = members.map(({ id }) => ({ memberId: id, ...from }));
  await enqueueAll(sendInvitation.name, payloads, transaction);
}

export const jobs = [sendInvitation, mailSignInChange];

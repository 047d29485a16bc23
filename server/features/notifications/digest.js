import { LIMITS } from '@cadran/common/limits.js';
import { DIGEST } from '@cadran/common/schemas/notifications.js';
import { dateIn, instantAt, timeIn } from '@cadran/common/time.js';
import sql from 'sql-template-tag';
import { every, rowsOf } from '../../core/database/statements.js';
import { enqueue } from '../../core/jobs.js';
import { runtime } from '../../core/runtime.js';
import { viewerOf } from '../auth/viewer.js';
import { findAccount } from '../members/accounts.js';
import { loadWorkspace } from '../workspace/service.js';
import { summarise, UNREAD } from './reading.js';
import { leftOn } from './toggles.js';

// In the workspace's zone. A day's cut-off stays the same however late its digest goes, so a day has only one.
const CUT_OFF = '09:00';
const [EARLIEST, LATEST] = ['10:00', '20:00'];
const LISTED = 20;

const WAITING = sql`${UNREAD} AND "digestedAt" IS NULL`;

async function mail(viewer, ids) {
  const wanted = sql`id = ANY(${ids}) AND ${leftOn(viewer.id, DIGEST)}`;
  const { unreadCount: count, newest } = await summarise(viewer, wanted, LISTED);
  if (count === 0) return;

  const t = runtime.translators[viewer.locale];
  const workspace = viewer.workspace.name;
  const { publicUrl } = runtime.config;
  const oneLine = (text) => text.replace(/\s*[\r\n]\s*/g, ' ');
  const paragraphs = [
    t('mail.digest.greeting', { name: viewer.name }),
    ...newest.map(({ title, body }) => `• ${oneLine(title)}\n  ${oneLine(body)}`),
    count > LISTED && t('mail.digest.more'),
    publicUrl && t('mail.digest.address', { address: `${publicUrl}/app/notifications` }),
    t('mail.digest.footer'),
  ];
  await runtime.mailer.send({
    to: viewer.email,
    subject:
      count < LIMITS.badgeCount
        ? t('mail.digest.subject', { count, workspace })
        : t('mail.digest.subjectOfMany', { workspace }),
    text: paragraphs.filter(Boolean).join('\n\n'),
  });
}

/** The rows are claimed before the mail goes, so a second run finds none. A failure gives them back. */
async function digestFor(workspace, memberId, due) {
  const claimed = await rowsOf(
    sql`UPDATE notifications SET "digestedAt" = ${new Date()} WHERE "memberId" = ${memberId} AND ${due} RETURNING id`,
  );
  const ids = claimed.map(({ id }) => id);
  try {
    const member = await findAccount({ id: memberId });
    if (member) await mail(await viewerOf(member, workspace), ids);
  } catch (error) {
    runtime.log.warn({ err: error, memberId }, 'could not mail a digest');
    await rowsOf(sql`UPDATE notifications SET "digestedAt" = NULL WHERE id = ANY(${ids})`);
  }
}

// A job mails one member and queues the next, so that neither a sign-in code nor a shutdown waits for them all.
export const mailNextDigest = {
  name: 'mailNextDigest',
  async run({ workspaceId, after }) {
    const workspace = await loadWorkspace(workspaceId);
    const { timeZone } = workspace;
    const time = timeIn(Date.now(), timeZone);
    if (time < EARLIEST || time >= LATEST) return;

    const due = sql`${WAITING} AND "createdAt" < ${instantAt(dateIn(Date.now(), timeZone), CUT_OFF, timeZone)}`;
    const theirTurn = every(sql`"workspaceId" = ${workspaceId}`, due, after && sql`"memberId" > ${after}`);
    const [next] = await rowsOf(
      sql`SELECT "memberId" FROM notifications WHERE ${theirTurn} ORDER BY 1 LIMIT 1`,
    );
    if (!next) return;
    await digestFor(workspace, next.memberId, due);
    await enqueue(mailNextDigest.name, { workspaceId, after: next.memberId });
  },
};

export async function startDigests() {
  if (!runtime.mailer) return;
  const workspaces = await rowsOf(sql`SELECT DISTINCT "workspaceId" FROM notifications WHERE ${WAITING}`);
  for (const workspace of workspaces) await enqueue(mailNextDigest.name, workspace);
}

import { LIMITS } from '@cadran/common/limits.js';
import { writeMoney } from '@cadran/common/money.js';
import { writePeriod } from '@cadran/common/payslips.js';
import sql from 'sql-template-tag';
import { pageFrom, readCursor } from '../../core/database/lists.js';
import { every, rowsOf } from '../../core/database/statements.js';
import { runtime } from '../../core/runtime.js';
import { namesIn } from '../members/people.js';
import { shownTo } from './policy.js';

const NEWEST_AT_HOME = 3;

export const UNREAD = sql`"readAt" IS NULL`;

const DAY = { day: 'numeric', month: 'long', timeZone: 'UTC' };
const formats = {};
const dayIn = (locale) => (day) => (formats[locale] ??= new Intl.DateTimeFormat(locale, DAY)).format(day);
// French says "1er mars", and then "2 mars".
const DAY_IN = { en: dayIn('en-GB'), fr: (day) => dayIn('fr')(day).replace(/^1\b/, '1er') };

const spelt = (params, locale) =>
  Object.fromEntries(
    Object.entries(params).map(([name, value]) => [
      name,
      value && /^date$|Date$/.test(name) ? DAY_IN[locale](new Date(value)) : value,
    ]),
  );

async function present(viewer, rows) {
  const t = runtime.translators[viewer.locale];
  const nameOf = await namesIn(viewer, rows, ['actorId']);
  return rows.map(({ id, type, recordId, actorId, params, createdAt, readAt }) => {
    const period = params.period && writePeriod(params.period, viewer.locale);
    const amount = params.currency && writeMoney(params.amount, params.currency, viewer.locale);
    const words = { ...spelt(params, viewer.locale), period, amount, actor: nameOf(actorId) };
    // A value may itself be a phrase, which is stored as its `key`.
    for (const name in params) if (params[name]?.key) words[name] = t(params[name].key, words);
    const [title, body] = [t(`notifications.${type}.title`, words), t(`notifications.${type}.body`, words)];
    return { id, type, recordId, seq: params.seq, title, body, createdAt, readAt };
  });
}

const newest = (viewer, condition, limit) =>
  sql`SELECT id, type, "recordId", "actorId", params, "createdAt", "readAt" FROM notifications
    WHERE ${every(shownTo(viewer), condition)} ORDER BY "createdAt" DESC, id DESC LIMIT ${limit}`;

export const findNotification = async (viewer, condition) =>
  (await present(viewer, await rowsOf(newest(viewer, condition, 1))))[0];

/**
 * How many of the viewer's notifications meet a condition, their records, and the `listed` newest.
 * Each costs a look at its record, so counting stops at a limit.
 */
export async function summarise(viewer, condition, listed) {
  const rows = await rowsOf(
    sql`SELECT *, json_agg("recordId") OVER () AS counted
      FROM (${newest(viewer, condition, LIMITS.badgeCount)}) AS shown
      ORDER BY "createdAt" DESC, id DESC LIMIT ${listed}`,
  );
  const counted = rows[0]?.counted ?? [];
  return {
    unreadCount: counted.length,
    recordIds: [...new Set(counted)],
    newest: await present(viewer, rows),
  };
}

export const unreadAtHome = async (viewer) => ({
  checkedAt: new Date(),
  ...(await summarise(viewer, UNREAD, NEWEST_AT_HOME)),
});

function before(cursor) {
  const [createdAt, id] = readCursor(cursor, 'DATE');
  return sql`("createdAt", id) < (${createdAt}, ${id})`;
}

export async function listNotifications(viewer, { cursor, limit }) {
  const [rows, [{ unreadCount }]] = await Promise.all([
    rowsOf(newest(viewer, cursor && before(cursor), limit + 1)),
    rowsOf(
      sql`SELECT count(*)::int AS "unreadCount" FROM (${newest(viewer, UNREAD, LIMITS.badgeCount)}) AS shown`,
    ),
  ]);
  const page = pageFrom(rows, limit, 'createdAt');
  return { ...page, items: await present(viewer, page.items), unreadCount };
}

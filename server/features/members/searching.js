import sql from 'sql-template-tag';
import { seenThrough } from '../../core/access/seen.js';
import { bestMatches } from '../../core/database/textSearch.js';
import { avatarOf, directory } from './directory.js';
import { Member } from './models.js';

export async function searchPeople(asked) {
  const rows = await bestMatches(asked, {
    model: Member,
    shown: sql`${directory.shows(asked.viewer, 'hit')} AND "deactivatedAt" IS NULL`,
    words: sql`searchable(name || ' ' || department || ' ' || email)`,
    title: sql`name`,
    columns: sql`name AS title, concat_ws(' · ', nullif(department, ''), email) AS text, "photoId"`,
  });
  return rows.map((row) => ({ ...row, avatarUrl: avatarOf(asked.viewer, row) }));
}

export const seenPeople = seenThrough(directory);

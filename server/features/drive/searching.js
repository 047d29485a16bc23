import sql, { raw } from 'sql-template-tag';
import { seenThrough } from '../../core/access/seen.js';
import { bestMatches } from '../../core/database/textSearch.js';
import { FileItem } from './models.js';
import { files } from './policy.js';
import { getItems } from './reading.js';

/** What the viewer sees outside the bin. */
const liveFiles = {
  model: FileItem,
  shows: (viewer, alias) => sql`${files.shows(viewer, alias)} AND ${raw(alias)}."deletedAt" IS NULL`,
};

export async function searchFiles(asked) {
  const rows = await bestMatches(asked, {
    model: FileItem,
    shown: liveFiles.shows(asked.viewer, 'hit'),
    title: sql`name`,
    columns: sql`name AS title`,
  });
  const items = await getItems(
    asked.viewer,
    rows.map(({ id }) => id),
  );
  return rows.flatMap((row) =>
    items
      .filter(({ id }) => id === row.id)
      .map(({ parentName, ownerName, attachmentId }) => ({
        ...{ ...row, attachmentId },
        text: [parentName, ownerName].filter(Boolean).join(' · '),
      })),
  );
}

export const seenFiles = seenThrough(liveFiles);

// A leaver's shared folders change owner. What they never shared, or have put in the bin, stays theirs alone.
import sql from 'sql-template-tag';
import { update } from '../../core/database/records.js';
import { rowsOf } from '../../core/database/statements.js';
import { defineHolding } from '../members/holdings.js';
import { FileItem } from './models.js';
import { freeName } from './names.js';
import { leaveBinnedBehind, place, takeDriveTurn } from './tree.js';

/** Those that are not inside another, with which they would go anyway. */
async function sharedFoldersOf({ id }, transaction) {
  const shared = await rowsOf(
    sql`SELECT id, "ownerId", "parentId", name, "ancestorIds", "readerIds" FROM file_items
      WHERE "ownerId" = ${id} AND "deletedAt" IS NULL AND "sharedWith" <> '{}'`,
    transaction,
  );
  const ids = new Set(shared.map((folder) => folder.id));
  return shared.filter(({ ancestorIds }) => !ancestorIds.some((above) => ids.has(above)));
}

async function give(folder, ownerId, transaction) {
  const { id } = folder;
  const atTheTop = { ownerId, parentId: null };
  await leaveBinnedBehind(folder, transaction);
  const name = await freeName({ ...folder, ...atTheTop }, transaction);
  await update(FileItem, folder, { ...atTheTop, name }, transaction);
  await rowsOf(
    sql`UPDATE file_items SET "ownerId" = ${ownerId}, "sharedWith" = array_remove("sharedWith", ${ownerId}),
        "sharedToEdit" = array_remove("sharedToEdit", ${ownerId})
      WHERE id = ${id} OR "ancestorIds" @> ${[id]}`,
    transaction,
  );
  await place({ id, parentId: null }, folder, transaction);
}

defineHolding({
  name: 'folders',
  need: 'files.edit',
  count: async (leaver, transaction) => (await sharedFoldersOf(leaver, transaction)).length,
  async handOver(viewer, leaver, heir, transaction) {
    await takeDriveTurn(viewer.workspaceId, transaction);
    for (const folder of await sharedFoldersOf(leaver, transaction)) await give(folder, heir.id, transaction);
  },
});

// What every change to the drive goes through.
import pLimit from 'p-limit';
import { Op } from 'sequelize';
import sql from 'sql-template-tag';
import { takeTurn, transact } from '../../core/database/connection.js';
import { findById, updateAll } from '../../core/database/records.js';
import { rowsOf } from '../../core/database/statements.js';
import { forbidden } from '../../core/errors.js';
import { FileItem } from './models.js';
import { abilitiesOn, files } from './policy.js';
import { presentInFull, WAS_BINNED } from './reading.js';

const queues = new Map();

export const takeDriveTurn = (workspaceId, transaction) => takeTurn(`drive ${workspaceId}`, transaction);

/**
 * A change reads the folders above an item and writes those beneath, so a workspace's changes take turns.
 * They first queue in this process, since each that waits in the database holds one of its few connections.
 */
export function inDriveTurn({ workspaceId }, work) {
  if (!queues.has(workspaceId)) queues.set(workspaceId, pLimit(1));
  return queues.get(workspaceId)(transact, async (transaction) => {
    await takeDriveTurn(workspaceId, transaction);
    return work(transaction);
  });
}

/** The condition for an item and all that is beneath it. */
export const treeOf = ({ id }) => ({ [Op.or]: { id, ancestorIds: { [Op.contains]: [id] } } });

/** Runs `work(item, transaction)` on an item with which the viewer has this ability. */
export const withItem = (viewer, id, ability, work) =>
  inDriveTurn(viewer, async (transaction) => {
    const item = await files.find(viewer, id, { transaction });
    if (!abilitiesOn(viewer, item)[ability]) throw forbidden('not_yours_to_change');
    return work(item, transaction);
  });

/** The same, for work that gives the item to answer with. */
export const changeItem = async (viewer, ...change) =>
  presentInFull(viewer, await withItem(viewer, ...change));

/**
 * Works out who has an item and all beneath it, once its place, its shares or its being in the bin has changed,
 * and tells those who had it `before` or have it now. In the bin, only whoever put it there joins its owner,
 * and only while no folder above it is in the bin too.
 */
export async function place({ id, parentId }, before, transaction) {
  const above = parentId && (await findById(FileItem, parentId, { transaction }));
  const [ancestors, readers, editors] = above
    ? [[...above.ancestorIds, parentId], above.readerIds, [...above.editorIds, ...above.sharedToEdit]]
    : [[], [], []];
  // PostgreSQL expects a vast tree, and without the OFFSET and the ANY would read the whole table for it.
  const sharedBeneath = await rowsOf(
    sql`
      WITH RECURSIVE tree AS (
        SELECT id, "sharedToEdit", ${ancestors}::uuid[] AS ancestors,
          ${readers}::uuid[] || "sharedWith" AS readers, ${editors}::uuid[] AS editors,
          coalesce(${above?.deletedWithId ?? null}, "deletedWithId") AS "firstBinned"
        FROM file_items WHERE id = ${id}
        UNION ALL
        SELECT child.id, child."sharedToEdit", ancestors || tree.id,
          readers || child."sharedWith", editors || tree."sharedToEdit",
          coalesce("firstBinned", child."deletedWithId")
        FROM tree, LATERAL (SELECT * FROM file_items WHERE "parentId" = tree.id OFFSET 0) AS child
      ), placed AS (
        UPDATE file_items SET "ancestorIds" = ancestors, "editorIds" = editors, "readerIds" = CASE
          WHEN "deletedAt" IS NULL THEN readers
          WHEN "deletedById" = ANY(editors) AND "deletedWithId" = "firstBinned" THEN ARRAY["deletedById"]
          ELSE '{}'
        END
        FROM tree WHERE file_items.id = tree.id AND file_items.id = ANY(ARRAY(SELECT id FROM tree))
        RETURNING "sharedWith"
      )
      SELECT DISTINCT unnest("sharedWith") AS id FROM placed`,
    transaction,
  );
  const item = await findById(FileItem, id, { transaction });
  const readerIds = [...before.readerIds, ...sharedBeneath.map((reader) => reader.id)];
  files.announce(item, transaction, { ...before, readerIds });
  return item;
}

/** What was put in the bin out of a folder is no longer part of it. This moves it up, before the folder goes. */
export async function leaveBinnedBehind({ id, parentId }, transaction) {
  const binned = { ...WAS_BINNED, ancestorIds: { [Op.contains]: [id] } };
  for (const item of await updateAll(FileItem, binned, { parentId }, transaction))
    await place(item, item, transaction);
}

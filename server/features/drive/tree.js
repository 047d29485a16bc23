// What every change to the drive goes through.
import { LIMITS } from '@cadran/common/limits.js';
import { Op } from 'sequelize';
import sql from 'sql-template-tag';
import { takeTurn, transact } from '../../core/database/connection.js';
import { rowsOf } from '../../core/database/statements.js';
import { forbidden } from '../../core/errors.js';
import { FileItem } from './models.js';
import { abilitiesOn, files } from './policy.js';
import { presentInFull } from './reading.js';

/** A change reads the folders above an item and writes those beneath, so a workspace's changes take turns. */
export const takeDriveTurn = ({ workspaceId }, transaction) => takeTurn(`drive ${workspaceId}`, transaction);

/** The condition for an item and all that is beneath it. */
export const treeOf = ({ id }) => ({ [Op.or]: { id, ancestorIds: { [Op.contains]: [id] } } });

/** Runs `work(item, transaction)` on an item with which the viewer has this ability. */
export const withItem = (viewer, id, ability, work) =>
  transact(async (transaction) => {
    await takeDriveTurn(viewer, transaction);
    const item = await files.find(viewer, id, { transaction });
    if (!abilitiesOn(viewer, item)[ability]) throw forbidden('not_yours_to_change');
    return work(item, transaction);
  });

/** The same, for work that gives the item to answer with. */
export const changeItem = async (viewer, ...change) =>
  presentInFull(viewer, await withItem(viewer, ...change));

/**
 * Works out who has an item and all beneath it, once its place, its shares or its being in the bin has changed,
 * and tells those who had it `before` or have it now. In the bin, only whoever put it there joins its owner.
 */
export async function place({ id, parentId }, before, transaction) {
  const above = parentId && (await FileItem.findByPk(parentId, { transaction }));
  const [ancestors, readers, editors] = above
    ? [[...above.ancestorIds, parentId], above.readerIds, [...above.editorIds, ...above.sharedToEdit]]
    : [[], [], []];
  const sharedBeneath = await rowsOf(
    sql`
      WITH RECURSIVE tree AS (
        SELECT id, "sharedToEdit", ${ancestors}::uuid[] AS ancestors,
          ${readers}::uuid[] || "sharedWith" AS readers, ${editors}::uuid[] AS editors
        FROM file_items WHERE id = ${id}
        UNION ALL
        SELECT child.id, child."sharedToEdit", ancestors || tree.id,
          readers || child."sharedWith", editors || tree."sharedToEdit"
        FROM tree JOIN file_items AS child ON child."parentId" = tree.id
      ), placed AS (
        UPDATE file_items SET "ancestorIds" = ancestors, "editorIds" = editors, "readerIds" = CASE
          WHEN "deletedAt" IS NULL THEN readers
          WHEN "deletedById" = ANY(editors) THEN ARRAY["deletedById"]
          ELSE '{}'
        END
        FROM tree WHERE file_items.id = tree.id RETURNING "sharedWith"
      )
      SELECT DISTINCT unnest("sharedWith") AS id FROM placed`,
    transaction,
  );
  const item = await FileItem.findByPk(id, { transaction });
  const readerIds = [...before.readerIds, ...sharedBeneath.map((reader) => reader.id)];
  files.announce(item, transaction, { ...before, readerIds });
  return item;
}

const NUMBERS_AT_ONCE = 100;

function numbered(name, number) {
  const [, stem, extension = ''] = /^(.+?)(\.\w{1,8})?$/su.exec(name);
  const ending = ` (${number})${extension}`;
  return number === 1 ? name : stem.slice(0, LIMITS.name - ending.length).toWellFormed() + ending;
}

/** The name itself if it is free in that folder, or else the first free one such as "Plan (2).pdf". */
export async function freeName({ ownerId, parentId, name }, transaction, from = 1) {
  const names = Array.from({ length: NUMBERS_AT_ONCE }, (_, index) => numbered(name, from + index));
  const [free] = await rowsOf(
    sql`
      SELECT wanted FROM unnest(${names}::text[]) AS wanted WHERE (
        SELECT id FROM file_items WHERE "ownerId" = ${ownerId} AND "deletedAt" IS NULL
          AND ${parentId ? sql`"parentId" = ${parentId}` : sql`"parentId" IS NULL`} AND lower(name) = lower(wanted)
      ) IS NULL LIMIT 1`,
    transaction,
  );
  return free?.wanted ?? freeName({ ownerId, parentId, name }, transaction, from + NUMBERS_AT_ONCE);
}

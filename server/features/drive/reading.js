import { col, literal, Op } from 'sequelize';
import { sequelize } from '../../core/database/connection.js';
import { allOf, filtersOf, matching } from '../../core/database/lists.js';
import { pick } from '../../core/database/records.js';
import { attachmentsOf } from '../attachments/service.js';
import { namesIn } from '../members/people.js';
import { abilitiesOn, files, holder, NOT_IN_BIN } from './policy.js';

const seenAmong = (viewer, ids) =>
  ids.length > 0 ? files.all(viewer, { where: { id: [...new Set(ids)] } }) : [];

/** `folders` holds the parents that the viewer sees, if the caller has them. */
async function present(viewer, rows, folders) {
  const [parents, nameOf, attachmentsFor] = await Promise.all([
    folders ?? seenAmong(viewer, rows.map(({ parentId }) => parentId).filter(Boolean)),
    namesIn(viewer, rows, ['ownerId']),
    attachmentsOf(
      viewer,
      holder,
      rows.map(({ id }) => id),
    ),
  ]);
  return rows.map((item) => {
    const parent = parents.find(({ id }) => id === item.parentId);
    const [attachment = null] = attachmentsFor(item.id);
    const isShown = (id) => (item.ownerId === viewer.id ? id !== item.workspaceId : id === viewer.id);
    return {
      ...pick(item, ['id', 'kind', 'name', 'ownerId', 'createdAt', 'deletedAt']),
      parentId: parent?.id ?? null,
      parentName: parent?.name ?? null,
      ownerName: nameOf(item.ownerId),
      sharedWith: item.sharedWith.filter(isShown),
      published: item.sharedWith.includes(item.workspaceId),
      seenByAll: item.readerIds.includes(item.workspaceId),
      readerCount:
        item.ownerId === viewer.id && !item.deletedAt ? new Set(item.readerIds.filter(isShown)).size : null,
      attachmentId: attachment && attachment.id,
      attachment,
      can: abilitiesOn(viewer, item),
    };
  });
}

const named = ({ id, name }) => ({ id, name });

async function sharesOf(viewer, item, above) {
  const shares = [item, ...above].flatMap((folder) =>
    folder.sharedWith.map((id) => ({
      memberId: id === item.workspaceId ? null : id,
      canEdit: folder.sharedToEdit.includes(id),
      through: folder === item ? null : named(folder),
    })),
  );
  const nameOf = await namesIn(viewer, shares, ['memberId']);
  return shares.map((share) => ({ ...share, memberName: nameOf(share.memberId) }));
}

export async function presentInFull(viewer, item) {
  const above = (await seenAmong(viewer, item.ancestorIds)).sort(
    (a, b) => a.ancestorIds.length - b.ancestorIds.length,
  );
  const [[presented], shares] = await Promise.all([
    present(viewer, [item], above),
    item.ownerId === viewer.id ? sharesOf(viewer, item, above) : [],
  ]);
  return { ...presented, path: above.map(named), shares };
}

export const getItem = async (viewer, id) => presentInFull(viewer, await files.find(viewer, id));

export const getItems = async (viewer, ids) => present(viewer, await seenAmong(viewer, ids));

/** One's own top level, and each folder that is shared with one without the folder above it. */
function atTheTop({ id, workspaceId }) {
  const mine = [id, workspaceId];
  const isSharedAbove = `SELECT FROM file_items AS above WHERE above.id = file_items."parentId"
    AND above."readerIds" && ${sequelize.escape(mine)}::uuid[]`;
  const given = { ownerId: { [Op.ne]: id }, sharedWith: { [Op.overlap]: mine } };
  return {
    [Op.or]: [{ ownerId: id, parentId: null }, allOf(given, literal(`NOT EXISTS (${isSharedAbove})`))],
  };
}

async function asBranches(viewer, folders) {
  const where = { ...NOT_IN_BIN, kind: 'folder', parentId: folders.map(({ id }) => id) };
  const forks = await files.all(viewer, { where, attributes: ['parentId'], group: ['parentId'] });
  return folders.map((folder) => ({
    ...folder,
    hasFolders: forks.some(({ parentId }) => parentId === folder.id),
  }));
}

/** What a folder holds. A search goes through all that is beneath it. */
export async function listItems(viewer, query) {
  const { parentId, q } = query;
  const folder = parentId && (await files.find(viewer, parentId));
  const beneath = folder && { ancestorIds: { [Op.contains]: [parentId] } };
  const within = folder ? { parentId } : atTheTop(viewer);
  const where = allOf(NOT_IN_BIN, q ? beneath : within, filtersOf(query, ['kind']), matching(q, ['name']));
  const page = await files.page(viewer, query, { where, order: ['sortName', 'ASC'] });
  const items = await present(viewer, page.items, q ? undefined : [folder].filter(Boolean));
  return { ...page, items: query.kind === 'folder' ? await asBranches(viewer, items) : items };
}

export const WAS_BINNED = { deletedWithId: { [Op.eq]: col('id') } };

export async function listBin(viewer, query) {
  const mine = { [Op.or]: { ownerId: viewer.id, deletedById: viewer.id } };
  const where = allOf(WAS_BINNED, mine, matching(query.q, ['name']));
  const page = await files.page(viewer, query, { where, order: ['deletedAt', 'DESC'] });
  return { ...page, items: await present(viewer, page.items) };
}

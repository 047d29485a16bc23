import { PHOTO } from '@cadran/common/schemas/members.js';
import { literal } from 'sequelize';
import sql from 'sql-template-tag';
import { definePolicy, may, reaches } from '../../core/access/policy.js';
import { accessChanged } from '../../core/access/viewers.js';
import { transact } from '../../core/database/connection.js';
import { allOf, filtersOf, findPage, matching } from '../../core/database/lists.js';
import { pick, update } from '../../core/database/records.js';
import { rowsOf } from '../../core/database/statements.js';
import { invalid } from '../../core/errors.js';
import { defineHolder } from '../attachments/holders.js';
import { thumbnailOf } from '../attachments/links.js';
import { attach, detach } from '../attachments/service.js';
import { Member } from './models.js';
import { ACTIVE, BY_NAME } from './people.js';

export const directory = definePolicy({ model: Member, module: 'directory', owners: ['id'] });

const holder = defineHolder({ name: 'member', policy: directory, accepts: PHOTO });

const SHOWN = ['id', 'name', 'role', 'department'];
const attributes = [...SHOWN, 'sortName', 'photoId'];

export const avatarOf = (viewer, { id, photoId }) =>
  photoId && reaches(viewer, 'directory', id) ? thumbnailOf(viewer, photoId) : null;

const present = (viewer, member) => ({ ...pick(member, SHOWN), avatarUrl: avatarOf(viewer, member) });

export async function listDirectory(viewer, query) {
  const where = allOf(ACTIVE, filtersOf(query, ['department']), matching(query.q, ['name', 'department']));
  const page = await directory.page(viewer, query, { where, attributes, order: BY_NAME });
  return { ...page, items: page.items.map((member) => present(viewer, member)) };
}

export async function listDepartments(viewer) {
  const rows = await rowsOf(sql`SELECT department FROM members
    WHERE ${directory.shows(viewer, 'members')} AND "deactivatedAt" IS NULL AND department <> ''
    GROUP BY department ORDER BY folded(department)`);
  return { departments: rows.map(({ department }) => department) };
}

export async function getProfile(viewer, id) {
  const member = await directory.find(viewer, id, {
    attributes: [...attributes, 'email', 'managerId', 'deactivatedAt'],
  });
  const related = async (where) =>
    (await directory.all(viewer, { where: { ...where, ...ACTIVE }, attributes, order: [BY_NAME, 'id'] })).map(
      (each) => present(viewer, each),
    );
  const [[manager = null], reports] = await Promise.all([
    related({ id: member.managerId }),
    related({ managerId: id }),
  ]);
  const active = !member.deactivatedAt;
  return {
    ...present(viewer, member),
    ...{ email: member.email, active, manager, reports },
    can: {
      message: active && may(viewer, 'chat.edit'),
      changePhoto: id === viewer.id && may(viewer, 'uploads.edit'),
    },
  };
}

/** With no `attachmentId`, removes the viewer's photo. */
export async function setPhoto(viewer, { attachmentId: photoId = null } = {}) {
  await transact(async (transaction) => {
    const record = await directory.find(viewer, viewer.id, { transaction });
    if (record.photoId === photoId) return;
    await detach(holder, [viewer.id], transaction);
    const ids = photoId ? [photoId] : [];
    const [photo] = await attach(viewer, { holder, record, ids, field: 'attachmentId' }, transaction);
    if (photo && !photo.width) throw invalid('attachmentId', 'invalid.fileType');
    await update(Member, record, { photoId }, transaction);
    await accessChanged({ workspaceId: viewer.workspaceId, memberIds: [viewer.id] }, transaction);
    directory.announce(record, transaction);
  });
  return getProfile(viewer, viewer.id);
}

// What those who share a record know of each other, whatever their scope in the directory.
const faceOf = (viewer, member) => ({
  ...pick(member, ['id', 'name']),
  avatarUrl: avatarOf(viewer, member),
  active: !member.deactivatedAt,
});

/** Gives a function from each of these ids to that member's face. */
export async function facesOf(viewer, ids) {
  const rows = await rowsOf(sql`SELECT id, name, "photoId", "deactivatedAt" FROM members
    WHERE "workspaceId" = ${viewer.workspaceId} AND id = ANY(${ids})`);
  const faces = new Map(rows.map((member) => [member.id, faceOf(viewer, member)]));
  return (id) => faces.get(id);
}

/** The faces of the active members whose ids a `subquery` gives, by name. */
export async function listFaces(viewer, query, subquery) {
  // Written so, PostgreSQL goes through the members in order and stops at a page, instead of sorting them all.
  const isAmong = literal(`(id IN (${subquery})) IS TRUE`);
  const where = allOf({ workspaceId: viewer.workspaceId }, isAmong, ACTIVE, matching(query.q, ['name']));
  const page = await findPage(Member, query, { where, attributes, order: BY_NAME });
  return { ...page, items: page.items.map((member) => faceOf(viewer, member)) };
}

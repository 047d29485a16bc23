import { LIMITS } from '@cadran/common/limits.js';
import { objectionTo, safeName } from '@cadran/common/uploads.js';
import sql, { raw } from 'sql-template-tag';
import { viewerFor } from '../../core/access/viewers.js';
import { takeTurn } from '../../core/database/connection.js';
import { indexBy, pick, updateAll } from '../../core/database/records.js';
import { rowsOf } from '../../core/database/statements.js';
import { ApiError, notFound } from '../../core/errors.js';
import { holders } from './holders.js';
import { readToken, tokenFor } from './links.js';
import { Attachment } from './models.js';
import { pathOf } from './storage.js';

const COLUMNS = raw(`id, "createdById", name, size, received, state, mime, "durationSec", width, height,
  holder, "recordId", position`);

export const attachmentsWhere = (condition, transaction) =>
  rowsOf(sql`SELECT ${COLUMNS} FROM attachments WHERE ${condition} ORDER BY position`, transaction);

export function present(viewer, row) {
  const token = tokenFor(viewer, row.id);
  const url = `/downloads/${token}`;
  return {
    ...pick(row, ['id', 'name', 'mime', 'durationSec', 'width', 'height']),
    size: Number(row.size),
    uploaderId: row.createdById,
    url,
    thumbnailUrl: row.width && `${url}/thumbnail`,
    imageUrl: row.width && `${url}/image`,
    previewUrl: `/previews/${token}`,
  };
}

export const heldBy = (holder, recordIds) => sql`holder = ${holder.name} AND "recordId" = ANY(${recordIds})`;

/** Gives a record the viewer's own finished uploads, after those that it has. Gives their rows, in order. */
export async function attach(viewer, { holder, record, ids = [], field }, transaction) {
  if (ids.length === 0) return [];
  const refusal = (message) => new ApiError(422, 'invalid', { fields: { [field]: message } });

  await takeTurn(`attachments of ${record.id}`, transaction);
  const held = await attachmentsWhere(heldBy(holder, [record.id]), transaction);
  if (held.length + ids.length > LIMITS.attachments)
    throw refusal(['invalid.tooManyFiles', { limit: LIMITS.attachments }]);

  // Cancelling and cleaning up also change the state in one statement, so only one of them can win.
  const rows = await rowsOf(
    sql`UPDATE attachments SET state = 'attached', holder = ${holder.name}, "recordId" = ${record.id},
        position = ${held.at(-1)?.position ?? 0} + array_position(${ids}::uuid[], id)
      WHERE id = ANY(${ids}) AND "createdById" = ${viewer.id} AND state = 'ready' RETURNING ${COLUMNS}`,
    transaction,
  );
  if (rows.length < ids.length) throw refusal(['invalid.upload']);
  const objection = rows.map((row) => objectionTo(row, holder.accepts)).find(Boolean);
  if (objection) throw refusal(objection);
  return rows.map((row) => ({ ...row, size: Number(row.size) })).sort((a, b) => a.position - b.position);
}

/** For records that the viewer sees. Gives a function from a record's id to its attachments. */
export async function attachmentsOf(viewer, holder, recordIds, transaction) {
  const rows = recordIds.length > 0 ? await attachmentsWhere(heldBy(holder, recordIds), transaction) : [];
  const rowsFor = indexBy(rows, 'recordId');
  return (recordId) => rowsFor(recordId).map((row) => present(viewer, row));
}

/** The id of the record of this kind that holds an attachment, or null. */
export async function holderIdOf(holder, id, transaction) {
  const [row] = await attachmentsWhere(sql`id = ${id} AND holder = ${holder.name}`, transaction);
  return row?.recordId ?? null;
}

export const renameAttachments = (holder, recordId, name, transaction) =>
  updateAll(Attachment, { holder: holder.name, recordId }, { name: safeName(name) }, transaction);

/** Puts attachments out of everyone's reach. A job removes their files. */
export function discard(where, transaction) {
  const changes = { state: 'discarded', holder: null, recordId: null, position: null };
  return updateAll(Attachment, where, changes, transaction);
}

/** Takes from these records all their attachments, or only those of `ids`. Gives the rows that it took. */
export const detach = (holder, recordIds, transaction, ids) =>
  discard({ holder: holder.name, recordId: recordIds, ...(ids && { id: ids }) }, transaction);

export async function isVisible(viewer, { state, createdById, holder, recordId }) {
  if (state !== 'attached') return state === 'ready' && createdById === viewer.id;
  const { policy } = holders.get(holder);
  const shown = await rowsOf(sql`SELECT FROM ${raw(`"${policy.model.tableName}"`)} AS holding
    WHERE holding.id = ${recordId} AND (${policy.shows(viewer, 'holding')})`);
  return shown.length > 0;
}

async function findVisible(viewer, id) {
  const [row] = await attachmentsWhere(sql`id = ${id}`);
  if (!row || !(await isVisible(viewer, row))) throw notFound();
  return row;
}

export const getAttachment = async (viewer, id) => present(viewer, await findVisible(viewer, id));

/** What a link leads to, if its member is still signed in and still sees it. */
export async function openLink(token) {
  const link = readToken(token);
  const viewer = link && (await viewerFor(link.claims));
  if (!viewer) throw notFound();
  return { viewer, attachment: await getAttachment(viewer, link.id), path: pathOf(link.id) };
}

/** Every file that the database names, with its `size` where that is known, and whether it is still `underWay`. */
export async function storedFiles(transaction) {
  const rows = await rowsOf(
    sql`SELECT id, "createdAt", received, width, state = 'arriving' AS "underWay" FROM attachments
      WHERE state IN ('ready', 'attached') OR (state = 'arriving' AND received > 0)`,
    transaction,
  );
  return rows.flatMap(({ received, width, ...file }) => [
    { ...file, part: 'original', size: Number(received) },
    ...(width ? ['image', 'thumbnail'] : []).map((part) => ({ ...file, part })),
  ]);
}

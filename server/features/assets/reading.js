import { may } from '../../core/access/policy.js';
import { seenThrough } from '../../core/access/seen.js';
import { allOf, filtersOf, withWords } from '../../core/database/lists.js';
import { pick } from '../../core/database/records.js';
import { namesIn } from '../members/people.js';
import { Asset } from './models.js';
import { assets, loans } from './policy.js';

const FIELDS = ['id', 'name', 'serial', 'status', 'assignedTo', 'assignedAt'];

const present = (asset, nameOf) => ({ ...pick(asset, FIELDS), holderName: nameOf(asset.assignedTo) });

export async function listAssets(viewer, query) {
  const page = await assets.page(viewer, query, {
    where: allOf(filtersOf(query, ['status', 'assignedTo']), withWords(query.q)),
    attributes: [...FIELDS, 'sortName'],
    order: ['sortName', 'ASC'],
  });
  const nameOf = await namesIn(viewer, page.items, ['assignedTo']);
  return { ...page, items: page.items.map((asset) => present(asset, nameOf)) };
}

export async function presentInFull(viewer, asset) {
  const history = await loans.all(viewer, {
    where: { assetId: asset.id },
    attributes: ['memberId', 'assignedAt', 'returnedAt'],
    order: [['id', 'DESC']],
  });
  const nameOf = await namesIn(viewer, [asset, ...history], ['assignedTo', 'memberId']);
  return {
    ...present(asset, nameOf),
    notes: asset.notes,
    history: history.map((loan) => ({ ...loan, memberName: nameOf(loan.memberId) })),
    can: { edit: may(viewer, 'assets.edit') },
  };
}

export const getAsset = async (viewer, id) => presentInFull(viewer, await assets.find(viewer, id));

/** What tells the workspace's assets apart, for an import to know those that it has already. */
export const identitiesOf = ({ workspaceId }, transaction) =>
  Asset.findAll({
    attributes: ['name', 'serial', 'assignedTo', 'importedAs'],
    where: { workspaceId },
    transaction,
  });

export const seenAssets = seenThrough(assets);

import { assetCreate, assetList, assetUpdate } from '@cadran/common/schemas/assets.js';
import { pageOf } from '../../core/http/replies.js';
import { route } from '../../core/http/routes.js';
import { getAsset, listAssets } from './reading.js';
import { asset, assetInFull } from './replies.js';
import { createAsset, deleteAsset, updateAsset } from './service.js';

export const routes = [
  route('GET /assets', {
    summary: 'Equipment by name',
    need: 'assets.read',
    query: assetList,
    reply: pageOf(asset),
    handle: ({ viewer, query }) => listAssets(viewer, query),
  }),
  route('POST /assets', {
    summary: 'Add an asset, to the stock or with its holder',
    need: 'assets.edit',
    body: assetCreate,
    status: 201,
    reply: assetInFull,
    handle: ({ viewer, body }) => createAsset(viewer, body),
  }),
  route('GET /assets/:id', {
    summary: 'One asset, with who has had it',
    need: 'assets.read',
    reply: assetInFull,
    handle: ({ viewer, params }) => getAsset(viewer, params.id),
  }),
  route('PATCH /assets/:id', {
    summary: 'Change, assign, take back or retire an asset',
    need: 'assets.edit',
    body: assetUpdate,
    reply: assetInFull,
    handle: ({ viewer, params, body }) => updateAsset(viewer, params.id, body),
  }),
  route('DELETE /assets/:id', {
    summary: 'Delete an asset with its history',
    need: 'assets.edit',
    handle: ({ viewer, params }) => deleteAsset(viewer, params.id),
  }),
];

import { addEndpoints } from './api.js';

const assetUrl = (id) => `/assets/${id}`;

export const assetsApi = addEndpoints(['assets'], ({ read, list, write }) => ({
  assets: list('/assets'),
  asset: read(assetUrl),
  addAsset: write('post', '/assets'),
  changeAsset: write('patch', assetUrl),
  deleteAsset: write('delete', assetUrl),
}));

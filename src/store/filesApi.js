import { addEndpoints } from './api.js';

const item = (id) => `/files/${id}`;
const binned = (id) => `/files/bin/${id}`;
const share = (id, { memberId }) => `${item(id)}/shares/${memberId}`;
const publication = (id) => `${item(id)}/publication`;

export const filesApi = addEndpoints(['files'], ({ read, list, write }) => ({
  files: list('/files'),
  file: read(item),
  addFolder: write('post', '/files'),
  changeFile: write('patch', item),
  binFile: write('delete', item),
  bin: list('/files/bin'),
  restoreFile: write('post', (id) => `${binned(id)}/restore`),
  eraseFile: write('delete', binned),
  share: write('put', share),
  withdrawShare: write('delete', share),
  publish: write('put', publication),
  unpublish: write('delete', publication),
}));

/** The `group` and `record` of an upload into a folder, or into one's top level. */
export const uploadInto = (parentId) => ({
  group: `folder ${parentId ?? 'top'}`,
  record: { url: '/files', module: 'files', data: { kind: 'file', parentId } },
});

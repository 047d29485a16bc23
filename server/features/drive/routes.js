import { listOf } from '@cadran/common/schemas/fields.js';
import * as schemas from '@cadran/common/schemas/files.js';
import { pageOf } from '../../core/http/replies.js';
import { route } from '../../core/http/routes.js';
import { binItem, eraseItem, restoreItem } from './bin.js';
import { getItem, listBin, listItems } from './reading.js';
import { item, itemInFull, listedItem } from './replies.js';
import { createItem, updateItem } from './service.js';
import { publishFolder, shareFolder, unpublishFolder, withdrawShare } from './shares.js';

const write = (name, summary, service, declaration) =>
  route(name, {
    summary,
    need: 'files.edit',
    reply: name.startsWith('DELETE') ? undefined : itemInFull,
    handle: ({ viewer, params, body }) => service(viewer, ...Object.values(params ?? {}), body),
    ...declaration,
  });

export const routes = [
  route('GET /files', {
    summary:
      "What a folder holds, or one's own top level and what is shared with one. `q` searches all beneath",
    need: 'files.read',
    query: schemas.fileList,
    reply: pageOf(listedItem),
    handle: ({ viewer, query }) => listItems(viewer, query),
  }),
  route('GET /files/bin', {
    summary: "One's own items in the bin, and those that one put there, latest first",
    need: 'files.read',
    query: listOf(),
    reply: pageOf(item),
    handle: ({ viewer, query }) => listBin(viewer, query),
  }),
  route('GET /files/:id', {
    summary: 'One file or folder, with its path and its shares',
    need: 'files.read',
    reply: itemInFull,
    handle: ({ viewer, params }) => getItem(viewer, params.id),
  }),
  write('POST /files', 'Add a folder, or a finished upload as a file', createItem, {
    body: schemas.fileCreate,
    status: 201,
  }),
  write('PATCH /files/:id', 'Rename or move an item', updateItem, { body: schemas.fileUpdate }),
  write('DELETE /files/:id', 'Put an item in the bin, with all beneath it', binItem),
  write('POST /files/bin/:id/restore', 'Take an item back out of the bin', restoreItem),
  write('DELETE /files/bin/:id', 'Erase an item in the bin for good', eraseItem),
  write('PUT /files/:id/shares/:memberId', 'Share a folder, to view or to edit', shareFolder, {
    params: schemas.shareParams,
    body: schemas.shareUpdate,
  }),
  write('DELETE /files/:id/shares/:memberId', 'Withdraw a share', withdrawShare, {
    params: schemas.shareParams,
  }),
  write('PUT /files/:id/publication', 'Let the whole company view a folder', publishFolder, {
    need: 'workspace.edit',
  }),
  write('DELETE /files/:id/publication', 'Stop publishing a folder', unpublishFolder),
];

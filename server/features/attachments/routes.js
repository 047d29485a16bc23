import { byLink, byRendition, chunkPlace, uploadCreate } from '@cadran/common/schemas/uploads.js';
import { route } from '../../core/http/routes.js';
import { sendOriginal, sendRendition } from './downloads.js';
import { attachment, upload } from './replies.js';
import { getAttachment } from './service.js';
import { cancelUpload, getUpload, startUpload, writeChunk } from './uploads.js';

export const routes = [
  route('POST /uploads', {
    summary: 'Start an upload',
    need: 'uploads.edit',
    body: uploadCreate,
    status: 201,
    reply: upload,
    handle: ({ viewer, body }) => startUpload(viewer, body),
  }),
  route('PUT /uploads/:id/chunk', {
    summary: 'Add bytes to an upload',
    need: 'uploads.edit',
    query: chunkPlace,
    takes: 'application/octet-stream',
    reply: upload,
    handle: ({ viewer, params, query, body }) => writeChunk(viewer, params.id, { ...query, ...body }),
  }),
  route('GET /uploads/:id', {
    summary: "How far one's upload has come",
    reply: upload,
    handle: ({ viewer, params }) => getUpload(viewer, params.id),
  }),
  route('DELETE /uploads/:id', {
    summary: 'Cancel an upload that no record has taken',
    need: 'uploads.edit',
    handle: ({ viewer, params }) => cancelUpload(viewer, params.id),
  }),
  route('GET /attachments/:id', {
    summary: 'An attachment, with fresh links',
    reply: attachment,
    handle: ({ viewer, params }) => getAttachment(viewer, params.id),
  }),
  route('GET /downloads/:token', {
    summary: "An attachment's bytes, or a range of them",
    open: true,
    params: byLink,
    gives: '*/*',
    handle: ({ params, res }) => sendOriginal(res, params.token),
  }),
  route('GET /downloads/:token/:rendition', {
    summary: 'An upright copy of an image, or its thumbnail',
    open: true,
    params: byRendition,
    gives: 'image/webp',
    handle: ({ params, res }) => sendRendition(res, params.token, params.rendition),
  }),
];

import { byLink } from '@cadran/common/schemas/uploads.js';
import { z } from 'zod';
import { route } from '../../core/http/routes.js';
import { runtime } from '../../core/runtime.js';
import { sendOriginal } from '../attachments/downloads.js';
import { openLink } from '../attachments/service.js';
import { FOLDERS, sendAsset } from './assets.js';
import { content } from './replies.js';
import { previewOf } from './service.js';
import { sendShell } from './shell.js';

// A sandboxed page has no origin, so its own server is foreign to it. No cookie counts on these routes.
const forPage = (name, { handle, ...declaration }) =>
  route(name, {
    open: true,
    params: byLink,
    ...declaration,
    handle(request) {
      request.res.set({ 'Access-Control-Allow-Origin': '*', 'Cross-Origin-Resource-Policy': 'cross-origin' });
      return handle(request);
    },
  });

async function open({ params, req }) {
  const link = await openLink(params.token);
  req.viewer = link.viewer;
  return link;
}

export const routes = [
  forPage('GET /previews/:token', {
    summary: 'The sandboxed page that shows an attachment',
    gives: 'text/html',
    async handle({ params, req, res }) {
      const { locale } = (await open({ params, req })).viewer;
      sendShell(req, res, locale, runtime.translators[locale]);
    },
  }),
  forPage('GET /previews/:token/content', {
    summary: 'What that page draws, or why it cannot',
    query: z.strictObject({ sheet: z.coerce.number().int().min(0).max(10_000).optional() }),
    reply: content,
    handle: async (request) => previewOf(await open(request), request.query.sheet),
  }),
  forPage('GET /previews/:token/file', {
    summary: "An attachment's bytes, or a range of them, for that page",
    gives: '*/*',
    handle: ({ params, res }) => sendOriginal(res, params.token),
  }),
  forPage('GET /preview-assets/:folder/:file', {
    summary: 'A script, style or font of that page',
    params: z.object({ folder: z.enum(Object.keys(FOLDERS)), file: z.string() }),
    gives: '*/*',
    handle: sendAsset,
  }),
];

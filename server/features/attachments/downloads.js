import { create as dispositionOf } from 'content-disposition';
import { ApiError } from '../../core/errors.js';
import { openLink } from './service.js';
import { pathOf } from './storage.js';

// What a browser would run, if it were ever made to show it.
const ACTIVE = /^text\/html$|[/+]xml$|script|wasm/;
const OF_THE_FILE = ['Content-Type', 'Content-Disposition', 'ETag', 'Last-Modified'];

/** Answers with a file, or the range of it that was asked for, in a way that no browser runs. */
async function sendStored(res, file, { name, mime }) {
  const headers = {
    'Content-Type': ACTIVE.test(mime) ? 'application/octet-stream' : mime,
    'Content-Disposition': dispositionOf(name, { fallback: name.replace(/[^ -~]/g, '_') }),
    'Content-Security-Policy': "sandbox; default-src 'none'",
    // A preview has no origin, and the link is all the proof there is.
    'Cross-Origin-Resource-Policy': 'cross-origin',
    // A copy may be kept, but is shown only after access has been checked again.
    'Cache-Control': 'private, no-cache',
  };
  const error = await new Promise((resolve) => res.sendFile(file, { headers, dotfiles: 'allow' }, resolve));
  if (!error) return;
  // Players hang up all the time.
  if (res.headersSent || error.code === 'ECONNABORTED') return void res.destroy();
  OF_THE_FILE.forEach((header) => res.removeHeader(header));
  if (error.status === 416) throw new ApiError(416, 'bad_range');
  throw error.status === 404 ? new ApiError(500, 'file_missing') : error;
}

export async function sendOriginal(res, token) {
  const { attachment, path } = await openLink(token);
  await sendStored(res, path, attachment);
}

export async function sendRendition(res, token, rendition) {
  const { attachment } = await openLink(token);
  if (!attachment.width) throw new ApiError(404, 'not_found');
  await sendStored(res, pathOf(attachment.id, rendition), {
    name: `${attachment.name}.webp`,
    mime: 'image/webp',
  });
}

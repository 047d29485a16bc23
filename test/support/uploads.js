import assert from 'node:assert/strict';
import { hash } from 'node:crypto';
import { LIMITS } from '@cadran/common/limits.js';

export const sha256 = (bytes) => hash('sha256', bytes);

export const DOT_PNG = Buffer.from(
  'iVBORw0KGgoAAAANSUhEUgAAAAEAAAABCAIAAACQd1PeAAAACXBIWXMAAAPoAAAD6AG1e1JrAAAADElEQVQImWP4z8AAAAMBAQCc479ZAAAAAElFTkSuQmCC',
  'base64',
);

/** Gives `{ status, body }`. */
export const sendChunk = ({ api }, id, offset, bytes) =>
  api.request('PUT', `/uploads/${id}/chunk`, {
    query: { offset },
    raw: bytes,
    headers: { 'content-type': 'application/octet-stream' },
  });

/** Uploads a buffer or a text as a member, and gives the attachment. */
export async function upload(member, name, content) {
  const bytes = Buffer.from(content);
  let progress = await member.api.post('/uploads', { name, size: bytes.length });
  while (!progress.attachment) {
    const { id, offset } = progress;
    const answer = await sendChunk(member, id, offset, bytes.subarray(offset, offset + LIMITS.chunkBytes));
    assert.equal(answer.status, 200, JSON.stringify(answer.body));
    progress = answer.body;
  }
  return progress.attachment;
}

/** Follows a link as a player would, with no sign-in. Gives `{ status, headers, bytes }`. */
export async function download(server, link, headers) {
  const response = await fetch(server.url + link, { headers });
  return {
    status: response.status,
    headers: response.headers,
    bytes: Buffer.from(await response.arrayBuffer()),
  };
}

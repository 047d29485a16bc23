import { count, id, number, shape, string } from '../../core/http/replies.js';

export const attachment = shape({
  id,
  name: string(),
  mime: string().describe('Read from the content.'),
  size: count,
  durationSec: number().nullable(),
  width: count.nullable(),
  height: count.nullable(),
  uploaderId: id,
  url: string().describe("The bytes as they were sent. Like the other links, a path from the server's root."),
  thumbnailUrl: string().nullable(),
  imageUrl: string().nullable().describe('An upright copy that every device can show.'),
  previewUrl: string(),
});

export const upload = shape({
  id,
  offset: count.describe('How many bytes are on disk, and so where the next chunk starts.'),
  attachment: attachment.optional().describe('Once the upload is complete.'),
});

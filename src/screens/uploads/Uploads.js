import { Card } from '../../components/Card.js';
import { UploadRow } from './UploadRow.js';
import { useUploads } from './useUploader.js';

/** A group's uploads, if it has any. They bring a card of their own unless they are `bare`. */
export function Uploads({ group, bare }) {
  const rows = useUploads(group).map((upload) => <UploadRow key={upload.id} upload={upload} />);
  return bare || rows.length === 0 ? rows : <Card rows>{rows}</Card>;
}

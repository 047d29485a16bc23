import { shallowEqual, useSelector } from 'react-redux';
import { Card } from '../../components/Card.js';
import { UploadRow } from './UploadRow.js';
import { useUploads } from './useUploader.js';

/** A group's uploads, if it has any. They bring a card of their own unless they are `bare`. */
export function Uploads({ group, bare }) {
  const rows = useUploads(group).map((upload) => <UploadRow key={upload.id} upload={upload} />);
  return bare || rows.length === 0 ? rows : <Card rows>{rows}</Card>;
}

/** The uploads with these ids, such as those of an item of the outbox. */
export function UploadRows({ ids = [] }) {
  const uploads = useSelector((state) => state.uploads.filter(({ id }) => ids.includes(id)), shallowEqual);
  return uploads.map((upload) => <UploadRow key={upload.id} upload={upload} />);
}

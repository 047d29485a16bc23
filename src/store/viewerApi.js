import { TAKE_FILES } from '@cadran/common/permissions.js';
import { addEndpoints } from './api.js';

// An attachment is seen for as long as its record is. A saved one's links could have expired.
export const viewerApi = addEndpoints(TAKE_FILES, ({ read }) => ({
  viewedFile: read((id) => `/attachments/${id}`, { unsaved: true }),
}));

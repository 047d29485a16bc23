import { MODULES } from '@cadran/common/permissions.js';
import { addEndpoints } from './api.js';

// An attachment is seen for as long as its record is, and any module may hold that record.
export const viewerApi = addEndpoints(MODULES, ({ read }) => ({
  viewedFile: read((id) => `/attachments/${id}`),
}));

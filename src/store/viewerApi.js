import { TAKE_FILES } from '@cadran/common/permissions.js';
import { addEndpoints } from './api.js';

// An attachment is seen for as long as its record is. A saved one's links could have expired.
export const viewerApi = addEndpoints([...TAKE_FILES, 'invoices'], ({ read }) => ({
  viewedFile: read((id) => `/attachments/${id}`, { unsaved: true }),
}));

/** The options with which a button asks the server for a file, once. */
export const AFRESH = { subscribe: false, forceRefetch: true };

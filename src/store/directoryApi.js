import { addEndpoints } from './api.js';

export const directoryApi = addEndpoints(['directory'], ({ read, list, write }) => ({
  directory: list('/directory'),
  departments: read('/directory/departments'),
  profile: read((id) => `/directory/${id}`),
  removePhoto: write('delete', '/me/photo'),
}));

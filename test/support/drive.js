import { upload } from './uploads.js';

export const addFolder = ({ api }, name, parent) =>
  api.post('/files', { kind: 'folder', name, parentId: parent?.id });

export async function addFile(member, name, parent, content = 'Notes') {
  const { id: attachmentId } = await upload(member, name, content);
  return member.api.post('/files', { kind: 'file', attachmentId, parentId: parent?.id });
}

export const readItem = ({ api }, { id }) => api.get(`/files/${id}`);
export const moveItem = ({ api }, { id }, parent) =>
  api.patch(`/files/${id}`, { parentId: parent?.id ?? null });
export const binItem = ({ api }, { id }) => api.delete(`/files/${id}`);
export const restoreItem = ({ api }, { id }) => api.post(`/files/bin/${id}/restore`);

export const share = ({ api }, { id }, member, rights) => api.put(`/files/${id}/shares/${member.id}`, rights);
export const unshare = ({ api }, { id }, member) => api.delete(`/files/${id}/shares/${member.id}`);

const namesOf = ({ items }) => items.map(({ name }) => name);

export const namesIn = async ({ api }, folder, q) =>
  namesOf(await api.get('/files', { parentId: folder?.id, q }));
export const binOf = async ({ api }) => namesOf(await api.get('/files/bin'));

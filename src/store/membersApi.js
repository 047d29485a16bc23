import { addEndpoints } from './api.js';

const member = (id) => `/members/${id}`;

export const membersApi = addEndpoints(['members'], ({ read, list, write }) => ({
  members: list('/members'),
  member: read(member),
  addMember: write('post', '/members'),
  changeMember: write('patch', member),
  deactivateMember: write('post', (id) => `${member(id)}/deactivate`),
  reactivateMember: write('post', (id) => `${member(id)}/reactivate`),
}));

import { directoryList, photoUpdate } from '@cadran/common/schemas/members.js';
import { pageOf, shape, string } from '../../core/http/replies.js';
import { route } from '../../core/http/routes.js';
import { getProfile, listDepartments, listDirectory, setPhoto } from './directory.js';
import { colleague, colleagueInFull } from './replies.js';

const need = 'directory.read';

export const directoryRoutes = [
  route('GET /directory', {
    summary: 'Active colleagues by name',
    need,
    query: directoryList,
    reply: pageOf(colleague),
    handle: ({ viewer, query }) => listDirectory(viewer, query),
  }),
  route('GET /directory/departments', {
    summary: 'The departments that those colleagues are in',
    need,
    reply: shape({ departments: string().array() }),
    handle: ({ viewer }) => listDepartments(viewer),
  }),
  route('GET /directory/:id', {
    summary: "A colleague's profile, with their manager and their reports",
    need,
    reply: colleagueInFull,
    handle: ({ viewer, params }) => getProfile(viewer, params.id),
  }),
  route('POST /me/photo', {
    summary: "Make a finished upload one's photo. Safe to repeat",
    need,
    body: photoUpdate,
    reply: colleagueInFull,
    handle: ({ viewer, body }) => setPhoto(viewer, body),
  }),
  route('DELETE /me/photo', {
    summary: "Remove one's photo",
    need,
    handle: ({ viewer }) => setPhoto(viewer),
  }),
];

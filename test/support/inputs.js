// Makes up a valid request for any route, from its schemas. The guards try every route with these.
import { randomUUID } from 'node:crypto';
import { iso, MINUTE, ms } from '@cadran/common/time.js';
import * as z from 'zod';
import { BILLING_EXAMPLES } from './billing.js';
import { LEAVE_EXAMPLES } from './leave.js';

export const TODAY = '2027-06-16';
export const NOW = `${TODAY}T23:00:00+02:00`;

const MEETING = { start: '2027-06-17T08:00:00Z', end: '2027-06-17T09:00:00Z', link: 'https://example.com' };

/** What a route or a type of frame needs that its schema doesn't tell. `undefined` leaves a field out. */
const EXAMPLES = {
  ...BILLING_EXAMPLES,
  ...LEAVE_EXAMPLES,
  'POST /assets': () => ({ serial: randomUUID() }),
  'PATCH /assets/:id': () => ({ serial: randomUUID() }),
  'POST /assets/import': ({ id, email }) => ({
    raw: `name,serial,holder\nOf ${id},${randomUUID()},${email}`,
  }),
  'POST /holidays/import': ({ id }) => ({ raw: `name,date\nOf ${id},2098-12-25` }),
  'POST /members/import': ({ id }) => ({
    raw: `name,email,role\nOf ${id},${randomUUID()}@example.com,employee`,
  }),
  'POST /payslips/import': ({ email }) => ({
    period: '2099-12',
    raw: `email,gross,deductions,tax,net\n${email},9,2,1,6`,
  }),
  'POST /attendance/clock-in': () => ({ offline: true }),
  'POST /attendance/clock-out': () => ({ offline: true }),
  'PATCH /articles/:id': () => ({ body: 'Changed' }),
  'POST /assistant': () => ({ conversationId: undefined, taskId: undefined, ticketId: undefined }),
  'POST /assistant/:id/confirm': () =>
    Object.fromEntries(['name', 'status', 'budget', 'spent', 'memberIds'].map((ofAProject) => [ofAProject])),
  'GET /search': () => ({ q: 'Of' }),
  'POST /auth/login': ({ credentials }) => credentials,
  'POST /auth/otp': ({ credentials }) => ({ workspace: credentials.workspace, code: undefined }),
  'POST /auth/refresh': ({ api }) => ({ refreshToken: api.tokens.refreshToken, sessionId: undefined }),
  'POST /conversations': () => ({ kind: 'channel' }),
  'PATCH /conversations/:id': () => ({ removeMemberIds: undefined }),
  'POST /conversations/:id/messages': () => ({ replyToId: undefined }),
  'POST /messages/:id/reactions': () => ({ emoji: '👍' }),
  'DELETE /messages/:id/reactions': () => ({ emoji: '🎉' }),
  'message.send': () => ({ replyToId: undefined }),
  react: () => ({ emoji: '👍', on: true }),
  'POST /expenses': () => ({ category: 'meals', recurrence: 'monthly' }),
  'PATCH /expenses/:id': () => ({ category: 'travel' }),
  'POST /files': ({ id }) => ({ name: `Of ${id} ${randomUUID()}`, parentId: null, attachmentId: undefined }),
  'PATCH /tickets/:id': () => ({ assigneeId: undefined, status: 'closed' }),
  'POST /meetings': () => MEETING,
  'PATCH /meetings/:id': () => MEETING,
  'POST /notifications/read': () => ({ recordId: undefined }),
  'POST /tasks': () => ({ parentId: undefined }),
  'PATCH /tasks/:id': () => ({ parentId: undefined, status: 'in_progress' }),
  'PUT /uploads/:id/chunk': () => ({ offset: 0 }),
  'PUT /me/email': ({ email }) => ({ email }),
  'PUT /me/password': ({ credentials: { password } }) => ({ password, currentPassword: password }),
  'GET /preview-assets/:folder/:file': () => ({ folder: 'page', file: 'main.js' }),
  'GET /workspaces/check': ({ workspace }) => ({ name: workspace.name }),
  'PATCH /workspace': ({ workspace }) => ({ name: workspace.name }),
  // A cell on which no other route's turn depends.
  'PUT /permissions/:role/:module': () => ({ role: 'employee', module: 'invoices', canEdit: true }),
};

const minutesUsed = new Map();

/** Each of a member's instants comes after the last, so that ends follow starts and nothing overlaps. */
function nextInstant({ id }) {
  minutesUsed.set(id, (minutesUsed.get(id) ?? 0) + 1);
  return iso(ms(`${TODAY}T00:00:00+02:00`) + minutesUsed.get(id) * MINUTE);
}

const described = new Map();

/** A field's JSON Schema, apart from its being optional or null. */
export function kindOf(field) {
  if (!described.has(field))
    described.set(field, z.toJSONSchema(field, { io: 'input', unrepresentable: 'any' }));
  return described.get(field).anyOf?.[0] ?? described.get(field);
}

export const isId = (field) => (kindOf(field).items ?? kindOf(field)).format === 'uuid';

/** A route's fields, each `{ place, name, field }`, where `place` is `params`, `query` or `body`. */
export const fieldsOf = (route) =>
  ['params', 'query', 'body'].flatMap((place) =>
    Object.entries(route[place]?.shape ?? {}).map(([name, field]) => ({ place, name, field })),
  );

function plainValue(field, member) {
  const { format, enum: choices = [] } = kindOf(field);
  if (format === 'date-time') return nextInstant(member);
  // Text holds its member's id, which shows whose it is wherever it turns up.
  const texts = [
    `Of ${member.id}`,
    `${randomUUID()}@example.com`,
    TODAY,
    '09:00',
    '1.00',
    'CHF',
    'Europe/Paris',
  ];
  return [...choices, ...texts, false, 1, [1, 2, 3]].find((value) => field.safeParse(value).success);
}

/** A request about a member, with every field but the optional filters. `idFor(slot)` gives its ids. */
export async function inputFor(route, member, idFor) {
  // A decision with a made-up `askedAt` would be refused.
  const example = { askedAt: undefined, ...EXAMPLES[route.name]?.(member) };
  const input = { params: {}, query: {}, body: route.body && {}, raw: route.takes && (example.raw ?? 'x') };
  for (const slot of fieldsOf(route)) {
    const { place, name, field } = slot;
    if (name in example) input[place][name] = example[name];
    else if (place === 'query' && field.safeParse(undefined).success) continue;
    else
      input[place][name] =
        isId(field) || (place === 'params' && name === 'token')
          ? await idFor(slot)
          : plainValue(field, member);
  }
  return input;
}

export const withValue = (input, { place, name }, value) => ({
  ...input,
  [place]: { ...input[place], [name]: value },
});

/** Sends a request as a member. One whom it signs out signs in again, for the routes that follow. */
export async function send({ api, credentials }, route, { params, ...input }) {
  const path = route.path.replace(/:(\w+)/g, (_, name) =>
    encodeURIComponent(String(params[name]).toWellFormed()),
  );
  const answer = await api.request(route.method.toUpperCase(), path, input);
  if (path === '/auth/logout' && answer.status < 400) await api.signIn(credentials);
  return answer;
}

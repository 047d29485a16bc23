import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { beforeEach, test } from 'node:test';
import { DAY, SECOND } from '@cadran/common/time.js';
import { accessTokenFor } from '../../server/core/access/tokens.js';
import { apiClient, refused } from '../support/api.js';
import { assertHas, times } from '../support/assertions.js';
import { march } from '../support/attendance.js';
import { setClock } from '../support/clock.js';
import { createCompany } from '../support/company.js';
import { runJob } from '../support/jobs.js';
import { serverForFile } from '../support/server.js';
import { openSocket } from '../support/socket.js';

setClock(march(1, '09:00'));
const server = await serverForFile();
const { report, outsider } = await createCompany(server);
const { api, credentials } = report;
const guest = apiClient(server);

beforeEach(async () => {
  setClock(march(1, '09:00'));
  await api.signIn(credentials);
});

const refresh = ({ refreshToken }) => guest.post('/auth/refresh', { refreshToken });
const statusWith = async (tokens) => (await apiClient(server, { tokens }).request('GET', '/me')).status;

async function inBrowser(path, body, headers) {
  const answer = await guest.request('POST', path, { body, headers });
  const [cookie, ...attributes] = answer.headers.get('set-cookie')?.split('; ') ?? [];
  return { ...answer.body, status: answer.status, cookie, attributes };
}

const browserSignIn = (member, headers) =>
  inBrowser('/auth/login', { ...member.credentials, cookie: true }, headers);
const browserRefresh = ({ sessionId, cookie = '' }) => inBrowser('/auth/refresh', { sessionId }, { cookie });

test('an access token lasts 15 minutes', async () => {
  setClock(march(1, '09:14:59'));
  assert.equal(await statusWith(api.tokens), 200);
  setClock(march(1, '09:15:01'));
  assert.equal(await statusWith(api.tokens), 401);
  await assert.rejects(openSocket(api), /401/);
});

test('five requests that meet an expired token together get one successor, and nobody is signed out', async () => {
  setClock(march(1, '10:00'));
  const answers = await Promise.all(times(5, () => refresh(api.tokens)));
  assert.equal(new Set(answers.map(({ refreshToken }) => refreshToken)).size, 1);
  assert.deepEqual(await Promise.all(answers.map(statusWith)), [200, 200, 200, 200, 200]);
});

test('a refresh token rotates, and gives the same successor until that one has been used', async () => {
  const second = await refresh(api.tokens);
  assert.notEqual(second.refreshToken, api.tokens.refreshToken);
  setClock(march(5, '09:00'));
  assert.equal((await refresh(api.tokens)).refreshToken, second.refreshToken);
  const third = await refresh(second);
  await refused(refresh(api.tokens), 401);
  await refresh(third);
});

test('a sign-in lasts 60 idle days, counted from its last use', async () => {
  let tokens = api.tokens;
  for (const idle of [60 * DAY - SECOND, 60 * DAY - SECOND]) {
    setClock(Date.now() + idle);
    await runJob('forgetIdleSessions');
    tokens = await refresh(tokens);
  }
  setClock(Date.now() + 60 * DAY);
  await refused(refresh(tokens), 401);
});

test('a socket does not outlive its idle sign-in', async () => {
  const socket = await openSocket(api);
  setClock(Date.now() + 60 * DAY);
  await runJob('forgetIdleSessions');
  assert.equal(await socket.closed(), 4401);
});

test('signing out ends that sign-in and its socket, and no other', async () => {
  const tablet = apiClient(server);
  await tablet.signIn(credentials);
  const socket = await openSocket(api);
  await api.post('/auth/logout');
  assert.equal(await statusWith(api.tokens), 401);
  await refused(refresh(api.tokens), 401);
  assert.equal(await socket.closed(), 4401);
  assert.equal(await statusWith(tablet.tokens), 200);
});

test('an altered token, or one of the other kind, is refused', async () => {
  const { accessToken, refreshToken } = api.tokens;
  const [header, claims, signature] = accessToken.split('.');
  const unsigned = `${Buffer.from('{"alg":"none"}').toString('base64url')}.${claims}.`;
  const borrowed = [header, outsider.api.tokens.accessToken.split('.')[1], signature].join('.');
  for (const token of [unsigned, borrowed, refreshToken])
    assert.equal(await statusWith({ accessToken: token }), 401);
  for (const token of [
    refreshToken.replace('.0.', '.-1.'),
    refreshToken.slice(0, -1),
    accessToken.slice(0, 200),
    undefined,
  ]) {
    await refused(refresh({ refreshToken: token }), 401);
  }
});

test('a token for a workspace that the database no longer holds asks for a new sign-in', async () => {
  const accessToken = accessTokenFor({
    workspaceId: randomUUID(),
    memberId: randomUUID(),
    sessionId: randomUUID(),
  });
  assert.equal(await statusWith({ accessToken }), 401);
});

test("a browser's refresh token is an HttpOnly, SameSite cookie, and in no answer's body", async () => {
  const first = await browserSignIn(report);
  const second = await browserRefresh(first);
  for (const answer of [first, second]) {
    assertHas(answer, { status: 200, refreshToken: undefined, sessionId: first.sessionId });
    const lasting = answer.attributes.filter((attribute) => !attribute.startsWith('Expires'));
    assert.deepEqual(lasting.sort(), ['HttpOnly', 'Max-Age=5184000', 'Path=/auth', 'SameSite=Strict']);
  }
  assert.notEqual(second.cookie, first.cookie);
  assert.equal((await browserRefresh(first)).cookie, second.cookie);
  assert.ok(
    (await browserSignIn(report, { origin: 'https://cadran.example.com' })).attributes.includes('Secure'),
  );
});

test("a cookie works only with its own sign-in's id, so a tab never becomes the next member", async () => {
  const [first, next] = [await browserSignIn(report), await browserSignIn(outsider)];
  for (const halves of [
    { cookie: next.cookie },
    { sessionId: next.sessionId },
    { ...first, cookie: next.cookie },
  ]) {
    assertHas(await browserRefresh(halves), { status: 401, cookie: undefined });
  }
});

test('signing out clears the cookie', async () => {
  const signedIn = await browserSignIn(report);
  const signedOut = await inBrowser('/auth/logout', {}, { authorization: `Bearer ${signedIn.accessToken}` });
  assert.match(signedOut.cookie, /^cadran_\w+=$/);
  assert.equal((await browserRefresh(signedIn)).status, 401);
});

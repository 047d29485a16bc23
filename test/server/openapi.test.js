import assert from 'node:assert/strict';
import { test } from 'node:test';
import * as z from 'zod';
import { routes } from '../../server/features/index.js';
import { apiClient } from '../support/api.js';
import { askForShift } from '../support/attendance.js';
import { createCompany } from '../support/company.js';
import { serverForFile } from '../support/server.js';

const server = await serverForFile({ mail: false });
const document = await apiClient(server).get('/openapi.json');

const schemaOf = (part) => part?.content?.['application/json']?.schema;

test('the document describes every route, with its sign-in, parameters, body and answer', () => {
  assert.deepEqual([document.openapi, Object.keys(document.info)], ['3.1.0', ['title', 'version']]);
  assert.equal(Object.values(document.paths).flatMap(Object.keys).length, routes.length);
  for (const route of routes) {
    const {
      summary,
      security,
      parameters = [],
      requestBody,
      responses,
    } = document.paths[route.path.replace(/:(\w+)/g, '{$1}')][route.method];
    const named = (place) =>
      parameters.filter((each) => each.in === place && each.schema).map(({ name }) => name);
    assert.ok(summary, route.name);
    assert.deepEqual(
      security.flatMap(Object.keys),
      route.open ? [] : Object.keys(document.components.securitySchemes),
    );
    assert.deepEqual(named('path'), route.path.match(/(?<=:)\w+/g) ?? [], route.name);
    assert.ok(
      parameters.every((each) => each.in !== 'path' || each.required),
      route.name,
    );
    assert.deepEqual(named('query'), Object.keys(route.query?.shape ?? {}), route.name);
    assert.deepEqual(
      Object.keys(schemaOf(requestBody)?.properties ?? {}),
      Object.keys(route.body?.shape ?? {}),
      route.name,
    );
    for (const type of [route.takes ?? []].flat()) assert.ok(requestBody.content[type], route.name);
    if (route.gives) assert.ok(responses[route.status].content[route.gives], route.name);
    assert.equal(Boolean(schemaOf(responses[route.status])), Boolean(route.reply), route.name);
    assert.ok(
      Object.values(responses).every(({ description }) => description),
      route.name,
    );
  }
});

test('every reference leads somewhere, and every pattern is a bare regular expression', () => {
  JSON.stringify(document, (key, value) => {
    if (key === '$ref')
      assert.ok(
        value
          .split('/')
          .slice(1)
          .reduce((part, name) => part?.[name], document),
        value,
      );
    if (key === 'pattern') assert.doesNotMatch(new RegExp(value, 'u').source, /\/[a-z]+$/);
    return value;
  });
});

test('a body is said to need the fields that it needs', () => {
  const required = (path) => schemaOf(document.paths[path].post.requestBody).required;
  assert.deepEqual(required('/members'), ['name', 'email', 'role']);
  assert.deepEqual(required('/shifts/assign'), ['start', 'end', 'weekdays', 'memberIds']);
  assert.deepEqual(required('/tasks'), ['title']);
  assert.deepEqual(required('/projects'), ['name']);
  assert.deepEqual(required('/tasks/{id}/comments'), ['body']);
  assert.equal(required('/attendance/clock-in'), undefined);
  assert.equal(required('/tasks/{id}/timer/start'), undefined);
});

test('real answers fit the schemas as the document publishes them', async () => {
  const { admin, report } = await createCompany(server);
  await Promise.all([askForShift(report), admin.api.post('/attendance/clock-in')]);
  const project = await admin.api.post('/projects', { name: 'Lobby', budget: '100' });
  const task = await admin.api.post('/tasks', {
    title: 'Wire',
    dueDate: '2024-03-01',
    projectId: project.id,
  });
  await admin.api.post(`/tasks/${task.id}/comments`, { body: 'Begun' });
  await admin.api.post(`/tasks/${task.id}/timer/start`);
  for (const path of [
    '/home',
    '/approvals',
    '/attendance/entries',
    '/attendance/team',
    '/members',
    '/audit',
    '/directory',
    ...['', `/${project.id}`].map((rest) => `/projects${rest}`),
    ...['', '/board', '/assignees'].map((rest) => `/tasks${rest}`),
    ...['', '/comments', '/time-entries'].map((rest) => `/tasks/${task.id}${rest}`),
  ]) {
    const { responses } = document.paths[path.replace(/[\da-f-]{36}/, '{id}')].get;
    const published = z.fromJSONSchema(schemaOf(responses[200]));
    assert.ifError(published.safeParse(await admin.api.get(path)).error);
    assert.ok(published.safeParse({ items: [{}], nextCursor: null }).error, path);
  }
});

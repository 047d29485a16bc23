// A small company in which every screen has something to show, and the address of each of those screens.
import assert from 'node:assert/strict';
import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { addDays, dateIn, instantAt, iso } from '@cadran/common/time.js';
import { askForShift } from './attendance.js';
import { giveBilling } from './billing.js';
import { giveChat } from './chat.js';
import { createCompany, giveShift } from './company.js';
import { addFile, addFolder, binItem, share } from './drive.js';
import { giveExpenses } from './expenses.js';
import { giveKnowledge } from './knowledge.js';
import { giveLeave } from './leave.js';
import { DOT_PNG, upload } from './uploads.js';

const SOURCE = path.resolve(import.meta.dirname, '../../src');
const DECLARATIONS = /^(screens\/(?!auth\/)\w+\/navigation|navigation\/Tabs)\.js$/;

// Node can't load the screens, so this reads their declarations. test/phone holds it to the app's own list.
export const declaredScreens = () =>
  readdirSync(SOURCE, { recursive: true })
    .filter((file) => DECLARATIONS.test(file.replaceAll(path.sep, '/')))
    .map((file) => readFileSync(path.join(SOURCE, file), 'utf8'))
    .flatMap((text) => [...text.matchAll(/name: '(?<name>\w+)',\s+path: '(?<pattern>[^']*)'/g)])
    .map(({ groups }) => groups);

/** Gives a member a shift, a missed, a closed and an open entry, and a pending request of each type. */
async function giveRecords(company, member) {
  const { api } = member;
  const { timeZone } = company.workspace;
  const daysAgo = (days, time) =>
    iso(instantAt(addDays(dateIn(Date.now(), timeZone), -days), time, timeZone));
  const punch = (kind, deviceTime, fields) =>
    api.post(`/attendance/${kind}`, { offline: true, deviceTime, ...fields });

  await giveShift(company, member, '09:00', '17:00');
  const missed = await punch('clock-in', daysAgo(3, '09:20'), { lat: 48.8566, lng: 2.3522 });
  const { id: entryId } = await punch('clock-in', daysAgo(2, '09:00'));
  await punch('clock-out', daysAgo(2, '16:00'), { entryId });
  await api.post('/attendance/clock-in', {});

  await api.post('/attendance/corrections', {
    entryId,
    clockOut: daysAgo(2, '17:00'),
    reason: 'Flat battery',
  });
  const request = await api.post('/shift-changes', {
    kind: 'permanent',
    newStart: '10:00',
    newEnd: '18:00',
    reason: 'School run',
  });
  return { missed, request };
}

/** Gives the administrator a project, and in it a task due today with a subtask, a comment and some time. */
async function giveWork({ admin: { api, id }, report, workspace }) {
  const project = await api.post('/projects', {
    name: 'Hotel lobby',
    budget: '12000',
    spent: '4500.50',
    memberIds: [id, report.id],
  });
  const task = await api.post('/tasks', {
    title: 'Hang the chandelier',
    description: 'The ceiling is 5 m high.',
    priority: 'high',
    dueDate: dateIn(Date.now(), workspace.timeZone),
    projectId: project.id,
  });
  await api.post('/tasks', { title: 'Hire a scaffold', parentId: task.id });
  await api.post(`/tasks/${task.id}/comments`, { body: 'The lobby is free until noon.' });
  await api.post(`/tasks/${task.id}/time-entries`, { minutes: 45 });
  return { project, task };
}

/** Gives the administrator a shared folder with a file in it, another in the bin, and a ticket to handle. */
async function giveFiles({ admin, report }) {
  const folder = await addFolder(admin, 'Plans');
  await share(admin, folder, report);
  await addFile(admin, 'Roof.txt', folder);
  await binItem(admin, await addFile(admin, 'Old.txt'));
  const attachmentIds = [(await upload(report, 'Boiler.png', DOT_PNG)).id];
  return { folder, ticket: await report.api.post('/tickets', { title: 'No heating', attachmentIds }) };
}

function giveMeeting({ admin, report, workspace: { timeZone } }) {
  const start = iso(instantAt(addDays(dateIn(Date.now(), timeZone), 3), '10:00', timeZone));
  return admin.api.post('/meetings', { title: 'Site visit', place: 'Hotel', start, inviteeIds: [report.id] });
}

function addressOf(pattern, values) {
  return pattern.replace(/:\w+/g, (parameter, position) => {
    const key = parameter === ':id' ? pattern.slice(0, position) + parameter : parameter;
    assert.ok(values[key], `Give ${key} a value in test/support/showcase.js`);
    return values[key];
  });
}

/**
 * What `createCompany` gives, with `screens`: each tab's and screen's address by its name, as in
 * `{ Home: '', Member: 'members/…' }`. None of them is empty for the `admin`.
 */
export async function createShowcase(server, found = createCompany) {
  const company = await found(server);
  const { admin, report } = company;
  await giveRecords(company, admin);
  const { missed, request } = await giveRecords(company, report);
  // With no manager to ask, this goes to the administrator's inbox.
  await admin.api.post(`/shift-changes/${(await askForShift(company.finance)).id}/reject`);
  const { project, task } = await giveWork(company);
  const { folder, ticket } = await giveFiles(company);
  await giveLeave(company);

  const values = {
    ':requestType': request.requestType,
    'requests/:requestType/:id': request.id,
    ':memberId': report.id,
    'members/:id': report.id,
    'attendance/entries/:id': missed.id,
    'tasks/:id': task.id,
    'projects/:id': project.id,
    'attachments/:id': (await upload(admin, 'Lobby plan.txt', 'The ceiling is 5 m high.')).id,
    'files/:id': folder.id,
    'tickets/:id': ticket.id,
    'equipment/:id': (await admin.api.post('/assets', { name: 'Laser level', assignedTo: admin.id })).id,
    'meetings/:id': (await giveMeeting(company)).id,
    'chat/:id': (await giveChat(company)).id,
    'directory/:id': report.id,
    ...(await giveKnowledge(company)),
    'expenses/:id': (await giveExpenses(company)).id,
    ...(await giveBilling(company)),
  };
  const addresses = declaredScreens().map(({ name, pattern }) => [name, addressOf(pattern, values)]);
  return { ...company, screens: { ...Object.fromEntries(addresses), Search: 'search?q=lobby' } };
}

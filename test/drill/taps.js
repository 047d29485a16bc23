// What people do through the outbox and the uploader. Each notes in the `ledger` what must then come to exist.
import { randomBytes, randomUUID } from 'node:crypto';
import { MIB } from '@cadran/common/limits.js';
import { sendMessage } from '../../src/store/chat/taps.js';
import { sendComment } from '../../src/store/comments.js';
import { saveExpense } from '../../src/store/expensesApi.js';
import { uploadInto } from '../../src/store/filesApi.js';
import { clockIn, clockOut } from '../../src/store/punches.js';
import { addTask, moveTask } from '../../src/store/taskTaps.js';
import { addUpload } from '../../src/store/uploads.js';
import { inDays } from '../support/expenses.js';
import { sha256 } from '../support/uploads.js';

/** Larger than the app's first chunk. */
async function pickFile(person, { ledger, random }, destination) {
  const id = randomUUID();
  const content = Buffer.concat([Buffer.from('%PDF-1.4\n'), randomBytes(random.between(MIB / 2, 2 * MIB))]);
  const picked = { id, name: `${id}.pdf`, mime: 'application/pdf', size: content.length, content };
  await person.tap(addUpload(picked, destination ?? { group: id }));
  ledger.expect('attachments', id, { size: String(content.length) });
  ledger.files.push({ id, person, sha256: sha256(content) });
  return id;
}

export async function punch(person, { ledger }) {
  const [id, open] = [randomUUID(), person.openEntryId];
  await person.tap(open ? clockOut(id, open) : clockIn(id, async () => null));
  ledger.expect('attendance_entries', open ?? id, { memberId: person.id, status: open ? 'closed' : 'open' });
  person.openEntryId = open ? null : id;
}

export async function chat(person, { ledger, site }, attachmentIds) {
  const id = randomUUID();
  await person.tap(sendMessage(id, site.room.id, { body: `Message ${id}`, attachmentIds }));
  ledger.expect('messages', id, { body: `Message ${id}` });
  for (const file of attachmentIds ?? []) ledger.expect('attachments', file, { recordId: id });
}

export const chatWithFile = async (person, drill) => chat(person, drill, [await pickFile(person, drill)]);

export async function comment(person, { ledger, site }) {
  const [id, { task }] = [randomUUID(), person];
  await person.tap(sendComment(id, { module: 'tasks', id: task.id, title: task.title }, `Comment ${id}`));
  ledger.expect('comments', id, { body: `Comment ${id}` });
  ledger.once('notifications', { memberId: site.manager.id, once: id });
}

export async function completeTask(person, { ledger }) {
  const task = { id: randomUUID(), title: 'Polish the brass', status: 'todo' };
  await person.tap(addTask(task.id, { title: task.title }));
  for (const status of ['in_progress', 'done']) await person.tap(moveTask(randomUUID(), task, status));
  ledger.expect('tasks', task.id, { status: 'done' });
}

export async function assignTask(person, { ledger, site, random }) {
  const [id, assigneeId] = [randomUUID(), random.oneOf(site.employees).id];
  await person.tap(addTask(id, { title: 'Count the stock', assigneeId }));
  ledger.expect('tasks', id, { assigneeId });
  ledger.once('notifications', { memberId: assigneeId, recordId: id });
}

export async function storeFile(person, drill) {
  const id = await pickFile(person, drill, uploadInto());
  drill.ledger.expect('file_items', id, { ownerId: person.id });
  drill.ledger.expect('attachments', id, { recordId: id });
}

export async function claimExpense(person, drill) {
  const [id, receiptId] = [randomUUID(), await pickFile(person, drill)];
  const input = { amount: '12.50', currency: 'EUR', category: 'meals', date: inDays(-2), receiptId };
  await person.tap(saveExpense({ id, isNew: true, newReceipt: true, input: { ...input, submit: true } }));
  drill.ledger.expectApproved('expense', id, person);
  drill.ledger.expect('attachments', receiptId, { recordId: id });
}

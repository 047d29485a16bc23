// What people do that needs the server's answer. When the screen says that there was none, they try again.
import { randomUUID } from 'node:crypto';
import { isWeekday } from '@cadran/common/leave/days.js';
import { datesBetween } from '@cadran/common/time.js';
import { approvalsApi, requestEndpoint } from '../../src/store/approvalsApi.js';
import { askAssistant, confirmProposal } from '../../src/store/assistantApi.js';
import { invoicesApi } from '../../src/store/invoicesApi.js';
import { membersApi } from '../../src/store/membersApi.js';
import { requestCode } from '../../src/store/signIn.js';
import { line } from '../support/billing.js';
import { inDays } from '../support/expenses.js';

// Few enough for a year's allowance.
const HALF_DAYS = datesBetween(inDays(2), inDays(29))
  .filter(isWeekday)
  .flatMap((date) => ['am', 'pm'].map((half) => ({ start: date, end: date, halfDay: true, half })));
const PAST_DAYS = datesBetween(inDays(-60), inDays(-3));

// Each try counts towards a limit, so a long outage can use it up.
const unlessLimited = (error) => (error.status === 429 ? null : Promise.reject(error));

async function ask(person, ledger, type, input) {
  const { id } = await person.submit(requestEndpoint('ask', type), { id: randomUUID(), ...input });
  ledger.expectApproved(type, id, person);
}

export async function askForLeave(person, { ledger }) {
  const halfDay = (person.halfDays ??= [...HALF_DAYS]).shift();
  if (halfDay) await ask(person, ledger, 'leave', { type: 'annual', ...halfDay });
}

export async function askForCorrection(person, { ledger }) {
  const day = (person.pastDays ??= [...PAST_DAYS]).pop();
  const hours = { clockIn: `${day}T09:00:00Z`, clockOut: `${day}T11:00:00Z`, reason: 'Flat battery' };
  if (day) await ask(person, ledger, 'correction', hours);
}

/** Approves what their Approvals screen shows. */
export async function approveShown(person) {
  const { data } = approvalsApi.approvals.select()(person.device.state());
  person.approved ??= new Set();
  for (const { id, requestType, askedAt } of data?.pages[0].items ?? []) {
    if (person.approved.has(id)) continue;
    await person.insist(async (isRepeat) => {
      const outcome = await person.send(requestEndpoint('approve', requestType), { id, askedAt });
      return isRepeat && outcome.error?.code === 'already_decided' ? { data: true } : outcome;
    });
    person.approved.add(id);
  }
}

export async function consultAssistant(person, { ledger }) {
  const asked = { id: randomUUID(), prompt: 'Remind me to order solder' };
  async function attempt() {
    await person.device.dispatch(askAssistant(asked));
    const { exchange, error } = person.device.state().question;
    return { data: exchange, error };
  }
  if (!(await person.insist(attempt).catch(unlessLimited))) return;
  const { id } = await person.submit(confirmProposal, { id: asked.id });
  ledger.expect('assistant_requests', asked.id, { recordId: id });
  ledger.expect('tasks', id, { title: 'Order more solder' });
}

export async function inviteMember(person, { ledger }) {
  const id = randomUUID();
  const email = `${id}@example.com`;
  await person.submit(membersApi.addMember, { id, email, name: `Newcomer ${id}`, role: 'employee' });
  ledger.once('members', { email });
  ledger.once('audit_events', { memberId: id });
  ledger.mails.push({ to: email, holding: 'has added you' });

  const attempt = () =>
    person.device.dispatch(requestCode(email)).then(
      (data) => ({ data }),
      (error) => ({ error }),
    );
  if (await person.insist(attempt).catch(unlessLimited)) ledger.mails.push({ to: email, holding: 'minutes' });
}

export async function mailInvoice(person, { ledger }) {
  const id = randomUUID();
  const to = `${id}@example.com`;
  await person.submit(invoicesApi.addInvoice, {
    ...{ id, client: 'Acme', lines: [line('2', '50')], dueDate: inDays(30) },
  });
  const { number } = await person.submit(invoicesApi.sendInvoice, { id, to });
  ledger.expect('invoices', id, { status: 'sent', number });
  ledger.once('invoice_mails', { invoiceId: id });
  ledger.once('invoice_mails', { invoiceId: id, status: 'sent' });
  ledger.mails.push({ to, holding: number });
}

// Each check yields what is not, or not yet, as it should be.
import { historyFor, shownOn } from '../support/chat.js';
import { download, sha256 } from '../support/uploads.js';

const text = (given) => JSON.stringify(given, (name, value) => (name === 'checkedAt' ? undefined : value));
const has = (row, fields) => Object.entries(fields).every(([name, value]) => row[name] === value);

function* queues({ people }, unwanted = 'pending') {
  for (const { name, device } of people) {
    const { outbox, uploads } = device.state();
    for (const { id, kind = 'upload', state, error } of [...outbox, ...uploads])
      if (state === unwanted) yield `${name}'s ${kind} ${id} is ${state}: ${text(error)}`;
  }
}

async function* records({ site, ledger }) {
  for (const [table, expected] of Object.entries(ledger.records)) {
    const rows = new Map((await site.sql(`SELECT * FROM ${table}`)).map((row) => [row.id, row]));
    for (const id of rows.keys()) if (!expected.has(id)) yield `Nobody asked for ${table} ${id}`;
    for (const [id, fields] of expected)
      if (!rows.has(id) || !has(rows.get(id), fields))
        yield `${table} ${id} should have ${text(fields)}, and is ${text(rows.get(id))}`;
  }
}

async function* effects({ site, ledger }) {
  for (const [table, expected] of Object.entries(ledger.effects)) {
    const rows = await site.sql(`SELECT * FROM ${table}`);
    for (const fields of expected) {
      const { length } = rows.filter((row) => has(row, fields));
      if (length !== 1) yield `${length} rows of ${table} have ${text(fields)}`;
    }
  }
}

async function* approvals({ site, ledger }) {
  for (const { id, entryId, memberId } of await site.sql('SELECT * FROM attendance_corrections')) {
    if (entryId) ledger.expect('attendance_entries', entryId, { memberId, status: 'closed' });
    else yield `Correction ${id} has made no entry`;
  }
  const balances = await site.sql('SELECT "memberId", sum("daysUsed") FROM leave_balances GROUP BY 1');
  const halfDays = [...(ledger.records.leave_requests?.values() ?? [])];
  for (const { id: memberId, name } of site.employees) {
    const used = Number(balances.find((row) => has(row, { memberId }))?.sum ?? 0);
    const taken = halfDays.filter((row) => has(row, { memberId })).length / 2;
    if (used !== taken) yield `${name} has taken ${taken} days, and their balance counts ${used}`;
  }
}

export const copiesOf = ({ to, holding }, { unread }) =>
  unread.filter((mail) => mail.to.includes(to) && mail.text.includes(holding)).length;

async function* mail({ site, ledger }) {
  for (const job of await site.sql('SELECT * FROM graphile_worker.jobs')) yield `A job is left: ${text(job)}`;
  for (const queued of ledger.mails) if (!copiesOf(queued, site.mailbox)) yield `No mail ${text(queued)}`;
}

/** Home lays the device's own punches over its reply, and works `today` out from them. */
const homeWith = (home, entries) => ({
  ...home,
  attendance: {
    ...home.attendance,
    today: null,
    entries: entries.toSorted((a, b) => a.id.localeCompare(b.id)),
  },
});

async function* screens({ people }) {
  for (const person of people) {
    for (const { url, endpoint, arg } of person.screens) {
      const { data } = endpoint.select(arg)(person.device.state());
      const fetched = await person.request({ url });
      const [shown, fresh] =
        url === '/home' && data
          ? [homeWith(data, person.device.entries()), homeWith(fetched, fetched.attendance.entries)]
          : [data?.pages?.[0] ?? data, fetched];
      const stale = Object.keys(fresh).filter((part) => text(shown?.[part]) !== text(fresh[part]));
      if (stale.length > 0) yield `${person.name}'s ${url} is behind in: ${stale}`;
    }
  }
}

async function* conversation({ site, people, ledger }) {
  const history = await historyFor(site.manager, site.room);
  const written = [...(ledger.records.messages?.keys() ?? [])];
  const ids = history.map(({ id }) => id);
  for (const { id: memberId, name, device, request } of people) {
    const theirs = history.filter(({ authorId }) => authorId === memberId).map(({ id }) => id);
    if (text(theirs) !== text(written.filter((id) => theirs.includes(id))))
      yield `${name}'s messages are out of order`;
    // A device keeps only the latest.
    const shown = shownOn(device, site.room).map(({ id }) => id);
    if (text(shown) !== text(ids.slice(-shown.length))) yield `${name}'s conversation is behind`;
    const { unreadCount } = await request({ url: `/conversations/${site.room.id}` });
    if (device.state().chat.summaries[site.room.id]?.unreadCount !== unreadCount)
      yield `${name}'s count of unread messages is wrong`;
  }
}

async function* files({ site, ledger }) {
  for (const { id, person, sha256: sent } of ledger.files) {
    const { bytes } = await download(site.proxy, (await person.request({ url: `/attachments/${id}` })).url);
    if (sha256(bytes) !== sent) yield `File ${id} has other bytes than were sent`;
  }
}

/** The findings of the first check that has any. It only reads, so it helps nothing along. */
export async function findingsOf(drill) {
  const findings = [];
  try {
    for (const check of [queues, approvals, records, mail, effects, screens, conversation, files]) {
      for await (const finding of check(drill)) findings.push(finding);
      if (findings.length > 0) break;
    }
  } catch (error) {
    if (error.status === undefined) throw error;
    findings.push(`A read failed: ${text(error)}`);
  }
  return findings;
}

// The one rejection that is known to go unhandled is the job worker's.
const isInternalError = (line) =>
  line.includes('"status":500') ||
  (line.includes('unhandled rejection') && !/batch(Complete|Fail)Jobs/.test(line));

/** What no waiting can put right. */
export const damageTo = ({ site: { fleet }, people, refusals }) => [
  ...queues({ people }, 'failed'),
  ...fleet.crashes,
  ...refusals,
  ...fleet.outputs.flatMap(({ stdout }) =>
    stdout.split('\n').flatMap((line, n, lines) => (isInternalError(line) ? `${lines[n - 1]}\n${line}` : [])),
  ),
];

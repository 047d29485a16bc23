import assert from 'node:assert/strict';
import { test } from 'node:test';
import { setClock } from '../support/clock.js';
import { createCompany, grantEverywhere } from '../support/company.js';
import { everyRow } from '../support/database.js';
import { fieldsOf, isId, NOW, send, withValue } from '../support/inputs.js';
import { serverForFile } from '../support/server.js';
import { closedRoutes, readingRoutes, worldOf } from '../support/world.js';

setClock(NOW);
const server = await serverForFile({ mail: false });
const [company, rival] = [await createCompany(server), await createCompany(server)];
const world = worldOf(company);
const victim = await company.hire({ name: 'Victor Vidal' });

const EVERY_RIGHT = { canEdit: true, canApprove: true };
await grantEverywhere(rival, 'admin', { scope: 'all', ...EVERY_RIGHT });
await grantEverywhere(company, 'manager', { scope: 'team', ...EVERY_RIGHT });
await grantEverywhere(company, 'finance', { scope: 'own', ...EVERY_RIGHT });
// Whoever publishes payslips does so for the whole workspace. test/server/payslipPrivacy.test.js covers them.
for (const role of ['manager', 'finance'])
  await company.admin.api.put(`/permissions/${role}/payslips`, { canEdit: false });

// Each asks about `subject`, whom they may see, and then points one id at a time to the victim.
const intruders = [
  {
    who: "another workspace's administrator",
    caller: rival.admin,
    subject: rival.report,
    home: worldOf(rival),
  },
  { who: "another team's manager", caller: company.manager, subject: company.report, home: world },
  {
    who: 'a colleague with every right over their own',
    caller: company.finance,
    subject: company.finance,
    home: world,
  },
];

const rowsOfVictim = async () => (await everyRow(server)).filter((row) => row.includes(victim.id));
const pointers = (route) =>
  fieldsOf(route).filter(({ place, name, field }) => isId(field) && `${place}.${name}` !== 'body.id');

/** A list with no item and no count, or a board of such lists. */
const isEmpty = (body) => body?.columns?.every(isEmpty) ?? (body?.items?.length === 0 && !body.count);
const isOnlyHeadings = (csv) => typeof csv === 'string' && /^.+\r\n$/.test(csv);

function assertTellsNothing({ body }, complaint) {
  const told = [victim.id, victim.name, victim.email].filter((secret) =>
    JSON.stringify(body)?.includes(secret),
  );
  assert.deepEqual(told, [], complaint);
}

test("no list, count or total moves with records outside the caller's scope", async () => {
  const reads = [];
  for (const { who, caller, subject, home } of intruders) {
    await home.populate(subject);
    for (const route of readingRoutes) {
      const input = await home.input(route, subject);
      // A short page makes a total come from a query of its own.
      for (const limit of [1, 200]) {
        const read = async () =>
          (await send(caller, route, withValue(input, { place: 'query', name: 'limit' }, limit))).body;
        reads.push({ what: `${route.name} changed for ${who}`, read });
      }
    }
  }
  for (const each of reads) each.before = await each.read();
  await world.populate(victim);
  for (const { what, read, before } of reads) assert.deepEqual(await read(), before, what);
});

for (const route of closedRoutes) {
  test(`${route.name} shows and changes nothing outside the caller's workspace and scope`, async () => {
    const aims = [];
    for (const slot of pointers(route)) aims.push({ slot, value: await world.idFor(route, slot, victim) });
    const before = await rowsOfVictim();

    for (const { who, caller, subject, home } of intruders) {
      const input = await home.input(route, subject);
      for (const { slot, value } of aims) {
        const answer = await send(caller, route, withValue(input, slot, value));
        const isRefusal =
          [403, 404, 422].includes(answer.status) || isEmpty(answer.body) || isOnlyHeadings(answer.body);
        assert.ok(isRefusal, `${who} got ${answer.status} for someone else's ${slot.name}`);
        assertTellsNothing(answer, `${who} was told of someone else through ${slot.name}`);
      }
      assertTellsNothing(await send(caller, route, input), `${who} was told of someone else`);
    }
    assert.deepEqual(await rowsOfVictim(), before);
  });
}

test('whatever one workspace does, the rows of another stay as they are', async () => {
  const [busy, idle] = [await createCompany(server), await createCompany(server)];
  const rowsOfCompany = async () => (await everyRow(server)).filter((row) => row.includes(idle.workspace.id));
  await worldOf(idle).populate(idle.report);
  const before = await rowsOfCompany();
  for (const route of closedRoutes) await worldOf(busy).perform(route, busy.report);
  assert.deepEqual(await rowsOfCompany(), before);
});

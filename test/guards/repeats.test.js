import assert from 'node:assert/strict';
import { test } from 'node:test';
import { times } from '../support/assertions.js';
import { setClock } from '../support/clock.js';
import { createCompany } from '../support/company.js';
import { everyRow } from '../support/database.js';
import { NOW, send, withValue } from '../support/inputs.js';
import { serverForFile } from '../support/server.js';
import { closedRoutes, worldOf } from '../support/world.js';

setClock(NOW);
const server = await serverForFile({ mail: false });
const [company, rival] = [await createCompany(server), await createCompany(server)];
const world = worldOf(company);
const others = [{ ...company, admin: await company.hire({ role: 'admin' }) }, rival];

// More than the pool has connections, so a create that takes a second one within its transaction gets stuck.
const TOGETHER = 12;

for (const route of closedRoutes.filter(({ body }) => body?.shape.id)) {
  test(`${route.name} can be repeated by its creator, even at once, and by nobody else`, async () => {
    const input = await world.input(route, company.report);
    const create = async () => {
      const { status, body } = await send(world.callerFor(route, company.report), route, input);
      return { status, body };
    };
    const answers = await Promise.all(times(TOGETHER, create));
    const expected = { status: route.status, body: { ...answers[0].body, id: input.body.id } };
    assert.deepEqual(
      answers,
      times(TOGETHER, () => expected),
    );

    const attempts = [];
    for (const other of others) {
      const theirs = await worldOf(other).input(route, other.admin);
      attempts.push([other.admin, route, withValue(theirs, { place: 'body', name: 'id' }, input.body.id)]);
    }
    const before = await everyRow(server);
    assert.deepEqual(await create(), expected);
    for (const attempt of attempts) assert.equal((await send(...attempt)).body.error?.code, 'id_taken');
    assert.deepEqual(await everyRow(server), before);
  });
}

import assert from 'node:assert/strict';
import { AsyncLocalStorage } from 'node:async_hooks';
import { test } from 'node:test';
import { sequelize } from '../../server/core/database/connection.js';
import { setClock } from '../support/clock.js';
import { createCompany } from '../support/company.js';
import { NOW, send, withValue } from '../support/inputs.js';
import { addHoliday } from '../support/leave.js';
import { serverForFile } from '../support/server.js';
import { named, readingRoutes, worldOf } from '../support/world.js';

setClock(NOW);
const withinRequest = new AsyncLocalStorage();
let latest;
const noteQueries = (req, res, next) => withinRequest.run((latest = []), next);
const server = await serverForFile({ mail: false, middleware: [noteQueries] });
// A prepared statement passes only the second of these hooks.
for (const hook of ['beforeQuery', 'beforePoolAcquire']) {
  sequelize.addHook(hook, () => void withinRequest.getStore()?.push(hook));
}

const company = await createCompany(server);
const { admin, manager, report } = company;
const world = worldOf(company);

async function measure(route) {
  const input = withValue(await world.input(route, report), { place: 'query', name: 'limit' }, 200);
  const measured = [];
  for (const caller of [admin, manager, report]) {
    // Loading a viewer takes queries too, which are not the route's.
    await caller.api.get('/me');
    const { body } = await send(caller, route, input);
    measured.push({ role: caller.role, queries: latest.length, items: body.items?.length });
  }
  return measured;
}

await world.populate(report);
const whenSmall = new Map();
for (const route of readingRoutes) whenSmall.set(route, await measure(route));

const hired = [await company.hire({ managerId: manager.id }), await company.hire({ managerId: manager.id })];
await Promise.all([report, ...hired].map(world.populate));

// These lists grow only with what colleagues do together.
const { conversationId, seq } = await world.perform(named('POST /conversations/:id/messages'), report);
await report.api.patch(`/conversations/${conversationId}`, { open: true, addMemberIds: [hired[0].id] });
await hired[0].api.post(`/conversations/${conversationId}/read`, { seq });
await addHoliday(company, '2027-01-01');
await world.perform(named('POST /assistant'), report);

for (const route of readingRoutes) {
  test(`${route.name} makes no more queries as the company grows`, async () => {
    const [small, large] = [whenSmall.get(route), await measure(route)];
    large.forEach(({ role, queries: count }, index) => {
      assert.ok(
        count <= small[index].queries,
        `${small[index].queries} queries became ${count} for the ${role}`,
      );
    });
    if (!route.query?.shape.cursor) return;
    assert.ok(
      large.some(({ items, queries: count }, index) => count > 0 && items > small[index].items),
      'This list did not grow. Have `populate`, in test/support/world.js, add to it',
    );
  });
}

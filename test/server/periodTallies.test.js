import assert from 'node:assert/strict';
import { test } from 'node:test';
import { datesBetween, HOUR, ms } from '@cadran/common/time.js';
import { mergeTallies } from '../../server/features/work/tallies.js';
import { setClock } from '../support/clock.js';
import { createCompany } from '../support/company.js';
import { serverForFile } from '../support/server.js';

const START = ms('2027-03-01T18:00:00Z');
setClock(START);
const server = await serverForFile({ mail: false });

test('a company’s tasks over any period are tallied as its list has them, on either side of UTC', async () => {
  const companies = [
    await createCompany(server),
    await createCompany(server, { timeZone: 'America/Toronto' }),
  ];
  const made = companies.map(() => []);
  // On the hour, so that some fall on each midnight.
  for (let hour = 0; hour < 40; hour += 1) {
    setClock(START + hour * HOUR);
    for (const [
      index,
      {
        admin: { api },
      },
    ] of companies.entries()) {
      const path = (back) => `/tasks/${made[index].at(-back).id}`;
      made[index].push(await api.post('/tasks', { title: 'Sweep', status: hour % 9 ? 'todo' : 'done' }));
      if (hour > 3) await api.patch(path(4), { status: 'done' });
      if (hour % 7 === 6) await api.patch(path(5), { status: 'in_progress' });
      if (hour % 11 === 10) await api.delete(path(6));
    }
  }
  await mergeTallies();

  for (const {
    admin: { api },
  } of companies)
    for (const from of datesBetween('2027-03-01', '2027-03-04'))
      for (const to of datesBetween(from, '2027-03-04')) {
        const { items } = await api.get('/tasks', { from, to });
        for (const { status, count } of (await api.get('/reports/tasks', { from, to })).items)
          assert.equal(
            count,
            items.filter((task) => task.status === status).length,
            `${status} ${from} ${to}`,
          );
      }
});

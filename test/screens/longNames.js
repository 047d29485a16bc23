import { createCompany } from '../support/company.js';

const TAIL = 'de La Rochefoucauld-Montmorency Donaudampfschifffahrtsgesellschaftskapitänsmütze';
const NAMING = ['name', 'title', 'client', 'place', 'reason', 'description'];

// A file keeps its extension.
const lengthened = (text) => text.replace(/(\.\w+)?$/, ` ${TAIL}$&`);

const withLongNames = (body) =>
  body &&
  Object.fromEntries(
    Object.entries(body).map(([key, value]) => [
      key,
      value && NAMING.includes(key) ? lengthened(value) : value,
    ]),
  );

/** A company whose people, and all that they create, have very long names, each with a word wider than a phone. */
export async function createLongWindedCompany(server) {
  const company = await createCompany(server, { name: lengthened('Atelier') });
  const { admin, manager, report, outsider, finance } = company;
  for (const { id, name, department, api } of [admin, manager, report, outsider, finance]) {
    await admin.api.patch(`/members/${id}`, { name: lengthened(name), department: lengthened(department) });
    const { post } = api;
    api.post = (path, body) => post(path, withLongNames(body));
  }
  return company;
}

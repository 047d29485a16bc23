// A member has one name, which a file may spread over several columns.
import { folded } from '@cadran/common/text.js';

export const NAME_COLUMNS = {
  name: {
    required: true,
    unless: [['fullName'], ['firstName', 'lastName']],
    also: 'names, noms',
    join: wholeName,
  },
  fullName: {
    partOf: 'name',
    also: 'employee name, nom et prénom, prénom et nom, nom prénom, prénom nom',
  },
  firstName: {
    partOf: 'name',
    also: 'first, first names, given name, given names, forename, forenames, prénoms, prénom usuel',
  },
  lastName: { partOf: 'name', also: 'last, family name, surname, nom d’usage' },
};

/** Beside a first name, a column headed Name holds the family name or all of it. Likewise beside a family name. */
function wholeName({ name, fullName, firstName, lastName }) {
  if (fullName) return fullName;
  if (firstName && lastName) return `${firstName} ${lastName}`;
  if (!name) return lastName;
  if (firstName && !folded(name).startsWith(`${folded(firstName)} `)) return `${firstName} ${name}`;
  if (lastName && !` ${folded(name)}`.endsWith(` ${folded(lastName)}`)) return `${name} ${lastName}`;
  return name;
}

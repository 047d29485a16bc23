import { check } from '@cadran/common/i18n/fieldErrors.js';
import { assetCreate } from '@cadran/common/schemas/assets.js';
import { date } from '@cadran/common/schemas/fields.js';
import { instantAt } from '@cadran/common/time.js';
import { mayPlaceWith } from '../../assets/policy.js';
import { identitiesOf } from '../../assets/reading.js';
import { addAssets } from '../../assets/service.js';
import { membersByEmail } from '../../members/enrolling.js';
import { todayFor } from '../../workspace/service.js';
import { EMAIL } from './members.js';

const schema = assetCreate.extend({ assignedAt: date.optional() });

const likenessOf = (name = '', holderId = null) => `${holderId} ${name.toLowerCase()}`;

/** How many assets without a serial number have, or were imported with, each name and holder. */
function countAlike(stored) {
  const counts = new Map();
  for (const { name, serial, assignedTo, importedAs } of stored) {
    const likeness = !serial && likenessOf(name, assignedTo);
    for (const each of new Set([likeness, importedAs])) counts.set(each, (counts.get(each) ?? 0) + 1);
  }
  return counts;
}

export const assets = {
  name: 'assets',
  columns: {
    name: {
      required: true,
      also: 'asset, asset name, item, equipment, matériel, équipement, désignation, libellé',
    },
    serial: { type: 'code', also: 'serial no, S/N, série, n° de série, no de série, n° série, numéro série' },
    assignedTo: {
      type: 'email',
      also: `holder, holder e-mail, assignee, détenteur, affecté à, e-mail, ${EMAIL}`,
    },
    assignedAt: { type: 'date', also: 'date assigned, since, date d’attribution, affecté le, depuis le' },
    notes: { type: 'lines', also: 'note, comments, remarque, commentaire, commentaires' },
  },

  async prepare(viewer, file, query, transaction) {
    const people = await membersByEmail(viewer, transaction);
    const stored = await identitiesOf(viewer, transaction);
    const serials = new Set(stored.map(({ serial }) => serial.toLowerCase()));
    const unmatched = countAlike(stored);
    const today = todayFor(viewer);
    const holderOf = (email) => people.get(email)?.id ?? email;

    return {
      identify({ name, serial, assignedTo }) {
        if (serial) return { key: serial.toLowerCase(), exists: serials.has(serial.toLowerCase()) };
        // Six rows of chairs are six chairs, so each stored one answers for a single row.
        const likeness = likenessOf(name, holderOf(assignedTo));
        const left = unmatched.get(likeness) ?? 0;
        unmatched.set(likeness, left - 1);
        return { exists: left > 0 && mayPlaceWith(viewer, holderOf(assignedTo)) };
      },
      check({ assignedTo: email, ...values }) {
        const holder = people.get(email);
        const { data, fields = {} } = check(schema, { ...values, assignedTo: holder?.id });
        if (!mayPlaceWith(viewer, holder?.id)) fields.assignedTo = ['invalid.holder'];
        else if (email && (!holder || holder.deactivatedAt)) fields.assignedTo = ['imports.problems.member'];
        else if (values.assignedAt && !email) fields.assignedTo = ['imports.problems.holder'];
        if (data?.assignedAt > today) fields.assignedAt = ['imports.problems.future'];
        const assignedAt =
          data?.assignedAt && new Date(instantAt(data.assignedAt, '00:00', viewer.workspace.timeZone));
        const importedAs = values.serial ? null : likenessOf(values.name, holder?.id);
        return { fields, data: { ...data, assignedAt, importedAs } };
      },
    };
  },

  write: addAssets,
};

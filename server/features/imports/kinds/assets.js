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

const asItIs = ({ name, serial, assignedTo }) => !serial && likenessOf(name, assignedTo);
const asImported = ({ importedAs }) => importedAs;

/** Has each stored asset answer for one row at most, trying the `ways` of knowing it in turn. */
function pair(stored, likenesses, ways) {
  const tallies = new Map(likenesses.map((likeness) => [likeness, { rows: 0, known: 0 }]));
  for (const likeness of likenesses) tallies.get(likeness).rows += 1;
  const spare = new Set(stored);
  for (const way of ways) {
    for (const asset of spare) {
      const tally = tallies.get(way(asset));
      if (!tally || tally.known === tally.rows) continue;
      tally.known += 1;
      spare.delete(asset);
    }
  }
  return { tallies, spare };
}

/** How many rows of each likeness are `known`. The file may be an old one, or have been kept up to date. */
function talliesOf(stored, likenesses) {
  const old = pair(stored, likenesses, [asImported, asItIs]);
  const current = pair(stored, likenesses, [asItIs, asImported]);
  return (current.spare.size < old.spare.size ? current : old).tallies;
}

export const assets = {
  name: 'assets',
  need: 'assets.edit',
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

  async prepare(viewer, { rows }, query, transaction) {
    const people = await membersByEmail(viewer, transaction);
    const stored = await identitiesOf(viewer, transaction);
    const serials = new Set(stored.map(({ serial }) => serial.toLowerCase()));
    const today = todayFor(viewer);
    const holderOf = (email) => people.get(email)?.id ?? email;
    const likenessIn = ({ name, assignedTo }) => likenessOf(name, holderOf(assignedTo));
    const tallies = talliesOf(stored, rows.filter(({ serial }) => !serial).map(likenessIn));

    return {
      identify({ name, serial, assignedTo }) {
        if (serial) return { key: serial.toLowerCase(), exists: serials.has(serial.toLowerCase()) };
        // Six rows of chairs are six chairs, so each stored one answers for a single row.
        const isKnown = tallies.get(likenessIn({ name, assignedTo })).known-- > 0;
        return { exists: isKnown && mayPlaceWith(viewer, holderOf(assignedTo)) };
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

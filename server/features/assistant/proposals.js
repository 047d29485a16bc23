// Turns what the model proposes, in words, into the fields of a form. What can't be settled is left for the member.
import { check } from '@cadran/common/i18n/fieldErrors.js';
import { LIMITS } from '@cadran/common/limits.js';
import { fitsCurrency } from '@cadran/common/money.js';
import { PROPOSALS } from '@cadran/common/schemas/assistant.js';
import { amount, date } from '@cadran/common/schemas/fields.js';
import { clipped, folded, startsWords } from '@cadran/common/text.js';
import { AMOUNT_READERS, signsOf } from '@cadran/common/typedAmounts.js';
import { may } from '../../core/access/policy.js';
import { validate } from '../../core/errors.js';
import { runtime } from '../../core/runtime.js';
import { listDirectory } from '../members/directory.js';
import { listAssignees } from '../work/assignees.js';
import { listProjects } from '../work/projects.js';
import { todayFor } from '../workspace/service.js';
import { dateMeant } from './dates.js';

const ONESELF = /^(me|myself|i|moi|moi-meme)$/;

export const proposable = (viewer) =>
  Object.keys(PROPOSALS).filter((type) => may(viewer, PROPOSALS[type].need));

function resolverFor(viewer) {
  const t = runtime.translators[viewer.locale];
  const names = { [viewer.id]: viewer.name };
  const doubts = {};
  const doubt = (field, key, said) => {
    doubts[field] = [doubts[field], t(key, { said: clipped(said, 60) })].filter(Boolean).join(' ');
    return null;
  };

  async function named(field, said, list, whenNone) {
    const { items } = await list(viewer, { q: clipped(said, LIMITS.name), limit: LIMITS.pageMax });
    const close = items.filter(({ name }) => startsWords(name, said));
    const exact = close.filter(({ name }) => folded(name) === folded(said));
    const found = exact.length > 0 ? exact : close;
    if (found.length !== 1)
      return doubt(field, found.length > 1 ? 'assistant.doubts.several' : whenNone, said);
    names[found[0].id] = found[0].name;
    return found[0].id;
  }

  const valid = (field, said, schema, value) =>
    check(schema, value).data ?? doubt(field, 'assistant.doubts.value', said);

  return {
    ...{ names, doubts },
    async people(field, said, list) {
      const ids = [];
      for (const name of said.map((each) => each.replace('@', '').trim()).filter(Boolean))
        ids.push(
          ONESELF.test(folded(name)) ? viewer.id : await named(field, name, list, 'assistant.doubts.nobody'),
        );
      return ids.filter(Boolean);
    },
    leftOut: (field, ...said) =>
      said.filter(Boolean).forEach((each) => doubt(field, 'assistant.doubts.value', each)),
    project: (said) => (said ? named('projectId', said, listProjects, 'assistant.doubts.noProject') : null),
    date(said) {
      const meant = said ? valid('dueDate', said, date, dateMeant(said, todayFor(viewer))) : null;
      if (meant && meant < todayFor(viewer)) doubt('dueDate', 'assistant.doubts.past', said);
      return meant;
    },
    budget(said) {
      const { currency } = viewer.workspace;
      const digits = said.replace(new RegExp(signsOf(currency), 'i'), '').trim();
      const [value, another] = new Set(AMOUNT_READERS.map((read) => read(digits)).filter(Boolean));
      return said
        ? valid('budget', said, amount, value && !another && fitsCurrency(value, currency) && value)
        : null;
    },
  };
}

const FIELDS = {
  async task(viewer, { title, description, priority, ...said }, resolve) {
    const [assigneeId = viewer.id, ...others] = await resolve.people(
      'assigneeId',
      said.people,
      listAssignees,
    );
    resolve.leftOut('assigneeId', ...others.map((id) => resolve.names[id]));
    const [dueDate, projectId] = [resolve.date(said.due), await resolve.project(said.project)];
    return { title, description, priority, assigneeId, dueDate, projectId };
  },
  ticket(viewer, { title, description, priority, ...said }, resolve) {
    resolve.leftOut('description', ...said.people, said.due);
    return { title, description, priority };
  },
  async project(viewer, { title: name, description, ...said }, resolve) {
    resolve.leftOut('description', said.due);
    const memberIds = [viewer.id, ...(await resolve.people('memberIds', said.people, listDirectory))];
    return {
      name,
      description,
      status: 'active',
      memberIds,
      budget: resolve.budget(said.budget),
      spent: '0',
    };
  },
};

/** Gives its `type`, its `fields`, the `names` of the ids in those, and `doubts` by field. */
export async function resolveProposal(viewer, { type, title, description, ...said }) {
  const resolve = resolverFor(viewer);
  const written = {
    title: clipped(title.replace(/\s+/g, ' ').trim(), LIMITS.name),
    description: clipped(description, LIMITS.text),
  };
  const fields = await FIELDS[type](viewer, { ...said, ...written }, resolve);
  return {
    type,
    fields: validate(PROPOSALS[type].schema, fields),
    names: resolve.names,
    doubts: resolve.doubts,
  };
}

import { PROPOSALS } from '@cadran/common/schemas/assistant.js';
import { demand } from '../../core/access/policy.js';
import { update } from '../../core/database/records.js';
import { conflict, invalid, validate } from '../../core/errors.js';
import { getTicket } from '../tickets/reading.js';
import { createTicket } from '../tickets/service.js';
import { createTask } from '../work/newTasks.js';
import { createProject, getProject } from '../work/projects.js';
import { getTask } from '../work/taskReading.js';
import { Exchange } from './models.js';
import { exchanges, presentExchanges } from './thread.js';

const SERVICES = {
  task: { create: createTask, get: getTask },
  ticket: { create: createTicket, get: getTicket },
  project: { create: createProject, get: getProject },
};

/** A proposal as its record was created, whichever of several confirmations got there first. */
function asCreated(
  { type, fields },
  { assigneeId, assigneeName, projectId, projectName, members = [], ...record },
) {
  const created = { ...record, assigneeId, projectId };
  const names = [
    [assigneeId, assigneeName],
    [projectId, projectName],
    ...members.map(({ id, name }) => [id, name]),
  ];
  return {
    ...{ type, doubts: {} },
    fields: Object.fromEntries(Object.keys(fields).map((field) => [field, created[field]])),
    names: Object.fromEntries(names.filter(([id, name]) => id && name)),
  };
}

/** Creates what was proposed, with the member's `changes`, as its own form would. A repeat gets the same record. */
export async function confirm(viewer, id, changes) {
  const exchange = await exchanges.find(viewer, id);
  const [{ proposedAction }] = await presentExchanges(viewer, [exchange]);
  if (!proposedAction) throw conflict('nothing_proposed');

  const [{ schema, need }, { create, get }] = [PROPOSALS, SERVICES].map(
    (table) => table[proposedAction.type],
  );
  demand(viewer, need);
  const foreign = Object.keys(changes).find((field) => !(field in schema.shape));
  if (foreign) throw invalid(foreign, 'invalid.notOfProposal');
  if (exchange.confirmedAt) return get(viewer, exchange.recordId);

  const input = validate(schema, { ...proposedAction.fields, ...changes });
  const record = await create(viewer, { ...input, id: exchange.recordId });
  const grounds = [...exchange.grounds, ...(record.projectId ? [`project ${record.projectId}`] : [])];
  await update(Exchange, exchange, {
    confirmedAt: new Date(),
    proposedAction: asCreated(proposedAction, record),
    grounds,
  });
  exchanges.announce(exchange);
  return record;
}

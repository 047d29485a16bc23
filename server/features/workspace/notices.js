import sql from 'sql-template-tag';
import { may } from '../../core/access/policy.js';
import { Workspace } from './models.js';

/** The policy of a notification about a module's settings, which all who have the module see. */
export const settingsOf = (module) => ({
  module,
  model: Workspace,
  ownersOf: ({ id }) => [id],
  shows: (viewer) => sql`${may(viewer, `${module}.read`)}::boolean`,
});

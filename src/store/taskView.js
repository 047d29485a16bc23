// How a member looks at their tasks. It is kept as their drafts are: on the device, until they sign out.
import { draftKept } from './drafts.js';

const KEY = 'task view';

/** Each filter is an array, which is empty while it is off. People and projects are `{ id, name }`. */
export const NO_FILTERS = { assigneeId: [], priority: [], due: [], projectId: [], status: [] };

const AT_FIRST = { layout: 'list', ...NO_FILTERS };

export const selectTaskView = (state) => state.drafts[KEY]?.values ?? AT_FIRST;

export const changeTaskView = (changes) => (dispatch, getState) =>
  dispatch(draftKept({ key: KEY, draft: { values: { ...selectTaskView(getState()), ...changes } } }));

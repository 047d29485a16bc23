// What can be read of tasks with no network, beyond the very screens that were opened.
import { allows } from '@cadran/common/permissions.js';
import { MINUTE } from '@cadran/common/time.js';
import { isDue } from '@cadran/common/work/tasks.js';
import { queryOf } from '../utils/filters.js';
import { homeApi } from './homeApi.js';
import { savedKey } from './saved.js';
import { selectTaskView } from './taskView.js';
import { workApi } from './workApi.js';

export const selectSavedBoard = (state) => state.saved.find(({ key }) => key === savedKey('board', {}))?.data;

/** Saves the member's board as Home is refreshed, whether or not they open it before they lose the signal. */
export const keepTasks = {
  matcher: homeApi.home.matchFulfilled,
  effect({ payload: { me, asOf } }, { dispatch, getState }) {
    if (!allows(me.permissions, 'tasks.read')) return;
    // In a whole company some task is always changing.
    if (me.permissions.tasks.scope === 'all' && asOf - selectSavedBoard(getState())?.asOf < MINUTE) return;
    for (const query of [{}, queryOf(selectTaskView(getState()))])
      dispatch(workApi.board.initiate(query, { subscribe: false }));
  },
};

const pagesIn = ({ key, data }) => data.columns ?? (key.startsWith('tasks ') ? data.pages : [data.work]);

/** A task as the latest saved list shows it. */
export function findSavedTask(saved, id) {
  for (const reply of saved) {
    const task = pagesIn(reply)
      .flatMap((page) => page?.items ?? [])
      .find((item) => item.id === id);
    if (task) return { ...task, asOf: reply.data.asOf };
  }
  return undefined;
}

const folded = (text) =>
  text
    .normalize('NFD')
    .replace(/[\u0300-\u036f]/g, '')
    .toLowerCase();

function passes(task, { q = '', due, status, ...fields }, today) {
  const text = folded(`${task.title} ${task.description}`);
  return (
    Object.entries(fields).every(([field, values]) => values.split(',').includes(task[field])) &&
    (!due || isDue(task, due, today)) &&
    folded(q)
      .split(/[\s'’]+/)
      .every((word) => text.includes(word))
  );
}

/** The part of a saved board that answers a query. Its counts are only of what was saved. */
export function narrowed({ columns, asOf }, query, today) {
  const narrow = ({ status, items: all }) => {
    const items = all.filter((task) => passes(task, query, today));
    return { status, items, count: items.length };
  };
  const asked = columns.filter(({ status }) => !query.status || query.status.split(',').includes(status));
  return { asOf, columns: asked.map(narrow), partial: asked.some((column) => column.nextCursor) };
}

// What can be read of tasks with no network, beyond the very screens that were opened.
import { LIMITS } from '@cadran/common/limits.js';
import { allows } from '@cadran/common/permissions.js';
import { folded } from '@cadran/common/text.js';
import { MINUTE } from '@cadran/common/time.js';
import { byRank, isDue, OPEN_STATUSES } from '@cadran/common/work/tasks.js';
import { queryOf } from '../utils/filters.js';
import { homeApi } from './homeApi.js';
import { savedKey } from './saved.js';
import { selectTaskView } from './taskView.js';
import { workApi } from './workApi.js';

export const selectSavedBoard = (state, query = {}) =>
  state.saved.find(({ key }) => key === savedKey('board', query))?.data;

const allOpenOf = ({ id }) => ({ assigneeId: id, status: OPEN_STATUSES.join(), limit: LIMITS.pageMax });

export const selectOwnOpenTasks = (state) => selectSavedBoard(state, allOpenOf(state.session.me ?? {}));

/** Saves the member's board as Home is refreshed, whether or not they open it before they lose the signal. */
export const keepTasks = {
  matcher: homeApi.home.matchFulfilled,
  async effect({ payload: { me, asOf } }, { dispatch, getState }) {
    if (!allows(me.permissions, 'tasks.read')) return;
    // In a whole company some task is always changing.
    if (me.permissions.tasks.scope === 'all' && asOf - selectSavedBoard(getState())?.asOf < MINUTE) return;
    const save = (query) => dispatch(workApi.board.initiate(query, { subscribe: false }));
    save(queryOf(selectTaskView(getState())));
    const { data } = await save({});
    const isCutShort = data?.columns.some(({ status, nextCursor }) => nextCursor && status !== 'done');
    if (isCutShort || selectOwnOpenTasks(getState())) save(allOpenOf(me));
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

/** Whether a task answers a query, its status aside. */
export function passes(task, { q = '', due, status, ...fields }, today) {
  const text = folded(`${task.title} ${task.description}`);
  return (
    Object.entries(fields).every(([field, values]) => values.split(',').includes(task[field])) &&
    (!due || isDue(task, due, today)) &&
    folded(q)
      .split(/[\s'’]+/)
      .every((word) => text.includes(word))
  );
}

/** What a saved board and one's `own` open tasks hold that answers a query. Its counts are only of that. */
export function narrowed({ columns, asOf }, own, query, today) {
  const saved = [...(own?.columns ?? []), ...columns].flatMap(({ items }) => items);
  const all = [...new Map(saved.map((task) => [task.id, task])).values()].sort(byRank);
  const narrow = ({ status }) => {
    const items = all.filter((task) => task.status === status && passes(task, query, today));
    return { status, items, count: items.length };
  };
  const asked = columns.filter(({ status }) => !query.status || query.status.split(',').includes(status));
  return { asOf, columns: asked.map(narrow), partial: asked.some((column) => column.nextCursor) };
}

import { LIMITS } from '@cadran/common/limits.js';
import { useDispatch, useSelector } from 'react-redux';
import { draftDropped, draftKept } from '../../store/drafts.js';

const key = 'reimbursements';

const idsOf = (expenses) => new Set(expenses.map(({ id }) => id));

/**
 * The ticked expenses. Paying happens outside the app and takes a while, so they stay on the device until they are
 * marked or cleared, whatever becomes of the list.
 */
export function useBatch() {
  const dispatch = useDispatch();
  const items = useSelector((state) => state.drafts[key]?.values.items) ?? [];
  const ids = idsOf(items);
  const has = ({ id }) => ids.has(id);
  const keep = (next) =>
    dispatch(next.length > 0 ? draftKept({ key, draft: { values: { items: next } } }) : draftDropped(key));

  return {
    ...{ items, has, expenseIds: [...ids] },
    clear: () => keep([]),
    noteExport: () => keep(items.map((item) => ({ ...item, exported: true }))),

    add(expenses) {
      const added = expenses
        .filter((each) => !has(each))
        .map(({ id, amount, currency, memberName, date }) => ({ id, amount, currency, memberName, date }));
      keep([...items, ...added].slice(0, LIMITS.expensesAtOnce));
    },

    remove(expenses) {
      const removed = idsOf(expenses);
      keep(items.filter(({ id }) => !removed.has(id)));
    },
  };
}

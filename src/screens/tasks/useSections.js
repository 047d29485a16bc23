import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';
import { Badge } from '../../components/Badge.js';
import { Button } from '../../components/Button.js';
import { Text } from '../../components/Text.js';
import { showToast } from '../../components/Toasts.js';
import { STATUSES } from '../../constants/statuses.js';
import { SPACE } from '../../constants/themes.js';
import { useToday } from '../../hooks/useNow.js';
import { useT } from '../../hooks/useT.js';
import { TaskCard } from './TaskRow.js';

// Few enough that a long first status doesn't bury the next.
const AT_FIRST = { todo: 15, in_progress: 15, done: 5 };
const MORE = 50;

function Heading({ status, count }) {
  const t = useT();
  return (
    <View accessible role="heading" aria-level={2} style={styles.heading}>
      <Text variant="titleMedium" bold>
        {t(`tasks.columns.${status}`)}
      </Text>
      <Badge tone={STATUSES.task[status].tone} text={count} />
    </View>
  );
}

/** A board as one list, grouped by status: the `list` and `renderItem` that a `PagedList` takes. */
export function useSections(board, within) {
  const t = useT();
  const today = useToday();
  const online = useSelector((state) => state.status.online);
  const [shown, setShown] = useState(AT_FIRST);

  function showMore({ status, items, loadMore }) {
    const wanted = Math.min(shown[status], items.length) + MORE;
    setShown({ ...shown, [status]: wanted });
    if (wanted > items.length) loadMore();
    if (!online && shown[status] >= items.length) showToast(t('errors.unreachable'), 'error');
  }

  function rowsOf(column) {
    const tasks = column.items.slice(0, shown[column.status]);
    const left = column.count - tasks.length;
    const more = left > 0 ? [{ id: `more ${column.status}`, column, left }] : [];
    return column.count > 0 ? [{ id: column.status, column }, ...tasks, ...more] : [];
  }

  function renderItem(row) {
    if (!row.column) return <TaskCard task={row} today={today} within={within} />;
    if (!row.left) return <Heading {...row.column} />;
    return (
      <Button
        look="plain"
        label={t('tasks.showMore', { count: row.left })}
        onPress={() => showMore(row.column)}
      />
    );
  }

  return { list: { ...board, items: board.columns.flatMap(rowsOf) }, renderItem };
}

const styles = StyleSheet.create({
  heading: { flexDirection: 'row', alignItems: 'center', gap: SPACE.sm, paddingTop: SPACE.xs },
});

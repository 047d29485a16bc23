import { TASK_STATUSES } from '@cadran/common/work/tasks.js';
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTheme } from 'react-native-paper';
import { Badge } from '../../components/Badge.js';
import { Button } from '../../components/Button.js';
import { CardList } from '../../components/Page.js';
import { RefusedItems } from '../../components/RefusedItems.js';
import { Text } from '../../components/Text.js';
import { Touchable } from '../../components/Touchable.js';
import { STATUSES } from '../../constants/statuses.js';
import { BOARD_WIDTH, SPACE, TOUCH } from '../../constants/themes.js';
import { useLayout } from '../../hooks/useLayout.js';
import { useToday } from '../../hooks/useNow.js';
import { useT } from '../../hooks/useT.js';
import { usePlatform } from '../../platform/context.js';
import { TaskCard } from './TaskRow.js';
import { useMove } from './useTaps.js';

/** Sends a card to the column on either side. */
function Moves({ task }) {
  const t = useT();
  const move = useMove();
  if (!task.can.edit) return null;

  function towards(step, icon) {
    const status = TASK_STATUSES[TASK_STATUSES.indexOf(task.status) + step];
    if (!status) return <View />;
    const column = t(`tasks.columns.${status}`);
    const label = t('tasks.moveTo', { title: task.title, column });
    return (
      <Button
        once
        look="plain"
        icon={icon}
        label={column}
        aria-label={label}
        style={styles.move}
        onPress={() => move(task, status)}
      />
    );
  }

  return (
    <View style={styles.moves}>
      {towards(-1, 'arrow-left')}
      {towards(1, 'arrow-right')}
    </View>
  );
}

function ColumnHead({ status, count, chosen, onPress }) {
  const t = useT();
  const { colors } = useTheme();
  return (
    <Touchable
      {...(onPress ? { role: 'tab', 'aria-selected': chosen } : { role: 'heading', 'aria-level': 2 })}
      onPress={onPress}
      style={[
        styles.head,
        onPress ? styles.tab : styles.fill,
        !onPress && styles.ownHead,
        { borderColor: chosen ? colors.primary : colors.outlineVariant },
      ]}
    >
      <Text variant="labelLarge" tone={chosen ? 'blue' : undefined} bold>
        {t(`tasks.columns.${status}`)}
      </Text>
      <Badge tone={STATUSES.task[status].tone} text={count} />
    </Touchable>
  );
}

/** The columns side by side on a wide screen. On a phone they page sideways, under tabs, and `status` is in view. */
export function Board({ board, add, status, onStatus }) {
  const t = useT();
  const today = useToday();
  const { navigate } = useNavigation();
  const { Pager } = usePlatform();
  const { columns } = board;
  const [first] = useState(columns.find(({ count }) => count > 0)?.status);
  const index = Math.max(
    0,
    columns.findIndex((column) => column.status === (status ?? first)),
  );
  const paged = !useLayout().isWide;

  const addTo = (column) => ({
    look: 'outlined',
    label: t('tasks.addHere'),
    onPress: () => navigate('NewTask', { status: column.status }),
  });

  const lists = columns.map((column) => (
    <View key={column.status} style={styles.fill}>
      <CardList
        list={{ ...board, ...column }}
        add={add}
        tight={!paged}
        ListHeaderComponent={<RefusedItems module="tasks" spaced />}
        renderItem={(task) => <TaskCard task={task} today={today} Foot={Moves} />}
        empty={{
          icon: 'tray-remove',
          title: t('tasks.emptyColumn'),
          action: add && addTo(column),
        }}
      />
    </View>
  ));

  return (
    <View style={[styles.board, !paged && styles.inset]}>
      <View role={paged ? 'tablist' : undefined} style={styles.across}>
        {columns.map((column, place) => (
          <ColumnHead
            key={column.status}
            {...column}
            {...(paged && { chosen: place === index, onPress: () => onStatus(column.status) })}
          />
        ))}
      </View>
      {paged ? (
        <Pager key={columns.length} index={index} onIndex={(place) => onStatus(columns[place].status)}>
          {lists}
        </Pager>
      ) : (
        <View style={[styles.fill, styles.across]}>{lists}</View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  board: { flex: 1, width: '100%', maxWidth: BOARD_WIDTH, alignSelf: 'center' },
  inset: { paddingHorizontal: SPACE.sm },
  fill: { flex: 1 },
  across: { flexDirection: 'row' },
  // In large text, the longest name needs more than a third.
  tab: { flexGrow: 1, flexShrink: 1 },
  head: {
    minHeight: TOUCH,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    alignContent: 'center',
    justifyContent: 'center',
    columnGap: SPACE.xs,
    borderBottomWidth: 2,
    borderRadius: 0,
  },
  ownHead: { justifyContent: 'flex-start', columnGap: SPACE.sm, marginHorizontal: SPACE.sm },
  move: { paddingHorizontal: SPACE.sm, gap: SPACE.xs },
  moves: { flexWrap: 'wrap', flexDirection: 'row', justifyContent: 'space-between', marginTop: -10 },
});

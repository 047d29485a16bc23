import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { STATUSES } from '../constants/statuses.js';
import { SPACE, TOUCH } from '../constants/themes.js';
import { useAction } from '../hooks/useAction.js';
import { useSend } from '../hooks/useData.js';
import { useT } from '../hooks/useT.js';
import { Icon } from './Icon.js';
import { PickDialog } from './PickDialog.js';
import { Text } from './Text.js';
import { showToast } from './Toasts.js';
import { Touchable } from './Touchable.js';

/** One fact of a record: its label, and its value opposite or, for want of room, beneath. */
export function Detail({ icon, tone, label, value, onPress }) {
  return (
    <Touchable onPress={onPress} style={styles.detail}>
      <Icon name={icon} tone={tone} size={20} />
      <View style={styles.words}>
        <Text tone="grey" style={styles.text}>
          {label}
        </Text>
        <Text variant="bodyLarge" tone={tone} style={styles.text}>
          {value}
        </Text>
      </View>
      {onPress && <Icon name="chevron-right" size={20} />}
    </Touchable>
  );
}

export function PriorityDetail({ priority, onPress }) {
  const t = useT();
  const { label, ...look } = STATUSES.priority[priority];
  return <Detail {...look} label={t('tasks.priority')} value={t(label)} onPress={onPress} />;
}

/** Given the `endpoint` that changes the record, a tap hands it to one of `people`. */
export function AssigneeDetail({ record, label, people, endpoint, onAssigned }) {
  const t = useT();
  const send = useSend();
  const [picking, setPicking] = useState(false);
  const reassign = useAction(async ([{ id: assigneeId, name }]) => {
    setPicking(false);
    await send(endpoint, { id: record.id, assigneeId });
    showToast(t('tasks.assigned', { name }));
    await onAssigned?.();
  });

  return (
    <>
      <Detail
        icon="account-outline"
        label={label}
        value={record.assigneeName}
        onPress={endpoint ? () => setPicking(true) : undefined}
      />
      {picking && (
        <PickDialog
          {...people}
          title={label}
          value={[{ id: record.assigneeId }]}
          onPick={reassign.onPress}
          onClose={() => setPicking(false)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  detail: {
    minHeight: TOUCH,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.sm,
    paddingVertical: SPACE.xs,
  },
  words: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: SPACE.sm,
  },
  text: { flexShrink: 1 },
});

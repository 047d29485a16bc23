import { DUE_FILTERS } from '@cadran/common/work/tasks.js';
import { useState } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useTheme } from 'react-native-paper';
import { chipLook, Chips } from '../../components/Chips.js';
import { Dialog } from '../../components/Dialog.js';
import { Icon } from '../../components/Icon.js';
import { PickDialog } from '../../components/PickDialog.js';
import { Text } from '../../components/Text.js';
import { Touchable } from '../../components/Touchable.js';
import { optionsOf } from '../../constants/statuses.js';
import { SPACE, TOUCH } from '../../constants/themes.js';
import { useMay } from '../../hooks/useMe.js';
import { useT } from '../../hooks/useT.js';
import { dotted } from '../../utils/text.js';
import { PROJECTS, useAssignees } from './choices.js';

/** Each filter has a `source` to pick from, or `options`. */
function useFilters() {
  const t = useT();
  const may = useMay();
  const dates = Object.keys(DUE_FILTERS).map((value) => ({ value, label: t(`tasks.dueFilters.${value}`) }));
  return [
    { name: 'assigneeId', label: t('tasks.assignee'), source: useAssignees() },
    { name: 'due', label: t('tasks.dueDate'), options: dates },
    { name: 'priority', label: t('tasks.priority'), options: optionsOf('priority', t), several: true },
    may('projects.read') && { name: 'projectId', label: t('tasks.project'), source: PROJECTS },
    { name: 'status', label: t('tasks.status'), options: optionsOf('task', t), several: true },
  ].filter(Boolean);
}

function FilterChip({ filter: { label, options }, value, onOpen, onClear }) {
  const t = useT();
  const wordsFor = (chosen) => chosen.name ?? options.find((option) => option.value === chosen).label;
  const chosen = value.map(wordsFor).join(', ');
  return (
    <View style={[chipLook(useTheme(), Boolean(chosen)), styles.chip]}>
      <Touchable aria-label={dotted(label, chosen)} onPress={onOpen} style={styles.opener}>
        <Text variant="labelLarge" tone={chosen ? 'blue' : undefined} numberOfLines={1} style={styles.words}>
          {chosen || label}
        </Text>
        {!chosen && <Icon name="menu-down" />}
      </Touchable>
      {Boolean(chosen) && (
        <Touchable aria-label={t('tasks.clearFilter', { label })} onPress={onClear} style={styles.clear}>
          <Icon name="close" tone="blue" size={18} />
        </Touchable>
      )}
    </View>
  );
}

function FilterDialog({ filter: { label, source, options, several }, value, onChange, onClose }) {
  const t = useT();
  function pick(chosen) {
    onChange(chosen);
    onClose();
  }
  if (source) return <PickDialog {...source} title={label} value={value} onPick={pick} onClose={onClose} />;
  const choice = several ? { value, onChange } : { value: value[0], onChange: (chosen) => pick([chosen]) };
  return (
    <Dialog title={label} closeLabel={several && t('common.done')} onClose={onClose}>
      <Chips label={label} options={options} {...choice} />
    </Dialog>
  );
}

/** The five filters in a row. Those in use come first, so that none narrows the list out of sight. */
export function Filters({ view, onChange }) {
  const filters = useFilters();
  const [open, setOpen] = useState(null);
  const inUse = filters.filter(({ name }) => view[name].length > 0);

  return (
    <>
      <ScrollView
        key={inUse.length}
        horizontal
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.row}
      >
        {[...new Set([...inUse, ...filters])].map((filter) => (
          <FilterChip
            key={filter.name}
            filter={filter}
            value={view[filter.name]}
            onOpen={() => setOpen(filter)}
            onClear={() => onChange({ [filter.name]: [] })}
          />
        ))}
      </ScrollView>
      {open && (
        <FilterDialog
          filter={open}
          value={view[open.name]}
          onChange={(chosen) => onChange({ [open.name]: chosen })}
          onClose={() => setOpen(null)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  row: { gap: SPACE.sm, paddingHorizontal: SPACE.md, paddingTop: SPACE.sm, paddingBottom: SPACE.xs },
  chip: { gap: 0, paddingHorizontal: 0 },
  opener: { minHeight: TOUCH, flexDirection: 'row', alignItems: 'center', paddingLeft: 12 },
  words: { maxWidth: 160 },
  clear: { width: TOUCH, height: TOUCH, alignItems: 'center', justifyContent: 'center' },
});

import { useState } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useTheme } from 'react-native-paper';
import { SPACE, TOUCH } from '../constants/themes.js';
import { useT } from '../hooks/useT.js';
import { dotted } from '../utils/text.js';
import { chipLook, Chips } from './Chips.js';
import { Dialog } from './Dialog.js';
import { Icon } from './Icon.js';
import { PickDialog } from './PickDialog.js';
import { Strip } from './Strip.js';
import { Text } from './Text.js';
import { Touchable } from './Touchable.js';

function FilterChip({ filter: { label, options }, value, onOpen, onClear }) {
  const t = useT();
  const wordsFor = (chosen) => chosen.name ?? options.find((option) => option.value === chosen).label;
  const chosen = value.map(wordsFor).join(', ');
  return (
    <View style={[chipLook(useTheme(), Boolean(chosen)), styles.chip]}>
      <Touchable aria-label={dotted(label, chosen)} onPress={onOpen} style={styles.opener}>
        <Text
          variant="labelLarge"
          tone={chosen ? 'blue' : undefined}
          numberOfLines={1}
          style={value.length > 0 && styles.words}
        >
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
      <ScrollView>
        <Chips label={label} options={options} {...choice} />
      </ScrollView>
    </Dialog>
  );
}

/**
 * A row of filters, each with a `name`, a `label`, and a `source` to pick from or `options`. The `view` has an
 * array under each name. Those in use come first, so that none narrows the list out of sight.
 */
export function Filters({ filters, view, onChange }) {
  const [open, setOpen] = useState(null);
  const inUse = filters.filter(({ name }) => view[name].length > 0);

  return (
    <>
      <Strip restart={inUse.length} style={styles.row}>
        {[...new Set([...inUse, ...filters])].map((filter) => (
          <FilterChip
            key={filter.name}
            filter={filter}
            value={view[filter.name]}
            onOpen={() => setOpen(filter)}
            onClear={() => onChange({ [filter.name]: [] })}
          />
        ))}
      </Strip>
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
  row: { paddingTop: SPACE.sm, paddingBottom: SPACE.xs },
  chip: { gap: 0, paddingHorizontal: 0 },
  opener: { minHeight: TOUCH, flexDirection: 'row', alignItems: 'center', paddingLeft: 12 },
  words: { maxWidth: 220 },
  clear: { width: TOUCH, height: TOUCH, alignItems: 'center', justifyContent: 'center' },
});

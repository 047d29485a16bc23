import { isDate } from '@cadran/common/time.js';
import { useController } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import { SPACE } from '../../constants/themes.js';
import { useFormat } from '../../hooks/useFormat.js';
import { useNow, useToday } from '../../hooks/useNow.js';
import { useT } from '../../hooks/useT.js';
import { usePlatform } from '../../platform/context.js';
import { isTime } from '../../utils/typedTime.js';
import { Chips } from '../Chips.js';
import { Labelled, PickedValue } from './Labelled.js';
import { useEnter } from './TextField.js';

const MALFORMED = { date: 'invalid.typedDate', time: 'invalid.typedTime' };
const ICONS = { date: 'calendar-outline', time: 'clock-outline' };

/** Picks a `date` (YYYY-MM-DD) or a `time` (HH:mm), as `mode` says. Empty is ''. `shortcuts` are chips beneath it. */
export function MomentField({ form, name, mode, label, hint, optional, shortcuts, onPicked }) {
  const { MomentInput } = usePlatform();
  const t = useT();
  const format = useFormat();
  const suggestions = { date: useToday(), time: format.time(useNow()) };
  const { field, fieldState } = useController({ control: form.control, name });
  const enter = useEnter(form);
  const { value } = field;
  const malformed = value && !(mode === 'time' ? isTime : isDate)(value);
  const error = fieldState.error && malformed ? { message: t(MALFORMED[mode]) } : fieldState.error;
  const shown = mode === 'time' ? value : isDate(value) ? format.longDay(value) : '';

  function onChange(picked) {
    field.onChange(picked);
    onPicked?.(picked);
  }

  const chips = shortcuts && (
    <View style={styles.shortcuts}>
      <Chips label={t('common.shortcuts')} options={shortcuts} value={value} onChange={onChange} />
    </View>
  );

  return (
    <Labelled
      label={label}
      hint={hint}
      error={error}
      beneath={chips}
      onClear={optional && value ? () => onChange('') : undefined}
    >
      <MomentInput
        {...{ mode, label, value, shown, onChange }}
        suggestion={suggestions[mode]}
        onEnter={enter?.onSubmitEditing}
      >
        {/* Half a narrow row has no room for both the icon and the button that clears. */}
        <PickedValue
          icon={optional && value && mode === 'time' ? null : ICONS[mode]}
          text={shown}
          error={error}
        />
      </MomentInput>
    </Labelled>
  );
}

const styles = StyleSheet.create({ shortcuts: { marginTop: SPACE.sm } });

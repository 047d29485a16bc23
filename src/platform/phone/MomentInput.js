import { iso } from '@cadran/common/time.js';
import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { useState } from 'react';
import { Keyboard, Platform, StyleSheet } from 'react-native';
import { useTheme } from 'react-native-paper';
import { Dialog } from '../../components/Dialog.js';
import { Touchable } from '../../components/Touchable.js';
import { useLanguage, useT } from '../../hooks/useT.js';

// The pickers deal in instants, and these values have no zone. They work in UTC, where no time is skipped
// and on which the system and JavaScript agree even after the phone has changed zone.
const ZONE = 'UTC';

const toPicker = (mode, value) =>
  new Date(mode === 'date' ? `${value}T12:00:00Z` : `2001-01-15T${value}:00Z`);
const fromPicker = (mode, picked) => (mode === 'date' ? iso(picked).slice(0, 10) : iso(picked).slice(11, 16));

export function MomentInput({ mode, label, value, shown, suggestion, onChange, children }) {
  const t = useT();
  const language = useLanguage();
  const { dark } = useTheme();
  const [turning, setTurning] = useState(null);

  function open() {
    Keyboard.dismiss();
    const start = toPicker(mode, value || suggestion);
    if (Platform.OS === 'ios') return setTurning(start);
    const onValueChange = (_, picked) => onChange(fromPicker(mode, picked));
    return DateTimePickerAndroid.open({
      mode,
      value: start,
      timeZoneName: ZONE,
      is24Hour: true,
      onValueChange,
    });
  }

  function confirm() {
    onChange(fromPicker(mode, turning));
    setTurning(null);
  }

  return (
    <>
      <Touchable aria-label={label} aria-valuetext={shown} onPress={open}>
        {children}
      </Touchable>
      {turning && (
        <Dialog
          title={label}
          onClose={() => setTurning(null)}
          action={{ label: t('common.done'), onPress: confirm }}
        >
          <DateTimePicker
            mode={mode}
            display="spinner"
            value={turning}
            timeZoneName={ZONE}
            locale={language === 'en' ? 'en-GB' : language}
            themeVariant={dark ? 'dark' : 'light'}
            onValueChange={(_, picked) => setTurning(picked)}
            style={styles.wheel}
          />
        </Dialog>
      )}
    </>
  );
}

const styles = StyleSheet.create({ wheel: { alignSelf: 'center' } });

import { useState } from 'react';
import { View } from 'react-native';
import { useTheme } from 'react-native-paper';
import { RADIUS, SPACE } from '../../constants/themes.js';

const BOUNDS = { date: { min: '2000-01-01', max: '2099-12-31' } };

// The browser writes dates in its own language, not the app's. So its input shows only while it is in use.
export function MomentInput({ mode, label, value, onChange, children }) {
  const { colors, fonts } = useTheme();
  const [editing, setEditing] = useState(false);
  return (
    <View>
      <View aria-hidden>{children}</View>
      <input
        type={mode}
        aria-label={label}
        value={value}
        {...BOUNDS[mode]}
        onChange={(event) => onChange(event.target.value)}
        onClick={(event) => editing && mode === 'date' && event.target.showPicker()}
        onFocus={() => setEditing(true)}
        onBlur={() => setEditing(false)}
        style={{
          ...inputStyle,
          opacity: editing ? 1 : 0,
          color: colors.onSurface,
          background: colors.surface,
          border: `2px solid ${colors.primary}`,
          fontFamily: fonts.bodyLarge.fontFamily,
        }}
      />
    </View>
  );
}

const inputStyle = {
  position: 'absolute',
  inset: 0,
  width: '100%',
  height: '100%',
  boxSizing: 'border-box',
  padding: `0 ${SPACE.sm}px`,
  borderRadius: RADIUS.sm,
  fontSize: 16,
  outline: 'none',
};

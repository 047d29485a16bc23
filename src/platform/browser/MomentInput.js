import { useId, useState } from 'react';
import { View } from 'react-native';
import { useTheme } from 'react-native-paper';
import { RADIUS, SPACE } from '../../constants/themes.js';
import { readTime } from '../../utils/typedTime.js';

const HALF_HOURS = Array.from({ length: 48 }, (_, index) =>
  readTime(`${index >> 1}:${index % 2 ? '30' : '00'}`),
);

// A half-typed date reads as empty, which an optional field would accept.
const flagHalfTyped = (input, onChange) => input.validity.badInput && onChange('?');

function DateInput({ value, onChange, onBlur, ...props }) {
  function leave({ target }) {
    flagHalfTyped(target, onChange);
    onBlur();
  }
  return (
    <input
      {...props}
      type="date"
      min="2000-01-01"
      max="2099-12-31"
      value={value === '?' ? '' : value}
      onChange={(event) => onChange(event.target.value)}
      onClick={(event) => event.target.showPicker()}
      onBlur={leave}
    />
  );
}

// The browser's own time input may run on 12 hours while the app shows 24. This one is typed or picked.
function TimeInput({ value, onChange, onFocus, onBlur, ...props }) {
  const list = useId();
  const [typed, setTyped] = useState(null);

  function type({ target }) {
    setTyped(target.value);
    onChange(readTime(target.value) ?? target.value);
  }

  return (
    <>
      <input
        {...props}
        list={list}
        inputMode="numeric"
        autoComplete="off"
        maxLength={10}
        value={typed ?? value}
        onChange={type}
        onFocus={({ target }) => onFocus(target.select())}
        onBlur={() => onBlur(setTyped(null))}
      />
      <datalist id={list}>
        {HALF_HOURS.map((time) => (
          <option key={time} value={time} />
        ))}
      </datalist>
    </>
  );
}

// The browser writes dates in its own language, not the app's. So the input shows only while it is in use.
export function MomentInput({ mode, label, value, onChange, onEnter, children }) {
  const { colors, fonts } = useTheme();
  const [editing, setEditing] = useState(false);
  const Input = mode === 'date' ? DateInput : TimeInput;

  // A form lets the browser tell the Enter that submits from the one that picks in its list.
  function submit(event) {
    event.preventDefault();
    flagHalfTyped(event.target[0], onChange);
    onEnter?.();
  }

  return (
    <View>
      <View aria-hidden>{children}</View>
      <form noValidate onSubmit={submit}>
        <Input
          aria-label={label}
          value={value}
          onChange={onChange}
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
        <button hidden />
      </form>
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

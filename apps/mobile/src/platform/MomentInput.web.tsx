import { type CSSProperties, type ReactNode, useState } from 'react';
import { View } from 'react-native';
import { useBoxStyles } from '@/components/ui/TextBox';
import { typeScale } from '@/theme/tokens';
import { useTheme } from '@/theme/useTheme';
import type { MomentInputProps } from './MomentInput';

const BARE: CSSProperties = {
  flex: 1,
  minWidth: 0,
  height: 50,
  padding: 0,
  paddingInlineEnd: 10,
  border: 0,
  outline: 0,
  background: 'none',
  font: `${typeScale.large.fontSize}px -apple-system, BlinkMacSystemFont, "Segoe UI", Roboto, Helvetica, Arial, sans-serif`,
};

/** The browser's own date or time input, in the app's box. */
export function MomentInput({
  mode,
  label,
  value,
  onChange,
  min,
  max = '2199-12-31',
  invalid,
  trailing,
}: MomentInputProps): ReactNode {
  const styles = useBoxStyles();
  const { colors } = useTheme();
  const [focused, setFocused] = useState(false);
  const look = { ...BARE, color: value || focused ? colors.text : colors.faint };
  return (
    <View style={[styles.box, invalid && styles.invalid, focused && styles.focused]}>
      <input
        type={mode}
        aria-label={label}
        aria-invalid={invalid}
        value={value}
        {...(mode === 'date' && { min, max })}
        onChange={({ target }) => onChange(target.value)}
        onFocus={() => setFocused(true)}
        onBlur={({ target }) => {
          setFocused(false);
          // A half-typed date counts as none, so it must not stay in view.
          if (target.validity.badInput) target.value = '';
        }}
        style={look}
      />
      {trailing}
    </View>
  );
}

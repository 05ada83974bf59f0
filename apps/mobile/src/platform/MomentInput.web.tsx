import { type CSSProperties, type ReactNode, use, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Locked } from '@/components/ui/Locked';
import { Text } from '@/components/ui/Text';
import { useBoxStyles } from '@/components/ui/TextBox';
import { dateText, timeText } from '@/config/format';
import { typeScale } from '@/theme/tokens';
import { useTheme } from '@/theme/useTheme';
import type { MomentInputProps } from './MomentInput';

const BARE: CSSProperties = {
  position: 'absolute',
  inset: 0,
  boxSizing: 'border-box',
  width: '100%',
  height: '100%',
  padding: 0,
  paddingInlineEnd: 10,
  border: 0,
  outline: 0,
  background: 'none',
  font: `${typeScale.large.fontSize}px -apple-system, BlinkMacSystemFont, "Segoe UI", Roboto, Helvetica, Arial, sans-serif`,
};
const WORDS = {
  date: { show: dateText, prompt: 'chooseDate' },
  time: { show: timeText, prompt: 'chooseTime' },
} as const;

/** The browser's own date or time input. It writes in the browser's language, so at rest the app's words show. */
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
  const { t } = useTranslation();
  const box = useBoxStyles();
  const { colors } = useTheme();
  const [focused, setFocused] = useState(false);
  const { show, prompt } = WORDS[mode];
  const look = { ...BARE, color: focused ? colors.text : 'transparent' };
  return (
    <View style={[box.box, invalid && box.invalid, focused && box.focused]}>
      <View style={styles.face}>
        <Text aria-hidden variant="large" color={value ? 'text' : 'faint'} style={focused && styles.hidden}>
          {value ? show(value) : t(prompt)}
        </Text>
        <input
          type={mode}
          aria-label={label}
          aria-invalid={invalid}
          readOnly={use(Locked)}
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
      </View>
      {trailing}
    </View>
  );
}

const styles = StyleSheet.create({
  face: { flex: 1, minHeight: 50, justifyContent: 'center', paddingEnd: 32 },
  hidden: { opacity: 0 },
});

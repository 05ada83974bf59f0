import { type ReactNode, useState } from 'react';
import type { FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Platform, StyleSheet, View } from 'react-native';
import { type FieldProps, useField } from '@/hooks/form/useField';
import { MomentInput } from '@/platform/MomentInput';
import { space } from '@/theme/tokens';
import { FieldShell } from './FieldShell';

/** A date and time on the wall, as `YYYY-MM-DDTHH:mm`. The value is '' until both are given. */
export function DateTimeField<In extends FieldValues, Out>({
  control,
  name,
  min,
  ...shell
}: FieldProps<In, Out> & { min?: string }): ReactNode {
  const { t } = useTranslation();
  const { value, onChange, error } = useField<string, In, Out>({ control, name });
  const [half, setHalf] = useState('');
  const [date = '', time = ''] = (value || half).split('T');
  const change = (nextDate: string, nextTime: string): void => {
    const joined = `${nextDate}T${nextTime}`;
    const whole = nextDate && nextTime;
    setHalf(whole ? '' : joined);
    onChange(whole ? joined : '');
  };
  const named = { name: shell.label };
  return (
    <FieldShell {...shell} error={error}>
      <View style={styles.pair}>
        <View style={styles.date}>
          <MomentInput
            mode="date"
            label={t('dateOf', named)}
            min={min?.slice(0, 10)}
            value={date}
            invalid={!!error}
            onChange={(next) => change(next, time)}
          />
        </View>
        <View style={styles.time}>
          <MomentInput
            mode="time"
            label={t('timeOf', named)}
            value={time}
            invalid={!!error}
            onChange={(next) => change(date, next)}
          />
        </View>
      </View>
    </FieldShell>
  );
}

// Only a browser's inputs fit side by side: iOS opens its pickers in place, at full width.
const sideBySide = Platform.OS === 'web';
const styles = StyleSheet.create({
  pair: {
    flexDirection: sideBySide ? 'row' : 'column',
    flexWrap: sideBySide ? 'wrap' : 'nowrap',
    gap: space.sm,
  },
  date: sideBySide ? { flexGrow: 1, flexBasis: 190 } : {},
  time: sideBySide ? { flexGrow: 1, flexBasis: 130 } : {},
});

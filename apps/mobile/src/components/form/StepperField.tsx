import type { ReactNode } from 'react';
import type { FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { IconButton } from '@/components/ui/IconButton';
import { Text } from '@/components/ui/Text';
import { useBoxStyles } from '@/components/ui/TextBox';
import { numberText } from '@/config/format';
import { type FieldProps, useField } from '@/hooks/form/useField';
import { space } from '@/theme/tokens';
import { FieldShell } from './FieldShell';

interface Props<In extends FieldValues, Out> extends FieldProps<In, Out> {
  min: number;
  max: number;
}

/** A small whole number, between a minus and a plus. */
export function StepperField<In extends FieldValues, Out>({
  control,
  name,
  min,
  max,
  ...shell
}: Props<In, Out>): ReactNode {
  const { t } = useTranslation();
  const box = useBoxStyles();
  const { value, onChange, error } = useField<number, In, Out>({ control, name });
  const count = Number(value ?? min);
  const named = { name: shell.label };
  return (
    <FieldShell {...shell} error={error}>
      <View style={[box.box, styles.box, !!error && box.invalid]}>
        <IconButton
          icon="remove"
          tone={count > min ? 'red' : 'neutral'}
          label={t('decrease', named)}
          disabled={count <= min}
          onPress={() => onChange(count - 1)}
        />
        <Text variant="heading" aria-live="polite">
          {numberText(count)}
        </Text>
        <IconButton
          icon="add"
          tone={count < max ? 'red' : 'neutral'}
          label={t('increase', named)}
          disabled={count >= max}
          onPress={() => onChange(count + 1)}
        />
      </View>
    </FieldShell>
  );
}

const styles = StyleSheet.create({ box: { justifyContent: 'space-between', paddingStart: space.xs } });

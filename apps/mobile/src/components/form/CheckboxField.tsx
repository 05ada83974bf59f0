import type { ReactNode } from 'react';
import type { FieldValues } from 'react-hook-form';
import { View } from 'react-native';
import { Icon } from '@/components/ui/Icon';
import { Column } from '@/components/ui/Layout';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { type FieldProps, useField } from '@/hooks/form/useField';
import { makeStyles } from '@/theme/makeStyles';
import { FieldShell } from './FieldShell';

export function CheckboxField<In extends FieldValues, Out>({
  control,
  name,
  label,
  hint,
}: FieldProps<In, Out>): ReactNode {
  const styles = useStyles();
  const { value, onChange, error } = useField<boolean, In, Out>({ control, name });
  return (
    <FieldShell error={error}>
      <Touchable
        role="checkbox"
        aria-label={label}
        accessibilityHint={hint}
        aria-checked={!!value}
        feedback="choice"
        onPress={() => onChange(!value)}
        style={[styles.row, !!error && styles.invalid]}
      >
        <View style={[styles.square, value && styles.ticked]}>
          {value && <Icon name="checkmark" size={16} color="onRed" />}
        </View>
        <Column grow gap="xs">
          <Text variant="strong">{label}</Text>
          {!!hint && (
            <Text variant="meta" color="muted">
              {hint}
            </Text>
          )}
        </Column>
      </Touchable>
    </FieldShell>
  );
}

const useStyles = makeStyles(({ colors, radius, space }) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    padding: space.card,
    borderRadius: radius.button,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
  invalid: { borderColor: colors.red },
  square: {
    width: 24,
    height: 24,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.tag,
    borderWidth: 2,
    borderColor: colors.outline,
  },
  ticked: { borderColor: colors.red, backgroundColor: colors.red },
}));

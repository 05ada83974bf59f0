import type { ReactNode } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';
import { makeStyles } from '@/theme/makeStyles';
import type { Ink } from '@/theme/themes';
import { Icon, type IconName } from './Icon';
import { Spinner } from './Spinner';
import { Text } from './Text';
import { Touchable } from './Touchable';

const INKS = {
  primary: 'onRed',
  secondary: 'text',
  tinted: 'red',
  success: 'success',
  ghost: 'red',
} satisfies Record<string, Ink>;

interface Props {
  label: string;
  onPress: () => void;
  variant?: keyof typeof INKS;
  icon?: IconName;
  small?: boolean;
  /** Shares a row with its neighbours. In a row that wraps, long labels each get a line. */
  grow?: boolean;
  loading?: boolean;
  disabled?: boolean;
  /** A fuller name for screen readers, where several buttons share a label. */
  accessibilityLabel?: string;
  style?: StyleProp<ViewStyle>;
}

export function Button({ label, onPress, variant = 'primary', icon, small, ...props }: Props): ReactNode {
  const styles = useStyles();
  const { grow, loading, disabled, accessibilityLabel, style } = props;
  const ink = disabled ? 'faint' : INKS[variant];
  return (
    <Touchable
      aria-label={accessibilityLabel ?? label}
      aria-busy={loading}
      disabled={disabled}
      feedback={variant === 'primary' ? 'action' : 'choice'}
      onPress={onPress}
      style={[
        styles.button,
        styles[variant],
        small && styles.small,
        grow && styles.grow,
        disabled && variant !== 'ghost' && styles.disabled,
        style,
      ]}
    >
      {loading ? <Spinner color={ink} /> : icon && <Icon name={icon} size={small ? 16 : 19} color={ink} />}
      <Text variant={small ? 'cardTitle' : 'button'} color={ink} center style={styles.label}>
        {label}
      </Text>
    </Touchable>
  );
}

const useStyles = makeStyles(({ colors, tones, radius, space, size }) => ({
  button: {
    minHeight: 54,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.sm,
    paddingHorizontal: space.fields,
    paddingVertical: space.xs,
    borderRadius: radius.button,
    borderWidth: 1,
  },
  small: { minHeight: size.touch, borderRadius: radius.tile, paddingHorizontal: space.card, gap: 6 },
  grow: { flexGrow: 1, flexShrink: 1 },
  label: { flexShrink: 1 },
  primary: { backgroundColor: colors.red, borderColor: colors.red },
  secondary: { backgroundColor: colors.input, borderColor: tones.neutral.border },
  tinted: { backgroundColor: tones.red.tint, borderColor: tones.red.border },
  success: { backgroundColor: tones.success.tint, borderColor: tones.success.border },
  ghost: { borderWidth: 0 },
  disabled: { backgroundColor: colors.raised, borderColor: colors.raised },
}));

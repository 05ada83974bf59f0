import type { ReactNode } from 'react';
import { View } from 'react-native';
import { makeStyles } from '@/theme/makeStyles';
import type { Tone } from '@/theme/themes';
import { Icon, type IconName } from './Icon';
import { IconTile } from './IconTile';
import { Spinner } from './Spinner';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface Props {
  icon: IconName;
  label: string;
  detail: string;
  onPress: () => void;
  variant?: 'primary' | 'secondary';
  /** The tile's colour on a secondary button. */
  tone?: Tone;
  loading?: boolean;
  disabled?: boolean;
}

/** A full-width button with an icon tile and a second line. */
export function WideButton({ icon, label, detail, variant = 'primary', tone, ...props }: Props): ReactNode {
  const styles = useStyles();
  const primary = variant === 'primary';
  const soft = primary ? 'onRed' : 'muted';
  return (
    <Touchable
      aria-label={label}
      accessibilityHint={detail}
      aria-busy={props.loading}
      disabled={props.disabled}
      feedback={primary ? 'action' : 'choice'}
      onPress={props.onPress}
      style={[styles.button, styles[variant], props.disabled && styles.disabled]}
    >
      {primary ? (
        <View style={styles.tile}>
          <Icon name={icon} size={20} color="onRed" />
        </View>
      ) : (
        <IconTile icon={icon} tone={tone} />
      )}
      <View style={styles.words}>
        <Text variant="button" color={primary ? 'onRed' : 'text'}>
          {label}
        </Text>
        <Text variant="meta" color={soft}>
          {detail}
        </Text>
      </View>
      {props.loading ? <Spinner color={soft} /> : <Icon name="chevron-forward" color={soft} />}
    </Touchable>
  );
}

const useStyles = makeStyles(({ colors, radius, space }) => ({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    padding: space.card,
    borderRadius: radius.button,
    borderWidth: 1,
  },
  primary: { backgroundColor: colors.red, borderColor: colors.red },
  secondary: { backgroundColor: colors.card, borderColor: colors.border },
  disabled: { opacity: 0.5 },
  tile: {
    width: 42,
    height: 42,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.tile,
    backgroundColor: colors.onRedTint,
  },
  words: { flex: 1 },
}));

import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useLanguage } from '@/config/i18n';
import { localDigits } from '@/config/languages';
import { makeStyles, useTints } from '@/theme/makeStyles';
import type { Tone } from '@/theme/themes';
import { Icon, type IconName } from './Icon';
import { Spinner } from './Spinner';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface Props {
  icon: IconName;
  label: string;
  onPress: () => void;
  tone?: Tone;
  /** The icon alone, without its square. */
  plain?: boolean;
  /** A count in the corner. Say it in the label too. */
  badge?: number;
  loading?: boolean;
  disabled?: boolean;
}

/** A 40-point square inside a 44-point target. */
export function IconButton({
  icon,
  label,
  onPress,
  tone,
  plain,
  badge,
  loading,
  disabled,
}: Props): ReactNode {
  const styles = useStyles();
  const { language } = useLanguage();
  const tints = useTints();
  const ink = disabled ? 'faint' : (tone ?? (plain ? 'muted' : 'text'));
  return (
    <Touchable
      aria-label={label}
      aria-busy={loading}
      disabled={disabled}
      feedback="choice"
      onPress={onPress}
      style={styles.target}
    >
      <View style={[styles.square, !plain && (tone ? tints[tone] : styles.framed)]}>
        {loading ? <Spinner color={ink} /> : <Icon name={icon} size={19} color={ink} />}
      </View>
      {!!badge && (
        <View aria-hidden style={styles.badge}>
          <Text variant="tag" color="onRed" maxFontSizeMultiplier={1}>
            {localDigits(badge > 99 ? '99+' : String(badge), language)}
          </Text>
        </View>
      )}
    </Touchable>
  );
}

const useStyles = makeStyles(({ colors, radius, size }) => ({
  target: { width: size.touch, height: size.touch, padding: 2, borderRadius: radius.input },
  square: { flex: 1, alignItems: 'center', justifyContent: 'center', borderRadius: radius.tile },
  framed: { backgroundColor: colors.card, borderColor: colors.border, borderWidth: 1 },
  badge: {
    position: 'absolute',
    top: -3,
    end: -3,
    minWidth: 20,
    alignItems: 'center',
    paddingHorizontal: 4,
    borderRadius: radius.round,
    borderWidth: 2,
    borderColor: colors.page,
    backgroundColor: colors.red,
  },
}));

import type { ReactNode } from 'react';
import { type StyleProp, View, type ViewStyle } from 'react-native';
import { makeStyles, useFills, useTints } from '@/theme/makeStyles';
import type { Tone } from '@/theme/themes';
import { Touchable } from './Touchable';

interface HeroProps {
  tone?: Tone;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

interface CardProps extends HeroProps {
  onPress?: () => void;
  /** The name of a pressable card, when its own text is not enough. */
  label?: string;
}

export function Card({ tone, onPress, label, style, children }: CardProps): ReactNode {
  const tints = useTints();
  const look = [useStyles().card, tone && tints[tone], style];
  if (!onPress) return <View style={look}>{children}</View>;
  return (
    <Touchable aria-label={label} onPress={onPress} style={look}>
      {children}
    </Touchable>
  );
}

/** The large card at the top of a detail screen, with a soft circle running off its corner. */
export function HeroCard({ tone = 'red', style, children }: HeroProps): ReactNode {
  const styles = useStyles();
  return (
    <View style={[styles.hero, useTints()[tone], styles.surface, style]}>
      <View style={[styles.glow, useFills()[tone]]} />
      {children}
    </View>
  );
}

const useStyles = makeStyles(({ colors, radius, space, scheme }) => ({
  card: {
    gap: space.cards,
    padding: space.card,
    borderRadius: radius.button,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
  hero: { gap: space.md, padding: space.gutter, borderRadius: radius.hero, overflow: 'hidden' },
  surface: { backgroundColor: colors.card },
  glow: {
    position: 'absolute',
    top: -80,
    end: -60,
    width: 200,
    height: 200,
    borderRadius: radius.round,
    opacity: scheme === 'dark' ? 0.1 : 0.07,
    pointerEvents: 'none',
  },
}));

import type { ReactNode } from 'react';
import { Text as NativeText, type TextProps, StyleSheet } from 'react-native';
import { useLanguage } from '@/config/i18n';
import { makeStyles } from '@/theme/makeStyles';
import { byTone, type Ink } from '@/theme/themes';
import { largestScale, type TextVariant, typeScale } from '@/theme/tokens';

interface Props extends TextProps {
  variant?: TextVariant;
  color?: Ink;
  center?: boolean;
}

/** Arabic and the Indic scripts: spacing breaks their joins, their marks need room, and they have no capitals. */
const JOINED_SCRIPT = /[\u0600-\u0DFF]/;

export function Text({ variant = 'body', color = 'text', center, style, ...props }: Props): ReactNode {
  const inks = useInks();
  const bengali = useLanguage((state) => state.language === 'bn');
  const joined = bengali || (typeof props.children === 'string' && JOINED_SCRIPT.test(props.children));
  const { fontSize } = typeScale[variant];
  return (
    <NativeText
      maxFontSizeMultiplier={largestScale(fontSize)}
      aria-level={props.role === 'heading' && fontSize < typeScale.heading.fontSize ? 2 : undefined}
      {...props}
      style={[latin[variant], inks[color], center && styles.center, style, joined && roomy[variant]]}
    />
  );
}

const latin = StyleSheet.create(typeScale);
const roomy = StyleSheet.create(
  Object.fromEntries(
    Object.entries(typeScale).map(([variant, scale]) => {
      const fontSize = Math.max(scale.fontSize, variant === 'label' ? 13 : 12);
      const lineHeight = Math.max(scale.lineHeight, Math.round(fontSize * 1.45));
      return [variant, { fontSize, lineHeight, letterSpacing: 0, textTransform: 'none' as const }];
    }),
  ),
);
const styles = StyleSheet.create({ center: { textAlign: 'center' } });

const useInks = makeStyles((theme) => ({
  ...byTone(theme, ({ text }) => ({ color: text })),
  text: { color: theme.colors.text },
  muted: { color: theme.colors.muted },
  faint: { color: theme.colors.faint },
  onRed: { color: theme.colors.onRed },
}));

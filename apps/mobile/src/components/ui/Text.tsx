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

/** Arabic and the Indic scripts: spacing breaks their joins, and their marks need taller lines. */
const JOINED_SCRIPT = /[\u0600-\u0DFF]/;

export function Text({ variant = 'body', color = 'text', center, style, ...props }: Props): ReactNode {
  const inks = useInks();
  const bengali = useLanguage((state) => state.language === 'bn');
  const joined = bengali || (typeof props.children === 'string' && JOINED_SCRIPT.test(props.children));
  return (
    <NativeText
      maxFontSizeMultiplier={largestScale(typeScale[variant].fontSize)}
      {...props}
      style={[latin[variant], inks[color], center && styles.center, style, joined && roomy[variant]]}
    />
  );
}

const latin = StyleSheet.create(typeScale);
const roomy = StyleSheet.create(
  Object.fromEntries(
    Object.entries(typeScale).map(([variant, { fontSize, lineHeight }]) => [
      variant,
      { letterSpacing: 0, lineHeight: Math.max(lineHeight, Math.round(fontSize * 1.4)) },
    ]),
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

import { MD3DarkTheme, MD3LightTheme, type MD3Theme } from 'react-native-paper';
import type { Theme } from './themes';

/** Paper's theme in the app's colours. */
export function paperTheme({ scheme, colors, tones }: Theme): MD3Theme {
  const base = scheme === 'dark' ? MD3DarkTheme : MD3LightTheme;
  return {
    ...base,
    colors: {
      ...base.colors,
      primary: colors.red,
      onPrimary: colors.onRed,
      primaryContainer: tones.red.tint,
      onPrimaryContainer: tones.red.text,
      secondaryContainer: tones.red.tint,
      onSecondaryContainer: tones.red.text,
      background: colors.page,
      onBackground: colors.text,
      surface: colors.card,
      onSurface: colors.text,
      surfaceVariant: colors.raised,
      onSurfaceVariant: colors.muted,
      outline: colors.outline,
      outlineVariant: colors.border,
      error: tones.red.text,
      backdrop: colors.backdrop,
    },
  };
}

import { StyleSheet } from 'react-native';
import { byTone, type Scheme, type Theme, type Tone } from './themes';
import { useTheme } from './useTheme';

/** Makes a hook that returns a style sheet, built once for each theme. */
export function makeStyles<T extends StyleSheet.NamedStyles<T>>(build: (theme: Theme) => T): () => T {
  const sheets: Partial<Record<Scheme, T>> = {};
  return function useStyles() {
    const theme = useTheme();
    return (sheets[theme.scheme] ??= StyleSheet.create(build(theme)));
  };
}

/** A tinted fill with its border, for each tone. */
export const useTints = makeStyles<Record<Tone, { backgroundColor: string; borderColor: string }>>((theme) =>
  byTone(theme, ({ tint, border }) => ({ backgroundColor: tint, borderColor: border, borderWidth: 1 })),
);

/** A solid fill, for each tone. */
export const useFills = makeStyles((theme) => byTone(theme, ({ solid }) => ({ backgroundColor: solid })));

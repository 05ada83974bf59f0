import Ionicons from '@expo/vector-icons/Ionicons';
import { StatusBar } from 'expo-status-bar';
import { type ComponentProps, type ReactNode, useEffect, useMemo } from 'react';
import { useColorScheme } from 'react-native';
import { PaperProvider } from 'react-native-paper';
import { restoreLanguage, useLanguage } from '@/config/i18n';
import { onStoredElsewhere } from '@/platform/other-tabs';
import { dressPage } from '@/platform/page';
import { paperTheme } from '@/theme/paper';
import { themes } from '@/theme/themes';
import { useAppearance } from '@/theme/useAppearance';
import { ThemeContext } from '@/theme/useTheme';
import type { IconName } from './Icon';
import { Toasts } from './Toasts';

const PAPER_SETTINGS: ComponentProps<typeof PaperProvider>['settings'] = {
  icon: ({ name, size, color }) => <Ionicons aria-hidden name={name as IconName} size={size} color={color} />,
};

/** If another language's words cannot be fetched, the app stays usable in the present one. */
function followLanguage(): void {
  restoreLanguage().catch(() => undefined);
}

/** Gives the app its theme, language, status bar and toasts. */
export function KitProvider({ children }: { children: ReactNode }): ReactNode {
  const { appearance } = useAppearance();
  const { language } = useLanguage();
  const system = useColorScheme() === 'dark' ? 'dark' : 'light';
  const theme = themes[appearance === 'system' ? system : appearance];
  const paper = useMemo(() => paperTheme(theme), [theme]);

  useEffect(() => dressPage(theme, appearance === 'system', language), [theme, appearance, language]);
  useEffect(() => {
    followLanguage();
    return onStoredElsewhere(followLanguage);
  }, []);

  return (
    <ThemeContext value={theme}>
      <PaperProvider theme={paper} settings={PAPER_SETTINGS}>
        <StatusBar style={theme.scheme === 'dark' ? 'light' : 'dark'} />
        {children}
        <Toasts />
      </PaperProvider>
    </ThemeContext>
  );
}

import { DarkTheme, DefaultTheme, ThemeProvider } from '@react-navigation/native';
import { QueryClientProvider } from '@tanstack/react-query';
import { type ReactNode, useMemo, useState } from 'react';

import { KitProvider } from '@/components/ui/KitProvider';
import { MeContext, useMeQuery } from '@/hooks/session/useMe';
import { queryClient } from '@/store/query-cache';
import { useTheme } from '@/theme/useTheme';

interface Props {
  children: ReactNode;
}

/** Keeps the last record through a sign-out, since a sheet may draw once more after its screen has gone. */
function MeProvider({ children }: Props): ReactNode {
  const { data } = useMeQuery();
  const [me, setMe] = useState(data);
  if (data && data !== me) setMe(data);
  return <MeContext value={me ?? null}>{children}</MeContext>;
}

function NavigationTheme({ children }: Props): ReactNode {
  const { scheme, colors } = useTheme();
  const theme = useMemo(() => {
    const base = scheme === 'dark' ? DarkTheme : DefaultTheme;
    const { page: background, card, text, border, red: primary } = colors;
    return { ...base, colors: { ...base.colors, background, card, text, border, primary } };
  }, [scheme, colors]);
  return <ThemeProvider value={theme}>{children}</ThemeProvider>;
}

export function AppProviders({ children }: Props): ReactNode {
  return (
    <QueryClientProvider client={queryClient}>
      <MeProvider>
        <KitProvider>
          <NavigationTheme>{children}</NavigationTheme>
        </KitProvider>
      </MeProvider>
    </QueryClientProvider>
  );
}

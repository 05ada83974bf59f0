import { useIsFocused } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

/** Names the browser's tab and history entry after the screen in front. React moves it to the page's head. */
export function PageTitle({ children }: { children: string }): ReactNode {
  const { t } = useTranslation('session');
  return useIsFocused() && <title>{t('pageTitle', { screen: children })}</title>;
}

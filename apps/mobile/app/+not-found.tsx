import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Screen } from '@/components/ui/Screen';
import { Empty } from '@/components/ui/States';

export default function NotFoundScreen(): ReactNode {
  const { t } = useTranslation('session');
  const home = { label: t('notFound.home'), onPress: () => router.dismissTo('/') };
  return (
    <Screen>
      <Empty icon="compass-outline" title={t('notFound.title')} message={t('notFound.body')} action={home} />
    </Screen>
  );
}

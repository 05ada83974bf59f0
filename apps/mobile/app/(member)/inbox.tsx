import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { AlertCard } from '@/components/alerts/AlertCard';
import { PagedList } from '@/components/list/PagedList';
import { Note } from '@/components/ui/Note';
import { Screen } from '@/components/ui/Screen';
import { Empty } from '@/components/ui/States';
import { useInbox } from '@/hooks/alerts/useInbox';

export default function InboxScreen(): ReactNode {
  const { t } = useTranslation('alerts');
  const { list, isNew } = useInbox();
  const toBlood = { label: t('emptyAction'), onPress: () => router.dismissTo('/blood') };
  return (
    <Screen title={t('inbox')} scroll={false}>
      <PagedList
        list={list}
        header={<Note tone="neutral">{t('onlyWhileOpen')}</Note>}
        renderItem={(alert) => <AlertCard alert={alert} isNew={isNew(alert)} />}
        empty={
          <Empty
            icon="notifications-outline"
            title={t('emptyTitle')}
            message={t('emptyDetail')}
            action={toBlood}
          />
        }
      />
    </Screen>
  );
}

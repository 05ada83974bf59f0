import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ViewerCard } from '@/components/contact/ViewerCard';
import { PagedList } from '@/components/list/PagedList';
import { Note } from '@/components/ui/Note';
import { Screen } from '@/components/ui/Screen';
import { Empty } from '@/components/ui/States';
import { useContactViews } from '@/hooks/donor/useDonorLists';

/** Open to every member, since anyone can make a phone or email visible. */
export default function WhoSawMyNumberScreen(): ReactNode {
  const { t } = useTranslation('donor', { keyPrefix: 'views' });
  return (
    <Screen title={t('title')} back="/donor" scroll={false}>
      <PagedList
        list={useContactViews()}
        header={
          <Note tone="success" icon="lock-closed-outline">
            {t('private')}
          </Note>
        }
        renderItem={(view) => <ViewerCard view={view} />}
        empty={
          <Empty icon="shield-checkmark-outline" tone="success" title={t('none')} message={t('noneDetail')} />
        }
      />
    </Screen>
  );
}

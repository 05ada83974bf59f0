import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { PagedList } from '@/components/list/PagedList';
import { ShareCard } from '@/components/seeker/own/ShareCard';
import { Note } from '@/components/ui/Note';
import { Screen } from '@/components/ui/Screen';
import { Empty } from '@/components/ui/States';
import { useShares } from '@/hooks/seeker/useSeekers';

export default function SharesScreen(): ReactNode {
  const { t } = useTranslation('seeker');
  const list = useShares();
  return (
    <Screen title={t('shares.title')} back="/seeker" scroll={false}>
      <PagedList
        list={list}
        header={list.items.length > 0 && <Note>{t('shares.intro')}</Note>}
        renderItem={(share) => <ShareCard share={share} />}
        empty={<Empty icon="key-outline" title={t('shares.none')} message={t('shares.how')} />}
      />
    </Screen>
  );
}

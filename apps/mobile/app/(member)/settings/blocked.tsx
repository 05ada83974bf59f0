import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { PagedList } from '@/components/list/PagedList';
import { BlockedCard } from '@/components/trust/settings/BlockedCard';
import { Screen } from '@/components/ui/Screen';
import { Empty } from '@/components/ui/States';
import { useBlockedList } from '@/hooks/trust/useBlocks';

export default function BlockedScreen(): ReactNode {
  const { t } = useTranslation('trust');
  return (
    <Screen title={t('block.list')} back="/settings" scroll={false}>
      <PagedList
        list={useBlockedList()}
        renderItem={(member) => <BlockedCard key={member.id} member={member} />}
        empty={<Empty icon="ban-outline" title={t('block.none')} message={t('block.noneDetail')} />}
      />
    </Screen>
  );
}

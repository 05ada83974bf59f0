import type { MemberSummary } from '@community/domain/members';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Avatar } from '@/components/ui/Avatar';
import { Button } from '@/components/ui/Button';
import { ListCard } from '@/components/ui/ListCard';
import { useUnblock } from '@/hooks/trust/useBlocks';

export function BlockedCard({ member: { id, displayName, photoUrl } }: { member: MemberSummary }): ReactNode {
  const { t } = useTranslation('trust');
  const unblock = useUnblock(id);
  return (
    <ListCard
      title={displayName}
      leading={<Avatar name={displayName} photoUrl={photoUrl} />}
      trailing={
        <Button
          small
          variant="secondary"
          label={t('block.unblock')}
          accessibilityLabel={t('block.unblockName', { name: displayName })}
          loading={unblock.running}
          onPress={() => unblock.run()}
        />
      }
    />
  );
}

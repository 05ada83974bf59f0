import type { ProfileShare } from '@community/domain/seekers';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Avatar } from '@/components/ui/Avatar';
import { Button } from '@/components/ui/Button';
import { ListCard } from '@/components/ui/ListCard';
import { dateText } from '@/config/format';
import { useTakeShareBack } from '@/hooks/seeker/useMySeeker';

export function ShareCard({ share }: { share: ProfileShare }): ReactNode {
  const { t } = useTranslation('seeker');
  const takeBack = useTakeShareBack();
  const name = share.displayName;
  return (
    <ListCard
      title={name}
      subtitle={t('shares.since', { date: dateText(share.sharedAt) })}
      leading={<Avatar name={name} photoUrl={share.photoUrl} />}
      trailing={
        <Button
          small
          variant="tinted"
          label={t('shares.takeBack')}
          accessibilityLabel={`${t('shares.takeBack')}: ${name}`}
          loading={takeBack.running}
          onPress={() => takeBack.run(share.id)}
        />
      }
    />
  );
}

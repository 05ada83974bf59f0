import type { PublicProfile } from '@community/domain/people';
import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { RevealContact } from '@/components/contact/RevealContact';
import { Background } from '@/components/profile/Background';
import { ProfileHero } from '@/components/profile/ProfileHero';
import { ShareProfile } from '@/components/profile/ShareProfile';
import { BlockAction } from '@/components/trust/BlockAction';
import { ReportAction } from '@/components/trust/ReportAction';
import { QueryState } from '@/components/ui/QueryState';
import { Screen } from '@/components/ui/Screen';
import { useProfile } from '@/hooks/profile/useProfile';
import { useMe } from '@/hooks/session/useMe';
import { goBack } from '@/platform/go-back';

export default function MemberScreen(): ReactNode {
  const { t } = useTranslation('profile');
  const { id } = useLocalSearchParams<{ id: string }>();
  const query = useProfile(id);
  return (
    <Screen title={t('title')} back="/" actions={query.data && <Actions {...query.data} />}>
      <QueryState query={query}>
        {(member) => (
          <>
            <ProfileHero member={member} bloodGroup={member.donor?.bloodGroup}>
              <RevealContact
                memberId={member.id}
                name={member.displayName}
                phone={member.hasPhone}
                email={member.hasEmail}
                callHours={member.donor?.callHours}
              />
            </ProfileHero>
            <Background education={member.education} work={member.work} />
          </>
        )}
      </QueryState>
    </Screen>
  );
}

function Actions({ id, displayName }: PublicProfile): ReactNode {
  const own = useMe().id === id;
  return (
    <>
      <ShareProfile id={id} name={displayName} />
      {!own && <ReportAction targetType="user" targetId={id} />}
      {!own && <BlockAction userId={id} name={displayName} onBlocked={() => goBack('/')} />}
    </>
  );
}

import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { InviteAction } from '@/components/jobs/InviteAction';
import { SeekerView } from '@/components/seeker/view/SeekerView';
import { ReportAction } from '@/components/trust/ReportAction';
import { Note } from '@/components/ui/Note';
import { QueryState } from '@/components/ui/QueryState';
import { Screen } from '@/components/ui/Screen';
import { useSeeker } from '@/hooks/seeker/useSeekers';
import { useMe } from '@/hooks/session/useMe';

export default function SeekerScreen(): ReactNode {
  const { t } = useTranslation('seeker');
  const { id } = useLocalSearchParams<{ id: string }>();
  const query = useSeeker(id);
  const own = useMe().id === id;
  const other = !own && !query.error && query.data;
  return (
    <Screen
      title={t(own ? 'preview.title' : 'candidate')}
      back={own ? '/seeker' : '/jobs'}
      actions={other && <ReportAction targetType="user" targetId={id} />}
      footer={other && <InviteAction userId={id} name={other.displayName} />}
    >
      <QueryState query={query}>
        {(seeker) => (
          <>
            {own && <Note icon="glasses-outline">{t('preview.note')}</Note>}
            <SeekerView seeker={seeker} />
          </>
        )}
      </QueryState>
    </Screen>
  );
}

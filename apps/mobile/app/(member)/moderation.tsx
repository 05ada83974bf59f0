import { Redirect } from 'expo-router';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ModerationLog } from '@/components/trust/moderation/ModerationLog';
import { ReviewQueue } from '@/components/trust/moderation/ReviewQueue';
import { Screen } from '@/components/ui/Screen';
import { Segments } from '@/components/ui/Segments';
import { useMe } from '@/hooks/session/useMe';

const VIEWS = ['queue', 'log'] as const;

export default function ModerationScreen(): ReactNode {
  const { t } = useTranslation('trust');
  const [view, setView] = useState<(typeof VIEWS)[number]>('queue');
  if (!useMe().moderator) return <Redirect href="/settings" />;
  const options = VIEWS.map((value) => ({ value, label: t(`moderation.${value}`) }));
  const header = <Segments label={t('moderation.view')} options={options} value={view} onChange={setView} />;
  return (
    <Screen title={t('moderation.title')} back="/settings" scroll={false}>
      {view === 'queue' ? <ReviewQueue header={header} /> : <ModerationLog header={header} />}
    </Screen>
  );
}

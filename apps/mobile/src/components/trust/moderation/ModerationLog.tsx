import type { ModerationEntry } from '@community/domain/trust';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { PagedList } from '@/components/list/PagedList';
import { ListCard } from '@/components/ui/ListCard';
import { Pill } from '@/components/ui/Pill';
import { Empty } from '@/components/ui/States';
import { Text } from '@/components/ui/Text';
import { dateTimeText } from '@/config/format';
import { useModerationLog } from '@/hooks/trust/useModeration';
import type { Tone } from '@/theme/themes';
import { TARGET_ICONS } from './wording';

const TONES: Record<ModerationEntry['action'], Tone> = {
  hide: 'warning',
  restore: 'success',
  remove: 'red',
  suspend: 'red',
  reinstate: 'success',
  appoint: 'info',
  dismiss: 'neutral',
};

export function ModerationLog({ header }: { header: ReactElement }): ReactNode {
  const { t } = useTranslation('trust');
  return (
    <PagedList
      list={useModerationLog()}
      header={header}
      renderItem={(entry) => <EntryCard entry={entry} />}
      empty={<Empty icon="reader-outline" title={t('moderation.logEmpty')} />}
    />
  );
}

function EntryCard({ entry }: { entry: ModerationEntry }): ReactNode {
  const { t } = useTranslation('trust');
  const nobody = t('moderation.deletedMember');
  const by = t(`moderation.by.${entry.by}`, { name: entry.moderatorName ?? nobody });
  return (
    <ListCard
      icon={TARGET_ICONS[entry.targetType]}
      tone="neutral"
      title={entry.ownerName ?? nobody}
      subtitle={t(`moderation.types.${entry.targetType}`)}
      trailing={<Pill label={t(`moderation.actions.${entry.action}`)} tone={TONES[entry.action]} />}
    >
      <Text variant="meta" color="muted">{`${by} · ${dateTimeText(entry.createdAt)}`}</Text>
    </ListCard>
  );
}

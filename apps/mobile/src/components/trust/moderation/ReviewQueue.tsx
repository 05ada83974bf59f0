import type { ReviewCase, Verdict } from '@community/domain/trust';
import { type ReactElement, type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { PagedList } from '@/components/list/PagedList';
import { ConfirmSheet } from '@/components/ui/ConfirmSheet';
import { Empty } from '@/components/ui/States';
import { Text } from '@/components/ui/Text';
import { useReviewQueue, useVerdict } from '@/hooks/trust/useModeration';
import { CaseCard } from './CaseCard';
import { verdictLabel } from './wording';

interface Choice {
  item: ReviewCase;
  verdict: Verdict;
}

export function ReviewQueue({ header }: { header: ReactElement }): ReactNode {
  const { t } = useTranslation('trust');
  const [choice, setChoice] = useState<Choice>();
  return (
    <>
      <PagedList
        list={useReviewQueue()}
        header={header}
        renderItem={(item) => <CaseCard item={item} onChoose={(verdict) => setChoice({ item, verdict })} />}
        empty={
          <Empty
            icon="shield-checkmark-outline"
            title={t('moderation.queueEmpty')}
            message={t('moderation.queueEmptyDetail')}
          />
        }
      />
      {choice && <VerdictSheet {...choice} onClose={() => setChoice(undefined)} />}
    </>
  );
}

function VerdictSheet({ item, verdict, onClose }: Choice & { onClose: () => void }): ReactNode {
  const { t } = useTranslation('trust');
  const decide = useVerdict(item.id, onClose);
  return (
    <ConfirmSheet
      open
      onClose={onClose}
      title={t(`moderation.questions.${verdict}`, { name: item.ownerName })}
      message={t(`moderation.effects.${verdict}`)}
      confirmLabel={verdictLabel(item, verdict)}
      loading={decide.running}
      onConfirm={() => decide.run(verdict)}
    >
      <Text variant="cardTitle">{item.title}</Text>
    </ConfirmSheet>
  );
}

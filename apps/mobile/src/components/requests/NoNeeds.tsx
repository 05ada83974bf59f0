import type { RequestView } from '@community/domain/requests';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Empty } from '@/components/ui/States';
import { useMyDonor } from '@/hooks/donor/useMyDonor';

interface Props {
  view: RequestView;
  /** Given while filters narrow the list. */
  onWiden?: () => void;
}

/** Why a list of requests is empty, and what to do about it. */
export function NoNeeds({ view, onWiden }: Props): ReactNode {
  const { t } = useTranslation('requests');
  const { data: donor } = useMyDonor();
  const unable = donor === null ? 'notDonor' : donor && donor.status !== 'ready' && 'notReady';
  const cause = (view === 'answerable' && unable) || view;
  return (
    <Empty
      compact
      icon="water-outline"
      title={t(`empty.${cause}.title`)}
      message={t(`empty.${cause}.text`)}
      action={onWiden && { label: t('filters.clear'), onPress: onWiden }}
    />
  );
}

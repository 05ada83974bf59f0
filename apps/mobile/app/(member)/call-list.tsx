import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { CallList } from '@/components/finder/CallList';
import { QueryState } from '@/components/ui/QueryState';
import { Screen } from '@/components/ui/Screen';
import { useCallList } from '@/hooks/finder/useCallMarks';

export default function CallListScreen(): ReactNode {
  const { t } = useTranslation('finder');
  return (
    <Screen title={t('calls.title')} back="/donors">
      <QueryState query={useCallList()}>{({ items }) => <CallList donors={items} />}</QueryState>
    </Screen>
  );
}

import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton } from '@/components/ui/IconButton';
import { useCallList } from '@/hooks/finder/useCallMarks';

/** Opens the call list, and shows how many donors are on it. */
export function CallListButton(): ReactNode {
  const { t } = useTranslation('finder');
  const marked = useCallList().data?.items.length ?? 0;
  return (
    <IconButton
      icon="clipboard-outline"
      label={t('calls.open', { marked })}
      badge={marked}
      onPress={() => router.push('/call-list')}
    />
  );
}

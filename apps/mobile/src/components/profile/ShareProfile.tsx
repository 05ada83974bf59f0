import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton } from '@/components/ui/IconButton';
import { serverUrl } from '@/config/server';
import { share } from '@/platform/share';

export function ShareProfile({ id, name }: { id: string; name: string }): ReactNode {
  const { t } = useTranslation('profile');
  return (
    <IconButton
      icon="share-social-outline"
      label={t('share')}
      onPress={() => void share({ message: t('shareMessage', { name }), url: serverUrl(`/users/${id}`) })}
    />
  );
}

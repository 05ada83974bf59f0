import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import { Spinner } from '@/components/ui/Spinner';
import { useMeQuery } from '@/hooks/session/useMe';
import { useSignOut } from '@/hooks/session/useSignOut';

import { Waiting } from './Waiting';

/** Shown to a signed-in member whose record this device has not stored yet. */
export function AccountLoading(): ReactNode {
  const { t } = useTranslation(['session', 'common']);
  const { isFetching, refetch } = useMeQuery();
  const signOut = useSignOut();
  if (isFetching) {
    return (
      <Waiting message={t('common:loading')}>
        <Spinner />
      </Waiting>
    );
  }
  return (
    <Waiting message={t('errors.unreachable')}>
      <Button label={t('common:retry')} icon="refresh" onPress={refetch} />
      <Button variant="ghost" label={t('onboarding.signOut')} onPress={signOut} />
    </Waiting>
  );
}

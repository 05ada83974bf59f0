import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui/Button';
import { ConfirmSheet } from '@/components/ui/ConfirmSheet';
import { useSignOut } from '@/hooks/session/useSignOut';

export function SignOutButton(): ReactNode {
  const { t } = useTranslation('trust');
  const [asking, setAsking] = useState(false);
  const signOut = useSignOut();
  return (
    <>
      <Button
        variant="tinted"
        icon="log-out-outline"
        label={t('settings.signOut')}
        onPress={() => setAsking(true)}
      />
      <ConfirmSheet
        open={asking}
        onClose={() => setAsking(false)}
        title={t('settings.signOutTitle')}
        message={t('settings.signOutMessage')}
        confirmLabel={t('settings.signOut')}
        onConfirm={() => {
          setAsking(false);
          void signOut();
        }}
      />
    </>
  );
}

import { passwordChange, passwordCheck } from '@community/domain/accounts';
import { useTranslation } from 'react-i18next';
import { changePassword, createRecoveryCodes } from '@/api/account';
import { type SavedForm, useSavedForm } from '@/hooks/form/useSavedForm';
import { goBack } from '@/platform/go-back';

// Neither form has a draft: a password is never written to the device.

export function usePasswordForm(): SavedForm<typeof passwordChange> {
  const { t } = useTranslation('trust');
  return useSavedForm({
    schema: passwordChange,
    defaults: { currentPassword: '', newPassword: '' },
    save: changePassword,
    success: t('password.saved'),
    onSaved: () => goBack('/settings'),
  });
}

export function useRecoveryForm(onCreated: (codes: string[]) => void): SavedForm<typeof passwordCheck> {
  return useSavedForm({
    schema: passwordCheck,
    defaults: { password: '' },
    save: ({ password }) => createRecoveryCodes(password),
    invalidate: ['account'],
    onSaved: ({ codes }) => onCreated(codes),
  });
}

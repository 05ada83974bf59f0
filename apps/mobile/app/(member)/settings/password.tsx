import { MIN_PASSWORD_LENGTH } from '@community/domain/accounts';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { FormFrame } from '@/components/form/FormFrame';
import { PasswordField } from '@/components/trust/settings/PasswordField';
import { Note } from '@/components/ui/Note';
import { usePasswordForm } from '@/hooks/trust/usePasswordForms';

export default function PasswordScreen(): ReactNode {
  const { t } = useTranslation('trust');
  const form = usePasswordForm();
  return (
    <FormFrame form={form} title={t('password.title')} back="/settings" submitLabel={t('password.save')}>
      <PasswordField control={form.control} name="currentPassword" label={t('password.current')} />
      <PasswordField
        control={form.control}
        name="newPassword"
        label={t('password.new')}
        hint={t('password.hint', { min: MIN_PASSWORD_LENGTH })}
        autoComplete="new-password"
      />
      <Note>{t('password.note')}</Note>
    </FormFrame>
  );
}

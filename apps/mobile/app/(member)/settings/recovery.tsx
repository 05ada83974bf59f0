import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { FormFrame } from '@/components/form/FormFrame';
import { PasswordField } from '@/components/trust/settings/PasswordField';
import { RecoveryCodes } from '@/components/trust/settings/RecoveryCodes';
import { Note } from '@/components/ui/Note';
import { Text } from '@/components/ui/Text';
import { useAccount } from '@/hooks/trust/useAccount';
import { useRecoveryForm } from '@/hooks/trust/usePasswordForms';

export default function RecoveryScreen(): ReactNode {
  const { t } = useTranslation('trust');
  const [codes, setCodes] = useState<string[]>();
  const form = useRecoveryForm(setCodes);
  const count = useAccount().data?.recoveryCodesLeft;
  if (codes) return <RecoveryCodes codes={codes} />;
  return (
    <FormFrame form={form} title={t('recovery.title')} back="/settings" submitLabel={t('recovery.create')}>
      <Text variant="large" color="muted">
        {t('recovery.why')}
      </Text>
      {!!count && <Note tone="warning">{t('recovery.replaces', { count })}</Note>}
      <PasswordField control={form.control} name="password" label={t('recovery.password')} />
    </FormFrame>
  );
}

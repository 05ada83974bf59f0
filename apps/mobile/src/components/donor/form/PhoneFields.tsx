import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { SwitchField } from '@/components/form/SwitchField';
import { TextField } from '@/components/form/TextField';
import { Note } from '@/components/ui/Note';

/** The number, its switch, and who will see it as things stand. */
export function PhoneFields(): ReactNode {
  const { t } = useTranslation('donor');
  const visible = Boolean(useWatch({ name: 'phoneVisible' }));
  return (
    <>
      <TextField
        optional
        name="contactPhone"
        icon="call-outline"
        keypad="phone"
        autoComplete="tel"
        label={t('field.phone')}
      />
      <SwitchField name="phoneVisible" icon="eye-outline" tone="info" label={t('field.phoneVisible')} />
      <Note tone={visible ? 'info' : 'success'} icon={visible ? 'eye-outline' : 'lock-closed-outline'}>
        {t(visible ? 'field.phoneShown' : 'field.phoneHidden')}
      </Note>
    </>
  );
}

import type { RequestDetail } from '@community/domain/requests';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { FormSheet } from '@/components/form/FormSheet';
import { TextField } from '@/components/form/TextField';
import { Button } from '@/components/ui/Button';
import { Note } from '@/components/ui/Note';
import { Text } from '@/components/ui/Text';
import { useOfferForm } from '@/hooks/requests/useNeedForms';
import { useMe } from '@/hooks/session/useMe';

/** Says who will see what before anything is sent. */
export function OfferSheet({ need, onClose }: { need: RequestDetail; onClose: () => void }): ReactNode {
  const { t } = useTranslation('requests');
  const { contactPhone } = useMe();
  const form = useOfferForm(need, onClose);
  const name = need.owner.displayName;
  return (
    <FormSheet form={form} title={t('offer.title')} submitLabel={t('offer.send')} onClose={onClose}>
      <Text color="muted">{t('offer.whoSees', { name })}</Text>
      <Note tone="warning">{t('offer.money')}</Note>
      <TextField
        control={form.control}
        name="message"
        label={t('offer.message')}
        placeholder={t('offer.messageExample')}
        optional
      />
      <TextField
        control={form.control}
        name="phone"
        label={t('offer.phone')}
        hint={t('offer.phoneHint', { name })}
        icon="call-outline"
        keypad="phone"
        optional
      />
      {!!contactPhone && (
        <Button
          small
          variant="secondary"
          label={t('offer.useMine')}
          onPress={() => form.setValue('phone', contactPhone)}
        />
      )}
    </FormSheet>
  );
}

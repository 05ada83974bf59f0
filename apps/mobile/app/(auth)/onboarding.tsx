import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { FormFrame } from '@/components/form/FormFrame';
import { TextField } from '@/components/form/TextField';
import { LocationOffer } from '@/components/onboarding/LocationOffer';
import { CityField } from '@/components/places/CityField';
import { CountryField } from '@/components/places/CountryField';
import { Button } from '@/components/ui/Button';
import { Column } from '@/components/ui/Layout';
import { Text } from '@/components/ui/Text';
import { TwoToneTitle } from '@/components/ui/TwoToneTitle';
import { useOnboarding } from '@/hooks/session/useOnboarding';
import { useSignOut } from '@/hooks/session/useSignOut';

export default function NewMemberForm(): ReactNode {
  const { t } = useTranslation('session', { keyPrefix: 'onboarding' });
  const form = useOnboarding();
  const signOut = useSignOut();
  return (
    <FormFrame
      form={form}
      back={false}
      submitLabel={t('save')}
      actions={<Button small variant="ghost" label={t('signOut')} onPress={signOut} />}
    >
      <Column gap="xs">
        <Text variant="label" color="red">
          {t('eyebrow')}
        </Text>
        <TwoToneTitle>{t('heading')}</TwoToneTitle>
        <Text color="muted">{t('lead')}</Text>
      </Column>
      <TextField
        control={form.control}
        name="displayName"
        label={t('displayName')}
        placeholder={t('displayNameHint')}
        icon="person-outline"
        autoComplete="name"
        autoCapitalize="words"
      />
      <CountryField />
      <CityField />
      <LocationOffer />
    </FormFrame>
  );
}

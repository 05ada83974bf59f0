import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { PhoneFields } from '@/components/donor/form/PhoneFields';
import { FormFrame } from '@/components/form/FormFrame';
import { SuggestField } from '@/components/form/SuggestField';
import { SwitchField } from '@/components/form/SwitchField';
import { TextField } from '@/components/form/TextField';
import { PointField } from '@/components/map/PointField';
import { PhotoField } from '@/components/photos/PhotoField';
import { CityField } from '@/components/places/CityField';
import { CountryField } from '@/components/places/CountryField';
import { EntriesEditor } from '@/components/profile/EntriesEditor';
import { suggestionsFor } from '@/hooks/profile/suggestions';
import { useProfileForm } from '@/hooks/profile/useProfile';
import { useMe } from '@/hooks/session/useMe';

export default function EditProfileScreen(): ReactNode {
  const { t } = useTranslation(['profile', 'common']);
  const { locationEnabled } = useMe();
  const form = useProfileForm();
  return (
    <FormFrame form={form} title={t('edit')} back="/profile" submitLabel={t('common:save')}>
      <PhotoField optional name="photoUrl" label={t('field.photo')} />
      <TextField name="displayName" icon="person-outline" autoComplete="name" label={t('field.name')} />
      <TextField optional name="headline" icon="chatbox-outline" label={t('field.headline')} />
      <SuggestField
        optional
        name="profession"
        icon="briefcase-outline"
        label={t('field.profession')}
        suggest={suggestionsFor('profession')}
      />
      <CountryField />
      <CityField />
      {locationEnabled && <PointField rounded />}
      <PhoneFields />
      <TextField optional name="contactEmail" icon="mail-outline" keypad="email" label={t('field.email')} />
      <SwitchField
        name="contactEmailVisible"
        icon="eye-outline"
        tone="info"
        label={t('field.emailVisible')}
      />
      <EntriesEditor />
    </FormFrame>
  );
}

import { Redirect } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { SteppedForm } from '@/components/form/SteppedForm';
import { SwitchField } from '@/components/form/SwitchField';
import { AvailabilityFields, ExperienceFields, WantedFields } from '@/components/seeker/form/BasicFields';
import { useMySeeker } from '@/hooks/seeker/useMySeeker';
import { useFirstPassForm } from '@/hooks/seeker/useSeekerForms';

export default function StartSeekerScreen(): ReactNode {
  const { t } = useTranslation('seeker');
  const form = useFirstPassForm();
  const { data: seeker } = useMySeeker();
  // The blank form would overwrite a profile that she already has.
  if (seeker && !form.saving && !form.formState.isSubmitted) return <Redirect href="/seeker" />;
  const eyebrow = t('title');
  const lastStep = (
    <>
      <AvailabilityFields />
      <SwitchField
        name="visible"
        icon="eye-outline"
        label={t('visibility.label')}
        hint={t('visibility.detail')}
      />
    </>
  );
  return (
    <SteppedForm
      form={form}
      submitLabel={t('start.save')}
      back="/seeker"
      steps={[
        {
          eyebrow,
          title: t('start.wanted'),
          intro: t('start.wantedIntro'),
          fields: ['categories', 'types'],
          content: <WantedFields />,
        },
        {
          eyebrow,
          title: t('start.skills'),
          fields: ['experienceYears', 'skills'],
          content: <ExperienceFields />,
        },
        {
          eyebrow,
          title: t('start.when'),
          intro: t('start.whenIntro'),
          fields: ['availability', 'availableFrom', 'visible'],
          content: lastStep,
        },
      ]}
    />
  );
}

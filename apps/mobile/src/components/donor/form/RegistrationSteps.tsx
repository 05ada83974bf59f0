import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { DonorCard } from '@/components/finder/DonorCard';
import { CheckboxField } from '@/components/form/CheckboxField';
import { SteppedForm } from '@/components/form/SteppedForm';
import { QueryState } from '@/components/ui/QueryState';
import { CardSkeletons } from '@/components/ui/Skeleton';
import { useRegistrationForm } from '@/hooks/donor/useDonorForms';
import { useDraftPreview } from '@/hooks/donor/usePreview';
import { ConsentTerms } from '../ConsentTerms';
import { MedicalDisclaimer } from '../MedicalDisclaimer';
import { GroupFields } from './GroupFields';
import { LastDonationFields } from './LastDonationFields';
import { PhoneFields } from './PhoneFields';
import { InstituteFields, PlaceFields } from './PlaceFields';
import { FoldedSharedFields } from './SharedFields';

export function RegistrationSteps(): ReactNode {
  const { t } = useTranslation('donor', { keyPrefix: 'register' });
  return (
    <SteppedForm
      form={useRegistrationForm()}
      back="/blood"
      submitLabel={t('submit')}
      steps={[
        {
          eyebrow: t('groupEyebrow'),
          title: t('groupTitle'),
          fields: ['bloodGroup'],
          content: <GroupFields />,
        },
        {
          eyebrow: t('placeEyebrow'),
          title: t('placeTitle'),
          intro: t('placeIntro'),
          fields: ['country', 'city', 'area', 'geo', 'institute', 'batchYear'],
          content: (
            <>
              <InstituteFields />
              <PlaceFields />
            </>
          ),
        },
        {
          eyebrow: t('lastEyebrow'),
          title: t('lastTitle'),
          intro: t('lastIntro'),
          fields: ['lastDonation'],
          content: <LastDonationFields />,
        },
        {
          eyebrow: t('phoneEyebrow'),
          title: t('phoneTitle'),
          fields: ['contactPhone', 'phoneVisible', 'languages', 'callHours', 'note'],
          content: (
            <>
              <PhoneFields />
              <FoldedSharedFields />
            </>
          ),
        },
        { eyebrow: t('consentEyebrow'), title: t('consentTitle'), fields: ['consent'], content: <Consent /> },
      ]}
    />
  );
}

function Consent(): ReactNode {
  const { t } = useTranslation('donor');
  return (
    <>
      <QueryState query={useDraftPreview()} skeleton={<CardSkeletons count={1} />}>
        {(donor) => <DonorCard preview donor={donor} />}
      </QueryState>
      <ConsentTerms />
      <CheckboxField name="consent" label={t('consent.agree')} />
      <MedicalDisclaimer />
    </>
  );
}

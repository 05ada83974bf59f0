import type { OwnDonor } from '@community/domain/donors';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { BloodGroupField } from '@/components/donor/BloodGroupField';
import { ForDonors } from '@/components/donor/ForDonors';
import { PhoneFields } from '@/components/donor/form/PhoneFields';
import { PlaceFields } from '@/components/donor/form/PlaceFields';
import { SharedFields } from '@/components/donor/form/SharedFields';
import { FormFrame } from '@/components/form/FormFrame';
import { Divider } from '@/components/ui/Layout';
import { useDonorEditForm } from '@/hooks/donor/useDonorForms';

export default function DonorEditScreen(): ReactNode {
  const { t } = useTranslation('donor');
  return <ForDonors title={t('edit.title')}>{(donor) => <DonorForm donor={donor} />}</ForDonors>;
}

function DonorForm({ donor }: { donor: OwnDonor }): ReactNode {
  const { t } = useTranslation(['donor', 'common']);
  const form = useDonorEditForm(donor);
  return (
    <FormFrame form={form} title={t('edit.title')} back="/donor" submitLabel={t('common:save')}>
      <BloodGroupField control={form.control} name="bloodGroup" label={t('field.group')} />
      <PlaceFields />
      <Divider />
      <PhoneFields />
      <Divider />
      <SharedFields />
    </FormFrame>
  );
}

import { SALARY_PERIODS } from '@community/domain/job-kinds';
import { isRemote, type JobDetail } from '@community/domain/jobs';
import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { ChoiceField } from '@/components/form/ChoiceField';
import { DateField } from '@/components/form/DateField';
import { FormFrame } from '@/components/form/FormFrame';
import { SelectField } from '@/components/form/SelectField';
import { SwitchField } from '@/components/form/SwitchField';
import { TextField } from '@/components/form/TextField';
import { AmountField } from '@/components/money/AmountField';
import { CurrencyField } from '@/components/money/CurrencyField';
import { CityField } from '@/components/places/CityField';
import { CountryField } from '@/components/places/CountryField';
import { Divider } from '@/components/ui/Layout';
import { useJobForm } from '@/hooks/jobs/useJobForm';
import { categoryOptions, typeOptions } from './wording';

/** Posts a new job, or edits the one given. */
export function JobForm({ job }: { job?: JobDetail }): ReactNode {
  const { t } = useTranslation('jobs');
  const { t: common } = useTranslation();
  const { form, expiry } = useJobForm(job);
  const { control } = form;
  const [type, remote] = useWatch({ control, name: ['type', 'remote'] });
  const periods = SALARY_PERIODS.map((value) => ({ value, label: t(`period.${value}`) }));
  return (
    <FormFrame
      form={form}
      title={t(job ? 'form.edit' : 'form.new')}
      back="/jobs"
      submitLabel={job ? common('save') : t('tab.post')}
    >
      <TextField control={control} name="title" label={t('form.title')} icon="briefcase-outline" />
      <TextField control={control} name="company" label={t('form.company')} icon="business-outline" />
      <SelectField
        control={control}
        name="category"
        label={t('form.category')}
        icon="grid-outline"
        options={categoryOptions(t)}
      />
      <ChoiceField control={control} name="type" label={t('form.type')} options={typeOptions(t)} />
      <TextField control={control} name="minExperience" label={t('form.minExperience')} keypad="number" />
      <Divider />
      {type !== 'remote' && (
        <SwitchField control={control} name="remote" label={t('form.remote')} icon="globe-outline" />
      )}
      <CountryField />
      <CityField optional={isRemote({ type, remote })} />
      <Divider />
      <AmountField control={control} name="salaryMin" label={t('form.salaryMin')} wholeUnits optional />
      <AmountField control={control} name="salaryMax" label={t('form.salaryMax')} wholeUnits optional />
      <CurrencyField control={control} name="currency" label={common('currency')} />
      <ChoiceField control={control} name="salaryPeriod" label={t('form.period')} options={periods} />
      <Divider />
      <TextField
        control={control}
        name="description"
        label={t('form.description')}
        hint={t('form.descriptionHint')}
        multiline
      />
      <TextField
        control={control}
        name="applyContact"
        label={t('form.contact')}
        hint={t('form.contactHint')}
        icon="send-outline"
        autoCapitalize="none"
      />
      <DateField
        control={control}
        name="expiresAt"
        label={t('form.expiresAt')}
        hint={t('form.expiresHint')}
        {...expiry}
      />
    </FormFrame>
  );
}

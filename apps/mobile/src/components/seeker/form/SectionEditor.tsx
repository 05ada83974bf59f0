import { SALARY_PERIODS } from '@community/domain/job-kinds';
import type { OwnSeeker } from '@community/domain/seekers';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ChoiceField } from '@/components/form/ChoiceField';
import { FormFrame } from '@/components/form/FormFrame';
import { SwitchField } from '@/components/form/SwitchField';
import { AmountField } from '@/components/money/AmountField';
import { CurrencyField } from '@/components/money/CurrencyField';
import { EntriesEditor } from '@/components/profile/EntriesEditor';
import { Note } from '@/components/ui/Note';
import { Screen } from '@/components/ui/Screen';
import { useSalaryForm, useSectionForm, type SeekerField } from '@/hooks/seeker/useSeekerForms';
import type { SectionName } from '../own/sections';
import { AboutFields, AvailabilityFields, ExperienceFields, WantedFields } from './BasicFields';
import { CertificateFields, LanguageFields, LinkFields, PlaceFields, ProjectFields } from './ListFields';
import { SkillLevels } from './SkillLevels';

type FormName = Exclude<SectionName, 'salary' | 'work' | 'education'>;

const FORMS: Record<FormName, { fields: SeekerField[]; content: ReactNode }> = {
  wanted: { fields: ['categories', 'types'], content: <WantedFields /> },
  availability: { fields: ['availability', 'availableFrom', 'noticeWeeks'], content: <AvailabilityFields /> },
  places: { fields: ['cities', 'remote'], content: <PlaceFields /> },
  about: { fields: ['titles', 'summary'], content: <AboutFields /> },
  skills: {
    fields: ['experienceYears', 'skills', 'skillLevels'],
    content: (
      <>
        <ExperienceFields />
        <SkillLevels />
      </>
    ),
  },
  languages: { fields: ['languages'], content: <LanguageFields /> },
  projects: { fields: ['projects'], content: <ProjectFields /> },
  certificates: { fields: ['certificates'], content: <CertificateFields /> },
  links: { fields: ['links'], content: <LinkFields /> },
};

/** The screen that edits one section of her profile. */
export function SectionEditor({ seeker, section }: { seeker: OwnSeeker; section: SectionName }): ReactNode {
  const { t } = useTranslation('seeker');
  if (section === 'salary') return <SalaryForm seeker={seeker} />;
  if (section !== 'work' && section !== 'education')
    return <SectionForm key={section} seeker={seeker} section={section} />;
  return (
    <Screen title={t(`section.${section}`)} back="/seeker">
      <Note>{t('entriesNote')}</Note>
      <EntriesEditor kind={section} hiddenAtFirst />
    </Screen>
  );
}

function SectionForm({ seeker, section }: { seeker: OwnSeeker; section: FormName }): ReactNode {
  const { t } = useTranslation(['seeker', 'common']);
  const form = useSectionForm(seeker, FORMS[section].fields);
  return (
    <FormFrame form={form} title={t(`section.${section}`)} submitLabel={t('common:save')} back="/seeker">
      {FORMS[section].content}
    </FormFrame>
  );
}

function SalaryForm({ seeker }: { seeker: OwnSeeker }): ReactNode {
  const { t } = useTranslation(['seeker', 'common', 'jobs']);
  const form = useSalaryForm(seeker);
  const periods = SALARY_PERIODS.map((value) => ({ value, label: t(`jobs:period.${value}`) }));
  return (
    <FormFrame form={form} title={t('section.salary')} submitLabel={t('common:save')} back="/seeker">
      <AmountField name="amount" label={t('field.amount')} wholeUnits optional />
      <CurrencyField name="currency" label={t('common:currency')} />
      <ChoiceField name="period" label={t('field.period')} options={periods} />
      <SwitchField
        name="salaryVisible"
        icon="eye-outline"
        label={t('field.salaryVisible')}
        hint={t('field.salaryHint')}
      />
    </FormFrame>
  );
}

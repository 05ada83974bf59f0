import { SEEKER_LIMITS } from '@community/domain/seekers';
import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { ChoiceField } from '@/components/form/ChoiceField';
import { DateField } from '@/components/form/DateField';
import { TagsField } from '@/components/form/TagsField';
import { TextField } from '@/components/form/TextField';
import { categoryOptions, typeOptions } from '@/components/jobs/wording';
import { SkillsField } from '../SkillsField';
import { availabilityOptions } from '../wording';

const NOTICE_WEEKS = [1, 2, 4, 8, 12];

export function WantedFields(): ReactNode {
  const { t } = useTranslation('seeker');
  const { t: jobWords } = useTranslation('jobs');
  return (
    <>
      <ChoiceField
        multiple
        name="categories"
        label={t('field.categories')}
        options={categoryOptions(jobWords)}
      />
      <ChoiceField multiple name="types" label={t('field.types')} options={typeOptions(jobWords)} />
    </>
  );
}

export function ExperienceFields(): ReactNode {
  const { t } = useTranslation('seeker');
  return (
    <>
      <TextField
        name="experienceYears"
        label={t('field.years')}
        hint={t('field.yearsHint')}
        icon="time-outline"
        keypad="number"
      />
      <SkillsField name="skills" label={t('field.skills')} hint={t('field.skillsHint')} />
    </>
  );
}

export function AboutFields(): ReactNode {
  const { t } = useTranslation('seeker');
  return (
    <>
      <TagsField
        name="titles"
        label={t('field.titles')}
        hint={t('field.titlesHint')}
        icon="briefcase-outline"
        max={SEEKER_LIMITS.titles}
        optional
      />
      <TextField name="summary" label={t('field.summary')} hint={t('field.summaryHint')} multiline optional />
    </>
  );
}

export function AvailabilityFields(): ReactNode {
  const { t } = useTranslation('seeker');
  const availability: unknown = useWatch({ name: 'availability' });
  const notices = NOTICE_WEEKS.map((value) => ({ value, label: t('weeks', { count: value }) }));
  return (
    <>
      <ChoiceField name="availability" label={t('field.availability')} options={availabilityOptions()} />
      {availability === 'fromDate' && <DateField name="availableFrom" label={t('field.availableFrom')} />}
      {availability === 'afterNotice' && (
        <ChoiceField name="noticeWeeks" label={t('field.notice')} options={notices} optional />
      )}
    </>
  );
}

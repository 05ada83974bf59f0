import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { FormSheet } from '@/components/form/FormSheet';
import { SelectField } from '@/components/form/SelectField';
import { SuggestField } from '@/components/form/SuggestField';
import { SwitchField } from '@/components/form/SwitchField';
import { TextField } from '@/components/form/TextField';
import { Column, Row } from '@/components/ui/Layout';
import { suggestionsFor } from '@/hooks/profile/suggestions';
import { useEntryForm, type EntrySubject } from '@/hooks/profile/useEntryForm';

export function EntrySheet({ onClose, ...subject }: EntrySubject & { onClose: () => void }): ReactNode {
  const { kind, entry } = subject;
  const { t } = useTranslation(['profile', 'common']);
  const form = useEntryForm(subject, onClose);
  const title = t(`${kind}.${entry ? 'edit' : 'add'}`);
  return (
    <FormSheet form={form} title={title} submitLabel={t('common:save')} onClose={onClose}>
      {kind === 'education' ? (
        <>
          <SuggestField name="institute" label={t('field.institute')} suggest={suggestionsFor('institute')} />
          <TextField optional name="degree" label={t('field.degree')} />
          <TextField optional name="subject" label={t('field.subject')} />
        </>
      ) : (
        <>
          <TextField name="company" label={t('field.company')} />
          <TextField name="role" label={t('field.role')} />
        </>
      )}
      <MonthAndYear year="fromYear" month="fromMonth" />
      <MonthAndYear year={kind === 'education' ? 'batchYear' : 'toYear'} month="toMonth" />
      <TextField optional multiline name="description" label={t('field.description')} />
      <SwitchField name="onProfile" label={t('field.onProfile')} hint={t('field.onProfileHint')} />
      <SwitchField name="descriptionOnProfile" label={t('field.descriptionOnProfile')} />
    </FormSheet>
  );
}

interface MonthProps {
  year: 'fromYear' | 'batchYear' | 'toYear';
  month: 'fromMonth' | 'toMonth';
}

function MonthAndYear({ year, month }: MonthProps): ReactNode {
  const { t } = useTranslation('profile');
  const options = t('months')
    .split(',')
    .map((label, at) => ({ label, value: at + 1 }));
  return (
    <Row top gap="cards">
      <Column grow>
        <TextField optional name={year} keypad="number" label={t(`field.${year}`)} />
      </Column>
      <Column grow>
        <SelectField optional name={month} options={options} label={t(`field.${month}`)} />
      </Column>
    </Row>
  );
}

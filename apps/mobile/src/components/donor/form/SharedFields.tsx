import { findLanguages, MAX_LANGUAGES } from '@community/domain/donors';
import { useState, type ReactNode } from 'react';
import { useFormContext } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { TagsField } from '@/components/form/TagsField';
import { TextField } from '@/components/form/TextField';
import { Button } from '@/components/ui/Button';
import { CallHoursField } from './CallHoursField';

const LANGUAGE_SUGGESTIONS = { key: 'languages', find: findLanguages };

export function SharedFields(): ReactNode {
  const { t } = useTranslation('donor');
  return (
    <>
      <TagsField
        optional
        name="languages"
        icon="language-outline"
        max={MAX_LANGUAGES}
        suggest={LANGUAGE_SUGGESTIONS}
        label={t('field.languages')}
      />
      <CallHoursField />
      <TextField optional multiline name="note" label={t('field.note')} hint={t('field.noteHint')} />
    </>
  );
}

/** Keeps registration short: the optional details stay behind a button until she has asked for them. */
export function FoldedSharedFields(): ReactNode {
  const { t } = useTranslation('donor');
  const { languages, callHours, note } = useFormContext().getValues();
  const [open, setOpen] = useState(Boolean(languages?.length || callHours || note));
  if (open) return <SharedFields />;
  return (
    <Button small variant="secondary" icon="add" label={t('register.more')} onPress={() => setOpen(true)} />
  );
}

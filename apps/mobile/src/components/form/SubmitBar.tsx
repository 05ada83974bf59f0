import type { ReactNode } from 'react';
import type { FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui/Button';
import { Note } from '@/components/ui/Note';
import { belongsTo, listErrors } from '@/hooks/form/form-errors';
import { usePreparing } from '@/hooks/form/usePreparing';
import type { FormHandle } from '@/hooks/form/useSavedForm';
import { useOnline } from '@/hooks/session/useOnline';

export interface SubmitProps<In extends FieldValues, Out> {
  form: FormHandle<In, Out>;
  submitLabel: string;
  disabled?: boolean;
}

/** The save button, under whatever stands in its way and has no field to show it. */
export function SubmitBar<In extends FieldValues, Out>({
  form,
  submitLabel,
  disabled,
}: SubmitProps<In, Out>): ReactNode {
  const online = useOnline();
  const preparing = usePreparing();
  const problem = formProblem(form);
  return (
    <>
      <ConnectNote />
      {online && !!problem && (
        <Note alert tone="red">
          {problem}
        </Note>
      )}
      <Button
        label={submitLabel}
        loading={form.saving}
        disabled={disabled || preparing || !online || form.draft.status === 'reading'}
        onPress={form.submit}
      />
    </>
  );
}

export function ConnectNote(): ReactNode {
  const { t } = useTranslation();
  return (
    !useOnline() && (
      <Note alert tone="warning" icon="cloud-offline-outline" title={t('connectToPost')}>
        {t('keptMeanwhile')}
      </Note>
    )
  );
}

function formProblem<In extends FieldValues, Out>({
  control,
  formState,
  refusal,
}: FormHandle<In, Out>): string | undefined {
  const fields = [...control._names.mount];
  const unplaced = listErrors(formState.errors).find(
    ({ path }) => !fields.some((name) => belongsTo(path, name)),
  );
  const aboutFields = Object.keys(refusal?.fields ?? {}).length > 0;
  return unplaced?.message ?? (aboutFields ? undefined : refusal?.message);
}

import type { CallHours } from '@community/domain/donors';
import type { ReactNode } from 'react';
import type { FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { FieldShell } from '@/components/form/FieldShell';
import { Select } from '@/components/form/Select';
import { ChoiceChips } from '@/components/ui/ChoiceChips';
import { Column, Row } from '@/components/ui/Layout';
import { useField } from '@/hooks/form/useField';
import { hourText } from '../wording';

const DAYTIME: CallHours = { from: 9, to: 21 };

export function CallHoursField(): ReactNode {
  const { t } = useTranslation('donor');
  const { value, onChange, error } = useField<CallHours, FieldValues, unknown>({ name: 'callHours' });
  const hours = Array.from({ length: 24 }, (_, hour) => ({ value: hour, label: hourText(hour) }));
  return (
    <FieldShell optional label={t('field.hours')} error={error}>
      <ChoiceChips
        label={t('field.hours')}
        options={[
          { value: 'any', label: t('field.anyTime') },
          { value: 'some', label: t('field.someHours') },
        ]}
        value={value ? 'some' : 'any'}
        onChange={(choice) => onChange(choice === 'some' ? (value ?? DAYTIME) : null)}
      />
      {value && (
        <Row gap="cards">
          {(['from', 'to'] as const).map((end) => (
            <Column key={end} grow>
              <Select
                label={t(`field.${end}`)}
                options={hours}
                value={value[end]}
                onChange={(hour) => onChange({ ...value, [end]: hour })}
              />
            </Column>
          ))}
        </Row>
      )}
    </FieldShell>
  );
}

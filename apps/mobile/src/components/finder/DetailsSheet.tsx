import { donorFilters } from '@community/domain/finder';
import type { ReactNode } from 'react';
import { FormProvider } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { SwitchField } from '@/components/form/SwitchField';
import { TextField } from '@/components/form/TextField';
import { Button } from '@/components/ui/Button';
import { Column, Row } from '@/components/ui/Layout';
import { Sheet } from '@/components/ui/Sheet';
import type { DonorSearch } from '@/hooks/finder/useDonorSearch';
import { useFilterForm } from '@/hooks/finder/useFilterForm';

const typedFilters = donorFilters.pick({
  q: true,
  institute: true,
  batchYear: true,
  profession: true,
  workplace: true,
  area: true,
  language: true,
  includeUnavailable: true,
});
const PAIRS = [
  ['institute', 'batchYear'],
  ['profession', 'workplace'],
  ['area', 'language'],
] as const;
const TEXTS = ['q', ...PAIRS.flat()] as const;

type Props = Pick<DonorSearch, 'filters' | 'change'> & { onClose: () => void };

export function DetailsSheet({ filters, change, onClose }: Props): ReactNode {
  const { t } = useTranslation('finder');
  const form = useFilterForm(typedFilters, {
    ...Object.fromEntries(TEXTS.map((name) => [name, String(filters[name] ?? '')])),
    includeUnavailable: Boolean(filters.includeUnavailable),
  });
  const apply = form.handleSubmit((values) => {
    change(values);
    onClose();
  });
  const field = (name: (typeof TEXTS)[number]): ReactNode => (
    <TextField
      control={form.control}
      name={name}
      label={t(`details.${name}`)}
      keypad={name === 'batchYear' ? 'number' : undefined}
      enterKeyHint="search"
      onSubmitEditing={() => void apply()}
    />
  );
  return (
    <Sheet
      open
      onClose={onClose}
      title={t('details.title')}
      subtitle={t('details.intro')}
      footer={<Button label={t('details.apply')} onPress={apply} />}
    >
      <FormProvider {...form}>
        {field('q')}
        {PAIRS.map((pair) => (
          <Row key={pair[0]} top gap="cards">
            {pair.map((name) => (
              <Column key={name} grow>
                {field(name)}
              </Column>
            ))}
          </Row>
        ))}
        <SwitchField
          control={form.control}
          name="includeUnavailable"
          label={t('details.includeUnavailable')}
        />
      </FormProvider>
    </Sheet>
  );
}

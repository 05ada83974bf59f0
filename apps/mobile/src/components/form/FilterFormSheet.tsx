import type { ReactNode } from 'react';
import { type FieldValues, FormProvider, type UseFormReturn } from 'react-hook-form';
import { Button } from '@/components/ui/Button';
import { Sheet, type SheetProps } from '@/components/ui/Sheet';

interface Props<In extends FieldValues, Out> extends Omit<SheetProps, 'footer'> {
  form: UseFormReturn<In, unknown, Out>;
  applyLabel: string;
  onApply: (filters: Out) => void;
}

/** Filters in a sheet, which closes once they are valid and applied. */
export function FilterFormSheet<In extends FieldValues, Out>({
  form,
  applyLabel,
  onApply,
  children,
  ...sheet
}: Props<In, Out>): ReactNode {
  const apply = form.handleSubmit((filters) => {
    onApply(filters);
    sheet.onClose();
  });
  return (
    <Sheet open {...sheet} footer={<Button label={applyLabel} onPress={apply} />}>
      <FormProvider {...form}>{children}</FormProvider>
    </Sheet>
  );
}

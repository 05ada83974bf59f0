import type { ReactNode } from 'react';
import type { FieldValues } from 'react-hook-form';
import { Sheet, type SheetProps } from '@/components/ui/Sheet';
import { FormBody } from './FormBody';
import { SubmitBar, type SubmitProps } from './SubmitBar';

type Props<In extends FieldValues, Out> = SubmitProps<In, Out> & Omit<SheetProps, 'footer'>;

/** A short form in a sheet, open for as long as it is mounted. */
export function FormSheet<In extends FieldValues, Out>({
  form,
  submitLabel,
  disabled,
  children,
  ...sheet
}: Props<In, Out>): ReactNode {
  return (
    <Sheet open {...sheet} footer={<SubmitBar form={form} submitLabel={submitLabel} disabled={disabled} />}>
      <FormBody form={form}>{children}</FormBody>
    </Sheet>
  );
}

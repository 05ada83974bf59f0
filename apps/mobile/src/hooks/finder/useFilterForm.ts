import { useForm, type FieldValues, type UseFormReturn, type DefaultValues } from 'react-hook-form';
import type { z } from 'zod';
import { ruleResolver } from '@/hooks/form/form-errors';

/** A form that checks filters and saves nothing, so it also works offline. */
export function useFilterForm<In extends FieldValues, Out extends FieldValues>(
  schema: z.ZodType<Out, In>,
  defaults: NoInfer<DefaultValues<In>>,
): UseFormReturn<In, unknown, Out> {
  return useForm<In, unknown, Out>({ defaultValues: defaults, resolver: ruleResolver(schema) });
}

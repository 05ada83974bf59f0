import { useEffect, useState } from 'react';
import {
  type DefaultValues,
  type FieldPath,
  type FieldValues,
  useForm,
  type UseFormReturn,
} from 'react-hook-form';
import type { z } from 'zod';
import type { ApiError } from '@/api/errors';
import { useEvent } from '@/hooks/ui/useEvent';
import { haptic } from '@/platform/haptics';
import { changedFields } from './changes';
import { belongsTo, listErrors, ruleResolver } from './form-errors';
import { useAction } from './useAction';
import { copyOf, type Draft, useDraft } from './useDraft';

/** A field may start empty or unticked, though the schema would not accept that. */
type Defaults<In> = DefaultValues<In> | { [Name in keyof In]?: In[Name] | '' | null | false };

interface Options<In, Out, Result> {
  schema: z.ZodType<Out, In>;
  /** Read once, when the form appears. */
  defaults: NoInfer<Defaults<In>>;
  /** What the link that opened the form fills in. It overrules the defaults, and an older draft. */
  linked?: NoInfer<Defaults<In>>;
  /** Names the stored draft. Leave it out for a form that should not outlive its screen. */
  draftKey?: string;
  save: (values: Out, sending: { idempotencyKey: string; changed: Partial<Out> }) => Promise<Result>;
  invalidate?: readonly string[];
  success?: string;
  onSaved?: (result: Result) => void;
}

export interface FormHandle<In extends FieldValues, Out> extends UseFormReturn<In, unknown, Out> {
  submit: () => void;
  /** Checks some of the fields, as a step does. */
  check: (names: readonly FieldPath<In>[]) => Promise<boolean>;
  saving: boolean;
  refusal: ApiError | null;
  /** The paths at fault in the latest failed attempt. A new array each time, so that a frame can react. */
  faults: readonly string[];
  draft: Pick<Draft, 'status' | 'sent' | 'step' | 'goToStep' | 'discard'>;
}

export type SavedForm<S extends z.ZodType<FieldValues, FieldValues>> = FormHandle<z.input<S>, z.output<S>>;

/** A form that checks a domain schema, keeps a draft, and saves once however often it is sent. */
export function useSavedForm<In extends FieldValues, Out extends FieldValues, Result>(
  options: Options<In, Out, Result>,
): FormHandle<In, Out> {
  const { schema, defaults, draftKey, save, invalidate = [], success, onSaved } = options;
  const linked = copyOf<FieldValues>(options.linked ?? {});
  const form = useForm<In, unknown, Out>({
    defaultValues: { ...defaults, ...linked } as DefaultValues<In>,
    resolver: ruleResolver(schema),
  });
  const draft = useDraft(form, draftKey, linked);
  const [faults, setFaults] = useState<readonly string[]>([]);
  useRecheck(form);

  const action = useAction({
    inline: true,
    invalidate,
    success,
    perform: async (values: Out) => {
      const typed = copyOf(form.getValues());
      const changed = changedFields(schema, values, typed, draft.baseline());
      const result = await save(values, { idempotencyKey: await draft.send(), changed });
      draft.settle(typed);
      return result;
    },
    onDone: (result) => onSaved?.(result),
    onRetry: () => submit(),
    onRefused: ({ code, fields = {} }) => {
      if (code === 'alreadySaved') draft.renewKey();
      for (const [name, message] of Object.entries(fields))
        form.setError(name as FieldPath<In>, { type: 'server', message });
      setFaults(Object.keys(fields));
    },
  });

  const fail = (paths: readonly string[]): void => {
    haptic('error');
    setFaults(paths);
  };
  function submit(): void {
    void form.handleSubmit(
      (values) => action.run(values),
      (errors) => fail(listErrors(errors).map(({ path }) => path)),
    )();
  }
  const check = async (names: readonly FieldPath<In>[]): Promise<boolean> => {
    const valid = names.length === 0 || (await form.trigger([...names], { shouldFocus: true }));
    if (!valid) fail(names.filter((name) => form.getFieldState(name).invalid));
    return valid;
  };

  return { ...form, submit, check, saving: action.running, refusal: action.refusal, faults, draft };
}

/** Clears an error as soon as it is put right, also when the cure was in another field. */
function useRecheck<In extends FieldValues, Out>(form: UseFormReturn<In, unknown, Out>): void {
  const { watch, formState } = form;
  const errors = listErrors(formState.errors);
  const recheck = useEvent((edited: string) => {
    const open = errors.filter(({ path, type }) => type !== 'server' || belongsTo(path, edited));
    if (open.length > 0) void form.trigger(open.map(({ path }) => path as FieldPath<In>));
  });
  useEffect(() => watch((_values, { name }) => name && recheck(name)).unsubscribe, [watch, recheck]);
}

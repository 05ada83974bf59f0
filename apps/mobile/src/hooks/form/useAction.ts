import { useMutation, useQueryClient } from '@tanstack/react-query';
import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { ApiError } from '@/api/errors';
import { useOnline } from '@/hooks/session/useOnline';
import { haptic } from '@/platform/haptics';
import { toast } from '@/platform/toast';
import { refusalOf } from './refusal';

interface Options<Input, Result> {
  perform: (input: Input) => Promise<Result>;
  /** The resources whose queries are now out of date. Search is refreshed with them. */
  invalidate?: readonly string[];
  /** A toast for when it worked. */
  success?: string;
  onDone?: (result: Result, input: Input) => void;
  onRefused?: (refusal: ApiError) => void;
  /** The screen shows `refusal` itself, so there is no toast for it. */
  inline?: boolean;
  /** Replaces the retry toast's plain repeat of the call. */
  onRetry?: () => void;
}

export interface ActionState<Input = void> {
  run: (input: Input) => void;
  running: boolean;
  refusal: ApiError | null;
  reset: () => void;
}

/** One change on the server, with its spinner, retry toast and refusal. Nothing is queued for later. */
export function useAction<Input = void, Result = unknown>(
  options: Options<Input, Result>,
): ActionState<Input> {
  const { t } = useTranslation();
  const queries = useQueryClient();
  const online = useOnline();
  const busy = useRef(false);
  const refresh = (): void => {
    if (!options.invalidate) return;
    for (const name of [...options.invalidate, 'search'])
      void queries.invalidateQueries({ queryKey: [name] });
  };

  const mutation = useMutation({
    networkMode: 'always',
    retry: false,
    mutationFn: (input: Input) => options.perform(input),
    onSuccess: (result, input) => {
      refresh();
      if (options.success) toast.success(options.success);
      else haptic('success');
      options.onDone?.(result, input);
    },
    onError: (error, input) => {
      const refusal = refusalOf(error);
      if (!(error instanceof ApiError)) console.error(error);
      if (!refusal)
        return toast.retry(options.onRetry ?? (() => run(input)), online ? undefined : t('connectToPost'));
      if (options.inline) haptic('error');
      else toast.error(refusal.message);
      // The record has gone or changed, so what the screen shows is out of date.
      if (refusal.status === 404 || refusal.status === 409) refresh();
      options.onRefused?.(refusal);
    },
    onSettled: () => {
      busy.current = false;
    },
  });

  function run(input: Input): void {
    if (busy.current) return;
    busy.current = true;
    toast.hide();
    mutation.mutate(input);
  }

  return { run, running: mutation.isPending, refusal: refusalOf(mutation.error), reset: mutation.reset };
}

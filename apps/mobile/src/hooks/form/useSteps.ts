import { useFocusEffect } from 'expo-router';
import { useCallback, useEffect } from 'react';
import type { FieldPath, FieldValues } from 'react-hook-form';
import { BackHandler, Platform } from 'react-native';
import { useEvent } from '@/hooks/ui/useEvent';
import { belongsTo } from './form-errors';
import type { FormHandle } from './useSavedForm';

interface Steps {
  index: number;
  next: () => void;
  /** Undefined on the first step, where Back leaves the screen. */
  previous?: () => void;
}

/** Walks through a form's steps. A failed save goes back to the first step with an error. */
export function useSteps<In extends FieldValues, Out>(
  form: FormHandle<In, Out>,
  steps: readonly { fields: readonly FieldPath<In>[] }[],
): Steps {
  const index = Math.min(form.draft.step, steps.length - 1);
  const setIndex = useEvent(form.draft.goToStep);
  const showFaults = useEvent((faults: readonly string[]) => {
    const atFault = steps.findIndex(({ fields }) =>
      fields.some((name) => faults.some((path) => belongsTo(path, name))),
    );
    if (atFault >= 0 && atFault !== index) setIndex(atFault);
  });
  useEffect(() => showFaults(form.faults), [form.faults, showFaults]);

  useFocusEffect(
    useCallback(() => {
      if (index === 0 || Platform.OS !== 'android') return;
      return BackHandler.addEventListener('hardwareBackPress', () => {
        setIndex(index - 1);
        return true;
      }).remove;
    }, [index, setIndex]),
  );

  return {
    index,
    next: () => void form.check(steps[index]?.fields ?? []).then((valid) => valid && setIndex(index + 1)),
    previous: index > 0 ? () => setIndex(index - 1) : undefined,
  };
}

import { useEffect, useRef, useState } from 'react';
import type { FieldValues, UseFormReturn } from 'react-hook-form';
import uuid from 'react-native-uuid';
import { useEvent } from '@/hooks/ui/useEvent';
import { accountStorage } from '@/store/account-storage';
import { differences } from './changes';

interface StoredDraft {
  idempotencyKey: string;
  /** Only what the member changed, so that a stale draft never undoes a later save. */
  changes: FieldValues;
  /** What the link that opened the form had filled in. */
  linked?: FieldValues;
  /** The step reached, and what the form started from. With other starting values, she must see each step. */
  place?: { step: number; baseline: FieldValues };
}

export interface Draft {
  status: 'reading' | 'fresh' | 'restored';
  /** The open step of a stepped form. */
  step: number;
  goToStep: (step: number) => void;
  /** The values as last saved, which changes are measured from. */
  baseline: () => FieldValues;
  /** Stores the draft, and gives the key under which to send it. */
  keep: () => Promise<string>;
  renewKey: () => void;
  /** Forgets the draft once these values are saved. */
  settle: (saved: FieldValues) => void;
  discard: () => void;
}

/** A full or broken disk costs the draft, and must not stop the form. */
const ignore = (): null => null;

/** A new link overrules an older draft. With no link, the draft brings back what its own had filled in. */
function valuesOf({ changes, linked: earlier = {} }: StoredDraft, linked: FieldValues): FieldValues {
  if (Object.keys(linked).length === 0) return { ...earlier, ...changes };
  return JSON.stringify(linked) === JSON.stringify(earlier) ? changes : { ...changes, ...linked };
}

/** Keeps a form's changes, step and idempotency key in the account's storage. Without a name, in memory only. */
export function useDraft<In extends FieldValues, Out>(
  form: UseFormReturn<In, unknown, Out>,
  name: string | undefined,
  linked: FieldValues,
): Draft {
  const slot = name && `draft:${name}`;
  const [status, setStatus] = useState<Draft['status']>(slot ? 'reading' : 'fresh');
  const [step, setStep] = useState(0);
  const [first] = useState(() => ({ values: copyOf(form.getValues()), key: uuid.v4() }));
  const baseline = useRef<FieldValues>(first.values);
  const key = useRef(first.key);

  const keep = async (at = step): Promise<string> => {
    const draft: StoredDraft = {
      idempotencyKey: key.current,
      changes: differences(form.getValues(), baseline.current),
      linked,
      place: at > 0 ? { step: at, baseline: baseline.current } : undefined,
    };
    if (slot) await accountStorage.setItem(slot, JSON.stringify(draft)).catch(ignore);
    return draft.idempotencyKey;
  };
  const forget = (): void => {
    key.current = uuid.v4();
    setStatus('fresh');
    if (slot) void accountStorage.removeItem(slot).catch(ignore);
  };

  const restore = useEvent((draft: StoredDraft | null) => {
    const changes = differences(draft ? valuesOf(draft, linked) : {}, baseline.current);
    const changed = Object.keys(changes).length > 0;
    if (draft) key.current = draft.idempotencyKey;
    if (changed) form.reset({ ...form.getValues(), ...changes }, { keepDefaultValues: true });
    const { place } = draft ?? {};
    if (changed && place && JSON.stringify(place.baseline) === JSON.stringify(baseline.current))
      setStep(place.step);
    setStatus(changed ? 'restored' : 'fresh');
  });
  useEffect(() => {
    if (slot) void readDraft(slot).catch(ignore).then(restore);
  }, [slot, restore]);

  const { watch } = form;
  const reading = status === 'reading';
  const onChange = useEvent(() => void keep());
  useEffect(() => (reading ? undefined : watch(onChange).unsubscribe), [watch, reading, onChange]);

  return {
    status,
    step,
    goToStep: (next) => {
      setStep(next);
      setStatus('fresh');
      void keep(next);
    },
    baseline: () => baseline.current,
    keep: () => keep(),
    renewKey: () => {
      key.current = uuid.v4();
      void keep();
    },
    settle: (saved) => {
      baseline.current = saved;
      forget();
    },
    discard: () => {
      form.reset(baseline.current as In);
      setStep(0);
      forget();
    },
  };
}

async function readDraft(slot: string): Promise<StoredDraft | null> {
  return JSON.parse((await accountStorage.getItem(slot)) ?? 'null');
}

/** react-hook-form changes nested values in place. Undefined fields are left out. */
export function copyOf<T extends FieldValues>(values: T): T {
  return JSON.parse(JSON.stringify(values));
}

import { useEffect, useRef, useState } from 'react';
import type { FieldValues, UseFormReturn } from 'react-hook-form';
import uuid from 'react-native-uuid';
import { useEvent } from '@/hooks/ui/useEvent';
import { accountStorage } from '@/store/account-storage';
import { differences, listsAmong, withListsMerged } from './changes';

interface StoredDraft {
  idempotencyKey: string;
  /** Only what the member changed, so that a stale draft never undoes a later save. */
  changes: FieldValues;
  /** The saved lists that `changes` were made to. */
  lists?: Record<string, unknown[]>;
  sent?: boolean;
  /** What the link that opened the form had filled in. */
  linked?: FieldValues;
  /** The step reached, and what the form started from. With other starting values, she must see each step. */
  place?: { step: number; baseline: FieldValues };
}

export interface Draft {
  status: 'reading' | 'fresh' | 'restored';
  /** It went out under its present key, so the server may have it already. */
  sent: boolean;
  /** The open step of a stepped form. */
  step: number;
  goToStep: (step: number) => void;
  /** The values as last saved, which changes are measured from. */
  baseline: () => FieldValues;
  /** Stores the draft, and gives the key under which to send it. */
  send: () => Promise<string>;
  renewKey: () => void;
  /** Forgets the draft once these values are saved. */
  settle: (saved: FieldValues) => void;
  discard: () => void;
}

/** A full or broken disk costs the draft, and must not stop the form. */
const ignore = (): null => null;

/** A new link overrules an older draft. With no link, the draft brings back what its own had filled in. */
function valuesOf(draft: StoredDraft, linked: FieldValues, saved: FieldValues): FieldValues {
  const [changes, earlier] = [withListsMerged(draft.changes, draft.lists ?? {}, saved), draft.linked ?? {}];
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
  const [sent, setSent] = useState(false);
  const [first] = useState(() => ({ values: copyOf(form.getValues()), key: uuid.v4() }));
  const baseline = useRef<FieldValues>(first.values);
  const key = useRef(first.key);

  const keep = async (at = step, isSent = sent): Promise<string> => {
    const changes = differences(form.getValues(), baseline.current);
    setSent(isSent);
    const draft: StoredDraft = {
      idempotencyKey: key.current,
      changes,
      lists: listsAmong(changes, baseline.current),
      sent: isSent,
      linked,
      place: at > 0 ? { step: at, baseline: baseline.current } : undefined,
    };
    if (slot) await accountStorage.setItem(slot, JSON.stringify(draft)).catch(ignore);
    return draft.idempotencyKey;
  };
  const forget = (): void => {
    key.current = uuid.v4();
    setSent(false);
    setStatus('fresh');
    if (slot) void accountStorage.removeItem(slot).catch(ignore);
  };

  const restore = useEvent((draft: StoredDraft | null) => {
    const changes = differences(draft ? valuesOf(draft, linked, baseline.current) : {}, baseline.current);
    const changed = Object.keys(changes).length > 0;
    if (draft) key.current = draft.idempotencyKey;
    setSent(draft?.sent ?? false);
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
    sent,
    step,
    goToStep: (next) => {
      setStep(next);
      setStatus('fresh');
      void keep(next);
    },
    baseline: () => baseline.current,
    send: () => keep(step, true),
    renewKey: () => {
      key.current = uuid.v4();
      void keep(step, false);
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

/** Forgets every draft whose name starts with this, once what they edit is deleted. */
export function dropDrafts(name: string): void {
  void accountStorage.removeAll(`draft:${name}`).catch(ignore);
}

async function readDraft(slot: string): Promise<StoredDraft | null> {
  return JSON.parse((await accountStorage.getItem(slot)) ?? 'null');
}

/** react-hook-form changes nested values in place. Undefined fields are left out. */
export function copyOf<T extends FieldValues>(values: T): T {
  return JSON.parse(JSON.stringify(values));
}

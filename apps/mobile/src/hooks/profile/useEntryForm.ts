import { withRules } from '@community/domain/core';
import {
  educationInput,
  educationProblems,
  workInput,
  workProblems,
  type EducationEntry,
  type EducationInput,
  type WorkEntry,
  type WorkInput,
} from '@community/domain/members';
import type { FieldValues } from 'react-hook-form';
import { z } from 'zod';
import { addEntry, changeEntry, deleteEntry, type EntryKind } from '@/api/people';
import { useAction } from '@/hooks/form/useAction';
import { useSavedForm, type FormHandle } from '@/hooks/form/useSavedForm';

export type Entry = EducationEntry | WorkEntry;
type EntryInput = EducationInput | WorkInput;

export interface EntrySubject {
  kind: EntryKind;
  /** The one to change; null adds one. */
  entry: Entry | null;
  hiddenAtFirst?: boolean;
}

const invalidate = ['me', 'users', 'seeker', 'seekers'];
const thisYear = (): number => new Date().getFullYear();

/** An imported job may lack its employer or its title, and need not gain it to be edited. */
function schemaOf(kind: EntryKind, saved: FieldValues | null): z.ZodType {
  if (kind === 'education') return withRules(educationInput, (entry) => educationProblems(entry, thisYear()));
  const field = (name: 'company' | 'role'): z.ZodType<string> =>
    saved?.[name] === '' ? z.literal('').or(workInput.shape[name]) : workInput.shape[name];
  const work = workInput.extend({ company: field('company'), role: field('role') });
  return withRules(work, (entry) => workProblems(entry, thisYear()));
}

const TYPED_FIELDS = {
  education: ['institute', 'degree', 'subject', 'fromYear', 'batchYear', 'description'],
  work: ['company', 'role', 'fromYear', 'toYear', 'description'],
};

function defaultsOf(kind: EntryKind, entry: FieldValues): FieldValues {
  return {
    ...Object.fromEntries(TYPED_FIELDS[kind].map((name) => [name, String(entry[name] ?? '')])),
    fromMonth: entry.fromMonth ?? null,
    toMonth: entry.toMonth ?? null,
    onProfile: entry.onProfile ?? true,
    descriptionOnProfile: entry.descriptionOnProfile ?? false,
  };
}

/** Adds an education or work entry, or changes the one given. */
export function useEntryForm(
  { kind, entry, hiddenAtFirst }: EntrySubject,
  onSaved: () => void,
): FormHandle<FieldValues, EntryInput> {
  return useSavedForm({
    schema: schemaOf(kind, entry) as z.ZodType<EntryInput, FieldValues>,
    defaults: defaultsOf(kind, entry ?? { onProfile: !hiddenAtFirst }),
    draftKey: `${kind}:${entry?.id ?? (hiddenAtFirst ? 'newHidden' : 'new')}`,
    save: (values, { changed, idempotencyKey }) =>
      entry ? changeEntry(kind, entry.id, changed) : addEntry(kind, values, idempotencyKey),
    invalidate,
    onSaved,
  });
}

export function useDeleteEntry(
  kind: EntryKind,
  onDone: () => void,
): { run: (id: string) => void; running: boolean } {
  return useAction({ perform: (id: string) => deleteEntry(kind, id), invalidate, onDone });
}

import type { EducationInput, WorkInput } from '@community/domain/members';
import type { PublicProfile, SuggestedField } from '@community/domain/people';
import { api } from './client';

export type EntryKind = 'education' | 'work';
type EntryInput = EducationInput | WorkInput;

export const getProfile = (id: string): Promise<PublicProfile> => api.get(`/users/${encodeURIComponent(id)}`);

export const addEntry = (kind: EntryKind, entry: EntryInput, idempotencyKey: string): Promise<unknown> =>
  api.post(`/me/${kind}`, entry, { idempotencyKey });

export const changeEntry = (kind: EntryKind, id: string, changes: Partial<EntryInput>): Promise<unknown> =>
  api.patch(`/me/${kind}/${id}`, changes);

export const deleteEntry = (kind: EntryKind, id: string): Promise<void> => api.delete(`/me/${kind}/${id}`);

export const suggestNames = (field: SuggestedField, q: string): Promise<string[]> =>
  api.get<{ items: string[] }>('/people/suggestions', { params: { field, q } }).then(({ items }) => items);

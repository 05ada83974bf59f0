import type { ImportReport, ResumeDocument } from '@community/domain/resume';
import { api } from './client';
import { isRefusal } from './errors';

/** Null for a member with no seeker profile. */
export function fetchResume(): Promise<ResumeDocument | null> {
  return api.get<ResumeDocument>('/me/seeker/resume').catch((error: unknown) => {
    if (isRefusal(error) && error.status === 404) return null;
    throw error;
  });
}

export function importResume(document: unknown, preview: boolean): Promise<ImportReport> {
  return api.post('/me/seeker/import', document, { params: { preview } });
}

import type { ResumeDocument } from '@community/domain/resume';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { fetchResume } from '@/api/resume';

/** Her profile as JSON Resume; null with no seeker profile. No copy is kept, so a CV is never out of date. */
export function useMyResume(): UseQueryResult<ResumeDocument | null> {
  return useQuery({
    queryKey: ['seekers', 'resume'],
    queryFn: fetchResume,
    gcTime: 0,
    meta: { persist: false },
  });
}

import { donorFields, type ListedDonor } from '@community/domain/donors';
import { skipToken, useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useWatch } from 'react-hook-form';
import { fetchPreview, previewDraft } from '@/api/donor';

export function usePreview(): UseQueryResult<ListedDonor> {
  return useQuery({ queryKey: ['donor', 'preview'], queryFn: fetchPreview });
}

/** What others would see if the surrounding form were saved as it stands. */
export function useDraftPreview(): UseQueryResult<ListedDonor> {
  const draft = donorFields.safeParse(useWatch()).data;
  return useQuery({
    queryKey: ['donorDraft', draft],
    queryFn: draft ? () => previewDraft(draft) : skipToken,
    gcTime: 0,
    meta: { persist: false },
  });
}

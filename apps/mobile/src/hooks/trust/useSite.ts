import type { SiteDetails } from '@community/domain/trust';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { fetchSite } from '@/api/site';

export function useSite(): UseQueryResult<SiteDetails> {
  return useQuery({ queryKey: ['site'], queryFn: fetchSite });
}

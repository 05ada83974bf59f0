import type { ListingDetail, ListingFilters, ListingSummary } from '@community/domain/listings';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { deleteListing, getListing, listListings, updateListing } from '@/api/listings';
import { type ActionState, useAction } from '@/hooks/form/useAction';
import { type PagedListState, usePagedList } from '@/hooks/list/usePagedList';
import { goBack } from '@/platform/go-back';
import type { Kept } from '@/store/offline-copy';

export function useListings(filters: ListingFilters): PagedListState<ListingSummary> {
  return usePagedList({
    key: ['listings', 'list', filters],
    fetchPage: (cursor, signal) => listListings({ ...filters, cursor }, signal),
  });
}

export type KeptListing = Kept<ListingDetail, 'contact'>;

export const isWholeListing = (listing: KeptListing): listing is ListingDetail => 'contact' in listing;

export function useListing(id: string): UseQueryResult<KeptListing> {
  return useQuery({
    queryKey: ['listings', 'one', id],
    queryFn: () => getListing(id),
    meta: { leavesOut: 'contact' },
  });
}

export function useListingStatus(id: string): ActionState<ListingDetail['status']> {
  return useAction({ perform: (status) => updateListing(id, { status }), invalidate: ['listings'] });
}

export function useDeleteListing(id: string): ActionState {
  const { t } = useTranslation('market');
  return useAction({
    perform: () => deleteListing(id),
    invalidate: ['listings'],
    success: t('deleted'),
    onDone: () => goBack('/market'),
  });
}

import type { ListingDetail, ListingFilters, ListingSummary } from '@community/domain/listings';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { deleteListing, getListing, listListings, updateListing } from '@/api/listings';
import { type ActionState, useAction } from '@/hooks/form/useAction';
import { type PagedListState, usePagedList } from '@/hooks/list/usePagedList';
import { goBack } from '@/platform/go-back';

export function useListings(filters: ListingFilters): PagedListState<ListingSummary> {
  return usePagedList({
    key: ['listings', 'list', filters],
    fetchPage: (cursor, signal) => listListings({ ...filters, cursor }, signal),
  });
}

/** Not kept on the device, since the contact is usually another member's phone. */
export function useListing(id: string): UseQueryResult<ListingDetail> {
  return useQuery({
    queryKey: ['listings', 'one', id],
    queryFn: () => getListing(id),
    meta: { persist: false },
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

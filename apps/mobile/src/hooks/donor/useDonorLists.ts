import type { ContactView, Donation } from '@community/domain/donors';
import { listContactViews } from '@/api/contacts';
import { listDonations } from '@/api/donor';
import { usePagedList, type PagedListState } from '@/hooks/list/usePagedList';

export function useDonations(): PagedListState<Donation> {
  return usePagedList({ key: ['donor', 'donations'], fetchPage: listDonations });
}

export function useContactViews(): PagedListState<ContactView> {
  return usePagedList({ key: ['donor', 'contactViews'], fetchPage: listContactViews });
}

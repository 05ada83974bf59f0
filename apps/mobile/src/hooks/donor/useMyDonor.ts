import type { OwnDonor } from '@community/domain/donors';
import { useQuery, useQueryClient, type UseQueryResult } from '@tanstack/react-query';
import { fetchMyDonor } from '@/api/donor';

const MY_DONOR_KEY = ['donor', 'mine'];

/** The resources that show or depend on her donor record. */
export const DONOR_RESOURCES = ['donor', 'requests', 'users'];

/** Her own donor record. `data` is null for a member who is not a donor. */
export function useMyDonor(): UseQueryResult<OwnDonor | null> {
  return useQuery({ queryKey: MY_DONOR_KEY, queryFn: fetchMyDonor });
}

/** Shows the record that a save gave back, without waiting for a second trip. */
export function useShowDonor(): (donor: OwnDonor | null) => void {
  const queries = useQueryClient();
  return (donor) => {
    queries.setQueryData(MY_DONOR_KEY, donor);
    // Once she has left, the device forgets her history and her card too.
    if (!donor) queries.removeQueries({ queryKey: ['donor'], type: 'inactive' });
  };
}

import { ApiError } from '@/api/errors';

import { closeCache, openCache, queryClient } from './query-cache';
import { useSession } from './session';

afterAll(closeCache);

it('keeps the copy of a record through a failed refresh, but not once the record is gone', async () => {
  jest.useFakeTimers();
  useSession.setState({ memberId: 'member' });
  await openCache();
  for (const [kind, status] of [
    ['unreachable', 503],
    ['refused', 404],
  ] as const) {
    const queryKey = ['listings', status];
    const queryFn = () => Promise.reject(new ApiError({ kind, status, code: kind, message: kind }));
    queryClient.setQueryData(queryKey, { title: 'Bicycle' });
    await queryClient.prefetchQuery({ queryKey, queryFn, staleTime: 0, retry: false });
  }
  await jest.advanceTimersByTimeAsync(2000);

  await openCache();
  expect(queryClient.getQueryData(['listings', 503])).toEqual({ title: 'Bicycle' });
  expect(queryClient.getQueryData(['listings', 404])).toBeUndefined();
});

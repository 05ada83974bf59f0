import type { AccountSummary } from '@community/domain/accounts';
import { useQuery, useQueryClient, type UseQueryResult } from '@tanstack/react-query';
import { fetchAccount } from '@/api/account';
import { accountStorage } from '@/store/account-storage';

const DISMISSED = 'recoveryOfferDismissed';

export function useAccount(enabled = true): UseQueryResult<AccountSummary> {
  return useQuery({ queryKey: ['account'], queryFn: fetchAccount, enabled });
}

/** Whether to offer recovery codes: the member has none, and has not declined on this device. */
export function useRecoveryOffer(): { offered: boolean; dismiss: () => void } {
  const queries = useQueryClient();
  const dismissed = useQuery({
    queryKey: [DISMISSED],
    queryFn: async () => (await accountStorage.getItem(DISMISSED)) !== null,
    networkMode: 'always',
    meta: { persist: false },
  }).data;
  const account = useAccount(dismissed === false).data;
  return {
    offered: dismissed === false && !!account?.username && account.recoveryCodesLeft === 0,
    dismiss: () => {
      queries.setQueryData([DISMISSED], true);
      void accountStorage.setItem(DISMISSED, 'true');
    },
  };
}

import { useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';

import { ApiError } from '@/api/errors';
import { i18n } from '@/config/i18n';
import { toast } from '@/platform/toast';

/** Offers a retry when a screen shows its last copy because the server could not be reached. */
export function useRetryToast(): void {
  const client = useQueryClient();
  useEffect(() => {
    const retry = (): void =>
      void client.refetchQueries({ type: 'active', predicate: (query) => query.state.status === 'error' });
    return client.getQueryCache().subscribe((event) => {
      if (event.type !== 'updated' || event.action.type !== 'error') return;
      const { error, data } = event.query.state;
      const unreachable = error instanceof ApiError && error.kind === 'unreachable';
      if (unreachable && data !== undefined) toast.retry(retry, i18n.t('session:errors.refresh'));
    });
  }, [client]);
}

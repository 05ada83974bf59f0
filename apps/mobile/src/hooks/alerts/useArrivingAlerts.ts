import type { InboxAlert } from '@community/domain/alerts';
import { useQueryClient } from '@tanstack/react-query';
import { useCallback, useEffect, useState } from 'react';

import { subjectOf } from '@/constants/alerts';
import { pushGateway } from '@/platform/push-gateway';

/** A member back from a week away gets a few banners. The inbox has the rest. */
const MAX_BANNERS = 3;

/** The newest alert that has not been dismissed. Each arrival also refreshes the screens that it affects. */
export function useArrivingAlerts(): { alert: InboxAlert | undefined; dismiss: () => void } {
  const client = useQueryClient();
  const [waiting, setWaiting] = useState<InboxAlert[]>([]);

  // After a link has died, the server sends again what may have been lost on it.
  const [heard] = useState(() => new Set<string>());

  useEffect(
    () =>
      pushGateway.onMessage((alert) => {
        if (heard.has(alert.id)) return;
        heard.add(alert.id);
        // Later news of a record replaces the earlier.
        setWaiting((old) =>
          [alert, ...old.filter((each) => each.targetId !== alert.targetId)].slice(0, MAX_BANNERS),
        );
        for (const name of ['alerts', 'search', ...subjectOf(alert).queries]) {
          void client.invalidateQueries({ queryKey: [name] });
        }
      }),
    [client, heard],
  );

  return { alert: waiting[0], dismiss: useCallback(() => setWaiting((old) => old.slice(1)), []) };
}

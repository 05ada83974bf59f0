import type { InboxAlert } from '@community/domain/alerts';
import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';
import { router } from 'expo-router';

import { fetchUnseenCount, markAlertsSeen } from '@/api/alerts';
import { linkOf } from '@/constants/alerts';

const UNSEEN_KEY = ['alerts', 'unseen'];

export function useUnseenCount(): number {
  return useQuery({ queryKey: UNSEEN_KEY, queryFn: fetchUnseenCount }).data?.count ?? 0;
}

/** Marks the given alerts as seen. If that fails they stay new, which loses nothing. */
export function useMarkSeen(): (ids: string[]) => void {
  const client = useQueryClient();
  return useMutation({
    mutationFn: markAlertsSeen,
    onSuccess: () => client.invalidateQueries({ queryKey: ['alerts'] }),
  }).mutate;
}

/** Opens what an alert is about, and marks it as seen. */
export function useOpenAlert(): (alert: InboxAlert) => void {
  const markSeen = useMarkSeen();
  return (alert) => {
    if (!alert.seenAt) markSeen([alert.id]);
    router.navigate(linkOf(alert));
  };
}

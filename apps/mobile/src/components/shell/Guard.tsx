import type { ReactNode } from 'react';

import { useGuard } from '@/hooks/session/useGuard';
import { useStage } from '@/hooks/session/useStage';

import { AccountLoading } from './AccountLoading';

/** Wraps each route of the root stack. A route that is not allowed is never drawn, nor its code fetched. */
export function Guard({ route, children }: { route: string; children: ReactNode }): ReactNode {
  const allowed = useGuard(route);
  const stage = useStage();
  if (allowed) return children;
  return stage === 'loading' && <AccountLoading />;
}

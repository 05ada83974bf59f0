import type { ReactNode } from 'react';

/** Phones already take a tab that is not in front away from touch and screen readers. */
export function TabScene({ children }: { children: ReactNode }): ReactNode {
  return children;
}

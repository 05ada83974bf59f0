import type { ReactNode } from 'react';

/** Phones have no window to name. */
export function PageTitle(_props: { children: string }): ReactNode {
  return null;
}

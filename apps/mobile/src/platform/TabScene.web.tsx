import { useIsFocused } from '@react-navigation/native';
import type { ReactNode } from 'react';

const SHOWN = { display: 'flex', flexDirection: 'column', flex: 1, minHeight: 0 } as const;
const HIDDEN = { ...SHOWN, visibility: 'hidden' } as const;

/** In a browser a tab that is not in front is only covered, so the keyboard would still walk through it. */
export function TabScene({ children }: { children: ReactNode }): ReactNode {
  return <div style={useIsFocused() ? SHOWN : HIDDEN}>{children}</div>;
}

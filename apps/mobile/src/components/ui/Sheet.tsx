import { lazy, type ReactNode, Suspense } from 'react';

export interface SheetProps {
  onClose: () => void;
  title: string;
  subtitle?: string;
  /** Stays in view under the content. */
  footer?: ReactNode;
  children?: ReactNode;
}

const OpenSheet = lazy(() => import('./OpenSheet'));

/** A bottom sheet. Its animation libraries are large, so they load apart from the first screen. */
export function Sheet({ open, ...props }: SheetProps & { open: boolean }): ReactNode {
  return (
    <Suspense>
      <OpenSheet open={open} {...props} />
    </Suspense>
  );
}

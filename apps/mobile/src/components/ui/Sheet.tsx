import { type ReactNode, useEffect, useState } from 'react';
import { i18n } from '@/config/i18n';
import { useEvent } from '@/hooks/ui/useEvent';
import { toast } from '@/platform/toast';

export interface SheetProps {
  onClose: () => void;
  title: string;
  subtitle?: string;
  /** Stays in view under the content. */
  footer?: ReactNode;
  children?: ReactNode;
}

/**
 * A bottom sheet. Its animation libraries are large, so they load apart from the first screen.
 * If that fails, the screen stays as it is, and the next opening tries again.
 */
export function Sheet({ open, ...props }: SheetProps & { open: boolean }): ReactNode {
  const [code, setCode] = useState<typeof import('./OpenSheet')>();
  const giveUp = useEvent(() => {
    if (!open) return;
    props.onClose();
    toast.error(i18n.t('loadFailedDetail'));
  });
  useEffect(() => void (code ?? import('./OpenSheet').then(setCode, giveUp)), [code, open, giveUp]);
  return open && code && <code.OpenSheet {...props} />;
}

import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Note } from '@/components/ui/Note';
import { openSystemSettings } from '@/platform/location';

/** Says why there is no position. A phone stops asking after a refusal, so that case leads to its settings. */
export function LocationProblem({ denied, children }: { denied: boolean; children: string }): ReactNode {
  const { t } = useTranslation();
  const action =
    denied && openSystemSettings ? { label: t('openSettings'), onPress: openSystemSettings } : undefined;
  return (
    <Note alert tone="warning" action={action}>
      {children}
    </Note>
  );
}
